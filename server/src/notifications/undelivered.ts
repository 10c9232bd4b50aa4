// Retries pushes that a crash prevented, and SMS whose job is locked by a dead worker, backing off
// or behind a slow gateway.
import { before, SECOND } from '@dilasa/core/time';
import { and, getTableColumns, isNull, lte, type SQL } from 'drizzle-orm';
import type { Sweep } from '../jobs/sweep';
import type { Services } from '../services';
import { pushNotifications } from './push';
import { recipientHasAccess } from './recipient';
import { sendNotificationSms } from './send-sms';
import { isUndelivered, isUndeliveredSos, notifications } from './tables';

const BATCH_SIZE = 50;

/** Until this age, a notification other than an SOS is left to its job. */
const JOB_GRACE_PERIOD = 30 * SECOND;

const findPending = ({ database }: Services, conditions: SQL[]) =>
  database.db
    .select({ ...getTableColumns(notifications), hasAccess: recipientHasAccess })
    .from(notifications)
    .where(and(...conditions))
    .orderBy(notifications.smsTries, notifications.createdAt)
    .limit(BATCH_SIZE);

async function pushPending(services: Services, ...conditions: SQL[]) {
  const rows = await findPending(services, [...conditions, isNull(notifications.pushedAt)]);
  if (rows.length > 0) await pushNotifications(services, rows);
}

async function sendPendingSms(services: Services, ...conditions: SQL[]) {
  const isDue = lte(notifications.smsDueAt, services.clock.now());
  const rows = await findPending(services, [...conditions, isDue]);
  const logFailure = (err: unknown) => services.log.error({ err }, 'An SMS was not sent');
  await Promise.all(rows.map(({ id }) => sendNotificationSms(services, id).catch(logFailure)));
}

export const pushPendingSos: Sweep = (services) => pushPending(services, isUndeliveredSos);

export const sendPendingSosSms: Sweep = (services) => sendPendingSms(services, isUndeliveredSos);

export const deliverOverdueNotifications: Sweep = async (services) => {
  const isOverdue = lte(notifications.createdAt, before(services.clock.now(), JOB_GRACE_PERIOD));
  await pushPending(services, isUndelivered, isOverdue);
  await sendPendingSms(services, isUndelivered, isOverdue);
};
