import { dayOf } from '@dilasa/core/time';
import { announceChange } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import type { AuditAction } from '../audit/tables';
import type { Work } from '../work';
import { carePlans } from './tables';

/** Dates the plan, audits a clinician's change to it, and shows the change on open screens. */
export async function recordPlanChange(
  work: Work,
  { actor, circle }: InCircle,
  action: AuditAction,
  detail: Record<string, unknown>,
) {
  const { patientId } = circle;
  await work.db
    .insert(carePlans)
    .values({ patientId, updatedAt: work.now, uncheckedFrom: dayOf(work.now) })
    .onConflictDoUpdate({ target: carePlans.patientId, set: { updatedAt: work.now } });
  await audit(work, { action, actorId: actor.id, patientId, detail });
  announceChange(work, circle, 'plan');
}
