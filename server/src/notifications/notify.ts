import { randomUUID } from 'node:crypto';
import type { NotificationPayload } from '@dilasa/core/notifications';
import { defineBulkInsert } from '../db/bulk-write';
import type { Work } from '../work';
import { pushNotifications } from './push';
import { notifications } from './tables';

const insertNotifications = defineBulkInsert(notifications);

/**
 * Stores a row for each recipient in the cause's transaction, then pushes the rows to open sockets.
 * `sms-worker.ts` sends their SMS, and `unpushed.ts` retries a push that a crash prevented.
 */
export async function notify(
  { now, write, runAfterCommit }: Work,
  userIds: readonly string[],
  payload: NotificationPayload,
  { bySms, smsNotBefore = now }: { bySms: boolean; smsNotBefore?: string },
): Promise<void> {
  const rows = userIds.map((userId) => ({
    id: randomUUID(),
    userId,
    patientId: payload.patientId,
    incidentId: payload.kind === 'sos' ? payload.incidentId : null,
    payload,
    createdAt: now,
    pushedAt: null,
    smsDueAt: bySms ? smsNotBefore : null,
    smsTries: 0,
    smsSentAt: null,
  }));

  await write(insertNotifications, rows);
  runAfterCommit((services) => pushNotifications(services, rows));
}
