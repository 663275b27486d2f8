import type { KeyValueStore } from '@linnet/core/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';

export function createKeyValueStoreAdapter(): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
