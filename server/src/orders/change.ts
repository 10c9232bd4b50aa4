import { canCancel, isOpen, nextStep, type Order, type OrderChange } from '@dilasa/core/orders';
import { and, eq } from 'drizzle-orm';
import type { InCircle } from '../access/policy';
import { cancelAppointment } from '../appointments/change';
import { appointments } from '../appointments/tables';
import { invalid, Refused } from '../http/refusal';
import type { Work } from '../work';
import { loadOrder } from './load';
import { reaching, recordOrder, updateOrder } from './record';
import { setRefill } from './schedule';

async function checkVisit({ db }: Work, { kind, patientId }: Order, appointmentId: string) {
  const [visit] = await db
    .select()
    .from(appointments)
    .where(and(eq(appointments.id, appointmentId), eq(appointments.patientId, patientId)));
  if (kind !== 'lab_test' || visit?.kind !== 'lab_test') throw invalid('appointmentId', 'invalid');
}

/** Asking for what is already so changes nothing, which makes the request safe to repeat. */
export async function changeOrder(work: Work, access: InCircle, id: string, change: OrderChange) {
  const order = await loadOrder(work, id);
  const { status, discountPct, appointmentId } = { ...order, ...change };
  const moves = status !== order.status;
  if (!moves && discountPct === order.discountPct && appointmentId === order.appointmentId) {
    return order;
  }

  const isAllowed = moves ? status === nextStep(order.status) : isOpen(status);
  if (!isAllowed) throw new Refused('wrong_status');
  if (change.appointmentId) await checkVisit(work, order, change.appointmentId);

  await updateOrder(work, id, {
    discountPct,
    appointmentId,
    ...(moves && reaching(work, status, access.actor.role, order.timeline)),
  });
  return recordOrder(work, access, 'order_changed', id);
}

export async function cancelOrder(
  work: Work,
  access: InCircle,
  id: string,
  { stopRefill }: { stopRefill: boolean },
) {
  const { role } = access.actor;
  const order = await loadOrder(work, id);
  if (stopRefill) {
    const original = await loadOrder(work, order.refillOfId ?? id);
    if (original.nextRefillAt)
      await setRefill(work, access, original.id, { refillEveryDays: null });
  }
  if (order.status === 'cancelled') return loadOrder(work, id);
  if (!canCancel(role, order.status)) throw new Refused('wrong_status');

  await updateOrder(work, id, reaching(work, 'cancelled', role, order.timeline));
  if (order.appointmentId) await cancelAppointment(work, access, order.appointmentId);
  return recordOrder(work, access, 'order_cancelled', id);
}
