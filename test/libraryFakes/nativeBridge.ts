// Each fake replaces only a library's native module, so its installed JavaScript runs in the test.
// Import a fake before the adapter that uses it.
import { NativeModules, Platform } from 'react-native';

export const OPERATING_SYSTEMS = ['android', 'ios'] as const;

export function installNativeModule<Module>(name: string, nativeModule: Module) {
  NativeModules[name] = nativeModule;
  return nativeModule;
}

export function setOperatingSystem(operatingSystem: 'android' | 'ios') {
  Platform.OS = operatingSystem;
  Platform.select = (options) => options[operatingSystem] ?? options.native ?? options.default;
}

export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

/** `NativeEventEmitter` requires these methods. */
export const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };
