/** Code with Flow types or worklets, which only the app's Babel configuration can compile. */
const BABEL_PATHS = [
  'apps/mobile/(src|index)',
  'node_modules/(@react-native|@d11|react-native)/',
  'node_modules/react-native-(blob-util|get-random-values|linear-gradient|reanimated/.*hook|reorderable-list|sqlite-storage)/',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '../../test/jest/resolver.cjs',
  setupFiles: ['../../test/jest/setUpLibraries.cjs'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: {
    [`(${BABEL_PATHS.join('|')}).*\\.(js|tsx?)$`]: [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
    // The rest needs only its types and module syntax compiled, which SWC does much faster.
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', tsx: true },
          transform: { react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  // Many dependencies are published only as ES modules or as untranspiled source.
  transformIgnorePatterns: ['node_modules/(sql\\.js|sharp|@img|@babel|react|react-test-renderer)/'],
  testTimeout: 60_000,
};
