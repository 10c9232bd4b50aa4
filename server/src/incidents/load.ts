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
  const { incidentId, kind, at, byId, trigger, position } = timelineEntries;
  return db
    .select({ incidentId, kind, at, trigger, by: users })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, byId))
    .where(isInIds(incidentId))
    .orderBy(position);
});

/** Runs after `rows` are read, so that no timeline is older than its incident's `revision`. */
async function withTimelines(
  db: Db,
  rows: Awaited<ReturnType<typeof incidentQuery>>,
): Promise<Incident[]> {
  if (rows.length === 0) return [];
  const entries = await entriesByIncidentIds(db).execute({ ids: rows.map(({ id }) => id) });
  const timelines = groupBy(entries, (entry) => entry.incidentId);
  return rows.map((row) => ({
    ...row,
    awaitsResponse: row.nextPageAt !== null,
    timeline: timelines.get(row.id) ?? [],
  }));
}

export async function loadIncident(db: Db, id: string): Promise<Incident> {
  return only(await withTimelines(db, await incidentById(db).execute({ id })));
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
