const { getConfig } = require('expo/config');
const { withNativeWind } = require('nativewind/metro');
const { createBaseConfig } = require('./metro.config.base');

const config = createBaseConfig(__dirname);
// The app's config is written into a cached module, which would otherwise outlive a change.
config.cacheVersion += JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // As in a browser, so that a class has one size on every platform.
  inlineRem: 16,
});
