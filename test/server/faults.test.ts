import { spawnSync } from 'node:child_process';
import { incidentsApi } from '@dilasa/core/incidents';
import { programmeApi } from '@dilasa/core/programme';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../support/client';
import { createScratchDatabase } from '../support/database';
import { createCareTeam } from '../support/people';
import { reading, saveReadings } from '../support/readings';
import { startTestServer, testEnvironment } from '../support/server';
import { spawnServer } from '../support/server-process';
import { startSmsGateway } from '../support/sms-gateway';
import { sendSos } from '../support/sos';

/** A database with a care team in it and no server running, and a way to start real ones. */
async function deployment() {
  const [database, gateway] = await Promise.all([createScratchDatabase(), startSmsGateway()]);
  onTestFinished(() => Promise.all([database.drop(), gateway.close()]));
  const first = await startTestServer({ settings: { databaseUrl: database.url } });
  const team = await createCareTeam(first);
  await first.close();

  async function launch() {
    const server = await spawnServer({ ...testEnvironment(database.url), ...gateway.environment });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, as: ({ token }) => clientOf(server.url, token) };
  }
  return { database, team, launch, sms: gateway.inbox };
}

test('a server killed during a countdown still raises it, once', async () => {
  const { database, team, launch, sms } = await deployment();
  const doomed = await launch();
  const params = await sendSos(doomed.as(team.patient), { trigger: 'fall' });
  await doomed.stop('SIGKILL');

  const survivors = await Promise.all([launch(), launch()]);
  await database.run(`update incidents set deadline = now()`);
  await expect.poll(() => sms.sent).toHaveLength(3);

  const { status, timeline } = await survivors[0]
    .as(team.caregiver)
    .call(incidentsApi.get, { params });
  expect([status, timeline.map(({ kind }) => kind)]).toEqual(['raised', ['opened', 'raised']]);
  expect(await Promise.all(survivors.map(({ stop }) => stop()))).toEqual([0, 0]);
  expect(sms.sent).toHaveLength(3);
});

test('two servers share sockets, also after every database connection is cut', async () => {
  const { database, team, launch } = await deployment();
  const [one, other] = await Promise.all([launch(), launch()]);
  const doctor = await other.as(team.cardiologist).connect();
  const alertCrosses = async (value) => {
    await saveReadings(one.as(team.patient), reading('glucose', value));
    return doctor.heard('alert:new').some((alert) => alert.value === value);
  };
  await expect.poll(() => alertCrosses(201), { interval: 200 }).toBe(true);

  await database.run(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await expect.poll(() => alertCrosses(202), { interval: 200 }).toBe(true);
  expect(await clientOf(one.url).call(programmeApi.health)).toEqual({ status: 'ok' });
  expect(await Promise.all([one.stop(), other.stop()])).toEqual([0, 0]);
  expect(one.log.join()).not.toMatch(/Ramesh|\+91|glucose/);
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
