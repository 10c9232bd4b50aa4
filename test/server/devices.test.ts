import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { check } from '@dilasa/core/api';
import { devicesApi } from '@dilasa/core/devices';
import { ecgApi } from '@dilasa/core/ecg';
import { entrySchema, offScaleSide, readingsApi } from '@dilasa/core/readings';
import { before, elapsed, MINUTE } from '@dilasa/core/time';
import { expect } from 'vitest';
import { reading, saveReadings, TRACE } from '../support/readings';
import { realData } from '../support/real-data';
import { test } from './fixtures';

test('unpairing brings back no older device, and loses no queued reading', async ({
  server,
  team,
}) => {
  const { patient } = team;
  const pair = (serial) => patient.call(devicesApi.pair, { body: { kind: 'scale', serial } });
  const paired = async () => (await patient.call(devicesApi.list)).items;
  await pair('old');
  await server.pass(MINUTE);
  const scale = await pair('new');

  await patient.call(devicesApi.unpair, { params: scale });
  expect(await paired()).toEqual([]);
  const queued = reading('weight', 70, { source: 'device', deviceId: scale.id });
  expect((await saveReadings(patient, queued)).items).toMatchObject([queued]);

  await pair('new');
  expect(await paired()).toMatchObject([{ id: scale.id }]);
});

test('a strip is stored once with its heart rate, and comes back unchanged', async ({ team }) => {
  const { patient, cardiologist } = team;
  const rate = reading('heart_rate', 74, { source: 'device' });
  await saveReadings(patient, rate);
  await patient.call(ecgApi.attach, { params: rate, body: TRACE });
  await patient.call(ecgApi.attach, { params: rate, body: { ...TRACE, sampleRate: 500 } });

  const { items } = await cardiologist.call(ecgApi.list, { query: { patientId: patient.id } });
  expect(items).toMatchObject([{ heartRate: 74, seconds: 1, takenAt: rate.takenAt }]);
  expect(await cardiologist.call(ecgApi.trace, { params: items[0] })).toEqual(TRACE);
  expect((await patient.call(readingsApi.list)).items).toMatchObject([
    { ecgStripRef: items[0].id },
  ]);
});

test('a typed heart rate takes no strip', async ({ team: { patient } }) => {
  const { items } = await saveReadings(patient, reading('heart_rate', 74));
  expect((await patient.send(ecgApi.attach, { params: items[0], body: TRACE })).status).toBe(400);
});

test("of a real glucometer's 888 results, the seven Hi and Lo are alerts with no reading", async ({
  team: { patient },
}) => {
  const [numbers, letters] = [[], []];
  for (const { taken_at, glucose_mg_dl } of realData('home-glucose')) {
    const takenAt = before(Date.now(), elapsed(taken_at, '1992-01-01'));
    const entry = check(entrySchema('glucometer'), { glucose: glucose_mg_dl });
    if (entry.ok) {
      numbers.push(reading('glucose', entry.value.glucose, { takenAt }));
    } else {
      const direction = offScaleSide(entry.fields.glucose);
      const body = { id: randomUUID(), vital: 'glucose', direction, takenAt };
      letters.push(await patient.call(alertsApi.reportOffScale, { body }));
    }
  }
  while (numbers.length > 0) await saveReadings(patient, numbers.splice(0, 500));

  expect((await patient.call(readingsApi.list, { query: { days: 3660 } })).items).toHaveLength(881);
  expect(letters).toMatchObject(Array(7).fill({ severity: 'critical', readingId: null }));
});
