import { and, isNull, sql } from 'drizzle-orm';
import { prepared } from '../db/database';
import type { Services } from '../services';
import { notifications, type NotificationRow } from './tables';

const markPushed = prepared('mark_pushed', (db) =>
  db
    .update(notifications)
    .set({ pushedAt: sql`${sql.placeholder('now')}` })
    .where(
      and(
        sql`${notifications.id} = any(${sql.placeholder('ids')})`,
        isNull(notifications.pushedAt),
      ),
    ),
);

/** Emits first and records after: a crash between the two repeats one, and the app shows it once. */
export async function pushNotifications(
  { database, clock, live }: Services,
  rows: (NotificationRow & { hasAccess: boolean })[],
): Promise<void> {
  for (const { id, createdAt, payload, userId, hasAccess } of rows) {
    if (hasAccess) live.emit([userId], 'notification:new', { id, createdAt, payload });
  }
  await markPushed(database.db).execute({ ids: rows.map(({ id }) => id), now: clock.now() });
}
