// Every test that spawns servers is in this file. They run serially, which keeps the suite within
// PostgreSQL's default of 100 connections.
import { spawnSync } from 'node:child_process';
import { authApi } from '@dilasa/core/auth';
import { incidentsApi } from '@dilasa/core/incidents';
import { patientsApi } from '@dilasa/core/patients';
import { programmeApi } from '@dilasa/core/programme';
import { readingsApi } from '@dilasa/core/readings';
import { expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { holdLocks } from '../support/database';
import { createDeployment } from '../support/deployment';
import { reading, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';

const getSortedIds = (rows) => rows.map(({ id }) => id).sort();

const getHealthStatus = ({ url }) =>
  clientOf(url)
    .send(programmeApi.health)
    .then(
      ({ status }) => status,
      () => 'unreachable',
    );

/** Posts out-of-range readings until a request fails, and returns the reading of that request. */
async function writeUntilFailure(client, acknowledged) {
  for (;;) {
    const glucose = reading('glucose', 200);
    try {
      await saveReadings(client, glucose);
    } catch {
      return glucose;
    }
    acknowledged.push(glucose);
  }
}

test('killing one of two servers during writes and countdowns loses and duplicates nothing', async () => {
  const { database, team, patients, launchServer, sms } = await createDeployment({
    patientCount: 3,
  });
  const [killed, survivor] = await Promise.all([launchServer(), launchServer()]);
  const careManager = await killed.as(team.careManager).connect();
  const cardiologist = await survivor.as(team.cardiologist).connect();
  const countdowns = await Promise.all(
    patients.map((patient) => sendSos(killed.as(patient), { trigger: 'fall' })),
  );

  const acknowledged = [];
  const writers = patients.map((patient) => writeUntilFailure(killed.as(patient), acknowledged));
  await expect.poll(() => cardiologist.heard('alert:new').length).toBeGreaterThan(20);
  await killed.stop('SIGKILL');
  const unacknowledged = await Promise.all(writers);
  for (const [index, patient] of patients.entries()) {
    await saveReadings(survivor.as(patient), unacknowledged[index]);
  }

  const expectedIds = getSortedIds([...acknowledged, ...unacknowledged]);
  expect(getSortedIds(await database.run('select id from readings'))).toEqual(expectedIds);
  expect(getSortedIds(await database.run('select reading_id as id from alerts'))).toEqual(
    expectedIds,
  );

  await database.run('update incidents set deadline = now()');
  await expect.poll(() => sms.sent).toHaveLength(3 * patients.length);
  await expect
    .poll(() => getSortedIds(cardiologist.heard('incident:update')))
    .toEqual(getSortedIds(countdowns));
  expect(careManager.socket.connected).toBe(false);
  const { items } = await survivor.as(team.careManager).call(incidentsApi.list);
  expect(items.map(({ status }) => status)).toEqual(['raised', 'raised', 'raised']);
});

test('a server survives a database outage that starts while SMS are in flight', async () => {
  const { database, team, launchServer, sms } = await createDeployment();
  const server = await launchServer();
  const gateway = sms.suspend();
  await sendSos(server.as(team.patient), { trigger: 'fall' });
  await saveReadings(server.as(team.patient), reading('spo2', 85));
  await expect.poll(() => gateway.pending).toHaveLength(3);

  await database.startOutage();
  gateway.resume();
  await expect.poll(() => server.log.join()).toContain('An SMS stays claimed');
  expect(await getHealthStatus(server)).toBe(503);

  await database.endOutage();
  await expect.poll(() => getHealthStatus(server)).toBe(200);
  await database.run('update incidents set deadline = now()');
  await expect.poll(() => sms.sent.filter(({ template }) => template === 'sos')).toHaveLength(3);
  expect(await server.stop()).toBe(0);
});

test('SIGTERM completes the requests and SMS in flight before the process exits', async () => {
  const { database, team, launchServer, sms } = await createDeployment();
  const server = await launchServer();
  const gateway = sms.suspend();
  const { socket } = await server.as(team.cardiologist).connect();
  await saveReadings(server.as(team.patient), reading('spo2', 85));
  await expect.poll(() => gateway.pending).toHaveLength(3);
  const locks = await holdLocks(database.url, 'select from patients for no key update');
  const request = saveReadings(server.as(team.patient), reading('glucose', 100));
  await locks.waitForBlockedQuery();

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  expect(await getHealthStatus(server)).not.toBe(200);
  await locks.commit();
  gateway.resume();

  expect((await request).items).toMatchObject([{ value: 100 }]);
  expect(await exitCode).toBe(0);
  expect(await database.run('select from notifications where sms_sent_at is null')).toEqual([]);
});

test('the log of successful, refused and failed requests holds no private value', async () => {
  const { database, team, launchServer, sms } = await createDeployment();
  const server = await launchServer();
  const anonymous = clientOf(server.url);
  const { phone } = team.patient;

  await anonymous.call(authApi.requestCode, { body: { phone } });
  const code = sms.lastCode(phone);
  const { token } = await anonymous.call(authApi.verifyCode, { body: { phone, code } });
  await server.as(team.careManager).call(patientsApi.list, { query: { search: 'Ramesh' } });
  await anonymous.send({ method: 'GET', path: `/Ramesh/${phone}` });
  // PostgreSQL quotes the rejected row in the error of a check constraint.
  await database.run('alter table readings add constraint always_fails check (false)');
  const body = { readings: [reading('glucose', 234.5)] };
  await server.as({ token }).send(readingsApi.save, { body });
  sms.gateway = () => Promise.reject(new Error('Simulated gateway failure'));
  await sendSos(server.as({ token }), { symptoms: ['chest_pain'], lat: 26.9124, lng: 75.7873 });
  await expect.poll(() => server.log.join()).toContain('The SMS gateway answered 503');

  const log = server.log.join('\n');
  expect(log).toContain('always_fails');
  expect(log).not.toContain(token);
  expect(log).not.toContain(`"${code}`);
  expect(log).not.toMatch(/Ramesh|\+91|glucose|234\.5|chest_pain|26\.9124|for tests alone/);
});

test('the server names each setting that is missing', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    { env: {} },
  );
  expect(status).toBe(1);
  expect(String(stderr)).toBe(
    'DATABASE_URL: not set\nAUTH_SECRET: not set\nSMS_GATEWAY_URL: not set\n',
  );
});
