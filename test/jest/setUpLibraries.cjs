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

// The library has about 100 modules, and each icon would render a dozen of its components.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Svg: 'Svg',
  Circle: 'Circle',
  Ellipse: 'Ellipse',
  Line: 'Line',
  Path: 'Path',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  Rect: 'Rect',
}));

// React's development build captures a stack for each element, and Jest raises Node's limit to 100.
Error.stackTraceLimit = 10;
