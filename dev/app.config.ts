import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dilasa',
  slug: 'dilasa-dev',
  scheme: 'dilasa',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { serverUrl: process.env.SERVER_URL ?? '' },
};

export default config;
