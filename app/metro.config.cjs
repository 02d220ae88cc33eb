const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines the server's address, so a cached transform is valid for one address only.
  cacheVersion: process.env.MESURA_SERVER_URL ?? 'unset',
});
