import type { Incident } from '@dilasa/core/incidents';
import type { User } from '@dilasa/core/people';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { seatsPerson, showsIncidentTo } from '../access/policy';
import { isInIds } from '../db/columns';
import { prepared, type Db } from '../db/database';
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

const incidentById = prepared('incident_by_id', (db) =>
  incidentQuery(db).where(eq(incidents.id, sql.placeholder('id'))),
);

const entriesByIncidentIds = prepared('timeline_entries_by_incident_ids', (db) => {
  const { incidentId, kind, at, byId, position } = timelineEntries;
  return db
    .select({ incidentId, kind, at, by: users })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, byId))
    .where(isInIds(incidentId))
    .orderBy(position);
});

async function loadTimelines(db: Db, ids: string[]) {
  return groupBy(await entriesByIncidentIds(db).execute({ ids }), (entry) => entry.incidentId);
}

const toIncident = (
  row: Awaited<ReturnType<typeof incidentQuery>>[number],
  timelines: Awaited<ReturnType<typeof loadTimelines>>,
): Incident => ({
  ...row,
  awaitsResponse: row.nextPageAt !== null,
  timeline: timelines.get(row.id) ?? [],
});

export async function loadIncident(db: Db, id: string): Promise<Incident> {
  const [rows, timelines] = await Promise.all([
    incidentById(db).execute({ id }),
    loadTimelines(db, [id]),
  ]);
  return toIncident(only(rows), timelines);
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
  const ids = rows.map(({ id }) => id);
  const timelines = await loadTimelines(db, ids);
  return page.of(rows.map((row) => toIncident(row, timelines)));
}
