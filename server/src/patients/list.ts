import { toAsciiDigits } from '@dilasa/core/input';
import type { User } from '@dilasa/core/people';
import { and, count, desc, eq, ilike, like, or, sql } from 'drizzle-orm';
import type { AcrossCircles } from '../access/policy';
import { loadOffScaleReports } from '../alerts/off-scale';
import { alerts, isUnresolved } from '../alerts/tables';
import { urgency, waitsFor } from '../alerts/urgency';
import { isInIds } from '../db/columns';
import type { Db } from '../db/database';
import { pageByRank } from '../db/paging';
import { users } from '../people/tables';
import { latestVitals } from '../readings/latest';
import { profileColumns } from './load';
import { patients } from './tables';

/** Half the usual page, because a row with its six vitals and top alert is about 2 KB. */
const PAGE_SIZE = 25;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Part of a phone number however it is spaced, or words of a name in any order. */
function matching(search: string) {
  const digits = toAsciiDigits(search).replace(/^0|[\s()+-]/g, '');
  if (/^\d+$/.test(digits)) return like(users.phone, containing(digits));
  return and(...search.split(' ').map((word) => ilike(users.name, containing(word))));
}

const isOpenFor = (viewer: User) => and(isUnresolved, or(waitsFor(viewer), eq(alerts.kind, 'sos')));

/** The newest of each patient's most urgent open alerts, by patient id. */
async function loadTopAlerts(db: Db, viewer: User, patientIds: string[]) {
  const topAlerts = await db
    .selectDistinctOn([alerts.patientId])
    .from(alerts)
    .where(and(isInIds(alerts.patientId), isOpenFor(viewer)))
    .orderBy(alerts.patientId, desc(urgency), desc(alerts.takenAt))
    .execute({ ids: patientIds });
  return new Map(topAlerts.map((alert) => [alert.patientId, alert]));
}

/** Ranks all the caller's patients, and loads vitals and alerts only for one page of them. */
export async function listPatients(
  db: Db,
  { actor, scope }: AcrossCircles,
  { search, cursor }: { search?: string; cursor?: string },
) {
  const page = pageByRank(PAGE_SIZE, cursor);
  const open = db
    .select({
      count: count().as('open_count'),
      urgency: sql`coalesce(max(${urgency}), 0)`.as('urgency'),
      since: sql`min(${alerts.createdAt})`.as('since'),
    })
    .from(alerts)
    .where(and(eq(alerts.patientId, patients.id), isOpenFor(actor)))
    .as('open');

  const { items: rows, nextCursor } = await db
    .select({
      ...profileColumns,
      openAlerts: open.count,
      total: sql`count(*) over ()`.mapWith(Number),
      withAlerts: sql`count(${open.since}) over ()`.mapWith(Number),
    })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.id))
    .crossJoinLateral(open)
    .where(and(scope, search ? matching(search) : undefined))
    .orderBy(sql`${open.urgency} desc, ${open.count} desc, ${open.since}`, users.name, patients.id)
    .offset(page.offset)
    .limit(page.limit)
    .then(page.of);

  const ids = rows.map(({ id }) => id);
  const [latestOf, topAlerts, offScale] = await Promise.all([
    latestVitals(db, ids),
    loadTopAlerts(db, actor, ids),
    loadOffScaleReports(db, ids),
  ]);
  const items = rows.map((row) => ({
    latest: latestOf(row.id),
    topAlert: topAlerts.get(row.id) ?? null,
    offScaleAlerts: offScale.get(row.id) ?? [],
    ...row,
  }));
  const { total = 0, withAlerts = 0 } = rows[0] ?? {};
  return { items, nextCursor, total, withAlerts };
}
