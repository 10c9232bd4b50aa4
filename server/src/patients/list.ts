import { toAsciiDigits } from '@dilasa/core/input';
import { and, count, eq, ilike, like, or, sql } from 'drizzle-orm';
import type { AcrossCircles } from '../access/policy';
import { loadOffScaleReports } from '../alerts/off-scale';
import { alerts, isUnresolved } from '../alerts/tables';
import { urgency, waitsFor } from '../alerts/urgency';
import type { Db } from '../db/database';
import { pageByRank } from '../db/paging';
import { users } from '../people/tables';
import { latestVitals } from '../readings/latest';
import { profileColumns } from './load';
import { patients } from './tables';

const PAGE_SIZE = 50;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Part of a phone number however it is spaced, or words of a name in any order. */
function matching(search: string) {
  const digits = toAsciiDigits(search).replace(/^0|[\s()+-]/g, '');
  if (/^\d+$/.test(digits)) return like(users.phone, containing(digits));
  return and(...search.split(' ').map((word) => ilike(users.name, containing(word))));
}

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
      topId: sql`(array_agg(${alerts.id} order by ${urgency} desc, ${alerts.takenAt} desc))[1]`.as(
        'top_id',
      ),
    })
    .from(alerts)
    .where(
      and(
        eq(alerts.patientId, patients.id),
        isUnresolved,
        or(waitsFor(actor), eq(alerts.kind, 'sos')),
      ),
    )
    .as('open');

  const rows = await db
    .select({
      ...profileColumns,
      openAlerts: open.count,
      topAlert: alerts,
      total: sql`count(*) over ()`.mapWith(Number),
      withAlerts: sql`count(${open.topId}) over ()`.mapWith(Number),
    })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.id))
    .crossJoinLateral(open)
    .leftJoin(alerts, eq(alerts.id, open.topId))
    .where(and(scope, search ? matching(search) : undefined))
    .orderBy(sql`${open.urgency} desc, ${open.count} desc, ${open.since}`, users.name, patients.id)
    .offset(page.offset)
    .limit(page.limit);

  const ids = rows.map(({ id }) => id);
  const [latestOf, offScale] = await Promise.all([
    latestVitals(db, ids),
    loadOffScaleReports(db, ids),
  ]);
  const summaries = rows.map((row) => ({
    ...row,
    latest: latestOf(row.id),
    offScaleAlerts: offScale.get(row.id) ?? [],
  }));
  const { total = 0, withAlerts = 0 } = rows[0] ?? {};
  return { ...page.of(summaries), total, withAlerts };
}
