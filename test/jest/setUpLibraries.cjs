require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native defines `window`, from which sql.js concludes that it runs in a browser.
jest.mock('sql.js', () => (options) => {
  const { window } = globalThis;
  globalThis.window = undefined;
  const pendingSqlJs = jest.requireActual('sql.js')(options);
  globalThis.window = window;
  return pendingSqlJs;
});
