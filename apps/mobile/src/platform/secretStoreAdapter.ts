import type { SecretStore } from '@linnet/core/platform';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'linnet';

/** Secrets are stored as JSON strings, because Android rejects an empty password. */
export function createSecretStoreAdapter(): SecretStore {
  return {
    async getSecret(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? (JSON.parse(credentials.password) as string) : null;
    },
    async setSecret(key, secret) {
      await setGenericPassword(ACCOUNT_NAME, JSON.stringify(secret), {
        service: key,
        // Streaming needs the password while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteSecret(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
