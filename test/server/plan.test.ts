import { randomUUID } from 'node:crypto';
import { incidentsApi } from '@dilasa/core/incidents';
import { MAX_PLAN_ITEMS, planApi, tasksOn } from '@dilasa/core/plan';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { DAY, dayOf, momentOn, shiftDay } from '@dilasa/core/time';
import { beforeEach, expect } from 'vitest';
import { addHabit, aspirinFor, planOf, prescribe, tickDays, walkFor } from '../support/plan';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const TODAY = dayOf(Date.now());
const TWICE = { doses: { morning: 1, afternoon: 0, night: 1 } };

const tasksOf = async (team, day = TODAY) =>
  tasksOn(await planOf(team), day).map(({ item, doneOn }) => [
    item.text,
    item.dose?.time,
    doneOn.length,
  ]);

beforeEach(({ server }) => server.clock.set(momentOn(TODAY, 12)));

test('1-0-1 makes two daily tasks and "as needed" none, live and audited', async ({
  server,
  team,
}) => {
  const { socket, heard } = await team.patient.connect();
  await prescribe(team, TWICE);
  await prescribe(team, { drug: { name: 'isosorbide dinitrate' }, doses: null });

  expect(await tasksOf(team)).toEqual([
    ['Aspirin 75 mg', 'morning', 0],
    ['Aspirin 75 mg', 'night', 0],
  ]);
  await expect
    .poll(() => heard('record:change'))
    .toContainEqual({ patientId: team.patient.id, topic: 'plan' });
  expect(
    await server.query('select action from audit_trail where actor_id = $1', [
      team.cardiologist.id,
    ]),
  ).toEqual(Array(2).fill({ action: 'prescription_added' }));
  socket.close();
});

test('a repeated request prescribes once', async ({ team }) => {
  const id = randomUUID();
  await Promise.all([prescribe(team, { id }), prescribe(team, { id })]);
  expect(await tasksOf(team)).toHaveLength(1);
});

test.for([
  [{ strength: '75' }, { strength: 'unit_required' }],
  [{ strength: ' ' }, { strength: 'required' }],
  [{ doses: { morning: 0, afternoon: 0, night: 0 } }, { doses: 'dose_required' }],
  [{ startsOn: shiftDay(TODAY, 2), endsOn: TODAY }, { endsOn: 'ends_before_start' }],
  [{ startsOn: shiftDay(TODAY, -9), endsOn: shiftDay(TODAY, -1) }, { endsOn: 'too_old' }],
])('a prescription with %j is refused', async ([changes, fields], { team }) => {
  const body = { ...aspirinFor(team), ...changes };
  const refusal = await team.cardiologist.send(prescriptionsApi.add, { body });
  expect(refusal.body.fields).toEqual(fields);
});

test('a course has tasks from its first day to its last, and none before it was written', async ({
  team,
}) => {
  await prescribe(team, { startsOn: shiftDay(TODAY, -5), endsOn: TODAY });
  await prescribe(team, { startsOn: shiftDay(TODAY, 2), endsOn: shiftDay(TODAY, 3) });

  const plan = await planOf(team);
  const counts = [-1, 0, 1, 2, 3, 4].map((days) => tasksOn(plan, shiftDay(TODAY, days)).length);
  expect(counts).toEqual([0, 1, 0, 1, 1, 0]);
});

test('a new strength does not ask again for a dose already taken today', async ({ team }) => {
  const { id } = await prescribe(team, TWICE);
  await tickDays(team, (await planOf(team)).items[0], [0]);

  const body = { strength: '150 mg', doses: { morning: 1, afternoon: 1, night: 0 } };
  await team.cardiologist.call(prescriptionsApi.change, { params: { id }, body });

  expect(await tasksOf(team)).toEqual([
    ['Aspirin 150 mg', 'morning', 1],
    ['Aspirin 150 mg', 'afternoon', 0],
  ]);
});

/** Prescribes a morning dose, ticks it, and returns the function that changes the doses. */
async function takeMorningDose(team) {
  const { id, strength } = await prescribe(team);
  await tickDays(team, (await planOf(team)).items[0], [0]);
  return (doses) =>
    team.cardiologist.call(prescriptionsApi.change, { params: { id }, body: { strength, doses } });
}

test('a dose that is removed and restored on one day keeps its tick', async ({ team }) => {
  const changeDoses = await takeMorningDose(team);

  await changeDoses(null);
  await changeDoses({ morning: 1, afternoon: 0, night: 0 });

  expect(await tasksOf(team)).toEqual([['Aspirin 75 mg', 'morning', 1]]);
  expect(await tasksOf(team, shiftDay(TODAY, 1))).toHaveLength(1);
});

test("a dose that moves to the night after today's was taken starts tomorrow", async ({ team }) => {
  const changeDoses = await takeMorningDose(team);

  await changeDoses({ morning: 0, afternoon: 0, night: 1 });

  expect(await tasksOf(team)).toEqual([['Aspirin 75 mg', 'morning', 1]]);
  expect(await tasksOf(team, shiftDay(TODAY, 1))).toEqual([['Aspirin 75 mg', 'night', 0]]);
});

