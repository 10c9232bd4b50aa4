import { z } from 'zod';
import { daySchema } from '../api';
import type { Day } from '../time';

/** The days over which a prescription or a task runs. */
export const courseSchema = z.object({
  startsOn: daySchema,
  /** The last day, when one was set. */
  endsOn: daySchema.nullable(),
  /** A stop takes effect at once, so nothing is due on this day. */
  stoppedOn: daySchema.nullable(),
});
export type Course = z.infer<typeof courseSchema>;

export const hasEnded = ({ endsOn, stoppedOn }: Course, day: Day) =>
  (endsOn !== null && endsOn < day) || (stoppedOn !== null && stoppedOn <= day);

export const isActiveOn = (course: Course, day: Day) =>
  course.startsOn <= day && !hasEnded(course, day);
