import { appendFile, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { LinnetError, throwIfAborted } from '@linnet/core/errors';
import type { DownloadRequest, DownloadResponse, FileDownloader } from '@linnet/core/platform';
import { runFileOperation } from './fileOperations';

export function createNodeFileDownloader(rootDirectory: string): FileDownloader {
  async function appendResponse({
    url,
    headers,
    path,
    signal,
    onProgress,
  }: DownloadRequest): Promise<DownloadResponse> {
    const absolutePath = join(rootDirectory, path);
    await mkdir(dirname(absolutePath), { recursive: true });
    const response = await fetch(url, { headers, signal });
    let receivedBytes = 0;
    for await (const chunk of response.body ?? []) {
      await runFileOperation(() => appendFile(absolutePath, chunk));
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
    }
    return { status: response.status, headers: Object.fromEntries(response.headers) };
  }

  return {
    async downloadFile(request) {
      try {
        return await appendResponse(request);
      } catch (cause) {
        throwIfAborted(request.signal);
        if (cause instanceof LinnetError) throw cause;
        throw new LinnetError('transfer_interrupted', `the transfer to ${request.path} failed`, {
          cause,
        });
      }
    },
  };
}
