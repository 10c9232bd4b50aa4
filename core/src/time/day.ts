import { DAY, HOUR, MINUTE } from './duration';
import type { Moment } from './moment';

/** Every "day" is a calendar day here, whatever zone the phone or the server is in. */
export const PROGRAMME_TIME_ZONE = 'Asia/Kolkata';

// Asia/Kolkata has no daylight saving time. A constant offset avoids `Intl.DateTimeFormat`'s
// `longOffset`, which Hermes supports only with polyfills.
const UTC_OFFSET = 5 * HOUR + 30 * MINUTE;

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

const utcDay = (milliseconds: number): Day => new Date(milliseconds).toISOString().slice(0, 10);

export const dayOf = (moment: Moment): Day => utcDay(new Date(moment).getTime() + UTC_OFFSET);

/** The hour (0 to 23) and minute of `moment` in `PROGRAMME_TIME_ZONE`. */
export function getTimeOfDay(moment: Moment) {
  const shifted = new Date(new Date(moment).getTime() + UTC_OFFSET);
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

/** The moment at which the programme's clocks show this time on this day. */
export const momentOn = (day: Day, hour = 0, minute = 0) =>
  new Date(Date.parse(day) + hour * HOUR + minute * MINUTE - UTC_OFFSET);

export const shiftDay = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Every day from the first to the last, both included. */
export const eachDay = (first: Day, last: Day): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => shiftDay(first, index));

/** The week that holds a day, from Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));
  return eachDay(monday, shiftDay(monday, 6));
}

export function ageOn(day: Day, dob: Day): number {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  return day.slice(5) < dob.slice(5) ? years - 1 : years;
}
