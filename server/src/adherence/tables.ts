import { lapseKinds } from '@dilasa/core/plan';
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { escalationId } from '../escalations/tables';
import { patientId } from '../patients/tables';

/** The runs of missed days that have been escalated, so that none is escalated twice. */
export const lapses = pgTable(
  'lapses',
  {
    patientId: patientId(),
    kind: text({ enum: lapseKinds }).notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    escalationId: escalationId(),
  },
  (lapse) => [primaryKey({ columns: [lapse.patientId, lapse.kind, lapse.firstDay] })],
);
export type LapseRow = typeof lapses.$inferSelect;
