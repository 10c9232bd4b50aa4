import { alertsApi } from '@dilasa/core/alerts';
import { programmeApi } from '@dilasa/core/programme';
import { readingsApi } from '@dilasa/core/readings';
import { before, elapsed, MINUTE, SECOND } from '@dilasa/core/time';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signIn, signOut } from '@/session/actions';
import {
  meanwhile,
  openApp,
  pass,
  phone,
  Refused,
  restartApp,
  server,
  setNetwork,
} from './support';

const press = (name) => meanwhile(() => fireEvent.press(screen.getByRole('button', { name })));
const sentValues = () =>
  server.received(readingsApi.save).map(({ body }) => body.readings.map(({ value }) => value));
const signInAs = (user) => meanwhile(() => signIn({ token: user.token, user }));

async function submitForm(vital, fields) {
  await meanwhile(() => router.push(`/add-reading/${vital}`));
  for (const [label, text] of Object.entries(fields)) {
    await meanwhile(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await press('Save');
}

async function save(vital, fields) {
  await submitForm(vital, fields);
  await screen.findByText(/is saved/);
}

const saveHighPressure = () =>
  save('blood_pressure', { 'Upper (SYS)': '170', 'Lower (DIA)': '95' });

async function queueTwoReadings() {
  await openApp(server.team.patient);
  // The day count appears once the patient's record, with its ranges, has loaded.
  await screen.findByText(/Day 1$/);
  await setNetwork('offline');
  await save('weight', { Weight: '72,5' });
  await press('Done');
  await saveHighPressure();
  await press('Done');
}

test('readings outlast a restart, then arrive in order with no tap', async () => {
  await queueTwoReadings();
  await restartApp();
  await screen.findByText('Your doctor has not received these 2 readings');

  await setNetwork('online');
  await pass(15 * SECOND);

  expect(sentValues()).toEqual([[72.5], [170, 95]]);
  expect(screen.queryByText('Not sent yet')).toBeNull();
});

test('a refused reading stays visible with its reason, and the next one goes on', async () => {
  server.on(readingsApi.save, (_server, { body }) => {
    if (body.readings[0].type !== 'weight') return { items: [], notifiedIds: [] };
    throw new Refused('invalid', { 'readings.0.takenAt': 'in_future' });
  });
  await queueTwoReadings();

  await setNetwork('online');
  await pass(MINUTE);

  expect(sentValues()).toEqual([[72.5], [170, 95]]);
  expect(screen.getByText('Not accepted: This cannot be in the future.')).toBeOnTheScreen();
  await press(/Weight 72.5/);
  await press('Remove');
  expect(screen.queryByText('Not sent yet')).toBeNull();
});

test('the next person to sign in neither sees nor sends what the last one queued', async () => {
  await queueTwoReadings();
  await pass(2 * SECOND);
  const { patient } = server.team;
  expect(phone.stored.has(`cache/${patient.id}`)).toBe(true);

  await meanwhile(signOut);
  await setNetwork('online');
  server.team.patient = { ...patient, id: server.team.coach.id, name: 'Farida', token: 'other' };
  await signInAs(server.team.patient);
  await pass(MINUTE);

  expect(screen.getByText(/Farida/)).toBeOnTheScreen();
  expect(screen.queryByText(/170\/95/)).toBeNull();
  expect(sentValues()).toEqual([]);
  expect(phone.stored.has(`cache/${patient.id}`)).toBe(false);
});

test('a 401 signs the patient out, and keeps the queue for their return', async () => {
  await queueTwoReadings();
  server.on(readingsApi.save, () => {
    throw new Refused('unauthenticated');
  });
  await setNetwork('online');
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();

  server.on(readingsApi.save, () => ({ items: [], notifiedIds: [] }));
  await signInAs(server.team.patient);

  expect(sentValues()).toEqual([[72.5], [72.5], [170, 95]]);
});

test('a phone that is 20 minutes fast sends the true time', async () => {
  const trueTime = () => before(Date.now(), 20 * MINUTE);
  server.on(programmeApi.get, () => ({ ambulanceNumber: '108', now: trueTime() }));
  await openApp(server.team.patient);

  await saveHighPressure();

  expect(Math.abs(elapsed(server.readings[0].takenAt, trueTime()))).toBeLessThan(SECOND);
});

test('with a silent server, a critical reading says what to do and claims nothing', async () => {
  await openApp(server.team.patient);
  await setNetwork('silent');

  await save('spo2', { 'Oxygen (SpO2)': '97', 'Pulse (optional)': '38' });
  await pass(15 * SECOND);

  expect(screen.getByText('38 bpm is saved.')).toBeOnTheScreen();
  expect(screen.getByText(/Lie down/)).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone only')).toBeOnTheScreen();

  await setNetwork('online');
  await pass(SECOND);
  expect(screen.getByText('Sent to Dr. Iyer, Anita and Priya')).toBeOnTheScreen();
});

test('with no device bridge, Home says that falls go undetected and nothing offers to pair', async () => {
  await openApp(server.team.patient, undefined, { deviceBridge: undefined });
  expect(await screen.findByText('Automatic fall detection is off')).toBeOnTheScreen();

  await meanwhile(() => router.push('/add-reading/blood_pressure'));

  expect(screen.getByLabelText('Upper (SYS)')).toBeOnTheScreen();
  expect(screen.queryByText(/Pair|Bluetooth/)).toBeNull();
});

async function confirmOffScaleOximeter(spo2, pulse) {
  await openApp(server.team.patient);
  await submitForm('spo2', { 'Oxygen (SpO2)': spo2, 'Pulse (optional)': pulse });
  await press('It does, tell my care team');
  await screen.findByText('Get help now.');
  await pass(SECOND);
}

const getReportedVitals = () =>
  server.received(alertsApi.reportOffScale).map(({ body }) => body.vital);

test('confirming an off-scale pulse also saves the valid value beside it', async () => {
  await confirmOffScaleOximeter('82', '22');

  expect(getReportedVitals()).toEqual(['heart_rate']);
  expect(sentValues()).toEqual([[82]]);
});

test('confirming two off-scale values reports both', async () => {
  await confirmOffScaleOximeter('45', '22');

  expect(getReportedVitals()).toEqual(['spo2', 'heart_rate']);
  expect(sentValues()).toEqual([]);
});
