import { patientsApi } from '@dilasa/core/patients';
import { meApi, staffApi } from '@dilasa/core/people';
import { expect } from 'vitest';
import { say } from '../support/chat';
import { createStaff, enrol, enrolmentUnder, unusedPhone } from '../support/people';
import { bloodPressure, saveReadings } from '../support/readings';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const namesSeenBy = async (person, query) =>
  (await person.call(patientsApi.list, { query })).items.map(({ name }) => name);
const change = (person, patient, body) =>
  person.send(patientsApi.change, { params: patient, body });

test('a caregiver can look after both parents, and sees nobody else', async ({ server, team }) => {
  await enrol(server, team, {
    name: 'Sunita Sharma',
    caregiver: { name: 'P', phone: team.caregiver.phone },
  });
  await enrol(server, team, { name: 'Someone Else' });
  expect(await namesSeenBy(team.caregiver)).toEqual(['Ramesh Sharma', 'Sunita Sharma']);
});

test('a care manager learns whose number they are about to link, and can mend that name', async ({
  team,
}) => {
  const { careManager, patient, caregiver } = team;
  const nameAt = async ({ phone }) =>
    (await careManager.call(patientsApi.findCaregiver, { body: { phone } })).name;
  await change(careManager, patient, {
    caregiver: { name: 'Priya Verma', phone: caregiver.phone },
  });
  expect([await nameAt(caregiver), await nameAt(patient)]).toEqual(['Priya Verma', null]);
});

test.for([
  ['phone', 'phone_in_use', (team) => ({ phone: team.caregiver.phone })],
  [
    'caregiver.phone',
    'phone_in_use',
    (team) => ({ caregiver: { name: 'K', phone: team.coach.phone } }),
  ],
  ['cardiologistId', 'unknown_staff', (team) => ({ cardiologistId: team.coach.id })],
  ['consent', 'consent_required', () => ({ consent: false })],
  ['dob', 'in_future', () => ({ dob: '2999-01-01' })],
  ['name', 'required', () => ({ name: ' \u0000 ' })],
])(
  'enrolment refuses %s as %s, and stores nothing',
  async ([field, problem, mistake], { team }) => {
    const body = enrolmentUnder(team);
    const refused = await team.careManager.send(patientsApi.enrol, {
      body: { ...body, ...mistake(team) },
    });
    expect(refused.body.fields).toEqual({ [field]: problem });
    expect((await team.careManager.send(patientsApi.enrol, { body })).status).toBe(200);
  },
);

test('patients are found by words of a name or part of a phone, as people type them', async ({
  server,
  team,
}) => {
  await enrol(server, team, { name: 'Farida Sheikh', phone: '+919876543210' });
  for (const search of [' SHEIKH  far', '098765-43', '+91 98765', '९८७६५']) {
    expect(await namesSeenBy(team.coach, { search })).toEqual(['Farida Sheikh']);
  }
  expect(await namesSeenBy(team.coach, { search: '%' })).toEqual([]);
});

test('the patient list pages through every patient once', async ({ server, team }) => {
  await Promise.all(Array.from({ length: 25 }, () => enrol(server, team, { caregiver: null })));

  const first = await team.coach.call(patientsApi.list);
  const second = await team.coach.call(patientsApi.list, { query: { cursor: first.nextCursor } });

  expect(second).toMatchObject({ items: [{}], total: 26, nextCursor: null });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(26);
});

test('a cardiologist taken off a team hears nothing more on a socket that is already open', async ({
  server,
  team,
}) => {
  const successor = await createStaff(server, 'cardiologist');
  const [former, present] = await Promise.all([team.cardiologist.connect(), successor.connect()]);
  await change(team.careManager, team.patient, { cardiologistId: successor.id });
  await saveReadings(team.patient, bloodPressure(170, 95));
  await say(team.patient, team.patient, 'I feel dizzy');
  await sendSos(team.patient);

  await expect.poll(() => present.heard('incident:update')).not.toHaveLength(0);
  await expect.poll(() => present.heard('notification:new')).toHaveLength(2);
  expect(former.events).toMatchObject([{ name: 'record:change', payload: { topic: 'patient' } }]);
  expect(await namesSeenBy(team.cardiologist)).toEqual([]);
});

test('the cardiologist changes the risk level, and the care manager the rest', async ({ team }) => {
  const { patient, cardiologist, careManager } = team;
  expect((await change(careManager, patient, { riskLevel: 'high' })).status).toBe(403);
  expect((await change(cardiologist, patient, { status: 'paused' })).status).toBe(403);
  await change(cardiologist, patient, { riskLevel: 'high' });
  const { body } = await change(careManager, patient, { status: 'paused', caregiver: null });
  expect(body).toMatchObject({ riskLevel: 'high', status: 'paused', caregiver: null });
});

