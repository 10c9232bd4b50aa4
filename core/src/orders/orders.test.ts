import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, shiftDay } from '../time';
import { isSameDrug, supplyOf } from './item';
import { nextRefillDay } from './refill';

const TODAY = '2027-01-07';

test('the next refill is the first day after today that keeps to the rhythm', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 365 }), (daysLate, period) => {
      const due = shiftDay(TODAY, -daysLate);
      const next = nextRefillDay(due, period, TODAY);

      expect(daysBetween(due, next) % period).toBe(0);
      expect(daysBetween(TODAY, next)).toBeGreaterThan(0);
      expect(daysBetween(TODAY, next)).toBeLessThanOrEqual(period);
    }),
  );
});

test.each([
  ['1-0-1', {}, 60],
  ['half a tablet', { doses: { morning: 0.5, afternoon: 0, night: 0 } }, 15],
  ['a course with three days left', { endsOn: '2027-01-09' }, 6],
  ['five days that have yet to start', { startsOn: '2027-01-11', endsOn: '2027-01-15' }, 10],
  ['as needed', { doses: null }, 10],
])('the suggested quantity for %s', (_name, changes, qty) => {
  const doses = { morning: 1, afternoon: 0, night: 1 };
  expect(supplyOf({ doses, startsOn: '2026-12-01', endsOn: null, ...changes }, TODAY)).toBe(qty);
});

test.each([
  ['ASPIRIN', true],
  ['Ecosprin 75', true],
  ['Tab. Ecosprin 75', true],
  ['Cap. Ecosprin 75', true],
  ['Ecosprin tablets 75', true],
  ['Ecosprin 75 gastro-resistant', true],
  ['Ecosprin-75', true],
  ['Ecosprin75', true],
  ['Ecosprin ७५', true],
  ['Ecosprin-AV 75', false],
  ['Aspirin (Disprin) 325 mg', true],
  ['Ecosprin AV 75', false],
  ['Aspirin / atorvastatin', false],
])('whether %s is the prescribed aspirin', (name, same) => {
  const aspirin = { name: 'aspirin', rxcui: null, knownAs: 'Ecosprin' };
  expect(isSameDrug({ name, rxcui: null }, aspirin)).toBe(same);
});

test.each([
  ['Ecosprin-AV 75', 'Ecosprin AV', true],
  ['अर्जुन ५००', 'अर्जुन', true],
  ['अश्वगंधा', 'अर्जुन', false],
  ['2.5 mg ramipril', '2.5 mg bisoprolol', false],
  ['Vitamin B6', 'Vitamin B12', false],
])('whether %s is the drug typed as %s', (itemName, drugName, expected) => {
  const drug = { name: drugName, rxcui: null, knownAs: null };
  expect(isSameDrug({ name: itemName, rxcui: null }, drug)).toBe(expected);
});
