import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { incidentsApi } from '@dilasa/core/incidents';
import { before, HOUR, SECOND } from '@dilasa/core/time';
import { expect } from 'vitest';
import { enrol } from '../support/people';
import { reading, saveReadings } from '../support/readings';
import { changeIncident, sendSos } from '../support/sos';
import { test } from './fixtures';

const incidentsOf = async (person) => (await person.call(incidentsApi.list)).items;
const kindsIn = ({ timeline }) => timeline.map(({ kind }) => kind);

test('an SOS reaches all three by SMS with no socket open, and shows when the app opens', async ({
  server,
  team,
}) => {
  const { id } = await sendSos(team.patient, { symptoms: ['chest_pain'], lat: 26.9, lng: 75.8 });
  await server.delivered();

  for (const person of [team.caregiver, team.cardiologist, team.careManager]) {
    expect(server.sms.to(person.phone)).toMatchObject([
      { template: 'sos', text: expect.stringContaining(team.patient.phone) },
    ]);
    expect(await incidentsOf(person)).toMatchObject([
      { id, status: 'raised', symptoms: ['chest_pain'], lat: 26.9 },
    ]);
  }
});

test('a name stays text in an SMS', async ({ server, team }) => {
  const name = "{phone} $& <b>D'Souza</b>";
  await sendSos((await enrol(server, team, { name, caregiver: null })).patient);
  await server.delivered();
  expect(server.sms.to(team.careManager.phone)[0].text).toContain(name);
});

test('nobody but the patient learns of a countdown that is cancelled', async ({ server, team }) => {
  const family = await team.caregiver.connect();
  const fall = await sendSos(team.patient, { trigger: 'fall' });
  expect((await team.careManager.send(incidentsApi.get, { params: fall })).status).toBe(404);
  await changeIncident(team.patient, fall, { status: 'cancelled' });
  await server.pass(HOUR);

  expect(await incidentsOf(team.patient)).toMatchObject([{ status: 'cancelled' }]);
  expect(await incidentsOf(team.caregiver)).toEqual([]);
  expect(await server.notified(team.careManager)).toEqual([]);
  expect(family.heard('incident:update')).toEqual([]);
});

test('the server raises a countdown by itself at 30 seconds', async ({ server, team }) => {
  const family = await team.caregiver.connect();
  await sendSos(team.patient, { trigger: 'fall' });
  await server.pass(20 * SECOND);
  expect(await incidentsOf(team.patient)).toMatchObject([{ status: 'countdown' }]);

  server.clock.advance(10 * SECOND);
  await expect
    .poll(() => family.heard('notification:new'))
    .toMatchObject([{ payload: { trigger: 'fall' } }]);
  expect(family.heard('incident:update')).toMatchObject([{ status: 'raised' }]);
});

test('"I\'m OK" racing the deadline has one winner', async ({ server, team }) => {
  const outcomes = new Set();
  for (const margin of [20_000, 30, 20, 15, 10, 8, 6, 4, 2, 0]) {
    const { patient, caregiver } = await enrol(server, team);
    const fall = await sendSos(patient, { trigger: 'fall' });
    server.clock.set(before(fall.deadline, margin));
    const [answer] = await Promise.all([
      changeIncident(patient, fall, { status: 'cancelled' }),
      server.pass(0),
    ]);
    await server.pass(margin);

    const [incident] = await incidentsOf(patient);
    expect(incident.status).toBe(answer.status);
    outcomes.add(`${kindsIn(incident)}; told ${(await server.notified(caregiver)).length}`);
  }
  expect(outcomes).toEqual(new Set(['opened,cancelled; told 0', 'opened,raised,late_ok; told 1']));
});

test('Send ends the countdown of a hold, and replaying it changes nothing', async ({
  server,
  team,
}) => {
  const { id } = await sendSos(team.patient, { status: 'countdown' });
  const send = () => sendSos(team.patient, { id, symptoms: ['dizzy'] });
  await Promise.all([send(), send()]);
  const late = await sendSos(team.patient, { id, status: 'countdown', symptoms: [] });

  expect(late).toMatchObject({ status: 'raised', symptoms: ['dizzy'] });
  expect(await server.notified(team.caregiver)).toHaveLength(1);
});

