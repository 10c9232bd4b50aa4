import { and, isNull, sql } from 'drizzle-orm';
import { isInIds } from '../db/columns';
import { prepared } from '../db/database';
import type { Services } from '../services';
import { notifications, type NotificationRow } from './tables';

const setPushedAt = prepared('mark_pushed', (db) =>
  db
    .update(notifications)
    .set({ pushedAt: sql`${sql.placeholder('now')}` })
    .where(and(isInIds(notifications.id), isNull(notifications.pushedAt))),
);

export async function markPushed({ database, clock }: Services, rows: NotificationRow[]) {
  if (rows.length === 0) return;
  await setPushedAt(database.db).execute({ ids: rows.map(({ id }) => id), now: clock.now() });
}

/** Emits first and records after: a crash between the two repeats one, and the app shows it once. */
export async function pushNotifications(services: Services, rows: NotificationRow[]) {
  for (const { id, createdAt, payload, userId } of rows) {
    services.live.emit([userId], 'notification:new', { id, createdAt, payload });
  }
  await markPushed(services, rows);
}
