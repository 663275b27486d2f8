import { DOWNLOADS_DIRECTORY } from '@linnet/core/platform';
import { getParentPath, isPathWithin } from '@linnet/core/text';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getErrorField } from '../nativeErrors';

export const FILE_URI_PREFIX = 'file://';

/** The root is `Documents` on iOS and `filesDir` on Android. Neither OS purges it. */
export function getAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

export function getFileUri(path: string): string {
  return FILE_URI_PREFIX + getAbsolutePath(path).split('/').map(encodeURIComponent).join('/');
}

export async function createParentDirectory(path: string): Promise<void> {
  await BlobUtil.fs.mkdir(getAbsolutePath(getParentPath(path))).catch((error: unknown) => {
    if (getErrorField(error, 'code') !== 'EEXIST') throw error;
  });
  // Android declares the same exclusion in its backup rules.
  if (Platform.OS === 'ios' && isPathWithin(path, DOWNLOADS_DIRECTORY)) {
    await BlobUtil.ios.excludeFromBackupKey(getAbsolutePath(DOWNLOADS_DIRECTORY));
  }
}
