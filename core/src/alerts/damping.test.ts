import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alertsToNotify } from '.';
import { after, elapsed, MINUTE } from '../time';

const START = '2027-01-07T10:00:00.000Z';

/** High heart rates from a device, oldest first. */
const anyStream = fc
  .array(fc.record({ minutes: fc.nat(120), value: fc.integer({ min: 111, max: 170 }) }))
  .map((samples) =>
    samples
      .toSorted((a, b) => a.minutes - b.minutes)
      .map(({ minutes, value }) => ({
        source: 'device',
        direction: 'high',
        severity: value > 130 ? 'critical' : 'warning',
        value,
        diastolic: null,
        takenAt: after(START, minutes * MINUTE),
      })),
  );

test('an alert is damped only by a notified one that is recent, as severe and within 10%', () => {
  const isCoveredBy = (alert, notified) =>
    Math.abs(elapsed(notified.takenAt, alert.takenAt)) < 30 * MINUTE &&
    (notified.severity === 'critical' || alert.severity === 'warning') &&
    alert.value * 10 < notified.value * 11;
  fc.assert(
    fc.property(anyStream, (stream) => {
      const notified = alertsToNotify(stream, undefined);
      const missed = stream.filter((alert) => !notified.some((other) => isCoveredBy(alert, other)));
      expect(missed).toEqual([]);
    }),
  );
});

test('a stream notifies the same alerts in one request as in one request each', () => {
  fc.assert(
    fc.property(anyStream, (stream) => {
      const expected = [];
      for (const alert of stream) expected.push(...alertsToNotify([alert], expected.at(-1)));
      expect(alertsToNotify(stream, undefined)).toEqual(expected);
    }),
  );
});
