import { TZDateMini } from '@date-fns/tz/date/mini';
import { DAY } from './duration';
import type { Moment } from './moment';

/** Every "day" is a calendar day here, whatever zone the phone or the server is in. */
export const PROGRAMME_TIME_ZONE = 'Asia/Kolkata';

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

const utcDay = (milliseconds: number): Day => new Date(milliseconds).toISOString().slice(0, 10);

export function dayOf(moment: Moment): Day {
  const local = new TZDateMini(new Date(moment), PROGRAMME_TIME_ZONE);
  return utcDay(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

/** The moment at which the programme's clocks show this time on this day. */
export function momentOn(day: Day, hour = 0, minute = 0): Date {
  const utc = new Date(day);
  const date = [utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate()] as const;
  return new Date(new TZDateMini(...date, hour, minute, PROGRAMME_TIME_ZONE).getTime());
}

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
