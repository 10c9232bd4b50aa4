import { z } from 'zod';
import { idSchema, instantInput, type FieldProblem } from '../api';
import { paragraph } from '../input';
import { dayOf, elapsed, MINUTE, momentOn, shiftDay, type Moment } from '../time';
import { appointmentKinds, type AppointmentKind } from './appointment';
import { CONSULT_MINUTES } from './automatic';
import { WAKING_HOURS, WORKING_HOURS, type Hours } from './slots';

/** The length and the hours that each kind is offered with. Fasting blood tests start early. */
export const USUAL: Record<AppointmentKind, { minutes: number; hours: Hours }> = {
  teleconsult: { minutes: CONSULT_MINUTES, hours: WORKING_HOURS },
  coaching: { minutes: 30, hours: WORKING_HOURS },
  lab_test: { minutes: 30, hours: { from: WAKING_HOURS.from, to: WORKING_HOURS.to } },
  clinic: { minutes: 30, hours: WORKING_HOURS },
};

/** A slot that was picked as it began is still taken. */
const GRACE = 5 * MINUTE;

/** Today, until its working hours are over. */
export function firstDayToOffer(now: Moment) {
  const today = dayOf(now);
  return elapsed(now, momentOn(today, WORKING_HOURS.to)) > 0 ? today : shiftDay(today, 1);
}

export const lastBookableDay = (now: Moment) => shiftDay(dayOf(now), 365);

export function problemWithStart(startAt: string, now: Moment): FieldProblem | null {
  if (elapsed(startAt, now) > GRACE) return 'in_past';
  return dayOf(startAt) > lastBookableDay(now) ? 'over_a_year_away' : null;
}

export const durationInput = z.number().int().min(5).max(120);

export const moveSchema = z.object({
  startAt: instantInput,
  durationMin: durationInput.optional(),
  note: paragraph(500).optional(),
});
export type Move = z.infer<typeof moveSchema>;

export const bookingSchema = moveSchema.extend({
  /** Makes the request safe to repeat. */
  id: idSchema.optional(),
  patientId: idSchema,
  kind: z.enum(appointmentKinds),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingRequestSchema = bookingSchema.extend({
  /** A missed or cancelled visit, whose order moves to this appointment. */
  replacesId: idSchema.optional(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
