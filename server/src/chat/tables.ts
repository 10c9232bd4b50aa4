import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    position: integer().notNull(),
    senderId: userId().notNull(),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  (message) => [
    uniqueIndex('messages_in_order').on(message.patientId, message.position),
    // Lets an inbox count unread messages without visiting the table.
    index('messages_with_sender').on(message.patientId, message.position, message.senderId),
  ],
);

/** How far each person has read in each thread. */
export const readMarks = pgTable(
  'read_marks',
  {
    patientId: patientId(),
    readerId: userId().notNull(),
    position: integer().notNull(),
  },
  (mark) => [primaryKey({ columns: [mark.readerId, mark.patientId] })],
);
