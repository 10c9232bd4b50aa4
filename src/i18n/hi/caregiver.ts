import type { caregiver as english } from '../en/caregiver';

export const caregiver: typeof english = {};
