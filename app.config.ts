import type { ExpoConfig } from 'expo/config';

const APP_ID = 'care.dilasa.app';

const config: ExpoConfig = {
  name: 'Dilasa',
  slug: 'dilasa',
  scheme: 'dilasa',
  version: '0.1.0',
  description: 'Heart care at home, with your family and your care team.',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  // A backup would copy health records and unsent readings off the phone.
  android: { package: APP_ID, allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    'expo-notifications',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'When you send an SOS, Dilasa shares your location so that help can find you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  // A phone build needs the server's address. The web app uses the server that it came from.
  extra: { serverUrl: process.env.SERVER_URL ?? '' },
};

export default config;
