import { chatApi } from '@dilasa/core/chat';
import { programmeApi } from '@dilasa/core/programme';
import { MINUTE, SECOND } from '@dilasa/core/time';
import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { addMessage, openApp, pass, restartApp, server, setNetwork } from './support';

const TEXT = 'May I climb stairs?';

async function sendText() {
  await userEvent.paste(await screen.findByLabelText('Write a message'), TEXT);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a message whose acknowledgement is lost is retried with the same id', async () => {
  server.on(chatApi.send, (state, { user, body }) => {
    const isFirstAttempt = state.messages.length === 0;
    const message = addMessage({ ...state, emit: () => {} }, user, body);
    return isFirstAttempt ? new Promise(() => {}) : message;
  });
  await openApp(server.team.patient, '/care/chat');

  await sendText();
  await pass(6000);

  expect(server.clientEvents).toEqual(['chat:send']);
  expect(server.received(chatApi.send)).toHaveLength(2);
  expect(server.messages).toHaveLength(1);
  expect(screen.getAllByText(TEXT)).toHaveLength(1);
  expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
});

test('a message written offline is sent after a restart', async () => {
  await openApp(server.team.patient, '/care/chat');
  await setNetwork('offline');
  await sendText();
  await screen.findByText('Not sent');

  await restartApp();
  await setNetwork('online');
  await pass(MINUTE);

  expect(server.messages).toMatchObject([{ text: TEXT }]);
});

test('a message that Edit discards during the clock check is not sent', async () => {
  await openApp(server.team.patient, '/care/chat');
  await setNetwork('offline');
  // A jump of the phone's clock makes the outbox request the server's time before it sends.
  jest.setSystemTime(Date.now() + 2 * MINUTE);
  await sendText();
  server.on(programmeApi.get, async () => {
    await new Promise((resolve) => setTimeout(resolve, 5 * SECOND));
    return { ambulanceNumber: '108', now: new Date().toISOString() };
  });
  await setNetwork('online');

  await userEvent.press(await screen.findByText('Edit'));
  await pass(MINUTE);

  expect(server.messages).toEqual([]);
});
