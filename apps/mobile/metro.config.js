const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** jschardet's default build imports `node:zlib`. Its `browser` build is plain JavaScript. */
function resolveRequest(context, moduleName, platform) {
  const overrides = moduleName === 'jschardet' ? { unstable_conditionNames: ['browser'] } : {};
  return context.resolveRequest({ ...context, ...overrides }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  resolver: { resolveRequest },
  server: {
    // music-metadata imports its parsers lazily, and Metro answers 404 for a lazy chunk that is
    // hoisted above the project root.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
