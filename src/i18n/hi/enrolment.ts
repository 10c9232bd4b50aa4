import type { enrolment as english } from '../en/enrolment';

export const enrolment: typeof english = {};
