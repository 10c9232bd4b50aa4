import { firstResponderRoles, SOS_TIMING } from '@dilasa/core/incidents';
import type { NotificationPayload } from '@dilasa/core/notifications';
import { after, elapsed } from '@dilasa/core/time';
import { and, arrayContains, eq, lte, not, type SQL } from 'drizzle-orm';
import { circleOf, membersOf, type Circle } from '../access/circle';
import { sweepOf } from '../jobs/sweep';
import { notify } from '../notifications/notify';
import { activeCareManagerIds } from '../people/staff';
import type { Work } from '../work';
import { addToTimeline, publishIncident, updateIncident } from './record';
import { incidents, isLiveIncident, type IncidentRow } from './tables';

export const firstRespondersOf = (circle: Circle) => membersOf(circle, firstResponderRoles);

export const sosNotice = (
  { patientId, patientName, patientPhone }: Circle,
  { id, trigger }: IncidentRow,
  { reminder }: { reminder: boolean },
): NotificationPayload => ({
  kind: 'sos',
  incidentId: id,
  trigger,
  patientId,
  patientName,
  patientPhone,
  reminder,
});

/** The family and the cardiologist were told a minute ago, and nothing has happened since. */
const isFirstPage = ({ raisedAt, helpAskedAt, lastPagedAt }: IncidentRow) =>
  lastPagedAt === raisedAt && helpAskedAt === raisedAt;

async function pageIfDue(work: Work, circle: Circle, id: string): Promise<boolean> {
  const { now } = work;
  const nextPageAt = after(now, SOS_TIMING.pageEvery);
  const [incident] = await updateIncident(work, id, { nextPageAt }, lte(incidents.nextPageAt, now));
  if (!incident) return false;

  const pagedIds = await activeCareManagerIds(work.db);
  await updateIncident(work, id, { pagedIds, lastPagedAt: now });
  if (incident.pagedIds.length === 0) await addToTimeline(work, id, { kind: 'paged' });

  const others = isFirstPage(incident) ? [] : firstRespondersOf(circle);
  await notify(
    work,
    [...new Set([...pagedIds, ...others])],
    sosNotice(circle, incident, { reminder: true }),
    {
      bySms: elapsed(incident.helpAskedAt ?? now, now) <= SOS_TIMING.pageBySmsFor,
    },
  );
  return true;
}

/** After another SOS: pages at once, or a minute after the last page, until someone confirms. */
export async function restartPaging(work: Work, circle: Circle, incident: IncidentRow) {
  const nextPageAt = after(incident.lastPagedAt ?? work.now, SOS_TIMING.minimumPageGap);
  await updateIncident(work, incident.id, { helpAskedAt: work.now, nextPageAt });
  await pageIfDue(work, circle, incident.id);
}

/** Returns a responder's live incidents to `raised`, and pages for them at once. */
export async function releaseIncidentsOf(work: Work, responderId: string, filter?: SQL) {
  const isAssigned = and(isLiveIncident, eq(incidents.responderId, responderId), filter);
  for (const { id, patientId } of await work.db.select().from(incidents).where(isAssigned)) {
    const circle = await circleOf(work, patientId);
    await updateIncident(
      work,
      id,
      { status: 'raised', responderId: null, helpAskedAt: work.now, nextPageAt: work.now },
      isAssigned,
    );
    if (await pageIfDue(work, circle, id)) await publishIncident(work, circle, id);
  }
}

/** For a change of care manager: unless paged, the former one can no longer see the incident. */
export function releaseHandedOverIncident(work: Work, { patientId, seats }: Circle) {
  const wasPaged = arrayContains(incidents.pagedIds, [seats.care_manager]);
  return releaseIncidentsOf(
    work,
    seats.care_manager,
    and(eq(incidents.patientId, patientId), not(wasPaged)),
  );
}

export const pageUnanswered = sweepOf(
  ({ db, now }) =>
    db
      .select({ id: incidents.id, patientId: incidents.patientId })
      .from(incidents)
      .where(and(isLiveIncident, lte(incidents.nextPageAt, now))),

  async (work, circle, { id }) => {
    if (await pageIfDue(work, circle, id)) await publishIncident(work, circle, id);
  },
);
