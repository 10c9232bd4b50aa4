import type { ExpoConfig } from 'expo/config';

const APP_ID = 'care.dilasa.app';
const ACCENT = '#0B6470';

const config: ExpoConfig = {
  name: 'Dilasa',
  slug: 'dilasa',
  scheme: 'dilasa',
  version: '0.1.0',
  description: 'Heart care at home, with your family and your care team.',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A backup would copy health records and unsent readings off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#F6F2EA',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0E1415' },
      },
    ],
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
