import { fromBase64 } from '@exodus/bytes/base64.js';
import type { DirectoryAccess } from '@linnet/core/platform';
import NativeDirectoryAccess from '@linnet/platform-modules/NativeDirectoryAccess';
import { createErrorConverter } from '../nativeErrors';

export const throwAccessError = createErrorConverter(
  ['folder_access_revoked', 'file_not_found'],
  'file_io_failed',
);

export function createDirectoryAccessAdapter(): DirectoryAccess {
  return {
    openDirectory: (bookmark) =>
      NativeDirectoryAccess.openDirectory(bookmark).catch(throwAccessError),
    listDirectory: (bookmark, documentId) =>
      NativeDirectoryAccess.listDirectory(bookmark, documentId).catch(throwAccessError),
    readRange: (bookmark, documentId, start, end) =>
      NativeDirectoryAccess.readDocumentRange(bookmark, documentId, start, end - start)
        .then((base64) => fromBase64(base64))
        .catch(throwAccessError),
    getPlaybackUri: (bookmark, documentId) =>
      NativeDirectoryAccess.getDocumentUri(bookmark, documentId).catch(throwAccessError),
  };
}
