import { randomUUID } from 'node:crypto';
import { escalatedRoles, MISSED_PLAN_SMS_HOUR, type NewEscalation } from '@dilasa/core/escalations';
import { dayOf, momentOn } from '@dilasa/core/time';
import { announceChange, membersOf, type Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import { isReplay } from '../db/replay';
import { only } from '../db/rows';
import { notify } from '../notifications/notify';
import type { Work } from '../work';
import { loadEscalation } from './load';
import { escalations } from './tables';

type Facts = Omit<typeof escalations.$inferInsert, 'patientId' | 'createdAt'>;

/** Answers with the new escalation's id. */
export async function openEscalation(work: Work, circle: Circle, facts: Facts): Promise<string> {
  const { patientId, patientName } = circle;
  const { id, cause, notifiedIds } = await work.db
    .insert(escalations)
    .values({ ...facts, patientId, createdAt: work.now })
    .returning()
    .then(only);

  if (notifiedIds.length > 0) {
    const notice = { kind: 'escalation', escalationId: id, cause, patientId, patientName } as const;
    const smsNotBefore =
      cause === 'by_hand'
        ? work.now
        : momentOn(dayOf(work.now), MISSED_PLAN_SMS_HOUR).toISOString();
    await notify(work, notifiedIds, notice, { bySms: true, smsNotBefore });
  }
  announceChange(work, circle, 'escalations');
  return id;
}

export async function openByHand(work: Work, { actor, circle }: InCircle, request: NewEscalation) {
  const { id = randomUUID(), patientId, reason } = request;
  const notifiedIds = request.notify ? membersOf(circle, escalatedRoles) : [];
  if (!(await isReplay(work.db, escalations, { id, patientId, reason, notifiedIds }))) {
    await openEscalation(work, circle, { id, cause: 'by_hand', reason, notifiedIds });
    const detail = { escalationId: id, reason };
    await audit(work, { action: 'escalation_opened', actorId: actor.id, patientId, detail });
  }
  return loadEscalation(work.db, id);
}
