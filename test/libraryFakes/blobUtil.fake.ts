import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { FETCH_METHODS } from './blobUtilFetch.fake';
import { fakeDisk } from './disk.fake';
import { createNativeError, EVENT_EMITTER_METHODS, installNativeModule } from './nativeBridge';

export { fakeDisk };

export const DEFAULT_FREE_BYTES = 8_000_000_000;
export const CONTENT_URI_PREFIX = 'content://provider';

/** A callback method reports a failure as a message without a code. */
function defineCallbackMethod(operation) {
  return (...args) => {
    const callback = args.pop();
    try {
      callback(null, operation(...args));
    } catch (error) {
      callback(error.message);
    }
  };
}

/** On a full Android disk, `internal_free` still counts the blocks reserved for the system. */
function describeFreeSpace() {
  if (Platform.OS === 'ios') return { free: fakeDisk.isFull ? 0 : DEFAULT_FREE_BYTES };
  return { internal_free: String(fakeDisk.isFull ? 128_000_000 : DEFAULT_FREE_BYTES) };
}

function requireFreeSpace() {
  if (!fakeDisk.isFull) return;
  const isIos = Platform.OS === 'ios';
  const message = isIos ? 'File could not be written' : 'write failed: ENOSPC (No space left)';
  throw createNativeError('EUNSPECIFIED', message);
}

export const nativeBlobUtil = installNativeModule('ReactNativeBlobUtil', {
  ...EVENT_EMITTER_METHODS,
  ...FETCH_METHODS,
  getConstants: () => ({ DocumentDir: fakeDisk.documentsPath }),
  exists: (path, callback) => callback(fs.existsSync(path), false),
  df: defineCallbackMethod(describeFreeSpace),
  stat: defineCallbackMethod((path) => ({ size: String(fs.statSync(path).size) })),
  unlink: defineCallbackMethod((path) =>
    fs.rmSync(path, { recursive: true, force: Platform.OS === 'ios' }),
  ),
  cp: defineCallbackMethod((uri, targetPath) => {
    requireFreeSpace();
    fs.copyFileSync(decodeURIComponent(uri.replace(CONTENT_URI_PREFIX, '')), targetPath);
  }),
  ls: async (path) => fs.readdirSync(path),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  async mkdir(path) {
    if (fs.existsSync(path)) throw createNativeError('EEXIST');
    fs.mkdirSync(path, { recursive: true });
  },
  async writeFile(path, encoding, data) {
    requireFreeSpace();
    fs.writeFileSync(path, data, encoding);
  },
  excludeFromBackupKey: jest.fn(async () => [null]),
});
