import type { KeyValueStore, SecretStore } from '@linnet/core/platform';

interface MemoryStore {
  values: Map<string, string>;
}

export function createMemoryKeyValueStore(): KeyValueStore & MemoryStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
  };
}

export function createMemorySecretStore(): SecretStore & MemoryStore {
  const { values, getItem, setItem } = createMemoryKeyValueStore();
  return {
    values,
    getSecret: getItem,
    setSecret: setItem,
    deleteSecret(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
