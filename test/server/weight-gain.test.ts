import { readingsApi } from '@dilasa/core/readings';
import { before, elapsed } from '@dilasa/core/time';
import { expect } from 'vitest';
import { alertsOf, daysAgo, reading, saveReadings, setRanges } from '../support/readings';
import { realData } from '../support/real-data';
import { test } from './fixtures';

const weight = (kilograms, days, hour = 7) => reading('weight', kilograms, daysAgo(days, hour));

test.for([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])(
  'a gain of 2.4 kg in 3 days that arrives %s makes one warning',
  async ([, order], { server, team }) => {
    const weights = [weight(70, 4), weight(72.4, 1, 8)];
    for (const index of [...order, ...order]) await saveReadings(team.patient, weights[index]);

    expect(await alertsOf(team.cardiologist)).toMatchObject([
      { vital: 'weight', severity: 'warning', value: 72.4, gain: 2.4, readingId: weights[1].id },
    ]);
    expect(await server.notified(team.cardiologist)).toMatchObject([{ gain: 2.4 }]);
  },
);

test.for([
  ['exactly 2 kg', () => [weight(62.4, 2), weight(64.4, 1)]],
  ['a gain over four days', () => [weight(70, 5), weight(73, 1)]],
  ['a loss', () => [weight(73, 2), weight(70, 1)]],
])('%s makes no alert', async ([, weights], { team }) => {
  await saveReadings(team.patient, weights());
  expect(await alertsOf(team.cardiologist)).toEqual([]);
});

test.for(['w1', 'w2'])('the real home weights of %s make no alert', async (person, { team }) => {
  const rows = realData('home-weight').filter(({ subject }) => subject === person);
  for (const { taken_at, weight_kg } of rows) {
    const takenAt = before(Date.now(), elapsed(taken_at, rows.at(-1).taken_at));
    await saveReadings(team.patient, reading('weight', Number(weight_kg), { takenAt }));
  }
  expect(rows.length).toBeGreaterThan(20);
  expect(await alertsOf(team.cardiologist)).toEqual([]);
});

test('a gain that is also above the range is one alert', async ({ team }) => {
  await setRanges(team, { weight: { min: 60, max: 72 } });
  await saveReadings(team.patient, weight(70, 2), weight(73, 1));
  expect(await alertsOf(team.cardiologist)).toMatchObject([{ gain: 3 }]);
});

test('correcting the earlier weight restates the gain, and deleting it ends the alert', async ({
  team,
}) => {
  const mistyped = weight(27, 2);
  await saveReadings(team.patient, mistyped, weight(72, 1));

  await team.patient.call(readingsApi.edit, { params: mistyped, body: { value: 69 } });
  expect(await alertsOf(team.cardiologist)).toMatchObject([{ gain: 3, status: 'open' }]);
  await team.patient.call(readingsApi.remove, { params: mistyped });
  expect(await alertsOf(team.cardiologist)).toMatchObject([{ resolution: 'reading_deleted' }]);
});
