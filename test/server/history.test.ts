import { historyApi } from '@dilasa/core/history';
import { readingsApi } from '@dilasa/core/readings';
import { before, elapsed, HOUR, MINUTE } from '@dilasa/core/time';
import { expect } from 'vitest';
import { bloodPressure, daysAgo, reading, saveReadings, setRanges } from '../support/readings';
import { realData } from '../support/real-data';
import { test } from './fixtures';

const historyOf = ({ patient }, vital, days = 90) =>
  patient.call(historyApi.get, { query: { vital, days } });
const valuesOf = ({ points }) => points.map(({ value }) => value);

test('with no readings there is a target, and no points or average', async ({ team }) => {
  expect(await historyOf(team, 'glucose')).toMatchObject({
    target: { glucose: { min: 70, max: 180 } },
    points: [],
    count: 0,
    average: null,
  });
});

test('a period holds whole days, and a blood pressure is one point', async ({ team }) => {
  await saveReadings(
    team.patient,
    bloodPressure(150, 84, daysAgo(0, 0)),
    bloodPressure(120, 80, daysAgo(89, 0)),
    bloodPressure(111, 71, daysAgo(90, 23)),
  );

  expect(await historyOf(team, 'blood_pressure')).toMatchObject({
    points: [
      { value: 120, diastolic: 80, finding: null, flagged: [] },
      { value: 150, diastolic: 84, finding: { direction: 'high' }, flagged: ['systolic'] },
    ],
    average: { value: 135, diastolic: 82 },
    count: 2,
    inRange: 1,
    thinned: false,
  });
  expect(valuesOf(await historyOf(team, 'blood_pressure', 30))).toEqual([150]);
});

test('a real day of a tracker is thinned, and keeps its peaks and its figures', async ({
  team,
}) => {
  const rows = realData('tracker-day');
  const end = before(Date.now(), HOUR);
  const day = rows.map(({ taken_at, heart_rate }) =>
    reading('heart_rate', Number(heart_rate), {
      source: 'device',
      takenAt: before(end, elapsed(taken_at, rows.at(-1).taken_at)),
    }),
  );
  const typed = reading('heart_rate', 80, { takenAt: before(end, 30 * MINUTE) });
  const all = [...day, typed];
  for (let from = 0; from < all.length; from += 500) {
    await saveReadings(team.patient, all.slice(from, from + 500));
  }

  const history = await historyOf(team, 'heart_rate', 7);
  const rates = all.map(({ value }) => value);
  expect(history).toMatchObject({ thinned: true, count: 3709, inRange: 3709 - 556 });
  expect(history.average.value).toBe(Math.round(rates.reduce((a, b) => a + b) / 3709));
  expect(history.points.length).toBeLessThan(50);
  expect(valuesOf(history)).toEqual(
    expect.arrayContaining([Math.min(...rates), Math.max(...rates)]),
  );
  expect(history.points.at(-1).id).toBe(day.at(-1).id);
  expect(history.points.map(({ id }) => id)).toContain(typed.id);
});

test('thinning keeps the peak of either half of a blood pressure, with its pair', async ({
  team,
}) => {
  const start = daysAgo(1).takenAt;
  const usual = Array.from({ length: 400 }, (_, index) =>
    bloodPressure(120 + (index % 5), 80, { takenAt: before(start, index * MINUTE) }),
  );
  usual[202] = bloodPressure(122, 110, { takenAt: usual[202][0].takenAt });
  await saveReadings(team.patient, ...usual.slice(0, 200));
  await saveReadings(team.patient, ...usual.slice(200));

  const { thinned, points } = await historyOf(team, 'blood_pressure');
  expect(thinned).toBe(true);
  expect(points).toContainEqual(expect.objectContaining({ value: 122, diastolic: 110 }));
  expect(points.filter(({ diastolic }) => diastolic === null)).toEqual([]);
});

test("steps are each day's last total, and today counts toward no figure", async ({ team }) => {
  await setRanges(team, { steps: { min: 3000, max: 100_000 } });
  await saveReadings(
    team.patient,
    reading('steps', 5000, daysAgo(2, 23)),
    reading('steps', 900, daysAgo(2, 9)),
    reading('steps', 2000, daysAgo(1, 0)),
    reading('steps', 10, daysAgo(0, 0)),
  );

  const history = await historyOf(team, 'steps', 7);
  expect(valuesOf(history)).toEqual([5000, 2000, 10]);
  expect(history).toMatchObject({ average: { value: 3500 }, count: 2, inRange: 1 });
});

test('a weight from before any target is not counted as in range', async ({ team }) => {
  await saveReadings(team.patient, reading('weight', 82, daysAgo(30)), reading('weight', 74.5));
  await setRanges(team, { weight: { min: 65, max: 75 } });
  expect(await historyOf(team, 'weight')).toMatchObject({ count: 2, inRange: 1 });
});

test("deleting an hour's only heart rate empties the history", async ({ team }) => {
  const heartRate = reading('heart_rate', 70);
  await saveReadings(team.patient, heartRate);

  await team.patient.call(readingsApi.remove, { params: { id: heartRate.id } });

  expect(await historyOf(team, 'heart_rate')).toMatchObject({ count: 0, average: null });
});

test('a heart rate that an operator deletes in SQL leaves the figures', async ({
  server,
  team,
}) => {
  const deleted = reading('heart_rate', 100);
  await saveReadings(team.patient, deleted, reading('heart_rate', 70));

  await server.query('delete from readings where id = $1', [deleted.id]);

  expect(await historyOf(team, 'heart_rate')).toMatchObject({ count: 1, average: { value: 70 } });
});
