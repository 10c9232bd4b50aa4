import { needsRebooking, type VisitBooking } from '@dilasa/core/orders';
import type { InCircle } from '../access/policy';
import { bookAppointment } from '../appointments/book';
import { loadAppointment } from '../appointments/load';
import { Refused } from '../http/refusal';
import type { Work } from '../work';
import { changeOrder } from './change';
import { loadOrder } from './load';

/** Books a lab test order's appointment, links it and confirms the order in one transaction. */
export async function bookVisit(
  work: Work,
  access: InCircle,
  orderId: string,
  booking: VisitBooking,
) {
  const order = await loadOrder(work, orderId);
  if (order.appointmentId && order.appointmentId !== booking.id) {
    const linkedAppointment = await loadAppointment(work.db, order.appointmentId);
    if (!needsRebooking(linkedAppointment)) throw new Refused('wrong_status');
  }

  await bookAppointment(work, access, { ...booking, patientId: order.patientId, kind: 'lab_test' });
  return changeOrder(work, access, orderId, {
    appointmentId: booking.id,
    ...(order.status === 'requested' && { status: 'confirmed' }),
  });
}
