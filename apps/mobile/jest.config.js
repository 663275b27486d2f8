module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '../../test/jest/resolver.cjs',
  setupFiles: ['../../test/jest/setUpLibraries.cjs'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: { '\\.(m?js|tsx?)$': '../../test/jest/transformer.cjs' },
  // Many dependencies are published only as ES modules or as untranspiled source.
  transformIgnorePatterns: ['node_modules/(sql\\.js|sharp|@img|@babel|react|react-test-renderer)/'],
  // Reading a global of Jest's VM context is slow, and React reads these for every element.
  sandboxInjectedGlobals: [
    'Object',
    'Array',
    'Math',
    'Error',
    'JSON',
    'Reflect',
    'String',
    'Number',
    'Set',
    'WeakMap',
  ],
  testTimeout: 60_000,
};
