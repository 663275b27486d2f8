import type { CoreContext } from '../context';
import { getErrorCode, LinnetError, throwIfAborted, waitUnlessAborted } from '../errors';
import type { DownloadResponse } from '../platform';
import { HTTP_OK, type ServerService } from '../sources';
import { getExtension } from '../text';
import type { Download } from './Download';
import { getLocalCopyPath, getPartialPath } from './downloadPaths';
import { completeDownload, selectDownloadSource, updateDownload } from './downloadStateRepository';
import { planTransfer, type RemoteFile, type TransferPlan } from './planTransfer';

export interface TransferDependencies extends CoreContext {
  servers: ServerService;
}

interface TransferControl {
  signal: AbortSignal;
  /** Rejects with `storage_full` when the remaining bytes do not fit. */
  reserveSpace: (bytesDone: number, bytesTotal: number) => Promise<void>;
  onProgress: (bytesDone: number) => void;
}

/** Appends the planned bytes to the partial file, through the media proxy. */
async function receiveBytes(
  { services }: CoreContext,
  file: RemoteFile,
  partialPath: string,
  plan: TransferPlan,
  control: TransferControl,
): Promise<void> {
  const { fileDownloader, fileStorage, mediaProxy } = services;
  const sourceUrl = await mediaProxy.registerSource({ ...file, decoding: null });

  async function assertPlannedStatus({ status }: DownloadResponse): Promise<void> {
    if (status === plan.expectedStatus) return;
    // The file changed after the plan was made, so a whole new file was appended to the old part.
    if (status === HTTP_OK) await fileStorage.deleteFile(partialPath);
    throw new LinnetError(
      'transfer_interrupted',
      `status is ${status}, expected ${plan.expectedStatus}`,
    );
  }

  try {
    await assertPlannedStatus(
      await fileDownloader.downloadFile({
        url: sourceUrl,
        headers: plan.headers,
        path: partialPath,
        signal: control.signal,
        onProgress: (receivedBytes) => control.onProgress(plan.startOffset + receivedBytes),
      }),
    );
  } catch (error) {
    const failure =
      getErrorCode(error) === 'transfer_interrupted'
        ? await mediaProxy.getSourceFailure(sourceUrl)
        : null;
    if (!failure) throw error;
    throw new LinnetError(failure.code, 'the server transfer failed', {
      fingerprint: failure.fingerprint ?? undefined,
    });
  } finally {
    await mediaProxy.unregisterSource(sourceUrl);
  }
}

/** Downloads the rest of one file, verifies its length, and makes it the track's local copy. */
export async function transferFile(
  dependencies: TransferDependencies,
  download: Download,
  control: TransferControl,
): Promise<void> {
  const { database, services, servers } = dependencies;
  const { fileStorage, mediaProxy } = services;
  const remoteFile = await selectDownloadSource(database, download.id);
  if (!remoteFile) throw new LinnetError('file_not_found', `download ${download.id} has no file`);

  const partialPath = getPartialPath(download.id);
  const getPartialSize = async (): Promise<number> =>
    (await fileStorage.getFileSize(partialPath)) ?? 0;
  await mediaProxy.ensureListening();
  const uri = await waitUnlessAborted(
    servers.getSource(remoteFile.sourceId).getPlaybackUri(remoteFile),
    control.signal,
  );
  const file = { uri, serverId: remoteFile.sourceId, extension: getExtension(remoteFile.path) };
  const partial = { size: await getPartialSize(), validator: download.validator };
  const plan = await waitUnlessAborted(planTransfer(mediaProxy, file, partial), control.signal);
  const bytesTotal = plan.bytesTotal ?? remoteFile.fileSize;

  if (plan.startOffset === 0) await fileStorage.deleteFile(partialPath);
  await updateDownload(database, download.id, {
    bytesDone: plan.startOffset,
    bytesTotal,
    validator: plan.validator,
  });
  await control.reserveSpace(plan.startOffset, bytesTotal);
  await receiveBytes(dependencies, file, partialPath, plan, control);

  const receivedSize = await getPartialSize();
  if (receivedSize !== bytesTotal) {
    await fileStorage.deleteFile(partialPath);
    throw new LinnetError(
      'transfer_interrupted',
      `received ${receivedSize} bytes, expected ${bytesTotal}`,
    );
  }
  throwIfAborted(control.signal);
  const localCopyPath = getLocalCopyPath(download.id, file.extension);
  await fileStorage.moveFile(partialPath, localCopyPath);
  await completeDownload(database, download.id, localCopyPath, bytesTotal);
}
