import { jest } from '@jest/globals';
import type { NetInfoChangeHandler } from '@react-native-community/netinfo';
import { EventEmitter } from 'expo';

type Answer = 'granted' | 'denied' | 'undetermined';

const player = () =>
  Object.assign(new EventEmitter(), {
    currentTime: 0,
    playing: false,
    play: jest.fn(function () {
      this.playing = true;
    }),
    pause: jest.fn(function () {
      this.playing = false;
    }),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  });

const newPhone = () => ({
  stored: new Map<string, string>(),
  keychain: new Map<string, string>(),
  permissions: { notifications: 'granted' as Answer, location: 'undetermined' as Answer },
  /** What the person answers when they are asked for a permission. */
  answer: 'granted' as Answer,
  position: { latitude: 26.9124, longitude: 75.7873 },
  /** The numbers that the dialler was asked to open. */
  dialled: [] as string[],
  networkListeners: new Set<NetInfoChangeHandler>(),
  /** The one player behind every sound. */
  audio: player(),
  video: player(),
});

/** The state behind the stand-ins for native modules. A test may read and set it. */
export const phone = newPhone();

export const resetPhone = () => Object.assign(phone, newPhone());

export function permission(name: keyof typeof phone.permissions) {
  const get = async () => {
    const status = phone.permissions[name];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  const request = () => {
    if (phone.permissions[name] === 'undetermined') phone.permissions[name] = phone.answer;
    return get();
  };
  return { get, request };
}
