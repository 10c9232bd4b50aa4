import 'expo-router/testing-library';
import '../../support/seed-properties';
import './native-modules';
import { afterEach, beforeEach, jest } from '@jest/globals';
import { cleanupAsync } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { phone, resetPhone } from './phone';
import { resetServer, server as mockServer } from './server';
import { resetStores } from './stores';

// expo-router loads this mock, which imports all of Reanimated. The app uses none of it.
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
jest.mock('socket.io-client', () => ({
  io: (_url, { auth }) => mockServer.openSocket(auth.token),
}));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./stores').create,
}));

axios.defaults.adapter = (request) => mockServer.adapter(request);

beforeEach(() => {
  resetPhone();
  resetServer();
  jest.mocked(Linking.openURL).mockImplementation(async (url) => {
    if (url.startsWith('tel:')) phone.dialled.push(url.slice('tel:'.length));
  });
});

afterEach(async () => {
  await cleanupAsync();
  resetStores();
  jest.clearAllTimers();
});
