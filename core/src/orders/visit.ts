import type { z } from 'zod';
import { idSchema } from '../api';
import { moveSchema, type Appointment } from '../appointments';

export const visitBookingSchema = moveSchema.extend({
  /** The new appointment's id, which makes the request idempotent. */
  id: idSchema,
});
export type VisitBooking = z.infer<typeof visitBookingSchema>;

export const needsRebooking = ({ status }: Appointment) =>
  status === 'missed' || status === 'cancelled';
