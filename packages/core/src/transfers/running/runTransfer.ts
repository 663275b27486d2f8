import { getErrorCode, getFailureKind, LinnetError, type ErrorCode } from '../../errors';
import { getPartialPath } from '../copies/copyPaths';
import { updateCopy } from '../copies/copyRepository';
import { canRequestFrom, type Transfer, type TransferDependencies } from './Transfer';
import { transferFile } from './transferFile';
import type { TransferProgress } from './transferProgress';

/** One response of the wrong length can be a dropped connection; this many are not. */
const MAX_INCOMPLETE_RESPONSES = 3;

/**
 * Transfers one file when the server's scheduler allows, and waits out transient failures. The copy
 * ends as done or failed, or stays queued with its partial file.
 */
export async function runTransfer(
  dependencies: TransferDependencies,
  progress: TransferProgress,
  transfer: Transfer,
  signal: AbortSignal,
): Promise<void> {
  const { availability, database, servers, services } = dependencies;
  const { copyId, serverId } = transfer;
  const partialPath = getPartialPath(copyId);
  let incompleteCount = 0;
  let attemptErrorCode: ErrorCode | undefined;

  async function runAttempt(attemptSignal: AbortSignal): Promise<void> {
    try {
      await transferFile(dependencies, progress, copyId, attemptSignal);
    } catch (cause) {
      attemptErrorCode = getErrorCode(cause);
      // The received file has the wrong length, or the server's file ends before the partial one.
      const isIncomplete = attemptErrorCode === 'file_io_failed';
      if (isIncomplete) await services.fileStorage.deleteFile(partialPath);
      if (progress.store.getState().has(copyId)) {
        const bytesDone = (await services.fileStorage.getFileSize(partialPath)) ?? 0;
        await updateCopy(database, copyId, { bytesDone });
      }
      if (!isIncomplete || ++incompleteCount === MAX_INCOMPLETE_RESPONSES) throw cause;
      throw new LinnetError('transfer_interrupted', `copy ${copyId} is incomplete`, { cause });
    } finally {
      progress.releaseSpace(copyId);
    }
  }

  try {
    await servers.runRequest(serverId, { priority: () => transfer.priority, signal }, runAttempt);
  } catch (error) {
    if (signal.aborted || !canRequestFrom(serverId, availability.getState())) return;
    const code = getErrorCode(error);
    // Only a media proxy that does not start ends a request transiently.
    if (getFailureKind(code) === 'transient') throw error;
    // A busy server says nothing about the file, so the next attempt continues the partial one.
    if (attemptErrorCode === 'server_busy')
      return updateCopy(database, copyId, { state: 'failed', error: code });
    await services.fileStorage.deleteFile(partialPath);
    await updateCopy(database, copyId, { state: 'failed', error: code, bytesDone: 0 });
  }
}
