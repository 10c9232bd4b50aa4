const { getDefaultConfig } = require('expo/metro-config');

/** Shared with dev/, so that browser tests evaluate modules in the same order as production. */
exports.createBaseConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Metro's default is a single worker on a machine with two cores.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  config.resolver.assetExts.push('woff2');
  // Inline requires evaluate a module at its first use, which shortens the web app's startup.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  return config;
};
