import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/tables';
import { sessions } from '../auth/tables';
import { instant } from '../db/columns';
import { userId } from '../people/tables';

/** A person is in one call at a time, so a new ticket ends their earlier ticket and pass. */
export const roomKeys = pgTable('room_keys', {
  userId: userId().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  appointmentId: uuid()
    .notNull()
    .references(() => appointments.id),
  issuedAt: instant().notNull(),
  /** Null once it has been traded for the pass. */
  ticketHash: text().unique('room_keys_by_ticket'),
  passHash: text().unique('room_keys_by_pass'),
});
export type RoomKey = typeof roomKeys.$inferSelect;
