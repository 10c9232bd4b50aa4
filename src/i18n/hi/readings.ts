import type { readings as english } from '../en/readings';

export const readings: typeof english = {};
