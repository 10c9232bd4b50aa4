import { chatApi } from '@dilasa/core/chat';
import { historyApi } from '@dilasa/core/history';
import { planApi } from '@dilasa/core/plan';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { SECOND } from '@dilasa/core/time';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { Refused } from '../doubles/route';
import { addMessage } from '../doubles/routes/chat';
import { meanwhile, openApp, pass, server } from './support';

const PATIENT_TAB_COUNT = 4;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** React renders once per `pass`, and each render schedules the next tab. */
async function waitForPreload() {
  for (let index = 0; index <= PATIENT_TAB_COUNT; index++) await pass(SECOND);
}

const getTab = (name: string) => screen.getByRole('tab', { name });

async function openTab(name: string) {
  fireEvent.press(getTab(name));
  await pass(SECOND);
}

test.each([
  ['patient', 'Message your team'],
  ['caregiver', 'Caring for Ramesh'],
])('the last tab of a %s is preloaded, hidden from screen readers', async (role, text) => {
  await openApp(server.team[role]);

  await waitForPreload();

  expect(screen.getByText(text, INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText(text)).toBeNull();
});

test('no tab is preloaded while the open one waits for its data', async () => {
  server.on(planApi.get, () => new Promise(() => {}));
  await openApp(server.team.patient);

  await waitForPreload();

  expect(server.received(historyApi.get)).toEqual([]);
});

test('preloading leaves a message unread', async () => {
  addMessage(server, server.team.coach, { text: 'How was the walk?' });
  await openApp(server.team.patient);

  await waitForPreload();

  expect(screen.getByText(/How was the walk\?/, INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(server.received(chatApi.markRead)).toEqual([]);
});

test('an error in a preloaded tab is not announced', async () => {
  server.on(prescriptionsApi.list, () => {
    throw new Refused('invalid');
  });
  await openApp(server.team.patient);

  await waitForPreload();

  expect(screen.getByText('Retry', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

test('a link opens a nested route of a preloaded tab', async () => {
  await openApp(server.team.patient);
  await waitForPreload();

  await meanwhile(() => router.navigate('/care/chat'));

  expect(await screen.findByText(/not for emergencies/i)).toBeOnTheScreen();
});

test('a preloaded tab is shown in the frame of its press', async () => {
  await openApp(server.team.patient);
  await waitForPreload();

  fireEvent.press(getTab('Care'));

  expect(screen.getByText('Message your team')).toBeOnTheScreen();
});

test('Back returns to the previous tab', async () => {
  await openApp(server.team.patient);
  await openTab('Plan');
  await openTab('Care');

  await meanwhile(() => router.back());

  expect(getTab('Plan')).toBeSelected();
});

test('a press on the open tab returns to its first screen', async () => {
  await openApp(server.team.patient, '/care/chat');
  await screen.findByText(/not for emergencies/i);

  await openTab('Care');

  expect(screen.queryByText(/not for emergencies/i, INCLUDE_HIDDEN)).toBeNull();
});
