import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const APP_ID = 'care.dilasa.app';
const ACCENT = '#0B6470';
const SERVER_URL = process.env.SERVER_URL ?? '';

/** The texts of the iOS permission prompts. Android supplies its own. */
const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'When you send an SOS, Dilasa shares your location so that help can find you.',
    NSCameraUsageDescription: 'Dilasa uses the camera so that you can be seen in a video call.',
    NSMicrophoneUsageDescription:
      'Dilasa uses the microphone so that you can be heard in a video call.',
  },
  hi: {
    NSLocationWhenInUseUsageDescription:
      'SOS भेजने पर दिलासा आपकी लोकेशन भेजता है, ताकि मदद आप तक पहुँच सके।',
    NSCameraUsageDescription: 'दिलासा कैमरा इस्तेमाल करता है, ताकि वीडियो कॉल में आप दिख सकें।',
    NSMicrophoneUsageDescription: 'दिलासा माइक इस्तेमाल करता है, ताकि वीडियो कॉल में आपकी आवाज़ सुनाई दे।',
  },
};

const config: ExpoConfig = {
  name: 'Dilasa',
  slug: 'dilasa',
  scheme: 'dilasa',
  version: '0.1.0',
  description: 'Heart care at home, with your family and your care team.',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissionTexts.en }, hi: { ios: permissionTexts.hi } },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { ...permissionTexts.en } },
  android: {
    package: APP_ID,
    // A backup would copy health records and unsent readings off the phone.
    allowBackup: false,
    // Expo's template adds these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ['expo-audio', { recordAudioAndroid: false }],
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
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  // A phone build needs the server's address. The web app uses the server that it came from.
  extra: { serverUrl: SERVER_URL },
};

/** A config mod, so it runs in `expo prebuild` and not in `expo export`. */
function requireServerUrl<Config>(modConfig: Config) {
  if (!/^https?:\/\//.test(SERVER_URL)) {
    throw new Error(`SERVER_URL must be an http(s) origin in a native build, got "${SERVER_URL}"`);
  }
  return modConfig;
}

export default withInfoPlist(withAndroidManifest(config, requireServerUrl), requireServerUrl);
