// SWC is many times faster than Babel, so Babel compiles only what needs the worklets plugin.
// `jest.spyOn` cannot redefine the exports that SWC generates. Replace them with `jest.mock`.
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const FILES_WITH_WORKLETS =
  /apps\/mobile\/src\/|react-native-(reanimated\/.*hook|reorderable-list)/;
const WORKLET_MARKERS = /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;
const FLOW_PACKAGES = [
  '@react-native',
  '@d11',
  'react-native',
  'react-native-blob-util',
  'react-native-linear-gradient',
  'react-native-sqlite-storage',
];
const FILES_WITH_FLOW = new RegExp(`node_modules/(${FLOW_PACKAGES.join('|')})/.*\\.js$`);
/** It declares a variable named `module`, which only Babel renames. */
const RANDOM_VALUES_PACKAGE = 'react-native-get-random-values';

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    // An inline source map would be read again by each test file that loads the module.
    sourceMaps: true,
    jsc: {
      target: 'es2022',
      parser,
      transform: { useDefineForClassFields: false, react: { runtime: 'automatic' } },
    },
  });
}

const babelTransformer = babelJest.createTransformer({
  configFile: require.resolve('../../apps/mobile/babel.config.js'),
});
const flowTransformer = createSwcTransformer({
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
});
const typeScriptTransformer = createSwcTransformer({ syntax: 'typescript', tsx: true });

function selectTransformer(source, path) {
  if (FILES_WITH_WORKLETS.test(path) && WORKLET_MARKERS.test(source)) return babelTransformer;
  if (path.includes(RANDOM_VALUES_PACKAGE)) return babelTransformer;
  return FILES_WITH_FLOW.test(path) ? flowTransformer : typeScriptTransformer;
}

module.exports = {
  getCacheKey: (source, path, options) =>
    selectTransformer(source, path).getCacheKey(source, path, options),
  process: (source, path, options) =>
    selectTransformer(source, path).process(source, path, options),
};
