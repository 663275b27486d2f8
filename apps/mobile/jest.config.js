module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '../../test/jest/resolver.cjs',
  setupFiles: ['../../test/jest/setUpLibraries.cjs'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  // Many dependencies are published only as ES modules or as untranspiled source.
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        plugins: [require.resolve('../../test/jest/moduleSyntaxPlugin.cjs')],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(sql\\.js|sharp|@img|@babel|react|react-test-renderer)/'],
  testTimeout: 60_000,
};
