// External programs depend on these paths and fields. They are literals here, so that a rename in
// core fails a test.
import { randomUUID } from 'node:crypto';
import { dayOf } from '@dilasa/core/time';
import { expect } from 'vitest';
import { clientOf } from '../support/client';
import { unusedPhone } from '../support/people';
import { addHabit } from '../support/plan';
import { test } from './fixtures';

const callApi = (client, method, path, input) =>
  client.call({ method, path }, method === 'GET' ? { query: input } : { body: input });

const createPage = (...items) => ({ items, nextCursor: null });

test.for(['/api/health', '/api/me', '/unknown'])(
  '%s responds with the security headers',
  async (path, { server }) => {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('an API response forbids caching', async ({ server, team }) => {
  const headers = { authorization: `Bearer ${team.patient.token}` };
  const response = await fetch(`${server.url}/api/readings`, { headers });
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('sign-in and profile routes', async ({ server, team }) => {
  const { id, phone } = team.patient;
  const anonymous = clientOf(server.url);
  await callApi(anonymous, 'POST', '/auth/otp/request', { phone });
  const code = server.sms.lastCode(phone);
  const { token, user } = await callApi(anonymous, 'POST', '/auth/otp/verify', { phone, code });
  const client = clientOf(server.url, token);

  expect(user).toMatchObject({ id, phone, role: 'patient', createdAt: expect.any(String) });
  expect(await callApi(client, 'GET', '/me')).toEqual(user);
  const change = { name: 'Ramesh', language: 'hi' };
  expect(await callApi(client, 'PATCH', '/me', change)).toMatchObject(change);
});

test('staff and patient routes', async ({ team: { careManager, cardiologist, coach } }) => {
  const staff = { name: 'Dr. Sen', phone: unusedPhone(), role: 'cardiologist' };
  const { id: cardiologistId } = await callApi(careManager, 'POST', '/staff', staff);
  const profile = {
    name: 'Kamla Devi',
    phone: unusedPhone(),
    dob: '1950-01-31',
    address: 'Jaipur',
    riskLevel: 'low',
    cardiologistId: cardiologist.id,
    coachId: coach.id,
  };
  const { id } = await callApi(careManager, 'POST', '/patients', { ...profile, consent: true });
  const expected = { ...profile, cardiologistId, careManagerId: careManager.id, caregiverId: null };

  const changed = await callApi(careManager, 'PATCH', `/patients/${id}`, { cardiologistId });
  expect(changed).toMatchObject({ ...expected, id, enrolledAt: expect.any(String) });
  const { items } = await callApi(careManager, 'GET', '/patients');
  expect(items).toContainEqual(expect.objectContaining({ id, name: profile.name }));
});

test('reading and alert routes', async ({ server, team: { patient, cardiologist } }) => {
  const patientId = patient.id;
  const takenAt = server.clock.now();
  const sent = { id: randomUUID(), type: 'glucose', value: 200, source: 'manual', takenAt };
  const expected = { ...sent, patientId, unit: 'mg/dL', outOfRange: true };

  const { items } = await callApi(patient, 'POST', '/readings', { readings: [sent] });
  expect(items).toMatchObject([expected]);
  expect(
    await callApi(cardiologist, 'GET', '/readings', { patientId, type: 'glucose', days: 7 }),
  ).toMatchObject(createPage(expected));
  expect(
    await callApi(cardiologist, 'GET', '/alerts', { patientId, status: 'open' }),
  ).toMatchObject(createPage({ patientId, readingId: sent.id, kind: 'off_range', ackBy: null }));
  expect(await callApi(patient, 'DELETE', `/readings/${sent.id}`)).toMatchObject(expected);
});

test('incident routes', async ({ team: { patient, careManager } }) => {
  const sos = { id: randomUUID(), trigger: 'manual', symptoms: ['dizzy'], lat: 26.9, lng: 75.8 };
  const path = `/incidents/${sos.id}`;
  const closure = { status: 'closed', outcome: 'Admitted' };

  expect(await callApi(patient, 'POST', '/incidents', sos)).toMatchObject({ status: 'raised' });
  await callApi(careManager, 'PATCH', path, { status: 'responding' });
  await callApi(careManager, 'PATCH', path, closure);
  expect(await callApi(patient, 'GET', path)).toMatchObject({ ...sos, ...closure });
});

test('training routes', async ({ team: { caregiver } }) => {
  const [{ id, ...module }] = (await callApi(caregiver, 'GET', '/modules')).items;
  const anyString = expect.any(String);

  expect(module).toMatchObject({ title: anyString, videoUrl: anyString, completedAt: null });
  expect(await callApi(caregiver, 'POST', `/modules/${id}/complete`)).toMatchObject({
    completedAt: anyString,
  });
});

test('adherence route', async ({ server, team }) => {
  const { id } = await addHabit(team);
  const tick = { date: dayOf(server.clock.now()), done: true };

  expect(await callApi(team.patient, 'PATCH', `/plan-items/${id}/adherence`, tick)).toMatchObject({
    ...tick,
    planItemId: id,
  });
});

test('appointment route', async ({ team: { patient, cardiologist } }) => {
  const consult = { kind: 'teleconsult', hostId: cardiologist.id, autoScheduled: true };
  expect(
    await callApi(cardiologist, 'GET', '/appointments', { patientId: patient.id }),
  ).toMatchObject(createPage({ ...consult, durationMin: 15, roomName: expect.any(String) }));
});

test('order routes', async ({ team: { patient } }) => {
  const items = [{ name: 'Aspirin', qty: 30 }];
  const order = { id: randomUUID(), kind: 'medicine', items, refillEveryDays: 30 };
  const expected = { ...order, status: 'requested', nextRefillAt: expect.any(String) };

  expect(await callApi(patient, 'POST', '/orders', order)).toMatchObject(expected);
  expect(await callApi(patient, 'GET', '/orders')).toMatchObject(createPage(expected));
});

test('chat events', async ({ team }) => {
  const [patient, coach] = await Promise.all([team.patient.connect(), team.coach.connect()]);
  const message = { threadId: team.patient.id, text: 'Namaste' };

  expect(await patient.socket.emitWithAck('chat:send', message)).toMatchObject(message);
  await expect.poll(() => coach.heard('chat:message')).toMatchObject([message]);
});
