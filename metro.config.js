const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // As in a browser, so that a class has one size on every platform.
  inlineRem: 16,
});
