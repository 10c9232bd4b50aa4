const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');
const { createBaseConfig } = require('../metro.config.base');

const config = createBaseConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
