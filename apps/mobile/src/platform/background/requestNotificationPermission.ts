import type { KeyValueStore } from '@linnet/core/platform';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

const STORAGE_KEY = 'notificationPermissionRequested';
/** Android 13. Earlier versions need no permission. */
const MIN_API_LEVEL = 33;

/** Asks once per installation. After a refusal, the service runs without a visible notification. */
export async function requestNotificationPermission(keyValueStore: KeyValueStore): Promise<void> {
  if (Number(Platform.Version) < MIN_API_LEVEL || AppState.currentState !== 'active') return;
  if ((await keyValueStore.getItem(STORAGE_KEY)) !== null) return;
  await keyValueStore.setItem(STORAGE_KEY, 'true');
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}
