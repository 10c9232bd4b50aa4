import { SOS_TIMING } from '@dilasa/core/incidents';
import { after } from '@dilasa/core/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { draftAlert, openAlerts } from '../alerts/open';
import { sweepOf } from '../jobs/sweep';
import { notify } from '../notifications/notify';
import type { Work } from '../work';
import { firstRespondersOf, sosNotice } from './paging';
import { addToTimeline, publishIncident, updateIncident } from './record';
import { incidents, isLiveIncident } from './tables';

export const isCountingDown = eq(incidents.status, 'countdown');

/** Ends a countdown by calling for help. False when a cancel or another raise came first. */
export async function raise(work: Work, circle: Circle, id: string): Promise<boolean> {
  const { now } = work;
  const nextPageAt = after(now, SOS_TIMING.firstPageAfter);
  const [incident] = await updateIncident(
    work,
    id,
    { status: 'raised', raisedAt: now, helpAskedAt: now, lastPagedAt: now, nextPageAt },
    isCountingDown,
  );
  if (!incident) return false;

  const notifiedIds = firstRespondersOf(circle);
  const alert = draftAlert(work, circle, {
    kind: 'sos',
    severity: 'critical',
    incidentId: id,
    notifiedIds,
  });
  const notice = sosNotice(circle, incident, { reminder: false });
  // One round trip, because on a saturated server each waits its turn in the event loop.
  await Promise.all([
    addToTimeline(work, id, { kind: 'raised' }),
    openAlerts(work, circle, [alert]),
    notify(work, notifiedIds, notice, { bySms: true }),
  ]);
  return true;
}

export const raiseOverdueCountdowns = sweepOf(
  ({ db, now }) =>
    db
      .select({ id: incidents.id, patientId: incidents.patientId })
      .from(incidents)
      .where(and(isLiveIncident, isCountingDown, lte(incidents.deadline, now))),

  async (work, circle, { id }) => {
    if (await raise(work, circle, id)) await publishIncident(work, circle, id);
  },

  { concurrency: 4 },
);
