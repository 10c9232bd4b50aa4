import { appointmentsApi } from '@dilasa/core/appointments';
import { roles, staffRoles } from '@dilasa/core/people';
import { acrossCircles, inCircle, ownerOf } from '../access/policy';
import { Refused } from '../http/refusal';
import { route } from '../http/route';
import { relinkOrders } from '../orders/book-visit';
import { bookAppointment, moveAppointment } from './book';
import { cancelAppointment, markFollowedUp, markVisit } from './change';
import { listFreeSlots } from './diary';
import { countSchedule, listAppointments, loadAppointment } from './load';
import { appointments } from './tables';

const itsCareManager = inCircle(['care_manager'], ownerOf(appointments));

export const appointmentRoutes = [
  route(appointmentsApi.list, acrossCircles(roles), (work, { query, ...access }) =>
    listAppointments(work, access, query),
  ),

  route(appointmentsApi.get, inCircle(roles, ownerOf(appointments)), ({ db }, { params }) =>
    loadAppointment(db, params.id),
  ),

  route(appointmentsApi.counts, acrossCircles(staffRoles), ({ db }, { query, ...access }) =>
    countSchedule(db, access, query),
  ),

  route(appointmentsApi.freeSlots, inCircle(['care_manager']), (work, { circle, query }) =>
    listFreeSlots(work, circle, query),
  ),

  route(appointmentsApi.book, inCircle(['care_manager']), async (work, { body, ...access }) => {
    const appointment = await bookAppointment(work, access, body);
    if (body.replacesId) await relinkOrders(work, access, body.replacesId, appointment.id);
    return appointment;
  }),

  route(appointmentsApi.move, itsCareManager, (work, { params, body, ...access }) =>
    moveAppointment(work, access, params.id, body),
  ),

  route(appointmentsApi.cancel, itsCareManager, async (work, { params, ...access }) => {
    const appointment = await cancelAppointment(work, access, params.id);
    if (appointment.status !== 'cancelled') throw new Refused('wrong_status');
    return appointment;
  }),

  route(appointmentsApi.mark, itsCareManager, (work, { params, body, ...access }) =>
    markVisit(work, access, params.id, body.status),
  ),

  route(appointmentsApi.followUp, itsCareManager, (work, { params, ...access }) =>
    markFollowedUp(work, access, params.id),
  ),
];
