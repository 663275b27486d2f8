import '../../../../test/libraryFakes/asyncStorage.fake';
import { keychainItemsByService } from '../../../../test/libraryFakes/keychain.fake';

import { createKeyValueStoreAdapter } from './keyValueStoreAdapter';
import { createSecretStoreAdapter } from './secretStoreAdapter';

describe('createKeyValueStoreAdapter', () => {
  const store = createKeyValueStoreAdapter();

  it('returns a stored value', async () => {
    await store.setItem('settings', '{}');

    expect(await store.getItem('settings')).toBe('{}');
  });

  it('returns null for an unknown key', async () => {
    expect(await store.getItem('settings')).toBeNull();
  });
});

describe('createSecretStoreAdapter', () => {
  const store = createSecretStoreAdapter();

  it.each(['', 'pä"ss 密码'])('returns the stored secret %j', async (secret) => {
    await store.setSecret('nas', secret);

    expect(await store.getSecret('nas')).toBe(secret);
  });

  it('keeps one secret per key', async () => {
    await store.setSecret('nas', 'first');
    await store.setSecret('cloud', 'second');

    expect(await store.getSecret('nas')).toBe('first');
  });

  it('returns null for a deleted secret', async () => {
    await store.setSecret('nas', 'first');

    await store.deleteSecret('nas');

    expect(await store.getSecret('nas')).toBeNull();
  });

  it('stores a secret that is readable on this device while the screen is locked', async () => {
    await store.setSecret('nas', 'first');

    expect(keychainItemsByService.get('nas').accessible).toBe(
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
  });
});
