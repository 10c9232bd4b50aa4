import type { sos as english } from '../en/sos';

export const sos: typeof english = {};
