import { z } from 'zod';
import { daySchema, idSchema, problem } from '../api';
import { line, nameInput, paragraph, phoneInput } from '../input';
import { languages, type StaffRole } from '../people';
import { patientStatuses, riskLevels } from './patient';

const profileInput = z.object({
  name: nameInput,
  phone: phoneInput,
  dob: daySchema,
  address: paragraph(300).min(1),
  riskLevel: z.enum(riskLevels),
  condition: line(200).optional(),
  allergies: line(200).optional(),
  cardiologistId: idSchema,
  coachId: idSchema,
  caregiver: z.object({ name: nameInput, phone: phoneInput }).nullish(),
});

export const enrolmentSchema = profileInput.extend({
  consent: z.literal(true, problem('consent_required')),
  /** The family's language for SMS, until each chooses their own. */
  language: z.enum(languages).default('en'),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** A null `caregiver` unlinks the present one. */
export const patientChangeSchema = profileInput
  .extend({ careManagerId: idSchema, status: z.enum(patientStatuses) })
  .partial();
export type PatientChange = z.infer<typeof patientChangeSchema>;

/** Maps each staff role to the patient field that holds its user id. */
export const TEAM_FIELDS = {
  cardiologist: 'cardiologistId',
  coach: 'coachId',
  care_manager: 'careManagerId',
} as const satisfies Record<StaffRole, keyof PatientChange>;
