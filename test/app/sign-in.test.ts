import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, phone, server } from './support';

async function signIn(number: string) {
  await openApp(null);
  await userEvent.type(await screen.findByLabelText('Mobile number'), number);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), server.codes.get(number));
}

test('acceptance check 11: a number with no profile is told that it awaits enrolment', async () => {
  await signIn('+919123456780');

  expect(await screen.findByText('Awaiting enrolment by your care manager')).toBeOnTheScreen();
});

test('a patient signs in to Home, whose banner leads to the phone’s notification settings', async () => {
  phone.permissions.notifications = 'denied';
  await signIn(server.team.patient.phone);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});
