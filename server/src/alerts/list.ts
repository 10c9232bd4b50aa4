import { groupKeyOf, MAX_ALERTS_PER_REQUEST, type Alert } from '@dilasa/core/alerts';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AcrossCircles } from '../access/policy';
import type { Db } from '../db/database';
import { pageByRank, pageByTime } from '../db/paging';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import { alerts, isUnresolved } from './tables';
import { urgency, waitsFor } from './urgency';

const PAGE_SIZE = 100;
const GROUP_PAGE_SIZE = 50;

export async function listAlerts(
  db: Db,
  { scope }: AcrossCircles,
  { status, cursor }: { status?: Alert['status']; cursor?: string },
) {
  const page = pageByTime(
    { table: alerts, time: 'createdAt', first: 'newest', size: PAGE_SIZE },
    cursor,
  );
  // Sorts a team's alerts within the index, and reads the table for only one page.
  const pageIds = db
    .select({ id: alerts.id })
    .from(alerts)
    .innerJoin(patients, eq(patients.id, alerts.patientId))
    .where(and(scope, status && eq(alerts.status, status), page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  const rows = await db
    .select()
    .from(alerts)
    .where(inArray(alerts.id, pageIds))
    .orderBy(...page.order);
  return page.of(rows);
}

const worst = alias(alerts, 'worst');

const getBound = (half: 'systolic' | 'diastolic', bound: 'min' | 'max') =>
  sql`(${alerts.target} -> ${half} -> ${bound})::float`;

/** How far a blood pressure's worse half is beyond its bound, as a ratio. Null for other vitals. */
const worseHalfRatio = sql`case when ${alerts.direction} = 'low'
  then greatest(
    ${getBound('systolic', 'min')} / ${alerts.value},
    ${getBound('diastolic', 'min')} / ${alerts.diastolic})
  else greatest(
    ${alerts.value} / ${getBound('systolic', 'max')},
    ${alerts.diastolic} / ${getBound('diastolic', 'max')})
  end`;

// An off-scale alert has no value, and so sorts before any that has.
const worstFirst = sql`${urgency} desc, ${worseHalfRatio} desc,
  case when ${alerts.direction} = 'low' then -${alerts.value} else ${alerts.value} end desc,
  ${alerts.takenAt} desc`;

function unresolvedGroups(db: Db, { actor, scope }: AcrossCircles) {
  const newestFirst = sql`array_agg(${alerts.id} order by ${alerts.takenAt} desc, ${alerts.createdAt} desc)`;
  const whileWaiting = sql`filter (where ${waitsFor(actor)})`;
  return db
    .select({
      alertIds: sql<string[]>`(${newestFirst})[1:${MAX_ALERTS_PER_REQUEST}]`.as('alert_ids'),
      count: count().as('alert_count'),
      waitingCount: sql`count(*) ${whileWaiting}`.mapWith(Number).as('waiting_count'),
      waitingUrgency: sql`coalesce(max(${urgency}) ${whileWaiting}, 0)`.as('waiting_urgency'),
      worstId: sql`(array_agg(${alerts.id} order by ${worstFirst}))[1]`.as('worst_id'),
      since: sql`min(${alerts.takenAt})`.mapWith(alerts.takenAt).as('since'),
    })
    .from(alerts)
    .innerJoin(patients, eq(patients.id, alerts.patientId))
    .where(and(scope, isUnresolved))
    .groupBy(alerts.patientId, alerts.kind, alerts.vital, alerts.direction)
    .as('groups');
}

export async function listAlertGroups(db: Db, access: AcrossCircles, cursor: string | undefined) {
  const page = pageByRank(GROUP_PAGE_SIZE, cursor);
  const groups = unresolvedGroups(db, access);
  const rows = await db
    .select({
      patientName: users.name,
      latest: alerts,
      alertIds: groups.alertIds,
      count: groups.count,
      waitingCount: groups.waitingCount,
      worst,
      since: groups.since,
      waitingGroups: sql`count(*) filter (where ${groups.waitingCount} > 0) over ()`.mapWith(
        Number,
      ),
    })
    .from(groups)
    .innerJoin(alerts, eq(alerts.id, sql`${groups.alertIds}[1]`))
    .innerJoin(worst, eq(worst.id, groups.worstId))
    .innerJoin(users, eq(users.id, alerts.patientId))
    .orderBy(sql`${groups.waitingUrgency} desc, ${groups.since}`, alerts.id)
    .offset(page.offset)
    .limit(page.limit);
  return {
    ...page.of(
      rows.map((row) => ({ ...row, key: groupKeyOf(row.latest), severity: row.worst.severity })),
    ),
    waitingGroups: rows[0]?.waitingGroups ?? 0,
  };
}
