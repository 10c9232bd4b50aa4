import { patientsApi } from '@dilasa/core/patients';
import { MINUTE, SECOND } from '@dilasa/core/time';
import { SWEEPS } from '@dilasa/server/jobs/schedule';
import { notify } from '@dilasa/server/notifications/notify';
import { transact } from '@dilasa/server/work';
import { expect } from 'vitest';
import { reading, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const LOCK_ALL_JOBS = `update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead'`;

function breakGateway(server) {
  const tried = new Set();
  server.sms.gateway = async ({ to }) => {
    tried.add(to);
    throw new Error('The gateway is down, as this test intends');
  };
  return tried;
}

test('a failing SMS gateway is retried, for those who still have access', async ({
  server,
  team,
}) => {
  const tried = breakGateway(server);
  await saveReadings(team.patient, reading('spo2', 85));
  await expect.poll(() => tried.size).toBe(3);
  await sendSos(team.patient);
  await team.careManager.call(patientsApi.change, {
    params: team.patient,
    body: { caregiver: null },
  });
  const owed = 'select from notifications where user_id = $1 and sms_due_at is not null';
  await expect.poll(() => server.query(owed, [team.caregiver.id])).toEqual([]);

  server.sms.gateway = undefined;
  await server.delivered();
  const templatesTo = ({ phone }) => server.sms.to(phone).map(({ template }) => template);
  expect(templatesTo(team.cardiologist).sort()).toEqual(['critical_alert', 'sos']);
  expect(templatesTo(team.caregiver)).toEqual([]);
});

test('a gateway that hangs delays no socket event, and an SOS passes the backlog', async ({
  server,
  team,
}) => {
  let recover;
  const recovered = new Promise((resolve) => (recover = resolve));
  server.sms.gateway = async ({ template }) => template === 'sos' || recovered;
  const doctor = await team.cardiologist.connect();

  for (let sent = 0; sent < 8; sent++) await saveReadings(team.patient, reading('spo2', 85));
  await sendSos(team.patient);
  await expect.poll(() => doctor.heard('notification:new')).toHaveLength(9);
  await expect
    .poll(() => server.sms.to(team.cardiologist.phone))
    .toMatchObject([{ template: 'sos' }]);

  recover();
  await server.delivered();
  expect(server.sms.to(team.cardiologist.phone)).toHaveLength(9);
});

test('an SOS is delivered even when its jobs stay locked by a dead worker', async ({
  server,
  team,
}) => {
  const tried = breakGateway(server);
  await sendSos(team.patient);
  await expect.poll(() => tried.size).toBe(3);
  await server.query(LOCK_ALL_JOBS);

  server.sms.gateway = undefined;
  server.clock.advance(5 * SECOND);
  await server.delivered();
  expect(server.sms.to(team.caregiver.phone)).toHaveLength(1);
});

test('a sweep delivers a critical alert whose jobs are locked by a dead worker', async ({
  server,
  team,
}) => {
  await saveReadings(team.patient, reading('spo2', 85));
  const [payload] = await server.notified(team.cardiologist);
  await server.delivered();
  const coach = await team.coach.connect();
  await transact(server.services, async (work) => {
    await notify(work, [team.coach.id], payload, { bySms: true });
    await work.db.execute(LOCK_ALL_JOBS);
  });

  server.clock.advance(MINUTE);
  await SWEEPS.deliver_overdue_notifications(server.services);

  expect(server.sms.to(team.coach.phone)).toMatchObject([{ template: 'critical_alert' }]);
  await expect.poll(() => coach.heard('notification:new')).toMatchObject([{ payload }]);
});
