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

function createProject(preset, roots) {
  // Jest takes watch plugins only at the top level.
  delete preset.watchPlugins;
  const [babelJest, options] = preset.transform[SOURCE];
  const babel = [babelJest, { ...options, plugins: ['./test/app/support/metro-syntax.cjs'] }];
  return {
    ...preset,
    roots,
    transform: { ...preset.transform, [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    // Time passes only when a test waits or says so, however busy the machine is.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject(getIOSPreset(), ['<rootDir>/test/app']),
    // The unit tests in src/ use no platform API, so one preset runs them.
    createProject(getAndroidPreset(), ['<rootDir>/test/app', '<rootDir>/src']),
  ],
  // The first test of a cold run also transforms React Native.
  testTimeout: 240_000,
};