test('a change of phone signs the old one out, and stays in a trail that cannot be changed', async ({
  server,
  team,
}) => {
  const phone = unusedPhone();
  await change(team.careManager, team.patient, { phone });
  expect((await team.patient.send(meApi.get)).status).toBe(401);

  const changes = `select detail from audit_trail where action = 'patient_changed' and patient_id = $1`;
  expect(await server.query(changes, [team.patient.id])).toEqual([
    { detail: { phone: { from: team.patient.phone, to: phone } } },
  ]);
  await expect(server.query('delete from audit_trail')).rejects.toThrow('append-only');
});

test('deactivating a coach hands their patients over, closes their socket and ends their token', async ({
  server,
  team,
}) => {
  const { socket } = await team.coach.connect();
  const successor = await createStaff(server, 'coach');
  const deactivate = (params, body) => team.careManager.send(staffApi.deactivate, { params, body });

  expect((await deactivate(team.coach, {})).body.fields).toEqual({ successorId: 'required' });
  expect((await deactivate(team.coach, { successorId: team.coach.id })).status).toBe(400);
  expect((await deactivate(team.careManager, {})).status).toBe(403);
  expect(socket.connected).toBe(true);

  await deactivate(team.coach, { successorId: successor.id });
  await expect.poll(() => socket.connected).toBe(false);
  expect((await team.coach.send(meApi.get)).status).toBe(401);
  const { items } = await team.careManager.call(staffApi.list);
  expect(items.filter(({ id }) => [successor.id, team.coach.id].includes(id))).toMatchObject([
    { id: successor.id, patientCount: 1 },
  ]);
});

test("the staff list counts each member's patients across care teams", async ({ server, team }) => {
  const otherCoach = await createStaff(server, 'coach');
  const unassignedCoach = await createStaff(server, 'coach');
  await enrol(server, team);
  await enrol(server, { ...team, coach: otherCoach });

  const { items } = await team.careManager.call(staffApi.list);

  expect(Object.fromEntries(items.map(({ id, patientCount }) => [id, patientCount]))).toMatchObject(
    {
      [team.cardiologist.id]: 3,
      [team.careManager.id]: 3,
      [team.coach.id]: 2,
      [otherCoach.id]: 1,
      [unassignedCoach.id]: 0,
    },
  );
});

test('a patient and their caregiver can swap numbers', async ({ team }) => {
  const { careManager, patient, caregiver } = team;
  const swapped = { phone: caregiver.phone, caregiver: { name: 'Priya', phone: patient.phone } };

  expect((await change(careManager, patient, swapped)).body).toMatchObject(swapped);
  expect((await patient.send(meApi.get)).status).toBe(401);
  expect((await caregiver.send(meApi.get)).status).toBe(401);
});

test('a caregiver can be enrolled as a patient only once unlinked', async ({ team }) => {
  const { careManager, patient, caregiver } = team;
  const body = { ...enrolmentUnder(team), phone: caregiver.phone };
  await expect(careManager.call(patientsApi.enrol, { body })).rejects.toThrow('phone_in_use');

  await change(careManager, patient, { caregiver: null });

  expect(await careManager.call(patientsApi.enrol, { body })).toMatchObject({ phone: body.phone });
});

test("a caregiver who is added later gets the patient's language", async ({ server, team }) => {
  await team.patient.call(meApi.change, { body: { language: 'hi' } });
  const phone = unusedPhone();

  await change(team.careManager, team.patient, { caregiver: { name: 'Asha', phone } });

  expect(await server.query('select language from users where phone = $1', [phone])).toEqual([
    { language: 'hi' },
  ]);
});

test.for(['patient', 'caregiver', 'cardiologist'])(
  "a %s's new name is announced to the patient's circle",
  async (member, { team }) => {
    const { heard } = await team.coach.connect();

    await team[member].call(meApi.change, { body: { name: 'New Name' } });

    await expect
      .poll(() => heard('record:change'))
      .toEqual([{ patientId: team.patient.id, topic: 'patient' }]);
  },
);

test("a cardiologist's new name tells a caregiver of no other patient", async ({
  server,
  team,
}) => {
  await enrol(server, team);
  const { heard } = await team.caregiver.connect();

  await team.cardiologist.call(meApi.change, { body: { name: 'New Name' } });
  // Events arrive in order, so this one follows all those of the rename.
  await sendSos(team.patient);

  await expect.poll(() => heard('incident:update')).not.toEqual([]);
  expect(heard('record:change').filter(({ topic }) => topic === 'patient')).toEqual([
    { patientId: team.patient.id, topic: 'patient' },
  ]);
});
