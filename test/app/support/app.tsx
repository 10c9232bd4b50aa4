import { jest } from '@jest/globals';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Adapters } from '@/platform/adapters';
import { tokenStore } from '@/platform/token-store';
import { Root } from '@/root/Root';
import { videoRoom } from '@/video/video-room';
import { localDeviceBridge } from '../../../dev/stand-ins/device-bridge';
import { phone } from './phone';
import { server } from './server';
import { resetStores } from './stores';

const storage: Adapters['storage'] = {
  getItem: async (key) => phone.stored.get(key) ?? null,
  setItem: async (key, value) => void phone.stored.set(key, value),
  removeItem: async (key) => void phone.stored.delete(key),
  getAllKeys: async () => [...phone.stored.keys()],
};

/** Lets time pass on the phone and on the server. */
export const pass = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Does something outside the app, such as a fall or a server event, and lets the app react. */
export async function meanwhile(happen: () => unknown) {
  await act(async () => happen());
  await pass(0);
}

/** Renders the whole app, signed in as this person. Null leaves the keychain as it is. */
export async function openApp(
  person: { token: string } | null,
  path?: string,
  adapters?: Partial<Adapters>,
) {
  if (person) await tokenStore.set(person.token);
  render(
    <Root
      tokenStore={tokenStore}
      storage={storage}
      videoRoom={videoRoom}
      deviceBridge={localDeviceBridge}
      {...adapters}
    />,
  );
  await pass(0);
  if (path) await meanwhile(() => router.navigate(path));
}

/** Closes the app and opens it again on what the phone has stored. */
export async function restartApp() {
  await cleanupAsync();
  // Emptying the stores would otherwise be saved as a sign-out.
  const kept = { stored: new Map(phone.stored), keychain: new Map(phone.keychain) };
  await meanwhile(resetStores);
  Object.assign(phone, kept);
  await openApp(null);
}

export const setNetwork = (state: Parameters<typeof server.setNetwork>[0]) =>
  meanwhile(() => {
    server.setNetwork(state);
    for (const listener of phone.networkListeners) listener({ isConnected: state !== 'offline' });
  });
