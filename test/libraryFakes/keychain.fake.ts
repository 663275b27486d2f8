import { createNativeError, installNativeModule } from './nativeBridge';

export const keychainItemsByService = new Map();

afterEach(() => keychainItemsByService.clear());

installNativeModule('RNKeychainManager', {
  getConstants: () => ({}),
  async setGenericPasswordForOptions({ service, accessible }, username, password) {
    // Android's rule.
    if (!username || !password) throw createNativeError('E_INVALID_PARAMETERS');
    keychainItemsByService.set(service, { username, password, accessible });
  },
  getGenericPasswordForOptions: async ({ service }) => keychainItemsByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => keychainItemsByService.delete(service),
});
