import {
  incidentSchema,
  MAX_SYMPTOMS,
  type Incident,
  type IncidentDetails,
} from '@dilasa/core/incidents';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { membersOf, type Circle } from '../access/circle';
import { only } from '../db/rows';
import type { Work } from '../work';
import { loadIncident } from './load';
import { incidents, timelineEntries, type IncidentRow } from './tables';

/** Answers with the changed row, or with none when `onlyIf` did not hold. */
export const updateIncident = (
  { db }: Work,
  id: string,
  change: PgUpdateSetSource<typeof incidents>,
  onlyIf?: SQL,
) =>
  db
    .update(incidents)
    .set(change)
    .where(and(eq(incidents.id, id), onlyIf))
    .returning();

export async function addToTimeline(
  { db, now }: Work,
  incidentId: string,
  entry: Pick<typeof timelineEntries.$inferInsert, 'kind' | 'byId' | 'sosId' | 'trigger'>,
): Promise<void> {
  await db.insert(timelineEntries).values({ ...entry, incidentId, at: now });
}

/**
 * During the countdown the patient is still choosing symptoms; afterwards they only add up.
 * Coordinates replace older ones, never newer.
 */
export async function addDetails(work: Work, incident: IncidentRow, details: IncidentDetails) {
  const { symptoms = incident.symptoms, lat, lng } = details;
  const kept = incident.status === 'countdown' ? [] : incident.symptoms;
  const locatedAt =
    details.locatedAt && details.locatedAt < work.now ? details.locatedAt : work.now;
  const isNewerPlace =
    typeof lat === 'number' && typeof lng === 'number' && locatedAt >= (incident.locatedAt ?? '');
  await updateIncident(work, incident.id, {
    symptoms: [...new Set([...kept, ...symptoms])].filter(Boolean).slice(0, MAX_SYMPTOMS),
    ...(isNewerPlace && { lat, lng, locatedAt }),
  });
}

/** Ends every change to an incident: sends its new state to all who may see it. */
export async function publishIncident(work: Work, circle: Circle, id: string): Promise<Incident> {
  // A transaction pipelines these in order, so the load reads the new revision.
  const [row, loaded] = await Promise.all([
    updateIncident(work, id, { revision: sql`${incidents.revision} + 1` }).then(only),
    loadIncident(work.db, id),
  ]);
  const incident = incidentSchema.parse(loaded);
  const audience = row.raisedAt ? [...membersOf(circle), ...row.pagedIds] : [circle.patientId];
  work.live.emit(audience, 'incident:update', incident);
  // Paged care managers hear that it has closed, and nothing after.
  if (row.endedAt) await updateIncident(work, id, { pagedIds: [] });
  return incident;
}
