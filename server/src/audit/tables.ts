import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patients } from '../patients/tables';
import { userId } from '../people/tables';

export type AuditAction =
  | 'staff_added'
  | 'staff_deactivated'
  | 'patient_enrolled'
  | 'patient_changed'
  | 'ranges_changed'
  | 'reading_edited'
  | 'reading_deleted'
  | 'alerts_acknowledged'
  | 'alerts_resolved'
  | 'goals_changed'
  | 'prescription_added'
  | 'prescription_changed'
  | 'prescription_stopped'
  | 'plan_item_added'
  | 'plan_item_changed'
  | 'plan_item_stopped'
  | 'escalation_opened'
  | 'escalation_closed'
  | 'appointment_booked'
  | 'appointment_moved'
  | 'appointment_cancelled'
  | 'appointment_marked'
  | 'order_placed'
  | 'order_changed'
  | 'order_cancelled'
  | 'refill_set'
  | 'refill_stopped'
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
