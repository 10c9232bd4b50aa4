import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { readingsApi } from '@dilasa/core/readings';
import { expect } from 'vitest';
import { clientOf } from '../support/client';
import { alertsOf, bloodPressure, saveReadings } from '../support/readings';
import { changeIncident, sendSos } from '../support/sos';
import { startTcpProxy } from '../support/tcp-proxy';
import { test } from './fixtures';

/** Sends a request whose response is dropped, then sends it again and returns that response. */
async function replayAfterDroppedResponse(server, actor, sendRequest) {
  const proxy = await startTcpProxy(server.url, { dropsResponses: true });
  const proxiedClient = clientOf(proxy.url.origin, actor.token);
  await expect(sendRequest(proxiedClient)).rejects.toThrow('fetch failed');
  return sendRequest(actor);
}

const getTimelineKinds = ({ timeline }) => timeline.map(({ kind }) => kind);

test('a replayed reading is stored, alerted and notified once', async ({ server, team }) => {
  const halves = bloodPressure(170, 95);
  const { notifiedIds } = await replayAfterDroppedResponse(server, team.patient, (client) =>
    saveReadings(client, halves),
  );

  expect(notifiedIds).toEqual([team.cardiologist.id, team.careManager.id]);
  expect((await team.patient.call(readingsApi.list)).items).toHaveLength(2);
  expect(await alertsOf(team.cardiologist)).toHaveLength(1);
  expect(await server.notified(team.cardiologist)).toHaveLength(1);
});

test('a replayed off-scale report is notified once', async ({ server, team }) => {
  const takenAt = server.clock.now();
  const body = { id: randomUUID(), vital: 'glucose', direction: 'high', takenAt };
  await replayAfterDroppedResponse(server, team.patient, (client) =>
    client.call(alertsApi.reportOffScale, { body }),
  );

  expect(await server.notified(team.caregiver)).toHaveLength(1);
});

test('a replayed SOS is raised and notified once', async ({ server, team }) => {
  const id = randomUUID();
  const incident = await replayAfterDroppedResponse(server, team.patient, (client) =>
    sendSos(client, { id }),
  );

  expect(getTimelineKinds(incident)).toEqual(['opened', 'raised']);
  expect(await server.notified(team.caregiver)).toHaveLength(1);
});

test('a replayed fall does not end its own countdown', async ({ server, team }) => {
  const id = randomUUID();
  const incident = await replayAfterDroppedResponse(server, team.patient, (client) =>
    sendSos(client, { id, trigger: 'fall' }),
  );

  expect(incident.status).toBe('countdown');
});

test('a replayed late cancel is recorded once for each SOS', async ({ server, team }) => {
  const raised = await sendSos(team.patient);
  const cancelIncident = (client) => changeIncident(client, raised, { status: 'cancelled' });

  await replayAfterDroppedResponse(server, team.patient, cancelIncident);
  await sendSos(team.patient);
  const incident = await replayAfterDroppedResponse(server, team.patient, cancelIncident);

  expect(getTimelineKinds(incident).slice(2)).toEqual(['late_ok', 'repeated', 'late_ok']);
});
