import { randomUUID } from 'node:crypto';
import { videoApi } from '@dilasa/core/video';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { meanwhile, openApp, pass, server } from './support';

beforeEach(() => {
  server.on(videoApi.issueTicket, () => ({ ticket: 'single-use' }));
});

test('joining a call opens the ticket link in the in-app browser', async () => {
  await openApp(server.team.patient, `/call/${randomUUID()}`);
  await pass(1000);

  const urls = jest.mocked(openBrowserAsync).mock.calls.map(([url]) => url);
  expect(urls).toEqual([expect.stringMatching(/\/room#ticket=single-use&language=en$/)]);
});

test('a browser that fails to open is reported', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));

  await openApp(server.team.patient, `/call/${randomUUID()}`);

  expect(await screen.findByText(/The call needs a web browser/)).toBeOnTheScreen();
});

test("opening another screen during a call dismisses iOS's browser", async () => {
  jest.mocked(openBrowserAsync).mockReturnValueOnce(new Promise(() => {}));
  await openApp(server.team.patient, `/call/${randomUUID()}`);
  await pass(1000);

  await meanwhile(() => router.push('/settings'));

  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
