import { foodNotes, type Doses, type Drug } from '@dilasa/core/prescriptions';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';
import { courseColumns } from './course';

export const prescriptions = pgTable(
  'prescriptions',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    drug: jsonb().$type<Drug>().notNull(),
    strength: text().notNull(),
    doses: jsonb().$type<Doses>(),
    food: text({ enum: foodNotes }).notNull(),
    note: text().notNull(),
    ...courseColumns(),
    authorId: userId().notNull(),
    createdAt: instant().notNull(),
  },
  (prescription) => [
    index('prescriptions_by_patient').on(prescription.patientId, prescription.createdAt),
    check('prescriptions_end_after_start', sql`ends_on >= starts_on`),
  ],
);
