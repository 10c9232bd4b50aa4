import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import {
  deviceSimulator,
  meanwhile,
  openApp,
  pass,
  phone,
  restartApp,
  server,
  setNetwork,
} from './support';

test.each([
  ['patient', /Ramesh/],
  ['caregiver', /Ramesh/],
  ['cardiologist', /Ramesh Sharma/],
  ['coach', /Ramesh Sharma/],
  ['careManager', /Patients/],
])('the app opens on the home of a %s', async (role, words) => {
  await openApp(server.team[role]);

  expect(await screen.findAllByText(words)).not.toHaveLength(0);
});

test('a patient’s app opens offline on its last data', async () => {
  await openApp(server.team.patient);
  await screen.findByText('Latest readings');
  await meanwhile(() => deviceSimulator.measure('bp', { systolic: 128, diastolic: 82 }));
  await pass(3000);
  expect(server.readings).toHaveLength(2);

  await setNetwork('offline');
  await restartApp();

  expect(await screen.findByText(/128\/82/)).toBeOnTheScreen();
});

test('the ambulance can be called without signing in', async () => {
  await openApp(null);

  await userEvent.press(await screen.findByRole('button', { name: /Call ambulance/ }));

  expect(phone.dialled).toEqual(['108']);
});

test('a link that launches the app opens its screen', async () => {
  const linking = jest.requireMock('expo-linking');
  const url = linking.createURL(`/patients/${server.team.patient.id}`);
  const getLinkingUrl = jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);

  await openApp(server.team.careManager);
  getLinkingUrl.mockRestore();

  expect(await screen.findByRole('heading', { name: 'Ramesh Sharma' })).toBeOnTheScreen();
});
