import { expect, test } from 'vitest';
import { nextMonth, previousMonth, weeksOf } from './months';

test.each([
  ['2027-02', '2027-02-01', 28],
  ['2028-02', '2028-01-31', 29],
  ['2026-03', '2026-02-23', 31],
  ['1958-04', '1958-03-31', 30],
])('the calendar of %s starts on Monday %s and holds its %i days', (month, monday, length) => {
  const days = weeksOf(month).flat();
  expect(days[0]).toBe(monday);
  expect(days.filter((day) => day.startsWith(month))).toHaveLength(length);
});

test('months turn over February and the new year', () => {
  expect(['2026-12', '2027-01', '2027-02'].map(nextMonth)).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
  expect(previousMonth('2027-01')).toBe('2026-12');
});
