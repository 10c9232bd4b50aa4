import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  /** Null when the SMS could not be sent. */
  codeHash: text(),
  sentAt: instant().notNull(),
  tries: integer().notNull(),
  hourStartedAt: instant().notNull(),
  sentThisHour: integer().notNull(),
});

/** A session belongs to a phone, so that one opened before enrolment works after it. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    phone: text().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (session) => [index('sessions_by_phone').on(session.phone)],
);