test('a taken dose that moves to a time removed earlier today starts there tomorrow', async ({
  team,
}) => {
  const changeDoses = await takeMorningDose(team);
  await changeDoses(TWICE.doses);
  await changeDoses({ morning: 1, afternoon: 0, night: 0 });

  await changeDoses({ morning: 0, afternoon: 0, night: 1 });

  expect(await tasksOf(team)).toEqual([['Aspirin 75 mg', 'morning', 1]]);
});

test('a dose that was deferred to tomorrow is due today once it is a second dose', async ({
  team,
}) => {
  const changeDoses = await takeMorningDose(team);
  await changeDoses({ morning: 0, afternoon: 0, night: 1 });

  await changeDoses(TWICE.doses);

  expect(await tasksOf(team)).toContainEqual(['Aspirin 75 mg', 'night', 0]);
});

test('a stopped prescription keeps its history, ends its tasks and cannot be changed', async ({
  team,
}) => {
  const params = { id: (await prescribe(team, TWICE)).id };
  const listed = async (state) =>
    (await team.patient.call(prescriptionsApi.list, { query: { state } })).items;

  await team.cardiologist.call(prescriptionsApi.stop, { params });

  expect(await tasksOf(team)).toEqual([]);
  expect(await listed('current')).toEqual([]);
  expect(await listed('ended')).toMatchObject([{ ...params, stoppedOn: TODAY }]);
  const change = await team.cardiologist.send(prescriptionsApi.change, {
    params,
    body: aspirinFor(team),
  });
  expect(change.body.code).toBe('wrong_status');
});

test('the emergency card lists what the patient takes today', async ({ team }) => {
  const stopped = await prescribe(team, { drug: { name: 'warfarin' } });
  await team.cardiologist.call(prescriptionsApi.stop, { params: { id: stopped.id } });
  await prescribe(team, { drug: { name: 'apixaban' }, startsOn: shiftDay(TODAY, 1) });
  await prescribe(team);

  const { id } = await sendSos(team.patient);

  const { medicines } = await team.careManager.call(incidentsApi.card, { params: { id } });
  expect(medicines).toMatchObject([{ drug: { name: 'aspirin' }, strength: '75 mg' }]);
});

test("the coach cannot change or stop a medicine's task", async ({ team }) => {
  await prescribe(team);
  const params = { id: (await planOf(team)).items[0].id };

  const change = await team.coach.send(planApi.changeHabit, { params, body: walkFor(team) });
  const stop = await team.coach.send(planApi.stopHabit, { params });

  expect([change.status, stop.status]).toEqual([403, 403]);
});

test('making a weekly task daily leaves past days as they were', async ({ server, team }) => {
  const { id } = await addHabit(team, { frequency: 'weekly' });
  await server.pass(4 * DAY);

  await team.coach.call(planApi.changeHabit, { params: { id }, body: walkFor(team) });

  expect((await planOf(team)).items).toMatchObject([
    { frequency: 'weekly', stoppedOn: shiftDay(TODAY, 4) },
    { frequency: 'daily', startsOn: shiftDay(TODAY, 4) },
  ]);
});

test('goals are cleaned, and blank or repeated ones dropped', async ({ team }) => {
  const body = {
    patientId: team.patient.id,
    goals: [' No  tobacco ', '', 'No tobacco', 'रोज़ टहलना'],
  };
  await team.cardiologist.call(planApi.setGoals, { body });
  expect((await planOf(team)).goals).toEqual(['No tobacco', 'रोज़ टहलना']);
});

test('a tick at 00:10 in India lands on the new day, while UTC is still on the old one', async ({
  server,
  team,
}) => {
  const walk = await addHabit(team);
  const tomorrow = shiftDay(TODAY, 1);
  await expect(tickDays(team, walk, [1])).rejects.toThrow('in_future');

  server.clock.set(momentOn(tomorrow, 0, 10));
  await tickDays(team, walk, [1, 1]);

  expect(server.clock.now()).toContain(TODAY);
  expect((await planOf(team)).ticks).toEqual([{ planItemId: walk.id, date: tomorrow, done: true }]);
});

test('a queued tick is taken up to the day of a stop, and refused for a later day', async ({
  server,
  team,
}) => {
  const walk = await addHabit(team);
  await server.pass(DAY);
  await team.coach.call(planApi.stopHabit, { params: { id: walk.id } });
  await server.pass(5 * DAY);

  await tickDays(team, walk, [0, 1]);

  await expect(tickDays(team, walk, [2])).rejects.toThrow('not_on_plan');
  await expect(tickDays(team, walk, [-1])).rejects.toThrow('not_on_plan');
  expect((await planOf(team)).ticks).toHaveLength(2);
});

test('a full plan refuses a prescription whole', async ({ team }) => {
  await Promise.all(Array.from({ length: MAX_PLAN_ITEMS - 1 }, () => addHabit(team)));

  await expect(prescribe(team, TWICE)).rejects.toThrow('plan_full');

  expect((await team.patient.call(prescriptionsApi.list)).items).toEqual([]);
});
