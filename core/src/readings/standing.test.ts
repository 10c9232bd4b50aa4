import { describe, expect, it } from 'vitest';
import { before, HOUR } from '../time';
import { DEFAULT_RANGES } from './clinical-limits';
import { standingOf, withNewer } from './standing';

// Ten past midnight in India.
const now = '2027-01-07T18:40:00.000Z';

const measured = (vital, value, age = 0, finding = null) => ({
  vital,
  value,
  finding,
  takenAt: before(now, age),
});

describe('standingOf', () => {
  it('is never in range after 48 hours', () => {
    expect(standingOf(measured('spo2', 97, 48 * HOUR), DEFAULT_RANGES, now)).toBe('in_range');
    expect(standingOf(measured('spo2', 97, 48 * HOUR + 1), DEFAULT_RANGES, now)).toBe('stale');
  });

  it('keeps the finding made on arrival when the range has changed since', () => {
    const finding = { direction: 'high', severity: 'warning' };
    expect(standingOf(measured('weight', 80, 0, finding), {}, now)).toBe(finding);
  });

  it('does not call a value with no target in range', () => {
    expect(standingOf(measured('weight', 71), DEFAULT_RANGES, now)).toBe('no_target');
  });

  it('finds too few steps only once their day has ended', () => {
    const ranges = { steps: { min: 3000, max: 9000 } };
    expect(standingOf(measured('steps', 20), ranges, now)).toBe('day_unfinished');
    expect(standingOf(measured('steps', 3000), ranges, now)).toBe('in_range');
    expect(standingOf(measured('steps', 20, HOUR), ranges, now)).toMatchObject({
      direction: 'low',
    });
  });

  it('does not judge an earlier day by a steps target that was raised since', () => {
    const ranges = { steps: { min: 5000, max: 9000 } };
    expect(standingOf(measured('steps', 4000, 30 * HOUR), ranges, now)).toBe('before_target');
  });
});

describe('withNewer', () => {
  it('keeps the later reading when an earlier one arrives after it', () => {
    const [later, earlier] = [measured('glucose', 120), measured('glucose', 90, 2 * HOUR)];
    expect(withNewer({ glucose: later }, [earlier])).toEqual({ glucose: later });
    expect(withNewer({ glucose: earlier }, [later])).toEqual({ glucose: later });
  });
});
