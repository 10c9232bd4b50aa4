import type { Order, OrderStatus } from '@dilasa/core/orders';
import type { Role } from '@dilasa/core/people';
import { eq } from 'drizzle-orm';
import { announceChange } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import type { AuditAction } from '../audit/tables';
import type { Work } from '../work';
import { loadOrder } from './load';
import { orders, type OrderRow } from './tables';

/** A status never changes without its line in the timeline. */
export const reaching = (
  { now }: Work,
  status: OrderStatus,
  by: Role | null,
  earlier: Order['timeline'] = [],
) => ({ status, timeline: [...earlier, { status, at: now, by }] });

export const updateOrder = ({ db }: Work, id: string, change: Partial<OrderRow>) =>
  db.update(orders).set(change).where(eq(orders.id, id));

/** Audits what someone did to an order and tells open screens. Answers with the order. */
export async function recordOrder(
  work: Work,
  { actor, circle }: InCircle,
  action: AuditAction,
  id: string,
) {
  const order = await loadOrder(work, id);
  const { patientId, kind, status, discountPct, refillEveryDays, nextRefillAt } = order;
  const name = order.items.map((item) => item.name).join(', ');
  const detail = { orderId: id, name, kind, status, discountPct, refillEveryDays, nextRefillAt };
  await audit(work, { action, actorId: actor.id, patientId, detail });
  announceChange(work, circle, 'orders');
  return order;
}
