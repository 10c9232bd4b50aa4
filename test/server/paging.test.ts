import { incidentsApi } from '@dilasa/core/incidents';
import { patientsApi } from '@dilasa/core/patients';
import { staffApi } from '@dilasa/core/people';
import { MINUTE, SECOND } from '@dilasa/core/time';
import { expect } from 'vitest';
import { createStaff, enrol } from '../support/people';
import { changeIncident, sendSos } from '../support/sos';
import { test } from './fixtures';

test('every care manager is paged at 60 s, then everyone every 3 minutes, by SMS for half an hour', async ({
  server,
  team,
}) => {
  const colleague = await createStaff(server, 'care_manager');
  const timesTold = async (wait) => {
    await server.pass(wait);
    const people = [colleague, team.careManager, team.caregiver, team.coach];
    return Promise.all(people.map(async (person) => (await server.notified(person)).length));
  };
  await sendSos(team.patient);

  expect(await timesTold(45 * SECOND)).toEqual([0, 1, 1, 0]);
  expect(await timesTold(15 * SECOND)).toEqual([1, 2, 1, 0]);
  expect(await timesTold(2 * MINUTE)).toEqual([1, 2, 1, 0]);
  expect(await timesTold(MINUTE)).toEqual([2, 3, 2, 0]);

  for (let page = 0; page < 10; page++) await server.pass(3 * MINUTE);
  await server.delivered();
  expect(await server.notified(colleague)).toHaveLength(12);
  expect(server.sms.to(colleague.phone)).toHaveLength(10);
});

test('paging stops for the incident that is taken, and goes on for the other', async ({
  server,
  team,
}) => {
  const taken = await sendSos(team.patient);
  const waiting = await sendSos((await enrol(server, team)).patient);
  await server.pass(40 * SECOND);
  await changeIncident(team.careManager, taken, { status: 'responding' });
  await server.pass(20 * SECOND);

  const pages = (await server.notified(team.careManager)).filter(({ reminder }) => reminder);
  expect(pages).toMatchObject([{ incidentId: waiting.id }]);
});

test('another SOS pages again, at most once a minute, until a care manager confirms', async ({
  server,
  team,
}) => {
  const incident = await sendSos(team.patient);
  await changeIncident(team.careManager, incident, { status: 'responding' });
  await server.pass(2 * MINUTE);

  await sendSos(team.patient);
  expect(await sendSos(team.patient)).toMatchObject({ status: 'responding', awaitsResponse: true });
  expect(await server.notified(team.caregiver)).toHaveLength(2);

  await changeIncident(team.careManager, incident, { status: 'responding' });
  await server.pass(10 * MINUTE);
  expect(await server.notified(team.caregiver)).toHaveLength(2);
});

test('a paged care manager sees the emergency card and nothing else, until it closes', async ({
  server,
  team,
}) => {
  const colleague = await createStaff(server, 'care_manager');
  const params = await sendSos(team.patient);
  const openCard = () => colleague.send(incidentsApi.card, { params });
  expect((await openCard()).status).toBe(404);

  await server.pass(MINUTE);
  const { body: card } = await openCard();
  expect(card).toMatchObject({ name: 'Ramesh Sharma', caregiver: { phone: team.caregiver.phone } });
  expect(card).not.toHaveProperty('riskLevel');
  expect((await colleague.send(patientsApi.get, { params: team.patient })).status).toBe(404);

  await changeIncident(colleague, params, { status: 'responding' });
  const second = await changeIncident(team.careManager, params, { status: 'responding' });
  expect(second.responder.id).toBe(colleague.id);

  await changeIncident(colleague, params, { status: 'closed', outcome: 'False alarm' });
  expect((await openCard()).status).toBe(404);
  const trail = await server.query(
    'select action from audit_trail where actor_id = $1 order by at',
    [colleague.id],
  );
  expect(trail.map(({ action }) => action)).toEqual([
    'emergency_access',
    'incident_taken',
    'incident_closed',
  ]);
});

test('deactivating the responder pages for their incident again', async ({ server, team }) => {
  const successor = await createStaff(server, 'care_manager');
  const incident = await sendSos(team.patient);
  await changeIncident(team.careManager, incident, { status: 'responding' });

  const body = { successorId: successor.id };
  await successor.call(staffApi.deactivate, { params: team.careManager, body });

  expect(await server.notified(successor)).toMatchObject([{ incidentId: incident.id }]);
  expect(await team.patient.call(incidentsApi.get, { params: incident })).toMatchObject({
    status: 'raised',
    responder: null,
    awaitsResponse: true,
  });
});

test('an incident cannot close until a repeated SOS is confirmed', async ({ team }) => {
  const incident = await sendSos(team.patient);
  const respond = () => changeIncident(team.careManager, incident, { status: 'responding' });
  const close = () =>
    changeIncident(team.careManager, incident, { status: 'closed', outcome: 'Stable' });
  await respond();
  await sendSos(team.patient);

  await expect(close()).rejects.toThrow('wrong_status');
  await respond();
  expect(await close()).toMatchObject({ status: 'closed' });
});

test('handing the patient over pages for the incident that their care manager had taken', async ({
  server,
  team,
}) => {
  const successor = await createStaff(server, 'care_manager');
  const incident = await sendSos(team.patient);
  await changeIncident(team.careManager, incident, { status: 'responding' });

  const body = { careManagerId: successor.id };
  await team.careManager.call(patientsApi.change, { params: team.patient, body });

  expect(await server.notified(successor)).toMatchObject([{ incidentId: incident.id }]);
});
