import { z } from 'zod';
import { alertSchema } from '../alerts';
import { daySchema, idSchema, instantSchema } from '../api';
import { contactSchema } from '../people';
import { latestVitalsSchema, rangesSchema } from '../readings';
import { dayOf, daysBetween, type Moment } from '../time';

export const riskLevels = ['low', 'moderate', 'high'] as const;
export type RiskLevel = (typeof riskLevels)[number];

export const patientStatuses = ['active', 'paused', 'discharged'] as const;
export type PatientStatus = (typeof patientStatuses)[number];

const profileSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  dob: daySchema,
  address: z.string(),
  condition: z.string(),
  allergies: z.string(),
  riskLevel: z.enum(riskLevels),
  status: z.enum(patientStatuses),
  enrolledAt: instantSchema,
  caregiverId: idSchema.nullable(),
  cardiologistId: idSchema,
  coachId: idSchema,
  careManagerId: idSchema,
  latest: latestVitalsSchema,
});

/** All that a home screen or a patient's page needs, in one answer. */
export const patientSchema = profileSchema.extend({
  caregiver: contactSchema.nullable(),
  cardiologist: contactSchema,
  coach: contactSchema,
  careManager: contactSchema,
  /** The ranges in force: the cardiologist's over the defaults. */
  ranges: rangesSchema,
});
export type Patient = z.infer<typeof patientSchema>;

/** A row of the patient list. */
export const patientSummarySchema = profileSchema.extend({
  /** Alerts that wait for the viewer's acknowledgement, and a live SOS. */
  openAlerts: z.number(),
  /** The newest of the most severe of those. */
  topAlert: alertSchema.nullable(),
  /** Unresolved reports of a device off its scale, which `latest` cannot show. Newest first. */
  offScaleAlerts: z.array(alertSchema),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

/** The day of enrolment is day 1. */
export const programmeDay = (enrolledAt: Moment, now: Moment) =>
  daysBetween(dayOf(enrolledAt), dayOf(now)) + 1;
