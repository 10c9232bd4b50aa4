import { describe, expect, it } from 'vitest';
import { before, DAY, HOUR } from '../time';
import { overviewOf } from './overview';

const now = '2027-01-07T06:00:00.000Z';
const HIGH = { direction: 'high', severity: 'warning' };
const VERY_LOW = { direction: 'low', severity: 'critical' };

const measured = (vital, age, finding = null) => ({
  [vital]: { vital, value: 100, finding, takenAt: before(now, age) },
});

describe('overviewOf', () => {
  it('tells a patient who never measured from one who has stopped', () => {
    expect(overviewOf({}, now)).toEqual({ state: 'none' });
    const latest = { ...measured('spo2', 9 * DAY), ...measured('glucose', 4.5 * DAY, HIGH) };
    expect(overviewOf(latest, now)).toEqual({ state: 'silent', days: 4 });
  });

  it('puts a critical value before a newer warning', () => {
    const latest = { ...measured('glucose', HOUR, HIGH), ...measured('spo2', DAY, VERY_LOW) };
    expect(overviewOf(latest, now)).toMatchObject({
      finding: VERY_LOW,
      vitals: ['glucose', 'spo2'],
    });
  });

  it('judges by fresh values alone', () => {
    const latest = { ...measured('glucose', 30 * DAY, HIGH), ...measured('spo2', HOUR) };
    expect(overviewOf(latest, now)).toEqual({ state: 'in_range', lastAt: before(now, HOUR) });
  });

  it('is not in range on the strength of a value with no target', () => {
    const latest = { ...measured('blood_pressure', 5 * DAY), ...measured('steps', HOUR) };
    expect(overviewOf(latest, now).state).toBe('unjudged');
  });
});
