// The `notifications` table is the SMS queue: a row is queued while its `smsDueAt` is set.
import { after, SECOND } from '@dilasa/core/time';
import { and, eq, getTableColumns, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../db/database';
import { users } from '../people/tables';
import { SMS_TIMEOUT } from '../sms/gateway';
import type { Work } from '../work';
import { recipientHasAccess } from './recipient';
import { isUndelivered, isUndeliveredSos, notifications } from './tables';

/** How long a claim lasts. If its server dies, another takes the SMS over after this. */
const LEASE = SMS_TIMEOUT + 2 * SECOND;

const recipient = alias(users, 'recipient');

const prepareClaim = (name: string, ...conditions: SQL[]) =>
  prepared(name, (db) => {
    const dueIds = db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(...conditions, lte(notifications.smsDueAt, sql.placeholder('now'))))
      .orderBy(notifications.smsTries, notifications.createdAt)
      .limit(sql.placeholder('limit'))
      .for('no key update', { skipLocked: true });
    return db
      .update(notifications)
      .set({
        smsDueAt: sql`${sql.placeholder('leaseEnd')}`,
        smsTries: sql`${notifications.smsTries} + 1`,
      })
      .from(recipient)
      .where(
        and(sql`${notifications.id} = any(array${dueIds})`, eq(recipient.id, notifications.userId)),
      )
      .returning({
        ...getTableColumns(notifications),
        hasAccess: recipientHasAccess,
        phone: recipient.phone,
        language: recipient.language,
      });
  });

const claimStatements = {
  sos: prepareClaim('claim_sos_sms', isUndeliveredSos),
  other: prepareClaim('claim_other_sms', isUndelivered, isNull(notifications.incidentId)),
};

export type SmsQueueName = keyof typeof claimStatements;

/** Leases up to `limit` due SMS to the caller, first attempts before retries. */
export const claimDueSms = ({ db, now }: Work, queueName: SmsQueueName, limit: number) =>
  claimStatements[queueName](db).execute({ now, limit, leaseEnd: after(now, LEASE) });

export type ClaimedSms = Awaited<ReturnType<typeof claimDueSms>>[number];

const releaseStatement = prepared('release_sms', (db) =>
  db
    .update(notifications)
    .set({
      smsDueAt: sql`${sql.placeholder('retryAt')}`,
      smsSentAt: sql`${sql.placeholder('sentAt')}`,
    })
    // An attempt that fails after its lease must not requeue an SMS that another has sent.
    .where(and(eq(notifications.id, sql.placeholder('id')), isNotNull(notifications.smsDueAt))),
);

/** With neither time, the SMS is dropped unsent. */
export interface SmsOutcome {
  sentAt?: string;
  retryAt?: string;
}

export async function releaseSms(db: Db, { id }: ClaimedSms, outcome: SmsOutcome): Promise<void> {
  await releaseStatement(db).execute({ id, sentAt: null, retryAt: null, ...outcome });
}
