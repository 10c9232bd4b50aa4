import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_RANGES, intoMeasurements, judgeMeasurement, judgeReading, rapidGains } from '.';
import { after, DAY, HOUR } from '../time';

/** Midnight in Asia/Kolkata. */
const START = '2027-01-06T18:30:00.000Z';

test('a reading has a finding exactly when it is outside its inclusive range', () => {
  const type = fc.constantFrom('systolic', 'diastolic', 'heart_rate', 'glucose', 'weight', 'spo2');
  const anyValue = fc.integer({ min: 85, max: 100 });
  fc.assert(
    fc.property(type, anyValue, anyValue, fc.nat(10), (type, value, min, width) => {
      const max = min + width;
      const direction = judgeReading({ type, value }, { [type]: { min, max } })?.direction;
      expect([direction === 'low', direction === 'high']).toEqual([value < min, value > max]);
    }),
  );
});

test('a blood pressure is as severe as its more severe half', () => {
  const getRank = (finding) => [undefined, 'warning', 'critical'].indexOf(finding?.severity);
  const anyHalves = fc.tuple(
    fc.record({ type: fc.constant('systolic'), value: fc.integer({ min: 60, max: 260 }) }),
    fc.record({ type: fc.constant('diastolic'), value: fc.integer({ min: 30, max: 160 }) }),
  );
  fc.assert(
    fc.property(anyHalves, (halves) => {
      const ranks = halves.map((half) => getRank(judgeReading(half, DEFAULT_RANGES)));
      expect(getRank(judgeMeasurement(halves, DEFAULT_RANGES))).toBe(Math.max(...ranks));
    }),
    { numRuns: 500 },
  );
});

test('grouping into measurements keeps each reading once, in takenAt order', () => {
  const anyReading = fc.record({
    type: fc.constantFrom('systolic', 'diastolic', 'glucose'),
    takenAt: fc.nat(3).map((hours) => after(START, hours * HOUR)),
  });
  fc.assert(
    fc.property(fc.array(anyReading), (readings) => {
      const grouped = intoMeasurements(readings).flat();
      expect(readings.filter((reading) => !grouped.includes(reading))).toEqual([]);
      expect(grouped.map(({ takenAt }) => takenAt)).toEqual(
        readings.map(({ takenAt }) => takenAt).sort(),
      );
    }),
  );
});

test('a weight is a rapid gain exactly when it is over 2 kg above one of the last 3 days', () => {
  const anySample = fc.record({ hours: fc.nat(240), tenths: fc.integer({ min: 620, max: 650 }) });
  const getDayIndex = ({ hours }) => Math.floor((hours * HOUR) / DAY);
  const isRapidGain = (earlier, later) =>
    later.tenths - earlier.tenths > 20 && getDayIndex(later) - getDayIndex(earlier) <= 3;
  fc.assert(
    fc.property(fc.array(anySample), (unsorted) => {
      const samples = unsorted.toSorted((a, b) => a.hours - b.hours);
      const weights = samples.map(({ hours, tenths }) => ({
        value: tenths / 10,
        takenAt: after(START, hours * HOUR),
      }));
      const expected = samples.map((sample, index) =>
        samples.slice(0, index).some((earlier) => isRapidGain(earlier, sample)),
      );
      expect(rapidGains(weights).map(Boolean)).toEqual(expected);
    }),
  );
});
