const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  server: {
    // music-metadata imports its parsers lazily, and Metro answers 404 for a lazy chunk that is
    // hoisted above the project root.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
