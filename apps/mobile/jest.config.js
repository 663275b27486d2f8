module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  // Many dependencies are published only as ES modules or as untranspiled source.
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [
    'node_modules/(sql\\.js|sharp|@img|@babel|react|react-test-renderer|jschardet)/',
  ],
  testTimeout: 60_000,
};
