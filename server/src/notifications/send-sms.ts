import { after, DAY, elapsed, SECOND } from '@dilasa/core/time';
import { and, eq, getTableColumns, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { only } from '../db/rows';
import { incidents } from '../incidents/tables';
import { users } from '../people/tables';
import type { Services } from '../services';
import { SMS_TIMEOUT } from '../sms/gateway';
import { notificationSms } from '../sms/messages';
import { recipientHasAccess } from './recipient';
import { notifications, type NotificationRow } from './tables';

/** How long a sender has a message to itself. If it dies, another takes over after this. */
const LEASE = SMS_TIMEOUT + 2 * SECOND;
const GIVE_UP_AFTER = DAY;

/** The job queue paces other retries. Those of an SOS never fall more than 30 s apart. */
const pauseAfterFailure = ({ incidentId, smsTries }: NotificationRow) =>
  incidentId ? Math.min(smsTries, 30) * SECOND : 0;

async function isOutdated(db: Db, now: string, { payload, createdAt }: NotificationRow) {
  if (elapsed(createdAt, now) > GIVE_UP_AFTER) return true;
  if (payload.kind !== 'sos' || !payload.reminder) return false;
  const isAnswered = and(eq(incidents.id, payload.incidentId), isNull(incidents.nextPageAt));
  return (await db.$count(incidents, isAnswered)) > 0;
}

/** Sends a notification's SMS if it is due and nobody else is sending it. Rejects on failure. */
export async function sendNotificationSms(services: Services, id: string): Promise<void> {
  const { clock, settings, smsSender } = services;
  const { db } = services.database;
  const record = (change: Partial<NotificationRow>) =>
    db.update(notifications).set(change).where(eq(notifications.id, id));

  const [claimed] = await db
    .update(notifications)
    .set({ smsDueAt: after(clock.now(), LEASE), smsTries: sql`${notifications.smsTries} + 1` })
    .where(and(eq(notifications.id, id), lte(notifications.smsDueAt, clock.now())))
    .returning({ ...getTableColumns(notifications), hasAccess: recipientHasAccess });
  if (!claimed) return;
  if (!claimed.hasAccess || (await isOutdated(db, clock.now(), claimed))) {
    await record({ smsDueAt: null });
    return;
  }

  try {
    const { phone, language } = only(
      await db.select().from(users).where(eq(users.id, claimed.userId)),
    );
    await smsSender.send({
      to: phone,
      ...notificationSms(language, claimed, settings.ambulanceNumber),
    });
  } catch (error) {
    await record({ smsDueAt: after(clock.now(), pauseAfterFailure(claimed)) });
    throw error;
  }
  await record({ smsDueAt: null, smsSentAt: clock.now() });
}

/** Fails for as long as the SMS is owed, so that the queue brings it back. An SOS has its watch. */
export async function runSmsJob(services: Services, id: string): Promise<void> {
  await sendNotificationSms(services, id);
  const isOwed = and(
    eq(notifications.id, id),
    isNotNull(notifications.smsDueAt),
    isNull(notifications.incidentId),
  );
  if (await services.database.db.$count(notifications, isOwed)) {
    throw new Error('The SMS is not due yet, or another server is sending it');
  }
}
