import { randomUUID } from 'node:crypto';
import { incidentsApi } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { afterEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getLastNotificationResponse, scheduleNotificationAsync } from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Vibration } from 'react-native';
import {
  changeIncident,
  meanwhile,
  openApp,
  openIncident,
  pass,
  phone,
  server,
  setNetwork,
} from './support';
import { press } from './support/sos';

const ALARM = 'Ramesh Sharma needs help.';

const raiseSos = () => openIncident(server, { id: randomUUID(), trigger: 'manual' });

const notification = (payload) => ({
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  payload: { patientId: server.team.patient.id, patientName: 'Ramesh Sharma', ...payload },
});

const highPressure = () =>
  notification({
    kind: 'off_range',
    vital: 'blood_pressure',
    direction: 'high',
    severity: 'warning',
    value: 170,
    diastolic: 95,
  });

/** Opens the app, and answers with a function that pushes to it. */
async function openWithPush(person) {
  const onMessage = jest.fn(() => () => {});
  await openApp(person, undefined, { pushGateway: { register: async () => {}, onMessage } });
  return (message) => meanwhile(() => onMessage.mock.lastCall[0](message));
}

afterEach(() => {
  AppState.currentState = 'active';
});

test('a coach sees a live SOS, and gets no alarm', async () => {
  await openApp(server.team.coach);

  await meanwhile(raiseSos);

  expect(await screen.findAllByText(/SOS/)).not.toHaveLength(0);
  expect(screen.queryByText(ALARM)).toBeNull();
});

test('staff who were disconnected are told so, and are rung on reconnecting', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await openApp(server.team.cardiologist);
  await setNetwork('offline');
  raiseSos();
  expect(screen.getByText(/^Not live/)).toBeOnTheScreen();

  await setNetwork('online');

  expect(await screen.findByText(ALARM)).toBeOnTheScreen();
  expect(phone.audio.play).toHaveBeenCalledTimes(1);
  expect(vibrate).toHaveBeenCalled();

  await press('Open the SOS');
  expect(phone.audio.pause).toHaveBeenCalled();
  expect(server.received(incidentsApi.markSeen)).toHaveLength(1);
  expect(await screen.findByText('Reached patient')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Respond' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(screen.queryByText(/^Not live/)).not.toBeOnTheScreen();
});

test('a siren that the system paused is resumed', async () => {
  await openApp(server.team.caregiver);
  await meanwhile(raiseSos);

  phone.audio.pause();
  await pass(SECOND);

  expect(phone.audio.playing).toBe(true);
});

test('a repeated page does not ring until the CPR screen is left', async () => {
  await openApp(server.team.caregiver, '/first-aid/cpr');
  await meanwhile(raiseSos);
  await press('Silence');
  await pass(SECOND);

  const lastPagedAt = new Date().toISOString();
  await meanwhile(() => changeIncident(server, server.incidents[0], { lastPagedAt }));
  expect(screen.queryByText(ALARM)).toBeNull();

  await meanwhile(() => router.navigate('/'));
  expect(screen.getByText(ALARM)).toBeOnTheScreen();
});

test('behind a socket that has died quietly, the poll rings for the SOS and for each page', async () => {
  await openApp(server.team.careManager);
  server.emit = () => {};
  const incident = raiseSos();
  await pass(21 * SECOND);
  await press('Silence');
  await pass(21 * SECOND);
  expect(screen.queryByText(ALARM)).not.toBeOnTheScreen();

  changeIncident(server, incident, { lastPagedAt: new Date().toISOString() });
  await pass(21 * SECOND);

  expect(screen.getByText(ALARM)).toBeOnTheScreen();
});

test.each([
  ['careManager', 0],
  ['caregiver', 1],
])('once someone else responds, a %s is left with %i alarms', async (role, count) => {
  await openApp(server.team[role]);
  await meanwhile(raiseSos);
  expect(screen.getByText(ALARM)).toBeOnTheScreen();

  const colleague = { ...server.team.careManager, id: randomUUID() };
  await meanwhile(() =>
    changeIncident(server, server.incidents[0], { status: 'responding' }, colleague),
  );

  expect(screen.queryAllByText(ALARM)).toHaveLength(count);
});

test('pushes ring with no server at all, and silencing one leaves the other', async () => {
  const push = await openWithPush(server.team.caregiver);
  await setNetwork('offline');
  const fall = { kind: 'sos', trigger: 'fall' };

  await push(notification({ ...fall, incidentId: randomUUID() }));
  await push(notification({ ...fall, incidentId: randomUUID(), patientName: 'Kamla Sharma' }));
  expect(screen.getByText(ALARM)).toBeOnTheScreen();
  await press('Silence');

  expect(screen.getByText('Kamla Sharma needs help.')).toBeOnTheScreen();
  expect(phone.audio.pause).not.toHaveBeenCalled();
});

test('a notification that comes by socket and by push is one banner', async () => {
  const push = await openWithPush(server.team.cardiologist);
  const message = highPressure();

  await meanwhile(() => server.emit('notification:new', message));
  await push(message);

  expect(screen.getAllByText('BP 170/95 mmHg · High')).toHaveLength(1);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('in the background, the system shows each notification once', async () => {
  await openApp(server.team.cardiologist);
  AppState.currentState = 'background';

  await meanwhile(() => {
    server.emit('notification:new', highPressure());
    const { id: incidentId, trigger } = raiseSos();
    server.emit('notification:new', notification({ kind: 'sos', incidentId, trigger }));
  });

  const shown = jest.mocked(scheduleNotificationAsync).mock.calls.map(([{ content }]) => content);
  expect(shown).toMatchObject([
    { title: 'Ramesh Sharma', data: { href: `/patients/${server.team.patient.id}` } },
    { title: ALARM, data: { href: `/incidents/${server.incidents[0].id}` } },
  ]);
});

test.each(['cardiologist', 'careManager'])(
  'a notification tap that launches the app opens its screen for a %s',
  async (member) => {
    const data = { href: `/patients/${server.team.patient.id}` };
    const response = { notification: { request: { content: { data } } } };
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce(response);

    await openApp(server.team[member]);

    expect(await screen.findByRole('heading', { name: 'Ramesh Sharma' })).toBeOnTheScreen();
  },
);
