import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { incidentsApi } from '@dilasa/core/incidents';
import { meApi } from '@dilasa/core/people';
import { readingsApi } from '@dilasa/core/readings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCareTeam, unusedPhone } from '../support/people';
import { reading, saveReadings } from '../support/readings';
import { startTestServer } from '../support/server';

const SIGN_IN_LIMIT = 2;

let server;
let team;

beforeAll(async () => {
  server = await startTestServer({
    settings: { signInCallsPerMinute: SIGN_IN_LIMIT, proxyHops: 1 },
  });
  team = await createCareTeam(server);
});
afterAll(() => server.close());

const postFromAddress = (forwardedFor, path, body) =>
  fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${team.patient.token}`,
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: JSON.stringify(body),
  });

const requestCode = (forwardedFor) =>
  postFromAddress(forwardedFor, '/auth/otp/request', { phone: unusedPhone() });

async function exhaustSignInLimit(address) {
  for (let count = 0; count < SIGN_IN_LIMIT; count++) {
    expect((await requestCode(address)).status).toBe(200);
  }
}

const createReadings = (length, value) => Array.from({ length }, () => reading('glucose', value));

test('sign-in is rate-limited per client address', async () => {
  await exhaustSignInLimit('192.0.2.1');

  const refused = await requestCode('192.0.2.1');
  expect([refused.status, (await refused.json()).code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await requestCode('192.0.2.2')).status).toBe(200);
});

test('only the address that the trusted proxy appended is counted', async () => {
  await exhaustSignInLimit('192.0.2.3');
  expect((await requestCode('192.0.2.99, 192.0.2.3')).status).toBe(429);
});

test('SOS is never rate-limited', async () => {
  await exhaustSignInLimit('192.0.2.4');
  for (let count = 0; count <= SIGN_IN_LIMIT; count++) {
    const sos = { id: randomUUID(), trigger: 'manual' };
    expect((await postFromAddress('192.0.2.4', incidentsApi.open.path, sos)).status).toBe(200);
  }
});

test('a request holds at most 500 readings', async () => {
  const sendReadings = (count) =>
    team.patient.send(readingsApi.save, { body: { readings: createReadings(count, 100) } });

  expect((await sendReadings(500)).status).toBe(200);
  expect((await sendReadings(501)).body.fields).toEqual({ readings: 'too_long' });
});

test('an oversized array is refused without validating its elements', async () => {
  const body = { readings: Array(150_000).fill({}) };
  const response = await team.patient.send(readingsApi.save, { body });
  expect(response.body.fields).toEqual({ readings: 'too_long' });
});

test('a name holds at most 80 characters', async () => {
  const sendName = (length) =>
    team.coach.send(meApi.change, { body: { name: 'x'.repeat(length) } });

  expect((await sendName(80)).status).toBe(200);
  expect((await sendName(81)).body.fields).toEqual({ name: 'too_long' });
});

test('a page holds at most 100 alerts', async () => {
  const { patient, coach } = await createCareTeam(server);
  await saveReadings(patient, createReadings(101, 200));

  const firstPage = await coach.call(alertsApi.list);
  const lastPage = await coach.call(alertsApi.list, { query: { cursor: firstPage.nextCursor } });
  expect([firstPage.items.length, lastPage.items.length]).toEqual([100, 1]);
  expect(lastPage.nextCursor).toBeNull();
});

test('a socket message over 64 KiB closes the socket', async () => {
  const { socket } = await team.patient.connect();
  socket.emit('chat:send', { threadId: team.patient.id, text: 'x'.repeat(64 * 1024) });
  await expect.poll(() => socket.connected).toBe(false);
});
