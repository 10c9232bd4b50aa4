import { randomUUID } from 'node:crypto';
import type { NotificationPayload } from '@dilasa/core/notifications';
import { rowInserter } from '../db/insert-rows';
import { enqueue, type Job } from '../jobs/queue';
import type { Work } from '../work';
import { notifications } from './tables';

const insertNotifications = rowInserter(notifications);

/** Stores a row for each recipient and queues its delivery, all in the cause's transaction. */
export async function notify(
  { db, now }: Work,
  userIds: readonly string[],
  payload: NotificationPayload,
  { bySms }: { bySms: boolean },
): Promise<void> {
  const urgent = payload.kind === 'sos';
  const rows = userIds.map((userId) => ({
    id: randomUUID(),
    userId,
    patientId: payload.patientId,
    incidentId: urgent ? payload.incidentId : null,
    payload,
    createdAt: now,
    pushedAt: null,
    smsDueAt: bySms ? now : null,
    smsTries: 0,
    smsSentAt: null,
  }));
  const ids = rows.map(({ id }) => id);

  const smsJobs = bySms
    ? ids.map((id): Job => ({ task: 'send_sms', payload: { id }, urgent }))
    : [];
  await Promise.all([
    insertNotifications(db, rows),
    enqueue(db, [{ task: 'push_notifications', payload: { ids }, urgent }, ...smsJobs]),
  ]);
}
