import { alertsApi } from '@dilasa/core/alerts';
import { devicesApi } from '@dilasa/core/devices';
import { incidentsApi } from '@dilasa/core/incidents';
import { patientsApi } from '@dilasa/core/patients';
import { readingsApi } from '@dilasa/core/readings';
import { after, before, HOUR, MINUTE, SECOND } from '@dilasa/core/time';
import { expect } from 'vitest';
import { enrol } from '../support/people';
import { bloodPressure, reading, saveReadings } from '../support/readings';
import { test } from './fixtures';

const stored = async (patient) => (await patient.call(readingsApi.list)).items;
const alertsOf = async (person) => (await person.call(alertsApi.list)).items;
const trySaving = (patient, readings) => patient.send(readingsApi.save, { body: { readings } });
const latestOf = async (patient) =>
  (await patient.call(patientsApi.get, { params: patient })).latest;

test('170/95 is saved out of range, and makes one alert that the team hears of', async ({
  team,
}) => {
  const doctor = await team.cardiologist.connect();
  const { items, notifiedIds } = await saveReadings(team.patient, bloodPressure(170, 95));

  expect(items).toMatchObject([
    { type: 'systolic', value: 170, unit: 'mmHg', outOfRange: true },
    { type: 'diastolic', value: 95, outOfRange: true },
  ]);
  expect(notifiedIds).toEqual([team.cardiologist.id, team.careManager.id]);
  await expect.poll(() => doctor.heard('notification:new')).toHaveLength(1);
  expect(doctor.heard('alert:new')).toEqual(await alertsOf(team.cardiologist));
  expect(doctor.heard('alert:new')).toMatchObject([
    { kind: 'off_range', severity: 'warning', readingId: items[0].id, value: 170, diastolic: 95 },
  ]);
});

test('a value on the bound of its range makes no alert', async ({ team }) => {
  const { items } = await saveReadings(team.patient, bloodPressure(140, 90), reading('spo2', 92));
  expect(items.map(({ outOfRange }) => outOfRange)).toEqual([false, false, false]);
  expect(await alertsOf(team.cardiologist)).toEqual([]);
});

test.for([
  [
    'a systolic under the diastolic',
    () => bloodPressure(80, 90),
    'value',
    'systolic_not_above_diastolic',
  ],
  ['a lone half', () => [reading('diastolic', 80)], 'value', 'incomplete_blood_pressure'],
  ['a value past the limit', () => [reading('heart_rate', 251)], 'value', 'too_high'],
  ['a blank', () => [reading('steps', null)], 'value', 'invalid'],
  [
    'a future time',
    () => [reading('spo2', 97, { takenAt: after(Date.now(), 6 * MINUTE) })],
    'takenAt',
    'in_future',
  ],
])('%s refuses the whole request', async ([, bad, field, problem], { team }) => {
  const { status, body } = await trySaving(team.patient, [reading('glucose', 110), ...bad()]);
  expect([status, body.fields]).toEqual([400, { [`readings.1.${field}`]: problem }]);
  expect(await stored(team.patient)).toEqual([]);
});

test('one id sent three times at once is one reading, one alert and no countdown', async ({
  team,
}) => {
  const pulse = reading('heart_rate', 160);
  const [first, ...replays] = await Promise.all(
    [1, 2, 3].map(() => saveReadings(team.patient, pulse)),
  );

  expect(replays).toEqual([first, first]);
  expect(await stored(team.patient)).toHaveLength(1);
  expect(await alertsOf(team.cardiologist)).toHaveLength(1);
  expect((await team.patient.call(incidentsApi.list)).items).toEqual([]);
});

test("replaying someone else's id returns nothing of it", async ({ server, team }) => {
  const theirs = reading('glucose', 123);
  await saveReadings(team.patient, theirs);
  const { patient: other } = await enrol(server, team);

  const { status, body } = await trySaving(other, [{ ...theirs, value: 99 }]);
  expect([status, body]).toEqual([409, { code: 'id_in_use', message: expect.any(String) }]);
});

test('a replay cannot leave half a blood pressure', async ({ team }) => {
  const [upper, lower] = bloodPressure(120, 80);
  await saveReadings(team.patient, upper, lower);
  const otherLower = reading('diastolic', 70, { takenAt: upper.takenAt });
  expect((await trySaving(team.patient, [upper, otherLower])).status).toBe(409);
  expect(await stored(team.patient)).toHaveLength(2);
});

test('the latest reading is the one taken last, not the one that came last', async ({ team }) => {
  await saveReadings(team.patient, bloodPressure(128, 82, { takenAt: before(Date.now(), HOUR) }));
  await saveReadings(
    team.patient,
    bloodPressure(150, 70, { takenAt: before(Date.now(), 3 * HOUR) }),
  );
  expect(await latestOf(team.patient)).toMatchObject({
    blood_pressure: { value: 128, diastolic: 82, finding: null },
  });
});

test('a long history pages oldest first, with nothing missed or repeated', async ({ team }) => {
  const start = before(Date.now(), HOUR);
  const sent = Array.from({ length: 1200 }, (_, index) =>
    reading('heart_rate', 70, { takenAt: after(start, Math.floor(index / 7) * SECOND) }),
  );
  for (const from of [0, 400, 800]) await saveReadings(team.patient, sent.slice(from, from + 400));

  const first = await team.patient.call(readingsApi.list);
  const second = await team.patient.call(readingsApi.list, { query: { cursor: first.nextCursor } });
  const listed = [...first.items, ...second.items];
  expect(second.nextCursor).toBeNull();
  expect(new Set(listed.map(({ id }) => id)).size).toBe(1200);
  expect(listed.map(({ takenAt }) => takenAt)).toEqual(sent.map(({ takenAt }) => takenAt));
  expect((await trySaving(team.patient, sent.slice(0, 501))).body.fields).toEqual({
    readings: 'too_long',
  });
});

test('deleting one half removes the blood pressure and its open alert for good', async ({
  team,
}) => {
  const pair = bloodPressure(170, 95);
  await saveReadings(team.patient, pair);
  await team.patient.call(readingsApi.remove, { params: pair[1] });
  await saveReadings(team.patient, pair);

  expect(await stored(team.patient)).toEqual([]);
  expect(await latestOf(team.patient)).toEqual({});
  expect(await alertsOf(team.cardiologist)).toMatchObject([
    { status: 'resolved', resolution: 'reading_deleted' },
  ]);
});

test("neither a device's reading nor a day-old one can be deleted", async ({ server, team }) => {
  const measured = reading('spo2', 97, { source: 'device' });
  const typed = reading('glucose', 100);
  await saveReadings(team.patient, measured, typed);
  expect((await team.patient.send(readingsApi.remove, { params: measured })).body.code).toBe(
    'not_editable',
  );
  await server.pass(25 * HOUR);
  expect((await team.patient.send(readingsApi.remove, { params: typed })).body.code).toBe(
    'not_editable',
  );
});

test("a device is paired once, and only its owner's readings can name it", async ({
  server,
  team,
}) => {
  const body = { kind: 'oximeter', serial: 'OX-1' };
  const device = await team.patient.call(devicesApi.pair, { body });
  await team.patient.call(devicesApi.pair, { body });
  expect((await team.patient.call(devicesApi.list)).items).toMatchObject([{ id: device.id }]);

  const fromIt = () => [reading('spo2', 97, { source: 'device', deviceId: device.id })];
  expect((await trySaving(team.patient, fromIt())).status).toBe(200);
  expect((await trySaving((await enrol(server, team)).patient, fromIt())).status).toBe(400);
});
