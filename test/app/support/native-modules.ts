// Jest lets a factory use only those outer names that begin with `mock`.
import { jest } from '@jest/globals';
import { permission as mockPermission, phone as mockPhone } from './phone';

jest.mock('../../../global.css', () => ({}));

jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener(listener) {
    mockPhone.networkListeners.add(listener);
    return () => mockPhone.networkListeners.delete(listener);
  },
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a size here, so FlashList would find room for no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPhone.audio,
  useAudioPlayer: () => mockPhone.audio,
  useAudioPlayerStatus: () => ({ isLoaded: true, playing: false, currentTime: 0 }),
  setAudioModeAsync: async () => {},
  preload: async () => {},
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-font', () => ({
  // As on a phone, the routes mount one render after the router.
  useFonts: () => [jest.requireActual('react').useDeferredValue(true, false), null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('expo-location', () => {
  const position = async () => ({ coords: await mockPhone.position, timestamp: Date.now() });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: mockPermission('location').get,
    requestForegroundPermissionsAsync: mockPermission('location').request,
    getLastKnownPositionAsync: position,
    getCurrentPositionAsync: position,
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: mockPermission('notifications').get,
  requestPermissionsAsync: mockPermission('notifications').request,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

jest.mock('expo-video', () => ({
  VideoView: jest.requireActual('react-native').View,
  useVideoPlayer: () => mockPhone.video,
}));

jest.mock('expo-web-browser', () => ({
  WebBrowserPresentationStyle: {},
  dismissBrowser: jest.fn(async () => {}),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
