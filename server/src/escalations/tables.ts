import { escalationCauses, escalationStatuses, type Escalation } from '@dilasa/core/escalations';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { alerts } from '../alerts/tables';
import { instant, randomId } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const escalations = pgTable(
  'escalations',
  {
    id: randomId(),
    patientId: patientId(),
    cause: text({ enum: escalationCauses }).notNull(),
    reason: text().notNull(),
    missed: jsonb().$type<Escalation['missed']>(),
    alertId: uuid().references(() => alerts.id),
    notifiedIds: uuid().array().notNull(),
    status: text({ enum: escalationStatuses }).notNull().default('open'),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (escalation) => [
    index('escalations_by_patient').on(
      escalation.patientId,
      escalation.status,
      escalation.createdAt,
    ),
    check('escalations_closed_with_a_time', sql`(status = 'closed') = (closed_at is not null)`),
  ],
);

export const escalationId = () =>
  uuid()
    .notNull()
    .references(() => escalations.id);

export const escalationNotes = pgTable(
  'escalation_notes',
  {
    id: randomId(),
    escalationId: escalationId(),
    text: text().notNull(),
    at: instant().notNull(),
    byId: userId(),
  },
  (note) => [index('escalation_notes_by_escalation').on(note.escalationId, note.at)],
);
