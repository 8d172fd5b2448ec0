const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'build', path.sep);

const escapeRegExp = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without this, Metro silently serves stale copies of the files outside `projectRoot`.
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    config.resolver.blockList,
    new RegExp(`^${escapeRegExp(BUILD_DIRECTORY)}`),
  ].flat();
  return config;
};
