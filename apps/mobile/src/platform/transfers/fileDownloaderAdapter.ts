import { getErrorCode, LinnetError, throwIfAborted } from '@linnet/core/errors';
import type {
  DownloadRequest,
  DownloadResponse,
  FileDownloader,
  FileStorage,
} from '@linnet/core/platform';
import { createTemporaryPath } from '../files/createTemporaryPath';
import { createParentDirectory } from '../files/storagePaths';
import { startFileTransfer } from './fileTransfer';

/** Longer than the media proxy's own timeout, so that the proxy can record the cause first. */
export const INACTIVITY_TIMEOUT_MS = 45_000;
const WRITE_TEST_BYTES = 64 * 1024;

async function appendResponse(request: DownloadRequest): Promise<DownloadResponse> {
  await createParentDirectory(request.path);
  throwIfAborted(request.signal);

  const { completion, abortTransfer } = startFileTransfer({
    ...request,
    onProgress(receivedBytes) {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
      request.onProgress(receivedBytes);
    },
  });
  // blob-util sets no read timeout for a download on Android.
  let inactivityTimer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortTransfer);
  try {
    return await completion;
  } finally {
    clearTimeout(inactivityTimer);
    request.signal.removeEventListener('abort', abortTransfer);
  }
}

export function createFileDownloaderAdapter(fileStorage: FileStorage): FileDownloader {
  /** Android reports a failed write and a lost connection with the same message. */
  async function isStorageFull(): Promise<boolean> {
    const path = createTemporaryPath('write-test');
    try {
      await fileStorage.writeFile(path, new Uint8Array(WRITE_TEST_BYTES));
      await fileStorage.deleteFile(path);
      return false;
    } catch (error) {
      return getErrorCode(error) === 'storage_full';
    }
  }

  return {
    async downloadFile(request) {
      try {
        return await appendResponse(request);
      } catch (cause) {
        throwIfAborted(request.signal);
        const code = (await isStorageFull()) ? 'storage_full' : 'transfer_interrupted';
        throw new LinnetError(code, `the transfer to ${request.path} failed`, { cause });
      }
    },
  };
}
