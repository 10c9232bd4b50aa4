import { and, isNull, sql } from 'drizzle-orm';
import { prepared } from '../db/database';
import type { Services } from '../services';
import { recipientHasAccess } from './recipient';
import { notifications } from './tables';

const { id, userId, createdAt, payload, pushedAt } = notifications;
const isNamedAndUnpushed = and(sql`${id} = any(${sql.placeholder('ids')})`, isNull(pushedAt));

const findUnpushed = prepared('find_unpushed', (db) =>
  db
    .select({ userId, hasAccess: recipientHasAccess, notification: { id, createdAt, payload } })
    .from(notifications)
    .where(isNamedAndUnpushed),
);

const markPushed = prepared('mark_pushed', (db) =>
  db
    .update(notifications)
    .set({ pushedAt: sql`${sql.placeholder('now')}` })
    .where(isNamedAndUnpushed),
);

/** Emits first and records after: a crash between the two repeats one, and the app shows it once. */
export async function pushNotifications({ database, clock, live }: Services, ids: string[]) {
  for (const row of await findUnpushed(database.db).execute({ ids })) {
    if (row.hasAccess) live.emit([row.userId], 'notification:new', row.notification);
  }
  await markPushed(database.db).execute({ ids, now: clock.now() });
}
