import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ageOn,
  before,
  dayOf,
  daysBetween,
  getTimeOfDay,
  momentOn,
  PROGRAMME_TIME_ZONE,
  shiftDay,
} from '.';

test('ten past midnight in India is the new day, whatever zone the machine is in', () => {
  expect(dayOf('2027-01-06T18:40:00Z')).toBe('2027-01-07');
  expect(momentOn('2027-01-07', 0, 10).toISOString()).toBe('2027-01-06T18:40:00.000Z');
});

test('each day begins exactly where the one before it ends', () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const day = shiftDay('2024-01-01', days);
      expect(daysBetween('2024-01-01', day)).toBe(days);
      expect(dayOf(momentOn(day))).toBe(day);
      expect(dayOf(before(momentOn(day), 1))).toBe(shiftDay(day, -1));
    }),
  );
});

test('the constant UTC offset agrees with the time zone database', () => {
  const dates = fc.date({ min: new Date('2000'), max: new Date('2050'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const expected = date.toLocaleTimeString('en-GB', { timeZone: PROGRAMME_TIME_ZONE });
      const [hour, minute] = expected.split(':').map(Number);
      expect(getTimeOfDay(date)).toEqual({ hour, minute });
    }),
  );
});

test('age turns on the birthday', () => {
  expect(ageOn('2027-04-11', '1958-04-12')).toBe(68);
  expect(ageOn('2027-04-12', '1958-04-12')).toBe(69);
});
