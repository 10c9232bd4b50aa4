import { after, DAY, elapsed, SECOND } from '@dilasa/core/time';
import { and, eq, getTableColumns, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../db/database';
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

const recipient = alias(users, 'recipient');
const hasId = eq(notifications.id, sql.placeholder('id'));

const claimSms = prepared('claim_sms', (db) =>
  db
    .update(notifications)
    .set({
      smsDueAt: sql`${sql.placeholder('leaseEnd')}`,
      smsTries: sql`${notifications.smsTries} + 1`,
    })
    .from(recipient)
    .where(
      and(
        hasId,
        lte(notifications.smsDueAt, sql.placeholder('now')),
        eq(recipient.id, notifications.userId),
      ),
    )
    .returning({
      ...getTableColumns(notifications),
      hasAccess: recipientHasAccess,
      phone: recipient.phone,
      language: recipient.language,
    }),
);

const releaseSms = prepared('release_sms', (db) =>
  db
    .update(notifications)
    .set({
      smsDueAt: sql`${sql.placeholder('dueAt')}`,
      smsSentAt: sql`${sql.placeholder('sentAt')}`,
    })
    .where(hasId),
);

/**
 * Sends a notification's SMS, or drops it if it is outdated. Returns false if it is not due or
 * another sender holds its lease, and rejects if the gateway fails.
 */
export async function sendNotificationSms(services: Services, id: string): Promise<boolean> {
  const { clock, settings, smsSender } = services;
  const { db } = services.database;
  const now = clock.now();
  const releaseLease = (times?: { dueAt: string } | { sentAt: string }) =>
    releaseSms(db).execute({ id, dueAt: null, sentAt: null, ...times });

  const [claimed] = await claimSms(db).execute({ id, now, leaseEnd: after(now, LEASE) });
  if (!claimed) return false;
  if (!claimed.hasAccess || (await isOutdated(db, now, claimed))) {
    await releaseLease();
    return true;
  }

  try {
    await smsSender.send({
      to: claimed.phone,
      ...notificationSms(claimed.language, claimed, settings.ambulanceNumber),
    });
  } catch (error) {
    await releaseLease({ dueAt: after(clock.now(), pauseAfterFailure(claimed)) });
    throw error;
  }
  await releaseLease({ sentAt: clock.now() });
  return true;
}

/** Fails for as long as the SMS is owed, so that the queue brings it back. An SOS has its watch. */
export async function runSmsJob(services: Services, id: string): Promise<void> {
  if (await sendNotificationSms(services, id)) return;
  const isOwed = and(
    eq(notifications.id, id),
    isNotNull(notifications.smsDueAt),
    isNull(notifications.incidentId),
  );
  if (await services.database.db.$count(notifications, isOwed)) {
    throw new Error('The SMS is not due yet, or another server is sending it');
  }
}
