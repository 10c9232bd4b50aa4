import { readingsApi } from '@dilasa/core/readings';
import { circleOf } from '@dilasa/server/access/circle';
import { receiveReadings } from '@dilasa/server/readings/save';
import { withoutTransaction } from '@dilasa/server/work';
import { expect } from 'vitest';
import { holdLocks } from '../support/database';
import { createStaff, enrol } from '../support/people';
import { alertsOf, bloodPressure, reading, saveReadings, setRanges } from '../support/readings';
import { test } from './fixtures';

const listReadings = async (patient) => (await patient.call(readingsApi.list)).items;

test('a reading that races with a change of cardiologist alerts only the new one', async ({
  server,
  team,
}) => {
  const successor = await createStaff(server, 'cardiologist');
  const formerSocket = await team.cardiologist.connect();
  const successorSocket = await successor.connect();
  const change = await holdLocks(
    server.databaseUrl,
    'update patients set cardiologist_id = $1 where id = $2',
    [successor.id, team.patient.id],
  );

  const request = saveReadings(team.patient, bloodPressure(170, 95));
  await change.waitForBlockedQuery();
  await change.commit();

  expect((await request).notifiedIds).toEqual([successor.id, team.careManager.id]);
  await expect.poll(() => successorSocket.heard('alert:new')).toHaveLength(1);
  expect(formerSocket.events).toEqual([]);
  expect(await server.notified(team.cardiologist)).toEqual([]);
});

test('a range that changes after the circle was read applies to the reading', async ({
  server,
  team,
}) => {
  const staleCircle = await circleOf(withoutTransaction(server.services), team.patient.id);
  await setRanges(team, { glucose: { min: 70, max: 100 } });

  const { items } = await receiveReadings(server.services, staleCircle, [reading('glucose', 120)]);

  expect(items).toMatchObject([{ outOfRange: true }]);
});

test('concurrent copies of a request emit one alert', async ({ team }) => {
  const cardiologist = await team.cardiologist.connect();
  const halves = bloodPressure(170, 95);

  await Promise.all([1, 2, 3].map(() => saveReadings(team.patient, halves)));

  expect(await alertsOf(team.cardiologist)).toHaveLength(1);
  await expect.poll(() => cardiologist.heard('alert:new')).toHaveLength(1);
});

test('a request with a replayed and a new reading stores the new one', async ({ team }) => {
  const replayed = reading('glucose', 200);
  await saveReadings(team.patient, replayed);

  await saveReadings(team.patient, replayed, reading('spo2', 90));

  expect(await listReadings(team.patient)).toHaveLength(2);
  expect(await alertsOf(team.cardiologist)).toHaveLength(2);
});

test("a request with another patient's id stores none of its rows", async ({ server, team }) => {
  const { patient: otherPatient } = await enrol(server, team);
  const foreign = reading('glucose', 110);
  await saveReadings(otherPatient, foreign);

  const body = { readings: [reading('spo2', 85), foreign] };
  const { status } = await team.patient.send(readingsApi.save, { body });

  expect(status).toBe(409);
  expect(await listReadings(team.patient)).toEqual([]);
  expect(await server.notified(team.cardiologist)).toEqual([]);
});
