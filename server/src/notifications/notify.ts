import { randomUUID } from 'node:crypto';
import type { NotificationPayload } from '@dilasa/core/notifications';
import { rowInserter } from '../db/insert-rows';
import { enqueue, type Job } from '../jobs/queue';
import type { Work } from '../work';
import { pushNotifications } from './push';
import { notifications } from './tables';

const insertNotifications = rowInserter(notifications);

/**
 * Stores a row for each recipient and queues any SMS in the cause's transaction, then pushes the
 * rows to open sockets. `undelivered.ts` retries a push that a crash prevented.
 */
export async function notify(
  { db, now, runAfterCommit }: Work,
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
  const smsJobs = rows.map(({ id }): Job => ({ task: 'send_sms', payload: { id }, urgent }));

  await Promise.all([insertNotifications(db, rows), bySms && enqueue(db, smsJobs)]);
  runAfterCommit((services) =>
    pushNotifications(
      services,
      rows.map((row) => ({ ...row, hasAccess: true })),
    ),
  );
}
