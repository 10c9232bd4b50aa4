import { incidentsApi, SOS_TIMING } from '@dilasa/core/incidents';
import { programmeApi } from '@dilasa/core/programme';
import { HOUR } from '@dilasa/core/time';
import { openDatabase } from '@dilasa/server/db/database';
import { expect, onTestFinished, vi } from 'vitest';
import { clientOf } from '../support/client';
import { holdLocks } from '../support/database';
import { createCareTeam } from '../support/people';
import { reading, saveReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { sendSos } from '../support/sos';
import { startTcpProxy } from '../support/tcp-proxy';
import { test } from './fixtures';

const TERMINATE_RELAY_LISTENERS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and query like 'LISTEN "socket.io%'`;

const connectWithRetries = (client) => vi.waitFor(() => client.connect(), { timeout: 20_000 });

async function startSecondServer({ databaseUrl, clock, sms }) {
  const server = await startTestServer({ settings: { databaseUrl }, clock, sms });
  onTestFinished(server.close);
  return server;
}

test('two servers raise and notify an overdue countdown once', async ({ server, team }) => {
  const otherServer = await startSecondServer(server);
  const countdown = await sendSos(team.patient, { trigger: 'fall' });

  await Promise.all([server.pass(SOS_TIMING.countdown), otherServer.pass(0)]);
  await server.delivered();

  const { timeline } = await team.caregiver.call(incidentsApi.get, { params: countdown });
  expect(timeline.map(({ kind }) => kind)).toEqual(['opened', 'raised']);
  expect(server.sms.to(team.caregiver.phone)).toHaveLength(1);
});

test('a server has no sockets and is unhealthy while its LISTEN connection is down', async ({
  server,
  team,
}) => {
  const { socket } = await team.cardiologist.connect();
  const disconnected = new Promise((resolve) => socket.once('disconnect', resolve));

  await server.query(TERMINATE_RELAY_LISTENERS);
  await disconnected;

  // The adapter waits at least 1 s before it reconnects.
  await Promise.all([
    expect(team.cardiologist.connect()).rejects.toThrow('unavailable'),
    expect(clientOf(server.url).call(programmeApi.health)).rejects.toThrow('503'),
  ]);
  await connectWithRetries(team.cardiologist);
  expect(await clientOf(server.url).call(programmeApi.health)).toEqual({ status: 'ok' });
});

test("the first socket after a LISTEN outage receives the other server's next event", async ({
  server,
  team,
}) => {
  const otherServer = await startSecondServer(server);
  const { socket } = await team.cardiologist.connect();
  await server.query(TERMINATE_RELAY_LISTENERS);
  await expect.poll(() => socket.connected).toBe(false);

  const cardiologist = await connectWithRetries(team.cardiologist);
  await saveReadings(clientOf(otherServer.url, team.patient.token), reading('glucose', 201));

  await expect.poll(() => cardiologist.heard('alert:new')).toMatchObject([{ value: 201 }]);
  await otherServer.services.relayMonitor.waitUntilListening();
});

test('a socket is closed when its session ends during the handshake', async ({ server, team }) => {
  // The handshake now renews the session, and so blocks on the uncommitted delete.
  server.clock.advance(2 * HOUR);
  const signOut = await holdLocks(server.databaseUrl, 'delete from sessions where phone = $1', [
    team.caregiver.phone,
  ]);
  const connecting = team.caregiver.connect();
  await signOut.waitForBlockedQuery();
  await signOut.commit();

  const { socket } = await connecting;
  await expect.poll(() => socket.connected).toBe(false);
});

test('a database connection that stops responding times out and is not reused', async ({
  server,
}) => {
  const proxy = await startTcpProxy(server.databaseUrl);
  proxy.url.searchParams.set('query_timeout', '750');
  const database = openDatabase(proxy.url.href, 1, server.services.log);
  onTestFinished(() => database.pool.end());
  const runTransaction = () => database.transaction((db) => db.execute('select'));
  (await database.pool.connect()).release();

  proxy.stallConnections();

  await expect(runTransaction()).rejects.toThrow('Query read timeout');
  expect(await runTransaction()).toMatchObject({ rowCount: 1 });
});

test('an SOS is raised while every connection of the request pool is in use', async ({
  server,
  team,
}) => {
  const { pool } = server.services.database;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const releaseClients = () => clients.forEach((client) => client.release());

  const incident = await sendSos(team.patient).finally(releaseClients);

  expect(incident.status).toBe('raised');
});

test('a server that closes just after an SOS still sends its SMS', async () => {
  const server = await startTestServer();
  const team = await createCareTeam(server);

  await sendSos(team.patient).finally(server.close);

  expect(server.sms.to(team.caregiver.phone)).toMatchObject([{ template: 'sos' }]);
});
