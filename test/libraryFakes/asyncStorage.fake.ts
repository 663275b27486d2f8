import { installNativeModule } from './nativeBridge';

const valuesByKey = new Map();

afterEach(() => valuesByKey.clear());

installNativeModule('RNCAsyncStorage', {
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    ),
  multiSet(entries, callback) {
    for (const [key, value] of entries) valuesByKey.set(key, value);
    callback(null);
  },
});
