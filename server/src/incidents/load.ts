import type { Incident } from '@dilasa/core/incidents';
import type { User } from '@dilasa/core/people';
import { and, eq, getTableColumns, inArray, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { seatsPerson, showsIncidentTo } from '../access/policy';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { groupBy, only } from '../db/rows';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import { incidents, isLiveIncident, timelineEntries } from './tables';

const responder = alias(users, 'responder');

const incidentQuery = (db: Db) =>
  db
    .select({ ...getTableColumns(incidents), patientName: users.name, responder })
    .from(incidents)
    .innerJoin(patients, eq(patients.id, incidents.patientId))
    .innerJoin(users, eq(users.id, incidents.patientId))
    .leftJoin(responder, eq(responder.id, incidents.responderId));

async function withTimelines(
  db: Db,
  rows: Awaited<ReturnType<typeof incidentQuery>>,
): Promise<Incident[]> {
  if (rows.length === 0) return [];
  const { incidentId, kind, at, byId, position } = timelineEntries;
  const entries = await db
    .select({ incidentId, kind, at, by: users })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, byId))
    .where(
      inArray(
        incidentId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(position);
  const timelines = groupBy(entries, (entry) => entry.incidentId);
  return rows.map((row) => ({
    ...row,
    awaitsResponse: row.nextPageAt !== null,
    timeline: timelines.get(row.id) ?? [],
  }));
}

export async function loadIncident(db: Db, id: string): Promise<Incident> {
  return only(await withTimelines(db, await incidentQuery(db).where(eq(incidents.id, id))));
}

export async function listIncidents(
  db: Db,
  actor: User,
  { patientId, state, cursor }: { patientId?: string; state?: 'live' | 'ended'; cursor?: string },
) {
  const page = pageByTime(
    { table: incidents, time: 'createdAt', first: 'newest', size: 100 },
    cursor,
  );
  // Paging grants no access to an ended incident, so `seatsPerson` only lets an index apply.
  const states = { live: isLiveIncident, ended: and(not(isLiveIncident), seatsPerson(actor)) };
  const rows = await incidentQuery(db)
    .where(
      and(
        showsIncidentTo(actor),
        patientId ? eq(incidents.patientId, patientId) : undefined,
        state && states[state],
        page.where,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(await withTimelines(db, rows));
}
