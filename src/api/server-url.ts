import Constants from 'expo-constants';

/** The server's origin. Empty in a web app that the server itself serves. */
export const SERVER_URL = String(Constants.expoConfig?.extra?.serverUrl ?? '').replace(/\/+$/, '');
