import type { Role } from '@dilasa/core/people';

/** The directory of app/ that holds each role's routes. */
export const ROUTE_GROUPS = {
  patient: 'patient',
  caregiver: 'caregiver',
  cardiologist: 'clinician',
  coach: 'clinician',
  care_manager: 'manager',
} as const satisfies Record<Role, string>;
