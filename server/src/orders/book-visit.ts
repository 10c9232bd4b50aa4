import { isOpen, needsRebooking, type VisitBooking } from '@dilasa/core/orders';
import { and, eq } from 'drizzle-orm';
import type { InCircle } from '../access/policy';
import { bookAppointment } from '../appointments/book';
import { loadAppointment } from '../appointments/load';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { changeOrder } from './change';
import { loadOrder } from './load';
import { orders } from './tables';

async function requireReplaceable({ db }: Work, appointmentId: string) {
  if (!needsRebooking(await loadAppointment(db, appointmentId))) throw new Refused('wrong_status');
}

/** Books a lab test order's appointment, links it and confirms the order in one transaction. */
export async function bookVisit(
  work: Work,
  access: InCircle,
  orderId: string,
  booking: VisitBooking,
) {
  const order = await loadOrder(work, orderId);
  if (order.appointmentId && order.appointmentId !== booking.id) {
    await requireReplaceable(work, order.appointmentId);
  }

  await bookAppointment(work, access, { ...booking, patientId: order.patientId, kind: 'lab_test' });
  return changeOrder(work, access, orderId, {
    appointmentId: booking.id,
    ...(order.status === 'requested' && { status: 'confirmed' }),
  });
}

/** Links the open orders of a missed or cancelled visit to the appointment that replaces it. */
export async function relinkOrders(
  work: Work,
  access: InCircle,
  replacedId: string,
  appointmentId: string,
) {
  const linkedOrders = await work.db
    .select({ id: orders.id, status: orders.status })
    .from(orders)
    .where(
      and(eq(orders.patientId, access.circle.patientId), eq(orders.appointmentId, replacedId)),
    );
  for (const { id } of linkedOrders.filter(({ status }) => isOpen(status))) {
    await requireReplaceable(work, replacedId);
    await changeOrder(work, access, id, { appointmentId });
  }
}
