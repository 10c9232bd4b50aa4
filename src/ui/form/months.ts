import { shiftDay, type Day } from '@dilasa/core/time';

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const yearOf = (dayOrMonth: string) => Number(dayOrMonth.slice(0, 4));

export const firstDayOf = (month: Month): Day => `${month}-01`;

export const previousMonth = (month: Month) => monthOf(shiftDay(firstDayOf(month), -1));

export const nextMonth = (month: Month) => monthOf(shiftDay(firstDayOf(month), 31));

export const monthsOf = (year: number): Month[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);

/** Six weeks from the Monday on or before the 1st: always six, so that the arrows stay put. */
export function weeksOf(month: Month): Day[][] {
  const first = firstDayOf(month);
  const sinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => shiftDay(first, week * 7 + weekday - sinceMonday)),
  );
}
