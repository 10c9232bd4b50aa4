import { patientsApi } from '@dilasa/core/patients';
import { meApi } from '@dilasa/core/people';
import { programmeApi } from '@dilasa/core/programme';
import { SECOND } from '@dilasa/core/time';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { call } from '@/api/call';
import { setLanguage } from '@/preferences/store';
import { signIn, signOut } from '@/session/actions';
import { meanwhile, openApp, pass, restartApp, server, setNetwork } from './support';

const signInAs = (user) => meanwhile(() => signIn({ token: user.token, user: { ...user } }));

test('a keychain that throws at launch gives the sign-in screen', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const locked = () => Promise.reject(new Error('The keychain is locked'));

  await openApp(null, undefined, { tokenStore: { get: locked, set: locked, clear: locked } });

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('a call that gets no answer offers Retry at 15 seconds', async () => {
  server.on(patientsApi.get, () => new Promise(() => {}));
  await openApp(server.team.cardiologist, `/patients/${server.team.patient.id}`);

  await pass(14 * SECOND);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await pass(2 * SECOND);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a Wi-Fi sign-in page does not pass for an answer', async () => {
  server.on(programmeApi.get, () => '<html>Welcome to the hospital Wi-Fi</html>');

  await expect(call(programmeApi.get)).rejects.toMatchObject({ code: 'offline' });
});

test('the ambulance number is remembered for a launch with no network', async () => {
  server.on(programmeApi.get, () => ({ ambulanceNumber: '112', now: new Date().toISOString() }));
  await openApp(null);

  await setNetwork('offline');
  await restartApp();

  expect(screen.getByRole('button', { name: /Call ambulance.*112/ })).toBeOnTheScreen();
});

test('a language chosen before sign-in goes to the profile, and otherwise comes from it', async () => {
  const { patient, caregiver } = server.team;
  await openApp(null);
  await meanwhile(() => setLanguage('hi'));

  await signInAs(patient);
  expect(await screen.findByText(/^नमस्ते/)).toBeOnTheScreen();
  expect(patient.language).toBe('hi');

  await meanwhile(signOut);
  await signInAs(caregiver);
  expect(await screen.findByText('Blood pressure')).toBeOnTheScreen();
  expect(caregiver.language).toBe('en');
});

test('a language chosen offline is saved once the server is reachable', async () => {
  await openApp(server.team.patient);
  await setNetwork('offline');
  await meanwhile(() => setLanguage('hi'));

  await setNetwork('online');
  await pass(SECOND);

  expect(server.received(meApi.change)).toContainEqual({ body: { language: 'hi' } });
});

test('a burst of changes makes one refetch, and other changes make none', async () => {
  const { patient, coach } = server.team;
  await openApp(patient);
  await pass(2 * SECOND);
  const fetches = () => server.received(patientsApi.get).length;
  const earlier = fetches();

  server.emit('record:change', { patientId: patient.id, topic: 'alerts' });
  server.emit('record:change', { patientId: coach.id, topic: 'readings' });
  await pass(SECOND);
  expect(fetches()).toBe(earlier);

  for (let count = 0; count < 50; count++) {
    server.emit('record:change', { patientId: patient.id, topic: 'readings' });
  }
  await pass(SECOND);
  expect(fetches()).toBe(earlier + 1);
});
