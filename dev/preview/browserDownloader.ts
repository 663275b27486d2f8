import { throwIfAborted } from '@linnet/core/errors';
import type { FileDownloader, FileStorage } from '@linnet/core/platform';
import { connectToDevice } from './deviceClient';

const PROGRESS_INTERVAL_MS = 250;

/** The preview server performs the transfer, and the growing file gives its progress. */
export function createBrowserDownloader(fileStorage: FileStorage): FileDownloader {
  const host = connectToDevice('host');
  return {
    async downloadFile({ signal, onProgress, ...request }) {
      const getSize = async (): Promise<number> =>
        (await fileStorage.getFileSize(request.path)) ?? 0;
      const initialSize = await getSize();
      throwIfAborted(signal);
      signal.addEventListener('abort', () => void host.abortDownload(request.path));
      const progressTimer = setInterval(
        () => void getSize().then((size) => onProgress(size - initialSize)),
        PROGRESS_INTERVAL_MS,
      );
      try {
        return await host.downloadFile(request);
      } finally {
        clearInterval(progressTimer);
      }
    },
  };
}
