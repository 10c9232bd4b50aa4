// Retries the socket pushes that a crash after the commit prevented.
import { before, SECOND } from '@dilasa/core/time';
import { and, getTableColumns, isNull, lte, type SQL } from 'drizzle-orm';
import type { Sweep } from '../jobs/sweep';
import type { Services } from '../services';
import { markPushed, pushNotifications } from './push';
import { recipientHasAccess } from './recipient';
import { isUndelivered, isUndeliveredSos, notifications } from './tables';

const BATCH_SIZE = 50;

/** Until this age, a notification other than an SOS is left to the server that stored it. */
const GRACE_PERIOD = 30 * SECOND;

async function retryPushes(services: Services, ...conditions: SQL[]) {
  const rows = await services.database.db
    .select({ ...getTableColumns(notifications), hasAccess: recipientHasAccess })
    .from(notifications)
    .where(and(...conditions, isNull(notifications.pushedAt)))
    .orderBy(notifications.createdAt)
    .limit(BATCH_SIZE);
  const deliverable = rows.filter(({ hasAccess }) => hasAccess);
  const revoked = rows.filter(({ hasAccess }) => !hasAccess);
  await pushNotifications(services, deliverable);
  await markPushed(services, revoked);
}

export const retrySosPushes: Sweep = (services) => retryPushes(services, isUndeliveredSos);

export const retryOverduePushes: Sweep = (services) => {
  const isOverdue = lte(notifications.createdAt, before(services.clock.now(), GRACE_PERIOD));
  return retryPushes(services, isUndelivered, isOverdue);
};
