import type { DownloadResponse } from '@linnet/core/platform';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { getAbsolutePath } from '../files/storagePaths';

const PROGRESS_INTERVAL_MS = 200;

/** On iOS, a completed request has only `status` if its state event has not been delivered. */
interface ResponseInfo {
  taskId?: string;
  status: number;
  headers?: Record<string, string>;
  /** Every requested URL, starting with the first. */
  redirects?: string[];
}

/** The published types omit both members. */
interface BlobTask extends StatefulPromise<FetchBlobResponse> {
  taskId: string;
  stateChange: (listener: (info: ResponseInfo) => void) => void;
}

export interface TransferResponse extends DownloadResponse {
  finalUrl: string;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileStorage` path, to which the body is appended. */
  path: string;
  onHeaders?: (response: TransferResponse) => void;
  /** `receivedBytes` stays 0 until the end for a response without a Content-Length. */
  onProgress: (receivedBytes: number) => void;
}

interface FileTransfer {
  completion: Promise<TransferResponse>;
  /** Closes the connection and rejects `completion`. Does nothing after the transfer has ended. */
  abortTransfer: () => void;
}

/** Sends a GET through blob-util, which writes the body to a file without passing it to JavaScript. */
export function startFileTransfer(request: TransferRequest): FileTransfer {
  function convertResponse({ status, headers = {}, redirects }: ResponseInfo): TransferResponse {
    const entries = Object.entries(headers).map(
      ([name, value]) => [name.toLowerCase(), value] as const,
    );
    return {
      status,
      headers: Object.fromEntries(entries),
      finalUrl: redirects?.at(-1) ?? request.url,
    };
  }

  const client = BlobUtil.config({ path: getAbsolutePath(request.path), overwrite: false });
  const task = client.fetch('GET', request.url, request.headers) as BlobTask;
  void task.progress({ interval: PROGRESS_INTERVAL_MS }, (bytes) => request.onProgress(bytes));
  task.stateChange((info) => {
    // The listener also receives the events of every other task.
    if (info.taskId === task.taskId) request.onHeaders?.(convertResponse(info));
  });

  return {
    completion: task.then((response) => convertResponse(response.info())),
    abortTransfer: () => void task.cancel(),
  };
}
