import { createHmac } from 'node:crypto';
import { appointmentsApi } from '@dilasa/core/appointments';
import { authApi } from '@dilasa/core/auth';
import { patientsApi } from '@dilasa/core/patients';
import { HOUR, MINUTE } from '@dilasa/core/time';
import { ROOM_NAMESPACE, videoApi } from '@dilasa/core/video';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { book, eventsTold, inMinutes, passAndSweep, reread } from '../support/appointments';
import { clientOf } from '../support/client';
import { createCareTeam, createStaff } from '../support/people';
import { startTestServer } from '../support/server';
import { test } from './fixtures';

const ticketFor = (person, { roomName }) =>
  person.call(videoApi.issueTicket, { params: { id: roomName } });
const redeem = ({ url }, body) => clientOf(url).call(videoApi.redeemTicket, { body });

async function connect({ url }, pass) {
  const socket = io(url + ROOM_NAMESPACE, {
    transports: ['websocket'],
    auth: { pass },
    reconnection: false,
    forceNew: true,
  });
  const signals = [];
  socket.on('signal', (signal) => signals.push(signal));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, signals, pass };
}

const enter = async (server, person, call) =>
  connect(server, (await redeem(server, await ticketFor(person, call))).pass);

test('signals reach the other side on another server, and nobody else', async ({
  server,
  team,
}) => {
  const second = await startTestServer({
    settings: { databaseUrl: server.databaseUrl },
    clock: server.clock,
  });
  onTestFinished(second.close);
  const strangers = await createCareTeam(server);
  const stranger = await enter(
    second,
    strangers.patient,
    await book(strangers, inMinutes(server, 0)),
  );
  const call = await book(team, inMinutes(server, 0));
  const patient = await enter(server, team.patient, call);
  const doctor = await enter(second, team.cardiologist, call);

  // Too long for one NOTIFY, as a real offer can be.
  const offer = { type: 'offer', linkId: 'a', sdp: 'v=0\r\n'.repeat(2500) };
  doctor.socket.emit('signal', { type: 'nonsense' }).emit('signal', offer);
  await expect.poll(() => patient.signals).toEqual([offer]);
  patient.socket.disconnect();

  await expect.poll(() => doctor.signals).toEqual([{ type: 'left' }]);
  expect(stranger.signals).toEqual([]);
});

test('a room is open from 10 minutes before the start to 15 after the end', async ({
  server,
  team,
}) => {
  const call = await book(team, inMinutes(server, 11));
  await expect(ticketFor(team.patient, call)).rejects.toThrow('room_closed');

  await passAndSweep(server, MINUTE);
  const patient = await enter(server, team.patient, call);
  expect(await reread(team.patient, call)).toMatchObject({ status: 'live' });
  await passAndSweep(server, 39 * MINUTE);
  await enter(server, team.cardiologist, call);

  await passAndSweep(server, MINUTE);
  await expect.poll(() => patient.socket.connected).toBe(false);
  await expect(connect(server, patient.pass)).rejects.toThrow('room_closed');
  expect(await reread(team.patient, call)).toMatchObject({ status: 'done', needsFollowUp: false });
  expect(await eventsTold(server, team.careManager)).toEqual([]);
});

test('the care manager is told of a call that only one side joined', async ({ server, team }) => {
  const call = await book(team, inMinutes(server, 0));
  await enter(server, team.patient, call);
  await passAndSweep(server, HOUR);

  expect(await reread(team.careManager, call)).toMatchObject({
    status: 'done',
    hostJoinedAt: null,
    needsFollowUp: true,
  });
  expect(await eventsTold(server, team.careManager)).toEqual(['one_sided']);
});

test('a ticket works once, for two minutes, and for nothing but its room', async ({
  server,
  team,
}) => {
  const call = await book(team, inMinutes(server, 0));
  const stale = await ticketFor(team.patient, call);
  await server.pass(2 * MINUTE);
  await expect(redeem(server, stale)).rejects.toThrow('ticket_expired');

  const fresh = await ticketFor(team.patient, call);
  await expect(connect(server, fresh.ticket)).rejects.toThrow('ticket_expired');
  const { pass, iceServers } = await redeem(server, fresh);
  expect(iceServers).toEqual([]);
  await expect(redeem(server, fresh)).rejects.toThrow('ticket_expired');
  await expect(clientOf(server.url, pass).call(appointmentsApi.list)).rejects.toThrow('401');
  await expect(connect(server, team.patient.token)).rejects.toThrow('ticket_expired');
});

test.for(
  Object.entries({
    'joins on another device': ({ cardiologist }, server, call) =>
      enter(server, cardiologist, call),
    'signs out': ({ cardiologist }) => cardiologist.call(authApi.signOut),
    'has the call cancelled': ({ careManager }, _server, call) =>
      careManager.call(appointmentsApi.cancel, { params: call }),
    'is taken off the team': async ({ careManager, patient }, server) =>
      careManager.call(patientsApi.change, {
        params: patient,
        body: { cardiologistId: (await createStaff(server, 'cardiologist')).id },
      }),
  }),
)('a host who %s is put out of the room', async ([, act], { server, team }) => {
  const call = await book(team, inMinutes(server, 0));
  const { socket, pass } = await enter(server, team.cardiologist, call);

  await act(team, server, call);

  await expect.poll(() => socket.connected).toBe(false);
  await expect(connect(server, pass)).rejects.toThrow(/ticket_expired|room_closed|forbidden/);
});

test("a relay's password lapses when the room closes", async ({ server, team }) => {
  const relay = { urls: ['turn:127.0.0.1:3478'], secret: 'shared with the relay' };
  const relayed = await startTestServer({ settings: { databaseUrl: server.databaseUrl, relay } });
  onTestFinished(relayed.close);
  const call = await book(team, inMinutes(server, 0));

  const { iceServers } = await redeem(relayed, await ticketFor(team.patient, call));

  const username = `${Math.ceil((Date.parse(call.endAt) + 15 * MINUTE) / 1000)}:dilasa`;
  const credential = createHmac('sha1', relay.secret).update(username).digest('base64');
  expect(iceServers).toEqual([{ urls: relay.urls, username, credential }]);
});
