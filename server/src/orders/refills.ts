import { nextRefillDay, refillOf } from '@dilasa/core/orders';
import { dayOf } from '@dilasa/core/time';
import { and, eq, lte } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import { sweepOf } from '../jobs/sweep';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { loadOrder } from './load';
import { homeAddress } from './place';
import { reaching, updateOrder } from './record';
import { NO_SCHEDULE } from './schedule';
import { orders } from './tables';

const findDue = ({ db, now }: Work) =>
  db
    .select({ id: orders.id, patientId: orders.patientId })
    .from(orders)
    .innerJoin(patients, eq(patients.id, orders.patientId))
    .where(and(lte(orders.nextRefillAt, dayOf(now)), eq(patients.status, 'active')));

/** One order, however many periods have passed. A schedule with nothing left to refill ends. */
export async function refillIfDue(work: Work, circle: Circle, { id }: { id: string }) {
  const today = dayOf(work.now);
  const original = await loadOrder(work, id);
  const { patientId, kind, discountPct, refillEveryDays, nextRefillAt: dueOn } = original;
  if (circle.status !== 'active' || !refillEveryDays || !dueOn || dueOn > today) return;

  const refill = refillOf(original.items);
  if (refill.items.length === 0) {
    await updateOrder(work, id, NO_SCHEDULE);
  } else {
    await work.db
      .insert(orders)
      .values({
        ...refill,
        ...reaching(work, 'requested', null),
        patientId,
        kind,
        discountPct,
        address: await homeAddress(work, patientId),
        refillOfId: id,
        refillDueOn: dueOn,
        createdAt: work.now,
      })
      .onConflictDoNothing();
    await updateOrder(work, id, { nextRefillAt: nextRefillDay(dueOn, refillEveryDays, today) });
  }
  announceChange(work, circle, 'orders');
}

export const orderRefills = sweepOf(findDue, refillIfDue);
