import { patientStatuses, riskLevels } from '@dilasa/core/patients';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userId } from '../people/tables';

export const patients = pgTable(
  'patients',
  {
    id: userId().primaryKey(),
    dob: date().notNull(),
    address: text().notNull(),
    condition: text().notNull().default(''),
    allergies: text().notNull().default(''),
    riskLevel: text({ enum: riskLevels }).notNull(),
    status: text({ enum: patientStatuses }).notNull().default('active'),
    caregiverId: userId(),
    cardiologistId: userId().notNull(),
    coachId: userId().notNull(),
    careManagerId: userId().notNull(),
    /** Also when consent was recorded: nobody is enrolled without it. */
    enrolledAt: instant().notNull(),
  },
  (patient) => [
    index('patients_by_caregiver').on(patient.caregiverId),
    // Serves a cardiologist's lists, and the staff list's count of each team's patients.
    index('patients_by_care_team').on(
      patient.cardiologistId,
      patient.coachId,
      patient.careManagerId,
    ),
    index('patients_by_coach').on(patient.coachId),
    index('patients_by_care_manager').on(patient.careManagerId),
  ],
);

export const patientId = () =>
  uuid()
    .notNull()
    .references(() => patients.id);
