const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createSentryMetroSerializer } = require('@sentry/react-native/metro');
const path = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds core and the hoisted node_modules.
  watchFolders: [path.resolve(__dirname, '..')],
  // Adds the debug id by which Sentry matches a bundle to its source map.
  serializer: { customSerializer: createSentryMetroSerializer() },
});
