import { patientsApi } from '@dilasa/core/patients';
import { after, DAY, elapsed, MINUTE, SECOND } from '@dilasa/core/time';
import { SWEEPS } from '@dilasa/server/jobs/schedule';
import { releaseSms } from '@dilasa/server/notifications/sms-queue';
import { expect, onTestFinished } from 'vitest';
import { reading, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const RECIPIENT_COUNT = 3;
const MAX_IN_FLIGHT = 50;

const saveCriticalReading = ({ patient }) => saveReadings(patient, reading('spo2', 85));

const getSentTemplates = (server, { phone }) => server.sms.to(phone).map((sms) => sms.template);

const removeCaregiver = ({ careManager, patient }) =>
  careManager.call(patientsApi.change, { params: patient, body: { caregiver: null } });

function suspendGateway(server) {
  const gateway = server.sms.suspend();
  onTestFinished(gateway.resume);
  return gateway;
}

/** Saves a critical reading, and fails the first attempt of each of its SMS. */
async function failFirstAttempts(server, team) {
  server.sms.gateway = () => Promise.reject(new Error('Simulated gateway failure'));
  await saveCriticalReading(team);
  // A claim moves `sms_due_at` 12 seconds ahead, and a first failure only 2.
  const countFailed = async () => {
    const rows = await server.query('select sms_due_at from notifications where sms_tries > 0');
    return rows.filter((row) => elapsed(server.clock.now(), row.sms_due_at) < 3 * SECOND).length;
  };
  await expect.poll(countFailed).toBe(RECIPIENT_COUNT);
}

/** Leaves the notifications as a crash between the commit and the push would. */
const resetPushes = (server) => server.query('update notifications set pushed_at = null');

test('an SMS that the gateway refused is retried', async ({ server, team }) => {
  await failFirstAttempts(server, team);

  server.sms.gateway = undefined;
  server.clock.advance(MINUTE);
  await server.delivered();

  expect(getSentTemplates(server, team.cardiologist)).toEqual(['critical_alert']);
});

test('an SMS is not retried for a recipient who has lost access', async ({ server, team }) => {
  await failFirstAttempts(server, team);
  await removeCaregiver(team);

  server.sms.gateway = undefined;
  server.clock.advance(MINUTE);
  await server.delivered();

  expect(getSentTemplates(server, team.caregiver)).toEqual([]);
});

test('an SMS is dropped after a day', async ({ server, team }) => {
  await failFirstAttempts(server, team);

  server.clock.advance(DAY + MINUTE);
  server.sms.gateway = undefined;
  await server.delivered();

  expect(getSentTemplates(server, team.cardiologist)).not.toContain('critical_alert');
});

test('an SMS whose sender never finishes is sent again when its lease ends', async ({
  server,
  team,
}) => {
  const { pending } = suspendGateway(server);
  await sendSos(team.patient);
  await expect.poll(() => pending).toHaveLength(RECIPIENT_COUNT);

  server.sms.gateway = undefined;
  server.clock.advance(12 * SECOND);
  await server.delivered();

  expect(getSentTemplates(server, team.caregiver)).toEqual(['sos']);
});

test('an attempt that fails late does not requeue a sent SMS', async ({ server, team }) => {
  await saveCriticalReading(team);
  await server.delivered();
  const [sms] = await server.query('select id from notifications');

  await releaseSms(server.services.database.db, sms, {
    retryAt: after(server.clock.now(), MINUTE),
  });

  expect(await server.query('select from notifications where sms_due_at is not null')).toEqual([]);
});

test('a hung gateway delays no socket event', async ({ server, team }) => {
  suspendGateway(server);
  const cardiologist = await team.cardiologist.connect();

  await saveCriticalReading(team);

  await expect.poll(() => cardiologist.heard('notification:new')).toHaveLength(1);
});

test('an SOS SMS is sent while other SMS fill every gateway slot', async ({ server, team }) => {
  const { pending } = suspendGateway(server);
  for (let smsCount = 0; smsCount <= MAX_IN_FLIGHT; smsCount += RECIPIENT_COUNT) {
    await saveCriticalReading(team);
  }
  await expect.poll(() => pending).toHaveLength(MAX_IN_FLIGHT);

  server.sms.gateway = undefined;
  await sendSos(team.patient);

  await expect.poll(() => getSentTemplates(server, team.cardiologist)).toEqual(['sos']);
});

test('an SOS that was stored but not pushed is pushed at once', async ({ server, team }) => {
  await sendSos(team.patient);
  const caregiver = await team.caregiver.connect();

  await resetPushes(server);

  await expect
    .poll(() => caregiver.heard('notification:new'))
    .toMatchObject([{ payload: { kind: 'sos' } }]);
});

test('a sweep pushes a stored alert only to those who still have access', async ({
  server,
  team,
}) => {
  await saveCriticalReading(team);
  await removeCaregiver(team);
  const caregiver = await team.caregiver.connect();
  const cardiologist = await team.cardiologist.connect();
  await resetPushes(server);

  server.clock.advance(MINUTE);
  await SWEEPS.retry_overdue_pushes(server.services);
  await server.delivered();

  await expect.poll(() => cardiologist.heard('notification:new')).toHaveLength(1);
  expect(caregiver.heard('notification:new')).toEqual([]);
});
