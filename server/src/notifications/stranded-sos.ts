// An SOS does not wait for a job that is stuck, backing off or behind a slow gateway.
import { and, isNull, lte, type SQL } from 'drizzle-orm';
import type { Sweep } from '../jobs/sweep';
import type { Services } from '../services';
import { pushNotifications } from './push';
import { sendNotificationSms } from './send-sms';
import { isUndeliveredSos, notifications } from './tables';

const AT_ONCE = 50;

async function findUndelivered({ database }: Services, condition: SQL): Promise<string[]> {
  const rows = await database.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isUndeliveredSos, condition))
    .orderBy(notifications.smsTries, notifications.createdAt)
    .limit(AT_ONCE);
  return rows.map(({ id }) => id);
}

export const pushStrandedSos: Sweep = async (services) => {
  const ids = await findUndelivered(services, isNull(notifications.pushedAt));
  if (ids.length > 0) await pushNotifications(services, ids);
};

export const sendStrandedSosSms: Sweep = async (services) => {
  const ids = await findUndelivered(services, lte(notifications.smsDueAt, services.clock.now()));
  const report = (err: unknown) => services.log.error({ err }, 'An SOS SMS was not sent');
  await Promise.all(ids.map((id) => sendNotificationSms(services, id).catch(report)));
};
