import type { incidents as english } from '../en/incidents';

export const incidents: typeof english = {};
