import { MOST_UNREAD, type Thread } from '@dilasa/core/chat';
import type { User } from '@dilasa/core/people';
import { and, count, desc, eq, exists, gt, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { AcrossCircles, InCircle } from '../access/policy';
import type { Db } from '../db/database';
import { pageByRank } from '../db/paging';
import { only } from '../db/rows';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import type { Work } from '../work';
import { lastPosition, messageQuery } from './messages';
import { messages, readMarks } from './tables';

const PAGE_SIZE = 50;

const markOf = (reader: User) =>
  and(eq(readMarks.patientId, patients.id), eq(readMarks.readerId, reader.id));

const readUpTo = sql`coalesce(${readMarks.position}, 0)`.mapWith(Number);

/** A subquery of `patients` joined with the reader's marks. */
const unreadBy = (db: Db, reader: User) =>
  db
    .select({ position: messages.position })
    .from(messages)
    .where(
      and(
        eq(messages.patientId, patients.id),
        gt(messages.position, readUpTo),
        ne(messages.senderId, reader.id),
      ),
    )
    .limit(MOST_UNREAD);

function threadQuery(db: Db, reader: User) {
  const last = db
    .select({ id: messages.id, sentAt: messages.sentAt })
    .from(messages)
    .where(eq(messages.patientId, patients.id))
    .orderBy(desc(messages.position))
    .limit(1)
    .as('last');
  const threads = db
    .select({
      id: patients.id,
      patientName: users.name,
      lastId: last.id,
      readUpTo,
      unread: sql`(select count(*) from ${unreadBy(db, reader)} unread)`.mapWith(Number),
    })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.id))
    .leftJoin(readMarks, markOf(reader))
    .leftJoinLateral(last, sql`true`);
  return { threads, last };
}

type ThreadRow = Omit<Thread, 'lastMessage'> & { lastId: string | null };

async function withLastMessages(db: Db, rows: ThreadRow[]): Promise<Thread[]> {
  const ids = rows.flatMap(({ lastId }) => lastId ?? []);
  const found = await messageQuery(db).where(inArray(messages.id, ids));
  return rows.map(({ lastId, ...thread }) => ({
    ...thread,
    lastMessage: found.find(({ id }) => id === lastId) ?? null,
  }));
}

export async function loadThread(db: Db, { actor, circle }: InCircle): Promise<Thread> {
  const rows = await threadQuery(db, actor).threads.where(eq(patients.id, circle.patientId));
  return only(await withLastMessages(db, rows));
}

async function loadThreadPage(db: Db, { actor, scope }: AcrossCircles, cursor?: string) {
  const page = pageByRank(PAGE_SIZE, cursor);
  const { threads, last } = threadQuery(db, actor);
  const { items, nextCursor } = await threads
    .where(and(scope, isNotNull(last.id)))
    .orderBy(desc(last.sentAt), patients.id)
    .offset(page.offset)
    .limit(page.limit)
    .then(page.of);
  return { items: await withLastMessages(db, items), nextCursor };
}

async function countUnreadThreads(db: Db, { actor, scope }: AcrossCircles): Promise<number> {
  const rows = await db
    .select({ threadCount: count() })
    .from(patients)
    .leftJoin(readMarks, markOf(actor))
    .where(and(scope, exists(unreadBy(db, actor))));
  return only(rows).threadCount;
}

export async function listThreads(db: Db, access: AcrossCircles, cursor?: string) {
  const [page, unreadThreads] = await Promise.all([
    loadThreadPage(db, access, cursor),
    countUnreadThreads(db, access),
  ]);
  return { ...page, unreadThreads };
}

export async function markRead({ db, live }: Work, access: InCircle, seen: number) {
  const { patientId } = access.circle;
  const readerId = access.actor.id;
  const position = Math.min(seen, await lastPosition(db, patientId));
  await db
    .insert(readMarks)
    .values({ patientId, readerId, position })
    .onConflictDoUpdate({
      target: [readMarks.readerId, readMarks.patientId],
      set: { position: sql`greatest(${readMarks.position}, ${position})` },
    });
  // Only their own other devices need to hear of it.
  live.emit([readerId], 'record:change', { patientId, topic: 'thread' });
  return loadThread(db, access);
}
