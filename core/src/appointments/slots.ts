import { after, dayOf, elapsed, MINUTE, momentOn, type Day, type Moment } from '../time';

export interface Slot {
  startAt: string;
  endAt: string;
}

/** Hours on the programme's clocks. */
export interface Hours {
  from: number;
  to: number;
}

export const WORKING_HOURS: Hours = { from: 10, to: 18 };
export const WAKING_HOURS: Hours = { from: 7, to: 22 };

const STEP_MINUTES = 15;

export const slotAt = (start: Moment, minutes: number): Slot => ({
  startAt: new Date(start).toISOString(),
  endAt: after(start, minutes * MINUTE),
});

export const minutesOf = ({ startAt, endAt }: Slot) => elapsed(startAt, endAt) / MINUTE;

/** One may start at the moment the other ends. */
export const overlaps = (one: Slot, other: Slot) =>
  one.startAt < other.endAt && other.startAt < one.endAt;

export const isFree = (slot: Slot, booked: readonly Slot[]) =>
  !booked.some((other) => overlaps(slot, other));

/** Each quarter hour of `day`, in epoch milliseconds, at which `minutes` fit within the hours. */
export function listStartTimes(day: Day, { from, to }: Hours, minutes: number): number[] {
  const opening = momentOn(day, from).getTime();
  const length = Math.floor(((to - from) * 60 - minutes) / STEP_MINUTES) + 1;
  return Array.from({ length }, (_, step) => opening + step * STEP_MINUTES * MINUTE);
}

export const slotsOn = (day: Day, hours: Hours, minutes: number): Slot[] =>
  listStartTimes(day, hours, minutes).map((startTime) => slotAt(startTime, minutes));

export function isWithinHours({ startAt, endAt }: Slot, { from, to }: Hours) {
  const day = dayOf(startAt);
  return elapsed(momentOn(day, from), startAt) >= 0 && elapsed(endAt, momentOn(day, to)) >= 0;
}
