import { MAX_REFILL_DAYS, nextRefillDay, type Refill } from '@dilasa/core/orders';
import { dayOf, shiftDay, type Day } from '@dilasa/core/time';
import { eq, max } from 'drizzle-orm';
import type { InCircle } from '../access/policy';
import { only } from '../db/rows';
import { invalid, Refused } from '../http/refusal';
import type { Work } from '../work';
import { loadOrder } from './load';
import { recordOrder, updateOrder } from './record';
import { orders } from './tables';

export const NO_SCHEDULE = { refillEveryDays: null, nextRefillAt: null };

export function scheduleOf({ now }: Work, refill: Partial<Refill>, lastOrderedOn: Day) {
  const { refillEveryDays } = refill;
  if (!refillEveryDays) return NO_SCHEDULE;

  const today = dayOf(now);
  const { nextRefillAt = nextRefillDay(lastOrderedOn, refillEveryDays, today) } = refill;
  if (nextRefillAt < today) throw invalid('nextRefillAt', 'too_old');
  if (nextRefillAt > shiftDay(today, MAX_REFILL_DAYS)) throw invalid('nextRefillAt', 'too_high');
  return { refillEveryDays, nextRefillAt };
}

export async function setRefill(work: Work, access: InCircle, id: string, refill: Refill) {
  const { kind, refillOfId, createdAt } = await loadOrder(work, id);
  if (kind !== 'medicine' || refillOfId) throw new Refused('not_editable');

  const { lastRefilledAt, lastDueOn } = await work.db
    .select({ lastRefilledAt: max(orders.createdAt), lastDueOn: max(orders.refillDueOn) })
    .from(orders)
    .where(eq(orders.refillOfId, id))
    .then(only);
  if (refill.nextRefillAt === lastDueOn) throw new Refused('already_refilled');
  await updateOrder(work, id, scheduleOf(work, refill, dayOf(lastRefilledAt ?? createdAt)));
  return recordOrder(work, access, refill.refillEveryDays ? 'refill_set' : 'refill_stopped', id);
}
