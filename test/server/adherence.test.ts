import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { escalationsApi } from '@dilasa/core/escalations';
import { patientsApi } from '@dilasa/core/patients';
import { meApi } from '@dilasa/core/people';
import { lengthOf, planApi } from '@dilasa/core/plan';
import { DAY, dayOf, HOUR, momentOn } from '@dilasa/core/time';
import { checkAdherence } from '@dilasa/server/adherence/check';
import { beforeEach, expect } from 'vitest';
import { createCareTeam } from '../support/people';
import { addHabit, passDays, planOf, prescribe, tickDays } from '../support/plan';
import { startTestServer } from '../support/server';
import { test } from './fixtures';

/** Oldest first. */
const escalationsOf = async ({ careManager }) =>
  (await careManager.call(escalationsApi.list)).items.reverse();
const statesOf = async (team) =>
  (await escalationsOf(team)).map(({ cause, status }) => `${cause} ${status}`);
const alertsOf = async ({ cardiologist }) => (await cardiologist.call(alertsApi.list)).items;

const prescribeDose = async (team) =>
  prescribe(team).then(async () => (await planOf(team)).items.at(-1));
const setStatus = ({ careManager, patient }, status) =>
  careManager.call(patientsApi.change, { params: { id: patient.id }, body: { status } });

beforeEach(({ server }) => server.clock.set(momentOn(dayOf(Date.now()), 12)));

test('the third missed day makes an alert and an escalation that names medicines first', async ({
  server,
  team,
}) => {
  const { caregiver, coach, cardiologist, careManager } = team;
  await caregiver.call(meApi.change, { body: { language: 'hi' } });
  await addHabit(team);
  await prescribe(team, { doses: { morning: 1, afternoon: 0, night: 1 } });

  await passDays(server, 2);
  expect(await escalationsOf(team)).toEqual([]);
  await passDays(server, 1);
  await server.delivered();

  const notifiedIds = [caregiver.id, coach.id, cardiologist.id];
  expect(await escalationsOf(team)).toMatchObject([
    { status: 'open', reason: 'Aspirin 75 mg, Walk for 20 minutes', notifiedIds },
  ]);
  expect(await alertsOf(team)).toMatchObject([{ kind: 'missed_adherence', notifiedIds }]);
  expect(await server.notified(coach)).toMatchObject([{ cause: 'missed_medicines' }]);
  expect(await server.notified(careManager)).toEqual([]);
  expect(server.sms.to(caregiver.phone)[0].text).toContain('लगातार 3 दिन');
  expect(server.sms.to(cardiologist.phone)).toMatchObject([
    { template: 'plan_missed', text: expect.not.stringContaining('Aspirin') },
  ]);
});

/** Misses a new daily item for three days, and runs the rule as the third day ends. */
async function escalateAtMidnight(server, team) {
  const item = await addHabit(team);
  server.clock.set(momentOn(item.startsOn));
  await passDays(server, 3);
  await server.delivered();
  return item;
}

test('a midnight escalation is notified at once, and its SMS waits until 08:00', async ({
  server,
  team,
}) => {
  await escalateAtMidnight(server, team);
  expect(await server.notified(team.caregiver)).toHaveLength(1);

  await server.pass(7.5 * HOUR);
  await server.delivered();
  expect(server.sms.to(team.caregiver.phone)).toEqual([]);

  await server.pass(0.5 * HOUR);
  await server.delivered();
  expect(server.sms.to(team.caregiver.phone)).toMatchObject([{ template: 'plan_missed' }]);
});

test('an escalation that late ticks close before 08:00 sends no SMS', async ({ server, team }) => {
  const item = await escalateAtMidnight(server, team);
  await tickDays(team, item, [2]);
  await checkAdherence(server.services);

  await server.pass(8 * HOUR);
  await server.delivered();

  expect(await statesOf(team)).toEqual(['missed_plan closed']);
  expect(server.sms.to(team.caregiver.phone)).toEqual([]);
});

test('an escalation that is closed by hand before 08:00 still sends its SMS', async ({
  server,
  team,
}) => {
  await escalateAtMidnight(server, team);
  const [{ escalationId: id }] = await server.notified(team.caregiver);
  const body = { id: randomUUID(), text: 'Phoned the patient' };
  await team.careManager.call(escalationsApi.close, { params: { id }, body });

  await server.pass(8 * HOUR);
  await server.delivered();

  expect(server.sms.to(team.caregiver.phone)).toMatchObject([{ template: 'plan_missed' }]);
});

test('after three days of downtime, two servers that each sweep twice escalate once', async ({
  server,
  team,
}) => {
  const { databaseUrl, clock, sms } = server;
  const other = await startTestServer({ settings: { databaseUrl }, clock, sms });
  await addHabit(team);
  await server.pass(3 * DAY);

  await Promise.all([server, other, server, other].map((one) => checkAdherence(one.services)));
  await other.close();

  expect(await statesOf(team)).toEqual(['missed_plan open']);
  expect(await alertsOf(team)).toHaveLength(1);
  expect(await server.notified(team.caregiver)).toHaveLength(1);
});

