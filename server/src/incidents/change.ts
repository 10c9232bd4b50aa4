import type { Incident, IncidentChange } from '@dilasa/core/incidents';
import type { Role } from '@dilasa/core/people';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import { requireRole, type OnIncident } from '../access/policy';
import { resolveAlerts } from '../alerts/settle';
import { alerts } from '../alerts/tables';
import { invalid, Refused } from '../http/refusal';
import type { Work } from '../work';
import { auditIncident } from './protocol';
import { isCountingDown, raise } from './raise';
import { addDetails, addToTimeline, publishIncident, updateIncident } from './record';
import { incidents, timelineEntries } from './tables';

type Move = (work: Work, access: OnIncident, change: IncidentChange) => Promise<void>;

/** Whether the timeline holds a late "I'm OK" with no further SOS after it. */
async function hasCurrentLateOk({ db }: Work, id: string): Promise<boolean> {
  const { incidentId, kind, position } = timelineEntries;
  const [latest] = await db
    .select({ kind })
    .from(timelineEntries)
    .where(and(eq(incidentId, id), inArray(kind, ['late_ok', 'repeated'])))
    .orderBy(desc(position))
    .limit(1);
  return latest?.kind === 'late_ok';
}

/** "I'm OK". It and the deadline each need the status `countdown`, so exactly one of them wins. */
const cancel: Move = async (work, { actor, circle, incident }) => {
  if (incident.endedAt || (await hasCurrentLateOk(work, incident.id))) return;
  const [cancelled] = await updateIncident(
    work,
    incident.id,
    { status: 'cancelled', endedAt: work.now },
    and(isCountingDown, gt(incidents.deadline, work.now)),
  );
  if (!cancelled) await raise(work, circle, incident.id);
  await addToTimeline(work, incident.id, {
    kind: cancelled ? 'cancelled' : 'late_ok',
    byId: actor.id,
  });
};

const sendNow: Move = async (work, { circle, incident }) => {
  if (incident.endedAt) throw new Refused('wrong_status');
  await raise(work, circle, incident.id);
};

/** Of two care managers who answer together, the first keeps it and the second sees who has. */
const respond: Move = async (work, access) => {
  const { actor, incident } = access;
  if (incident.endedAt) throw new Refused('wrong_status');
  if (!incident.nextPageAt) return;
  await updateIncident(work, incident.id, {
    status: 'responding',
    responderId: actor.id,
    nextPageAt: null,
  });
  await addToTimeline(work, incident.id, { kind: 'responding', byId: actor.id });
  await auditIncident(work, access, 'incident_taken');
};

const close: Move = async (work, access, { outcome }) => {
  const { actor, circle, incident } = access;
  if (incident.status === 'closed') return;
  // A repeated SOS sets `nextPageAt`, and must be confirmed before the incident can close.
  if (incident.status !== 'responding' || incident.nextPageAt) throw new Refused('wrong_status');
  if (!outcome) throw invalid('outcome', 'required');
  await updateIncident(work, incident.id, {
    status: 'closed',
    outcome,
    endedAt: work.now,
    nextPageAt: null,
  });
  await addToTimeline(work, incident.id, { kind: 'closed', byId: actor.id });
  await resolveAlerts(work, circle, eq(alerts.incidentId, incident.id), 'incident_closed');
  await auditIncident(work, access, 'incident_closed', { outcome });
};

const MOVES: Record<NonNullable<IncidentChange['status']>, { by: Role; move: Move }> = {
  cancelled: { by: 'patient', move: cancel },
  raised: { by: 'patient', move: sendNow },
  responding: { by: 'care_manager', move: respond },
  closed: { by: 'care_manager', move: close },
};

export async function changeIncident(
  work: Work,
  access: OnIncident,
  change: IncidentChange,
): Promise<Incident> {
  const { actor, circle, incident } = access;
  if (actor.role === 'patient' && !incident.endedAt) await addDetails(work, incident, change);
  if (change.status) {
    const { by, move } = MOVES[change.status];
    requireRole(actor, [by]);
    await move(work, access, change);
  }
  return publishIncident(work, circle, incident.id);
}
