import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { meanwhile, openApp, server } from './support';
import { press } from './support/sos';

const SHEET_TITLE = 'Add a staff member';

async function openSheet() {
  await openApp(server.team.careManager, '/patients/staff');
  await press(/^Add/);
}

/** Android's Back button, or VoiceOver's escape gesture. */
function requestClose() {
  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  return meanwhile(() => fireEvent(screen.getByText(SHEET_TITLE), eventName));
}

const typeName = () =>
  meanwhile(() => fireEvent.changeText(screen.getByLabelText('Full name'), 'Sunil'));

test('Back closes a sheet with a pristine form', async () => {
  await openSheet();

  await requestClose();

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});

test('Back does not close a sheet with a dirty form', async () => {
  await openSheet();
  await typeName();

  await requestClose();

  expect(screen.getByDisplayValue('Sunil')).toBeOnTheScreen();
});

test('a sheet is hidden only while another screen covers its own', async () => {
  await openSheet();
  await typeName();

  await meanwhile(() => router.push('/settings'));
  expect(screen.queryByText(SHEET_TITLE, { includeHiddenElements: true })).toBeNull();

  await meanwhile(() => router.back());
  expect(screen.getByDisplayValue('Sunil')).toBeOnTheScreen();
});
