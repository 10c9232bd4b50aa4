import { alertsApi } from '@dilasa/core/alerts';
import { patientsApi } from '@dilasa/core/patients';
import { rangesApi } from '@dilasa/core/ranges';
import { DEFAULT_RANGES } from '@dilasa/core/readings';
import { DAY } from '@dilasa/core/time';
import { judgeStepDays } from '@dilasa/server/readings/step-days';
import { expect } from 'vitest';
import { alertsOf, auditOf, daysAgo, reading, saveReadings, setRanges } from '../support/readings';
import { test } from './fixtures';

const AT_LEAST_3000 = { steps: { min: 3000, max: 100_000 } };

test('a narrowed range judges the next reading and no earlier one', async ({ server, team }) => {
  const phone = await team.patient.connect();
  await saveReadings(team.patient, reading('glucose', 160));
  const { items } = await setRanges(team, { glucose: { min: 80, max: 140 } });
  await setRanges(team, { glucose: { min: 80, max: 140 } });
  await saveReadings(team.patient, reading('glucose', 150));

  expect(items).toMatchObject([{ type: 'glucose', max: 140, setBy: team.cardiologist.id }]);
  expect(await alertsOf(team.coach)).toMatchObject([{ value: 150 }]);
  expect(await auditOf(server, team, 'ranges_changed')).toEqual([
    { changes: [{ type: 'glucose', from: { min: 70, max: 180 }, to: { min: 80, max: 140 } }] },
  ]);
  await expect
    .poll(() => phone.heard('record:change'))
    .toContainEqual({ patientId: team.patient.id, topic: 'patient' });
});

test('null brings back the default, or no target', async ({ team }) => {
  await setRanges(team, { spo2: { min: 88, max: 100 }, weight: { min: 60, max: 70 } });
  expect((await setRanges(team, { spo2: null, weight: null })).items).toEqual([]);
  const { ranges } = await team.patient.call(patientsApi.get, { params: team.patient });
  expect(ranges).toEqual(DEFAULT_RANGES);
});

test.for([
  [{ glucose: { min: 4, max: 10 } }, 'glucose.min', 'not_in_mg_dl'],
  [{ heart_rate: { min: 90, max: 60 } }, 'heart_rate.max', 'not_above_lowest'],
  [{ spo2: { min: 92, max: 101 } }, 'spo2.max', 'too_high'],
  [{ systolic: { min: 90, max: 130 } }, 'systolic', 'incomplete_blood_pressure'],
  [
    { systolic: { min: 60, max: 90 }, diastolic: { min: 90, max: 140 } },
    'systolic.min',
    'systolic_not_above_diastolic',
  ],
])('the range %j is refused', async ([body, field, problem], { team }) => {
  const answer = await team.cardiologist.send(rangesApi.change, { params: team.patient, body });
  expect(answer).toMatchObject({ status: 400, body: { fields: { [field]: problem } } });
});

test('too few steps make one alert, once the day has ended', async ({ server, team }) => {
  const sweep = () => judgeStepDays(server.services);
  await saveReadings(team.patient, reading('steps', 100, daysAgo(1)));
  await setRanges(team, AT_LEAST_3000);
  await saveReadings(team.patient, reading('steps', 1200));
  await sweep();
  expect(await alertsOf(team.cardiologist)).toEqual([]);

  // The days in between have no total, which is not a total of zero.
  await server.pass(3 * DAY);
  await Promise.all([sweep(), sweep()]);
  expect(await alertsOf(team.cardiologist)).toMatchObject([
    { vital: 'steps', direction: 'low', severity: 'warning', value: 1200, target: AT_LEAST_3000 },
  ]);
});

test('steps that arrive late make no second alert, and can resolve the first', async ({
  server,
  team,
}) => {
  async function lateTotal(steps, hour) {
    await saveReadings(team.patient, reading('steps', steps, daysAgo(1, hour)));
    await judgeStepDays(server.services);
    return alertsOf(team.cardiologist);
  }
  await setRanges(team, AT_LEAST_3000);

  expect(await lateTotal(800, 10)).toMatchObject([{ status: 'open' }]);
  expect(await lateTotal(1900, 15)).toMatchObject([{ status: 'open' }]);
  expect(await lateTotal(3000, 21)).toMatchObject([{ resolution: 'late_steps' }]);
});

test('late steps make no second alert after staff resolve the first', async ({ server, team }) => {
  await setRanges(team, AT_LEAST_3000);
  await saveReadings(team.patient, reading('steps', 800, daysAgo(1, 10)));
  await judgeStepDays(server.services);
  const [{ id, patientId }] = await alertsOf(team.cardiologist);
  await team.cardiologist.call(alertsApi.resolve, { body: { patientId, ids: [id] } });

  await saveReadings(team.patient, reading('steps', 1900, daysAgo(1, 15)));
  await judgeStepDays(server.services);

  expect(await alertsOf(team.cardiologist)).toHaveLength(1);
});
