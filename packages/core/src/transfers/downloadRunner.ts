import { getErrorCode, LinnetError, type ErrorCode } from '../errors';
import type { ProxyFailureCode } from '../platform';
import type { ListedDownload } from './Download';
import { getPartialPath } from './downloadPaths';
import type { DownloadProgress } from './downloadProgress';
import { updateDownload } from './downloadStateRepository';
import { transferFile, type TransferDependencies } from './transferFile';

const MAX_ATTEMPTS_WITHOUT_PROGRESS = 3;

/** Failures that change the server's status. The download waits until the server is usable. */
const SERVER_FAILURE_CODES: ProxyFailureCode[] = [
  'server_unreachable',
  'auth_failed',
  'certificate_changed',
  'certificate_untrusted',
];
const RETRYABLE_CODES: ErrorCode[] = [
  ...SERVER_FAILURE_CODES,
  'offline',
  'premium_required',
  'proxy_unavailable',
  'transfer_interrupted',
];

/** Makes one attempt, and saves the download as done, queued or failed. Aborting queues it. */
type RunDownload = (download: ListedDownload, signal: AbortSignal) => Promise<void>;

export function createDownloadRunner(
  dependencies: TransferDependencies,
  progress: DownloadProgress,
  mustWait: (download: ListedDownload) => boolean,
): RunDownload {
  const { database, services, servers } = dependencies;
  const attemptsById = new Map<string, { maxBytesDone: number; attemptCount: number }>();

  async function reportServerFailure({ sourceId }: ListedDownload, error: unknown): Promise<void> {
    if (!(error instanceof LinnetError) || sourceId === null) return;
    const code = SERVER_FAILURE_CODES.find((serverCode) => serverCode === error.code);
    if (code)
      await servers.reportFailure(sourceId, {
        code,
        fingerprint: error.details.fingerprint ?? null,
      });
  }

  /** Returns the number of consecutive attempts that got no further than an earlier one. */
  function countAttempt(downloadId: string, bytesDone: number): number {
    const previous = attemptsById.get(downloadId) ?? { maxBytesDone: 0, attemptCount: 0 };
    const attemptCount = bytesDone > previous.maxBytesDone ? 0 : previous.attemptCount + 1;
    attemptsById.set(downloadId, {
      maxBytesDone: Math.max(bytesDone, previous.maxBytesDone),
      attemptCount,
    });
    return attemptCount;
  }

  async function saveFailure(
    download: ListedDownload,
    code: ErrorCode,
    wasAborted: boolean,
  ): Promise<void> {
    const partialPath = getPartialPath(download.id);
    const bytesDone = (await services.fileStorage.getFileSize(partialPath)) ?? 0;
    const shouldQueue =
      wasAborted ||
      (RETRYABLE_CODES.includes(code) &&
        (mustWait(download) ||
          countAttempt(download.id, bytesDone) < MAX_ATTEMPTS_WITHOUT_PROGRESS));
    if (shouldQueue) {
      await updateDownload(database, download.id, { state: 'queued', bytesDone });
      return;
    }
    attemptsById.delete(download.id);
    await services.fileStorage.deleteFile(partialPath);
    await updateDownload(database, download.id, { state: 'failed', error: code, bytesDone: 0 });
  }

  return async function runDownload(download, signal) {
    try {
      await transferFile(dependencies, download, {
        signal,
        reserveSpace: (bytesDone, bytesTotal) =>
          progress.reserveSpace(download.id, bytesDone, bytesTotal),
        onProgress: (bytesDone) => progress.setBytesDone(download.id, bytesDone),
      });
      attemptsById.delete(download.id);
    } catch (error) {
      if (!signal.aborted) await reportServerFailure(download, error);
      await saveFailure(download, getErrorCode(error), signal.aborted);
    } finally {
      progress.releaseSpace(download.id);
    }
  };
}
