import { historyApi, periods } from '@dilasa/core/history';
import { readingsApi } from '@dilasa/core/readings';
import { after, elapsed, HOUR } from '@dilasa/core/time';
import { groupBy } from '@dilasa/server/db/rows';
import fc from 'fast-check';
import { expect } from 'vitest';
import { enrol } from '../support/people';
import { daysAgo, reading, saveReadings } from '../support/readings';
import { test } from './fixtures';

const HOURS_PER_SLICE = { 7: 2, 30: 5, 90: 15 };

const valueArbitrary = fc.integer({ min: 45, max: 125 });

/** Milliseconds from a period's start: around its first four days, and often at an hour's edge. */
const offsetArbitrary = fc
  .tuple(fc.integer({ min: -2, max: 95 }), fc.oneof(fc.constantFrom(0, HOUR - 1), fc.nat(HOUR - 1)))
  .map(([hour, milliseconds]) => hour * HOUR + milliseconds);

const scenarioArbitrary = fc.record({
  days: fc.constantFrom(...periods),
  samples: fc.uniqueArray(fc.record({ offset: offsetArbitrary, value: valueArbitrary }), {
    selector: ({ offset }) => offset,
    minLength: 400,
    maxLength: 500,
  }),
  /** Each applies to a point of the chart. A null `value` deletes it. */
  corrections: fc.array(
    fc.record({ index: fc.nat(), value: fc.option(valueArbitrary, { freq: 2 }) }),
    { minLength: 4, maxLength: 8 },
  ),
});

/** The thinned history of `storedReadings`, which are oldest first, computed without SQL. */
function computeHistory(storedReadings, periodStart, days) {
  const newestFirst = storedReadings.filter(({ takenAt }) => takenAt >= periodStart).reverse();
  const slices = groupBy(newestFirst, ({ takenAt }) =>
    Math.floor(elapsed(periodStart, takenAt) / HOUR / HOURS_PER_SLICE[days]),
  );
  const extremes = [...slices.values()].flatMap((slice) => {
    const values = slice.map(({ value }) => value);
    return [Math.min(...values), Math.max(...values)].map((value) => slice[values.indexOf(value)]);
  });
  const valueSum = newestFirst.reduce((sum, { value }) => sum + value, 0);
  return {
    thinned: true,
    count: newestFirst.length,
    inRange: newestFirst.filter(({ outOfRange }) => !outOfRange).length,
    average: { value: Math.round(valueSum / newestFirst.length) },
    points: storedReadings
      .filter((stored) => extremes.includes(stored) || stored === newestFirst[0])
      .map(({ id, value }) => ({ id, value })),
  };
}

test.for(['heart_rate', 'glucose'])(
  'a thinned %s history equals a brute-force computation after concurrent saves and corrections',
  async (vital, { server, team }) => {
    const property = fc.asyncProperty(scenarioArbitrary, async ({ days, samples, corrections }) => {
      const { patient } = await enrol(server, team);
      const loadHistory = () => patient.call(historyApi.get, { query: { vital, days } });
      const periodStart = daysAgo(days - 1, 0).takenAt;
      const newReadings = samples.map(({ offset, value }) =>
        reading(vital, value, { takenAt: after(periodStart, offset) }),
      );
      const batches = groupBy(newReadings, ({ value }) => value % 4).values();
      await Promise.all([...batches].map((batch) => saveReadings(patient, batch)));

      for (const { index, value } of corrections) {
        const { points } = await loadHistory();
        const params = { id: points[index % points.length].id };
        if (value === null) await patient.call(readingsApi.remove, { params });
        else await patient.call(readingsApi.edit, { params, body: { value } });
      }

      const { items } = await patient.call(readingsApi.list, { query: { days } });
      expect(await loadHistory()).toMatchObject(computeHistory(items, periodStart, days));
    });

    // Shrinking a failure would replay hundreds of requests. Bias would crowd the first hours.
    await fc.assert(property, { numRuns: 8, endOnFailure: true, unbiased: true });
  },
);
