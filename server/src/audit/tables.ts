import type { AuditEntry } from '@dilasa/core/audit';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patients } from '../patients/tables';
import { userId } from '../people/tables';

/** A patient's actions are declared in core. Those of staff belong to no patient's trail. */
export type AuditAction = AuditEntry['action'] | 'staff_added' | 'staff_deactivated';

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