test('a run escalates once however long it lasts, even once closed, and a new run again', async ({
  server,
  team,
}) => {
  const walk = await addHabit(team);
  for (const days of [3, 1, 1, 20]) await passDays(server, days);
  const [{ id, missed }] = await escalationsOf(team);
  expect(lengthOf(missed)).toBe(25);

  await team.careManager.call(escalationsApi.close, { params: { id }, body: { text: 'Called' } });
  await passDays(server, 5);
  expect(await alertsOf(team)).toMatchObject([{ resolution: 'by_staff' }]);

  await tickDays(team, walk, [30]);
  await passDays(server, 4);
  expect(await statesOf(team)).toEqual(['missed_plan closed', 'missed_plan open']);
});

test('a different item missed each day is a run, and a weekly item never is', async ({
  server,
  team,
}) => {
  await addHabit(team, { text: 'Yoga', frequency: 'weekly' });
  const [walk, salt] = [
    await addHabit(team),
    await addHabit(team, { kind: 'diet', text: 'No salt' }),
  ];
  await passDays(server, 2);
  await tickDays(team, walk, [0, 2]);
  await tickDays(team, salt, [1]);

  await passDays(server, 1);

  expect(await escalationsOf(team)).toMatchObject([{ reason: 'No salt, Walk for 20 minutes' }]);
});

test('medicines that lapse later in a run escalate again, and close on their own', async ({
  server,
  team,
}) => {
  await addHabit(team);
  const dose = await prescribeDose(team);
  await passDays(server, 1);
  await tickDays(team, dose, [0, 1]);

  await passDays(server, 3);
  expect(await statesOf(team)).toEqual(['missed_plan open']);
  await passDays(server, 1);
  expect(await statesOf(team)).toEqual(['missed_plan open', 'missed_medicines open']);

  await tickDays(team, dose, [4]);
  expect(await statesOf(team)).toEqual(['missed_plan open', 'missed_medicines closed']);
});

test('late ticks that break the run close the escalation with a note, and its alert', async ({
  server,
  team,
}) => {
  const walk = await addHabit(team);
  await passDays(server, 5);

  await tickDays(team, walk, [0, 1]);
  await checkAdherence(server.services);
  expect(await statesOf(team)).toEqual(['missed_plan open']);
  await tickDays(team, walk, [2]);

  const [{ id }] = await escalationsOf(team);
  expect(await team.careManager.call(escalationsApi.get, { params: { id } })).toMatchObject({
    status: 'closed',
    notes: [{ by: null, text: expect.stringContaining('late') }],
  });
  expect(await alertsOf(team)).toMatchObject([{ status: 'resolved', resolution: 'late_ticks' }]);
});

test('unticking yesterday can complete a run', async ({ server, team }) => {
  const walk = await addHabit(team);
  await passDays(server, 2);
  await tickDays(team, walk, [2]);
  await passDays(server, 1);
  expect(await statesOf(team)).toEqual([]);

  await tickDays(team, walk, [2], false);
  await checkAdherence(server.services);

  expect(await statesOf(team)).toEqual(['missed_plan open']);
});

test('paused days are not misses, also once the patient is back', async ({ server, team }) => {
  await addHabit(team);
  await passDays(server, 2);
  for (const status of ['paused', 'active', 'paused']) await setStatus(team, status);
  await passDays(server, 3);
  await setStatus(team, 'discharged');
  await passDays(server, 3);
  await setStatus(team, 'active');

  await passDays(server, 3);
  expect(await statesOf(team)).toEqual([]);
  await passDays(server, 1);
  expect(await statesOf(team)).toEqual(['missed_plan open']);
});

test('an item stopped after 20 ticked days keeps all 20, and later days are not misses', async ({
  server,
  team,
}) => {
  const walk = await addHabit(team);
  for (let day = 0; day < 20; day++) {
    await tickDays(team, walk, [day]);
    await server.pass(DAY);
  }

  await team.coach.call(planApi.stopHabit, { params: { id: walk.id } });
  await passDays(server, 5);

  expect(
    await server.query('select from ticks where plan_item_id = $1 and done', [walk.id]),
  ).toHaveLength(20);
  expect(await statesOf(team)).toEqual([]);
});

test('with no caregiver, the coach and the cardiologist are still told', async ({ server }) => {
  const team = await createCareTeam(server, { caregiver: null });
  await addHabit(team);
  await passDays(server, 3);
  expect(await escalationsOf(team)).toMatchObject([
    { notifiedIds: [team.coach.id, team.cardiologist.id] },
  ]);
});
