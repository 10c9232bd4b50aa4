import type { NotificationPayload } from '@dilasa/core/notifications';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { incidents } from '../incidents/tables';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const isUndelivered = sql`(pushed_at is null or sms_due_at is not null)`;
export const isUndeliveredSos = sql`incident_id is not null and ${isUndelivered}`;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: userId().notNull(),
    patientId: patientId(),
    incidentId: uuid().references(() => incidents.id),
    payload: jsonb().$type<NotificationPayload>().notNull(),
    createdAt: instant().notNull(),
    pushedAt: instant(),
    /** When the SMS may next be tried. Null when none is owed. */
    smsDueAt: instant(),
    smsTries: integer().notNull(),
    smsSentAt: instant(),
  },
  (notification) => [
    index('notifications_undelivered').on(notification.createdAt).where(isUndelivered),
    index('notifications_undelivered_sos').on(notification.createdAt).where(isUndeliveredSos),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;
