import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { meanwhile, openApp, pass, phone, restartApp, server, setNetwork } from './support';

/** Longer than the persister's write throttle. */
const PERSIST_DELAY = 3000;

const readPersistedCache = () => phone.stored.get(`cache/${server.team.caregiver.id}`);

beforeEach(async () => {
  await openApp(server.team.caregiver);
  await screen.findAllByText(/Ramesh/);
  await pass(PERSIST_DELAY);
});

test('unlinking a connected caregiver removes the patient from the device', async () => {
  await meanwhile(server.revokeAccess);
  await pass(PERSIST_DELAY);

  expect(readPersistedCache()).not.toContain(server.team.patient.id);
});

test('a caregiver unlinked while the app was closed loses the data at the next launch', async () => {
  await setNetwork('offline');
  server.revokeAccess();
  server.setNetwork('online');

  await restartApp();
  await pass(PERSIST_DELAY);

  expect(readPersistedCache()).not.toContain(server.team.patient.id);
});

test('an offline launch keeps the persisted data', async () => {
  await setNetwork('offline');

  await restartApp();
  await pass(PERSIST_DELAY);

  expect(readPersistedCache()).toContain('14 Shanti Nagar');
});
