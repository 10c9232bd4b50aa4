import { randomUUID } from 'node:crypto';
import { chatRoles, type Message, type NewMessage } from '@dilasa/core/chat';
import { and, eq, max } from 'drizzle-orm';
import { membersOf } from '../access/circle';
import type { InCircle } from '../access/policy';
import type { Db } from '../db/database';
import { pageByPosition } from '../db/paging';
import { only } from '../db/rows';
import { Refused } from '../http/refusal';
import { users } from '../people/tables';
import type { Work } from '../work';
import { messages } from './tables';

const PAGE_SIZE = 40;

export const messageQuery = (db: Db) =>
  db
    .select({
      id: messages.id,
      threadId: messages.patientId,
      position: messages.position,
      sender: { id: users.id, name: users.name, role: users.role },
      text: messages.text,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId));

export async function lastPosition(db: Db, patientId: string): Promise<number> {
  const { last } = await db
    .select({ last: max(messages.position) })
    .from(messages)
    .where(eq(messages.patientId, patientId))
    .then(only);
  return last ?? 0;
}

export function listMessages(db: Db, patientId: string, cursor: string | undefined) {
  const page = pageByPosition(messages.position, PAGE_SIZE, cursor);
  return messageQuery(db)
    .where(and(eq(messages.patientId, patientId), page.where))
    .orderBy(page.order)
    .limit(page.limit)
    .then(page.of);
}

/** An id that its sender has used before is answered with that message, and nobody hears it twice. */
export async function sendMessage(
  { db, now, live }: Work,
  { actor, circle }: InCircle,
  { id = randomUUID(), text }: Omit<NewMessage, 'threadId'>,
): Promise<Message> {
  const { patientId } = circle;
  // The patient is locked, so positions are given out one at a time and commit in order.
  const position = (await lastPosition(db, patientId)) + 1;
  const { rowCount } = await db
    .insert(messages)
    .values({ id, patientId, position, senderId: actor.id, text, sentAt: now })
    .onConflictDoNothing({ target: messages.id });

  const message = only(await messageQuery(db).where(eq(messages.id, id)));
  if (message.threadId !== patientId || message.sender.id !== actor.id) {
    throw new Refused('id_in_use');
  }
  if (rowCount) live.emit(membersOf(circle, chatRoles), 'chat:message', message);
  return message;
}
