import { before, DAY, HOUR } from '@dilasa/core/time';
import { expect, it } from 'vitest';
import { i18n } from '@/i18n/i18n';
import { headlineOf } from './headline';

const now = '2027-01-07T06:00:00.000Z';

const sugar = (age, finding = null) => ({
  glucose: { vital: 'glucose', value: 120, finding, takenAt: before(now, age) },
});

const headline = (changes) => {
  const patient = { id: 'ramesh', name: 'Ramesh Sharma', status: 'active', latest: sugar(HOUR) };
  return headlineOf(i18n.t, { ...patient, offScaleAlerts: [], ...changes }, [], now);
};

it.each([
  ["Ramesh's readings are in range.", {}],
  ['No reading from Ramesh for 3 days.', { latest: sugar(3 * DAY) }],
  ["Ramesh's programme is paused.", { status: 'paused', latest: sugar(3 * DAY) }],
  ['Ramesh needs help now.', { status: 'discharged', topAlert: { kind: 'sos' } }],
  ['Ramesh has one reading to watch.', { latest: sugar(HOUR, { severity: 'warning' }) }],
  ['Please check on Ramesh now.', { latest: sugar(HOUR, { severity: 'critical' }) }],
])('says "%s"', (expected, changes) => {
  expect(headline(changes)).toBe(expected);
});

it('does not reassure after a meter showed HI, until a newer reading does', () => {
  const offScaleAlerts = [{ vital: 'glucose', severity: 'critical', takenAt: before(now, HOUR) }];
  expect(headline({ offScaleAlerts, latest: sugar(2 * HOUR) })).toBe('Please check on Ramesh now.');
  expect(headline({ offScaleAlerts, latest: sugar(0) })).toBe("Ramesh's readings are in range.");
});

it('does not reassure after the latest reading is corrected to an off-scale value', () => {
  const offScaleAlerts = [{ vital: 'glucose', severity: 'critical', takenAt: before(now, HOUR) }];
  expect(headline({ offScaleAlerts, latest: sugar(HOUR) })).toBe('Please check on Ramesh now.');
});

it('does not reassure when only the newer of two off-scale reports is replaced', () => {
  const offScaleAlerts = [
    { vital: 'glucose', severity: 'critical', takenAt: before(now, 2 * HOUR) },
    { vital: 'spo2', severity: 'critical', takenAt: before(now, 3 * HOUR) },
  ];
  expect(headline({ offScaleAlerts })).toBe('Please check on Ramesh now.');
});
