import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patients } from '../patients/tables';
import { userId } from '../people/tables';

export type AuditAction =
  | 'staff_added'
  | 'staff_deactivated'
  | 'patient_enrolled'
  | 'patient_changed'
  | 'reading_deleted'
  | 'alerts_acknowledged'
  | 'alerts_resolved'
  | 'incident_taken'
  | 'incident_closed'
  | 'protocol_step_undone'
  | 'emergency_access';

/** Append-only: a trigger refuses every update, delete and truncate. */
export const auditTrail = pgTable(
  'audit_trail',
  {
    id: randomId(),
    at: instant().notNull(),
    action: text().$type<AuditAction>().notNull(),
    /** Null for the command line. */
    actorId: userId(),
    patientId: uuid().references(() => patients.id),
    detail: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (entry) => [index('audit_trail_by_patient').on(entry.patientId, entry.at)],
);