test('another SOS joins the live incident, raises it, and is not raised anew by a replay', async ({
  team,
}) => {
  const fall = await sendSos(team.patient, { trigger: 'fall' });
  const id = randomUUID();
  expect(await sendSos(team.patient, { id })).toMatchObject({ id: fall.id, status: 'raised' });

  await changeIncident(team.careManager, fall, { status: 'responding' });
  await changeIncident(team.careManager, fall, { status: 'closed', outcome: 'Settled at home' });
  expect(await sendSos(team.patient, { id })).toMatchObject({ id: fall.id, status: 'closed' });
});

test('a fall that raises a manual countdown is notified as a fall', async ({ server, team }) => {
  await sendSos(team.patient, { status: 'countdown' });

  await sendSos(team.patient, { trigger: 'fall' });

  expect(await server.notified(team.careManager)).toMatchObject([{ trigger: 'fall' }]);
});

test.for([
  ['manual', 'fall', 'fall'],
  ['fall', 'manual', 'fall'],
  ['erratic_hr', 'fall', 'erratic_hr'],
])(
  'after %s and then %s, the trigger is %s and the timeline has both',
  async ([firstTrigger, secondTrigger, expectedTrigger], { team }) => {
    await sendSos(team.patient, { trigger: firstTrigger, status: 'raised' });

    await sendSos(team.patient, { trigger: secondTrigger });

    expect(await incidentsOf(team.careManager)).toMatchObject([
      {
        trigger: expectedTrigger,
        timeline: [
          { kind: 'opened', trigger: firstTrigger },
          { kind: 'raised', trigger: null },
          { kind: 'repeated', trigger: secondTrigger },
        ],
      },
    ]);
  },
);

test('a fresh location replaces the last known one, and never the reverse', async ({ team }) => {
  const lastKnown = { lat: 1, lng: 1, locatedAt: before(Date.now(), HOUR) };
  const incident = await sendSos(team.patient, lastKnown);
  await changeIncident(team.patient, incident, { lat: 0, lng: 2 });
  expect(await changeIncident(team.patient, incident, lastKnown)).toMatchObject({ lat: 0, lng: 2 });
});

test('only a care manager responds and closes, with an outcome that resolves the alert', async ({
  team,
}) => {
  const { patient, careManager, caregiver } = team;
  const params = await sendSos(patient);
  const refusalOf = async (person, body) =>
    (await person.send(incidentsApi.change, { params, body })).body;
  const tick = (step, done) =>
    careManager.call(incidentsApi.tickStep, { params: { ...params, step }, body: { done } });

  expect(await refusalOf(patient, { status: 'responding' })).toMatchObject({ code: 'forbidden' });
  expect(await refusalOf(careManager, { status: 'closed', outcome: 'x' })).toMatchObject({
    code: 'wrong_status',
  });
  await caregiver.call(incidentsApi.markSeen, { params });
  await caregiver.call(incidentsApi.markSeen, { params });
  await changeIncident(careManager, params, { status: 'responding' });
  await tick('reached_patient', true);
  await tick('called_ambulance', true);
  await tick('reached_patient', false);
  expect(await refusalOf(careManager, { status: 'closed' })).toMatchObject({
    fields: { outcome: 'required' },
  });

  const closed = await changeIncident(careManager, params, {
    status: 'closed',
    outcome: 'Admitted',
  });
  expect(kindsIn(closed)).toEqual([
    'opened',
    'raised',
    'seen',
    'responding',
    'called_ambulance',
    'closed',
  ]);
  expect((await careManager.call(alertsApi.list)).items).toMatchObject([
    { kind: 'sos', status: 'resolved' },
  ]);
});

test('three erratic heart rates open a countdown, and the stream rests once it is cancelled', async ({
  server,
  team,
}) => {
  const stream = async (...rates) => {
    for (const rate of rates) {
      server.clock.advance(SECOND);
      await saveReadings(
        team.patient,
        reading('heart_rate', rate, { source: 'device', takenAt: server.clock.now() }),
      );
    }
    return (await team.patient.call(incidentsApi.list, { query: { state: 'live' } })).items;
  };
  expect(await stream(160, 150, 162)).toEqual([]);
  const [countdown] = await stream(155);
  expect(countdown).toMatchObject({ trigger: 'erratic_hr', status: 'countdown' });

  await changeIncident(team.patient, countdown, { status: 'cancelled' });
  expect(await stream(160, 161, 162, 35, 36)).toEqual([]);
  expect(await stream(34)).toHaveLength(1);
});

test('a published incident equals the stored one, revision included', async ({ team }) => {
  const published = await sendSos(team.patient);

  expect(published).toEqual(await team.patient.call(incidentsApi.get, { params: published }));
});
