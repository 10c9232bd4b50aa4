import type { EmergencyCard, ProtocolStep, TimelineKind } from '@dilasa/core/incidents';
import { isActiveOn } from '@dilasa/core/prescriptions';
import { dayOf } from '@dilasa/core/time';
import { and, eq } from 'drizzle-orm';
import { isMember, type OnIncident } from '../access/policy';
import { audit } from '../audit/audit';
import type { AuditAction } from '../audit/tables';
import { Refused } from '../http/refusal';
import { loadPatient } from '../patients/load';
import { currentPrescriptions } from '../prescriptions/list';
import type { Work } from '../work';
import { loadIncident } from './load';
import { addToTimeline, publishIncident } from './record';
import { timelineEntries } from './tables';

export const auditIncident = (
  work: Work,
  { actor, incident }: OnIncident,
  action: AuditAction,
  detail?: Record<string, string>,
) =>
  audit(work, {
    action,
    actorId: actor.id,
    patientId: incident.patientId,
    detail: { incidentId: incident.id, ...detail },
  });

const isEntry = (incidentId: string, kind: TimelineKind) =>
  and(eq(timelineEntries.incidentId, incidentId), eq(timelineEntries.kind, kind));

export async function markSeen(work: Work, { actor, circle, incident }: OnIncident) {
  const isTheirs = and(isEntry(incident.id, 'seen'), eq(timelineEntries.byId, actor.id));
  if (incident.endedAt || (await work.db.$count(timelineEntries, isTheirs))) {
    return loadIncident(work.db, incident.id);
  }
  await addToTimeline(work, incident.id, { kind: 'seen', byId: actor.id });
  return publishIncident(work, circle, incident.id);
}

export async function tickStep(work: Work, access: OnIncident, step: ProtocolStep, done: boolean) {
  const { actor, circle, incident } = access;
  if (incident.endedAt) throw new Refused('wrong_status');

  const wasDone = (await work.db.$count(timelineEntries, isEntry(incident.id, step))) > 0;
  if (done && !wasDone) await addToTimeline(work, incident.id, { kind: step, byId: actor.id });
  if (wasDone && !done) {
    await work.db.delete(timelineEntries).where(isEntry(incident.id, step));
    await auditIncident(work, access, 'protocol_step_undone', { step });
  }
  return publishIncident(work, circle, incident.id);
}

/** A care manager from outside the circle gets it only by being paged, which is audited. */
export async function openEmergencyCard(work: Work, access: OnIncident): Promise<EmergencyCard> {
  if (!isMember(access)) await auditIncident(work, access, 'emergency_access');
  const { patientId } = access.circle;
  const prescribed = await currentPrescriptions(work, patientId);
  const medicines = prescribed.filter((medicine) => isActiveOn(medicine, dayOf(work.now)));
  return { ...(await loadPatient(work.db, patientId)), medicines };
}
