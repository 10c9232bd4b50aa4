import { checkItems, isOpen, orderStatuses, type Order, type OrderView } from '@dilasa/core/orders';
import { dayOf } from '@dilasa/core/time';
import { and, count, eq, getTableColumns, inArray, isNotNull, not, or } from 'drizzle-orm';
import type { AcrossCircles } from '../access/policy';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { groupBy, only } from '../db/rows';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import { prescriptions } from '../prescriptions/tables';
import type { Work } from '../work';
import { orders } from './tables';

const PAGE_SIZE = 50;

const requested = eq(orders.status, 'requested');
const open = inArray(orders.status, orderStatuses.filter(isOpen));

const VIEWS = {
  all: { holds: undefined, first: 'newest' },
  current: { holds: or(open, isNotNull(orders.nextRefillAt)), first: 'newest' },
  requested: { holds: requested, first: 'oldest' },
  under_way: { holds: and(open, not(requested)), first: 'oldest' },
  finished: { holds: not(open), first: 'newest' },
} as const;

const orderQuery = (db: Db) =>
  db
    .select({ ...getTableColumns(orders), patientName: users.name, patientPhone: users.phone })
    .from(orders)
    .innerJoin(patients, eq(patients.id, orders.patientId))
    .innerJoin(users, eq(users.id, orders.patientId));

/** Items are checked at each reading, so that a drug stopped after ordering is flagged too. */
async function withCheckedItems(
  { db, now }: Work,
  rows: Awaited<ReturnType<typeof orderQuery>>,
): Promise<Order[]> {
  const today = dayOf(now);
  const patientIds = rows.map(({ patientId }) => patientId);
  const prescribed = groupBy(
    await db.select().from(prescriptions).where(inArray(prescriptions.patientId, patientIds)),
    ({ patientId }) => patientId,
  );
  return rows.map((row) => ({
    ...row,
    items: checkItems(row.items, prescribed.get(row.patientId) ?? [], today),
  }));
}

export const loadOrder = async (work: Work, id: string) =>
  only(await withCheckedItems(work, await orderQuery(work.db).where(eq(orders.id, id))));

export async function listOrders(
  work: Work,
  { scope }: AcrossCircles,
  { view, cursor }: { view: OrderView; cursor?: string },
) {
  const { holds, first } = VIEWS[view];
  const page = pageByTime({ table: orders, time: 'createdAt', first, size: PAGE_SIZE }, cursor);
  const rows = await orderQuery(work.db)
    .where(and(scope, holds, page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  const { requestedCount } = await work.db
    .select({ requestedCount: count() })
    .from(orders)
    .innerJoin(patients, eq(patients.id, orders.patientId))
    .where(and(scope, requested))
    .then(only);
  return { ...page.of(await withCheckedItems(work, rows)), requestedCount };
}
