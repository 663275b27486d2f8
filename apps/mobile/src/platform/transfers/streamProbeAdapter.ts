import { LinnetError } from '@linnet/core/errors';
import type { FileStorage, StreamProbe } from '@linnet/core/platform';
import { createTemporaryPath } from '../files/createTemporaryPath';
import { startFileTransfer, type TransferResponse } from './fileTransfer';

type ProbeOptions = Parameters<StreamProbe['requestStream']>[1];

/**
 * The body goes through a file, because React Native's `fetch` and `XMLHttpRequest` deliver binary
 * data only when the response ends.
 */
export function createStreamProbeAdapter(fileStorage: FileStorage): StreamProbe {
  /** Resolves once the file at `path` holds `maxBodyBytes` or the whole body. */
  function receiveResponse(
    url: string,
    path: string,
    { headers = {}, maxBodyBytes, timeoutMs }: ProbeOptions,
  ): Promise<TransferResponse> {
    let response: TransferResponse | null = null;
    let hasReachedLimit = false;

    async function abortAtLimit(): Promise<void> {
      // A live stream has no Content-Length, so its progress events carry no byte count.
      if (((await fileStorage.getFileSize(path)) ?? 0) < maxBodyBytes) return;
      hasReachedLimit = true;
      abortTransfer();
    }

    const { completion, abortTransfer } = startFileTransfer({
      url,
      path,
      headers,
      onHeaders(receivedResponse) {
        response = receivedResponse;
        abortAtLimit().catch(abortTransfer);
      },
      onProgress() {
        abortAtLimit().catch(abortTransfer);
      },
    });
    const timer = setTimeout(abortTransfer, timeoutMs);

    return completion
      .catch((error: unknown) => {
        if (hasReachedLimit && response) return response;
        throw error;
      })
      .finally(() => clearTimeout(timer));
  }

  async function readBody(path: string, maxBodyBytes: number): Promise<Uint8Array> {
    return maxBodyBytes === 0 ? new Uint8Array() : fileStorage.readRange(path, 0, maxBodyBytes);
  }

  return {
    async requestStream(url, options) {
      const path = createTemporaryPath('probe');
      try {
        const { status, headers, finalUrl } = await receiveResponse(url, path, options);
        const body = await readBody(path, options.maxBodyBytes);
        return { status, contentType: headers['content-type'] ?? null, finalUrl, body };
      } catch (cause) {
        throw new LinnetError('station_unreachable', 'the stream request failed', { cause });
      } finally {
        await fileStorage.deleteFile(path);
      }
    },
  };
}
