const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCE = '\\.[jt]sx?$';
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
];

// Every route, and the flows with a branch on `Platform.OS` between iOS and Android.
const IOS_TESTS = '<rootDir>/test/app/{routes,alarm,countdown,sheet,sign-in,tabs,video}.test.ts';

function createProject(preset, testPattern) {
  // Jest takes watch plugins only at the top level.
  delete preset.watchPlugins;
  const [babelJest, options] = preset.transform[SOURCE];
  const babel = [babelJest, { ...options, plugins: ['./test/app/support/metro-syntax.cjs'] }];
  return {
    ...preset,
    roots: ['<rootDir>/test/app'],
    testMatch: [testPattern],
    transform: { ...preset.transform, [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    // expo-router imports these native views, which the app never renders and jest-expo mocks slowly.
    moduleNameMapper: {
      '^@expo/ui/jetpack-compose$': '<rootDir>/test/app/support/empty-module.ts',
      ...preset.moduleNameMapper,
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    // Time passes only when a test waits or says so, however busy the machine is.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject(getAndroidPreset(), '**/*.test.ts'),
    createProject(getIOSPreset(), IOS_TESTS),
  ],
  // The first test of a cold run also transforms React Native.
  testTimeout: 240_000,
};
