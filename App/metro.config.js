const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace packages and the hoisted node_modules live above the app.
  watchFolders: [path.resolve(__dirname, '..')],
});
