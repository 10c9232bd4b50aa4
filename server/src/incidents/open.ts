import { SOS_TIMING, type Incident, type Sos } from '@dilasa/core/incidents';
import { after } from '@dilasa/core/time';
import { and, eq } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import { only } from '../db/rows';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { loadIncident } from './load';
import { restartPaging } from './paging';
import { raise } from './raise';
import { addDetails, addToTimeline, publishIncident, updateIncident } from './record';
import { incidents, isLiveIncident, timelineEntries, type IncidentRow } from './tables';

export async function findLiveIncident({ db }: Work, { patientId }: Circle) {
  const [live] = await db
    .select()
    .from(incidents)
    .where(and(eq(incidents.patientId, patientId), isLiveIncident));
  return live;
}

export async function startCountdown(
  work: Work,
  { patientId }: Circle,
  cause: Pick<IncidentRow, 'id' | 'trigger' | 'spell'>,
): Promise<IncidentRow> {
  const deadline = after(work.now, SOS_TIMING.countdown);
  // One round trip. `execute` sends the incident before the entry that references it.
  const [rows] = await Promise.all([
    work.db
      .insert(incidents)
      .values({ ...cause, patientId, status: 'countdown', createdAt: work.now, deadline })
      .returning()
      .execute(),
    addToTimeline(work, cause.id, { kind: 'opened', sosId: cause.id, trigger: cause.trigger }),
  ]);
  return only(rows);
}

/** The incident that this SOS opened or joined, if it was sent before. */
async function findBySosId({ db }: Work, circle: Circle, sosId: string) {
  const [found] = await db
    .select({ incident: incidents })
    .from(timelineEntries)
    .innerJoin(incidents, eq(incidents.id, timelineEntries.incidentId))
    .where(eq(timelineEntries.sosId, sosId));
  if (found && found.incident.patientId !== circle.patientId) throw new Refused('id_in_use');
  return found?.incident;
}

async function startOrJoin(work: Work, circle: Circle, { id, trigger }: Sos): Promise<IncidentRow> {
  const [replayed, live] = await Promise.all([
    findBySosId(work, circle, id),
    findLiveIncident(work, circle),
  ]);
  if (replayed) return replayed;
  if (!live) return startCountdown(work, circle, { id, trigger, spell: null });

  await addToTimeline(work, live.id, { kind: 'repeated', sosId: id, trigger });
  // Alarms and first aid follow the incident's trigger. `erratic_hr` stays, as its rule reads it.
  if (trigger === 'fall' && live.trigger === 'manual') {
    await updateIncident(work, live.id, { trigger });
  }
  // Phone and server can each notice the same heart rates, which is no second call for help.
  const isSameSpell = trigger === 'erratic_hr' && live.trigger === trigger;
  if (live.status !== 'countdown') await restartPaging(work, circle, live);
  else if (!isSameSpell) await raise(work, circle, live.id);
  return live;
}

export async function openIncident(work: Work, circle: Circle, sos: Sos): Promise<Incident> {
  const incident = await startOrJoin(work, circle, sos);
  if (incident.endedAt) return loadIncident(work.db, incident.id);

  await addDetails(work, incident, sos);
  const status = sos.status ?? (sos.trigger === 'manual' ? 'raised' : 'countdown');
  if (status === 'raised') await raise(work, circle, incident.id);
  return publishIncident(work, circle, incident.id);
}
