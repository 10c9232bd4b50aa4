const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Inline requires evaluate a module at its first use, which shortens the web app's startup.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});
// The app's config is written into a cached module, which would otherwise outlive a change.
config.cacheVersion += JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // As in a browser, so that a class has one size on every platform.
  inlineRem: 16,
});
