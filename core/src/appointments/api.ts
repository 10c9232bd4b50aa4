import { z } from 'zod';
import {
  daySchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  patientQuery,
  problem,
  type Endpoints,
} from '../api';
import { appointmentKinds, appointmentSchema, visitOutcomes } from './appointment';
import { bookingRequestSchema, durationInput, moveSchema } from './booking';

const dayInput = daySchema.refine((day) => day < '3000', problem('in_future'));

const filterSchema = patientQuery.extend({
  hostId: idSchema.optional(),
  day: dayInput.optional(),
  only: z.enum(['upcoming', 'past', 'to_follow_up']).optional(),
});
export type AppointmentFilter = z.infer<typeof filterSchema>;

const slotSearchSchema = z.object({
  patientId: idSchema,
  kind: z.enum(appointmentKinds),
  durationMin: z.coerce.number<number>().pipe(durationInput),
  weekOf: dayInput,
  /** An appointment that is being moved, whose own time counts as free. */
  exceptId: idSchema.optional(),
});
export type SlotSearch = z.infer<typeof slotSearchSchema>;

const onOne = { params: idParams, response: appointmentSchema };

export const appointmentsApi = {
  list: {
    summary: "One patient's appointments or all of yours, earliest first; past ones latest first",
    method: 'GET',
    path: '/appointments',
    query: filterSchema.extend(pageQuery.shape),
    response: pageOf(appointmentSchema),
  },
  get: { summary: 'One appointment', method: 'GET', path: '/appointments/:id', ...onOne },
  counts: {
    summary: 'How many appointments each day of a week holds, and how many wait for a follow-up',
    method: 'GET',
    path: '/schedule/counts',
    query: z.object({ weekOf: dayInput, hostId: idSchema.optional() }),
    response: z.object({ byDay: z.record(daySchema, z.number()), toFollowUp: z.number() }),
  },
  freeSlots: {
    summary: 'The slots of a week in which both the patient and the host are free',
    method: 'GET',
    path: '/schedule/free-slots',
    query: slotSearchSchema,
    response: z.object({
      byDay: z.record(
        daySchema,
        z.array(z.object({ startAt: instantSchema, isUsualHour: z.boolean() })),
      ),
    }),
  },
  book: {
    summary: "Book an appointment with the patient's own cardiologist or coach, or a lab test",
    method: 'POST',
    path: '/appointments',
    body: bookingRequestSchema,
    response: appointmentSchema,
  },
  move: {
    summary: 'Move an appointment, or change its length or note',
    method: 'PATCH',
    path: '/appointments/:id',
    body: moveSchema,
    ...onOne,
  },
  cancel: {
    summary: 'Cancel an appointment. For a routine consult, that skips its period',
    method: 'POST',
    path: '/appointments/:id/cancel',
    ...onOne,
  },
  mark: {
    summary: 'Mark a lab test or a clinic visit as done or missed',
    method: 'PUT',
    path: '/appointments/:id/outcome',
    body: z.object({ status: z.enum(visitOutcomes) }),
    ...onOne,
  },
  followUp: {
    summary: "Take a call off the care manager's list of those to follow up",
    method: 'POST',
    path: '/appointments/:id/follow-up',
    ...onOne,
  },
} satisfies Endpoints;
