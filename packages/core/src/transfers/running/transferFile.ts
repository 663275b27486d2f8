import { getErrorCode, LinnetError, waitUnlessAborted } from '../../errors';
import type { DownloadRequest, PlatformServices } from '../../platform';
import { createProxyError, createServerClient, HTTP_OK, HTTP_PARTIAL_CONTENT } from '../../sources';
import { getExtension } from '../../text';
import { getLocalCopyPath, getPartialPath } from '../copies/copyPaths';
import { completeCopy, selectCopySource, updateCopy } from '../copies/copyRepository';
import { planTransfer, type TransferPlan } from './planTransfer';
import type { TransferDependencies } from './Transfer';
import type { TransferProgress } from './transferProgress';

interface RemoteFile {
  uri: string;
  serverId: string;
  extension: string;
}

/** Appends the planned bytes to the partial file, through the media proxy. */
async function receiveBytes(
  { fileDownloader, fileStorage, mediaProxy }: PlatformServices,
  file: RemoteFile,
  { startOffset, validator }: TransferPlan,
  request: Pick<DownloadRequest, 'path' | 'signal' | 'onProgress'>,
): Promise<void> {
  const isResumed = startOffset > 0 && validator !== null;
  const expectedStatus = isResumed ? HTTP_PARTIAL_CONTENT : HTTP_OK;
  const url = await mediaProxy.registerSource({ ...file, decoding: null });
  try {
    const { status } = await fileDownloader.downloadFile({
      ...request,
      url,
      headers: isResumed ? { Range: `bytes=${startOffset}-`, 'If-Range': validator } : {},
    });
    if (status === expectedStatus) return;
    // The file changed after the plan was made, so a whole new file was appended to the old part.
    if (status === HTTP_OK) await fileStorage.deleteFile(request.path);
    throw new LinnetError(
      'transfer_interrupted',
      `status is ${status}, expected ${expectedStatus}`,
    );
  } catch (error) {
    const failure =
      getErrorCode(error) === 'transfer_interrupted' && (await mediaProxy.getSourceFailure(url));
    throw failure ? createProxyError(failure, error) : error;
  } finally {
    await mediaProxy.unregisterSource(url);
  }
}

/** Makes one attempt to receive the rest of a file, verify its length and complete its copy. */
export async function transferFile(
  { database, services, servers }: TransferDependencies,
  progress: TransferProgress,
  copyId: string,
  signal: AbortSignal,
): Promise<void> {
  const { fileStorage, mediaProxy } = services;
  const source = await selectCopySource(database, copyId);
  // The copy was completed or deleted after it had been selected.
  if (!source) return;

  const partialPath = getPartialPath(copyId);
  await mediaProxy.ensureListening();
  const uri = await waitUnlessAborted(
    servers.getSource(source.sourceId).getPlaybackUri(source),
    signal,
  );
  const file = { uri, serverId: source.sourceId, extension: getExtension(source.path) };
  const client = createServerClient(mediaProxy, source.sourceId, signal);
  const partial = { path: partialPath, validator: source.validator };
  const plan = await planTransfer({ client, fileStorage }, uri, partial);
  const { startOffset, validator } = plan;
  const bytesTotal = plan.bytesTotal ?? source.fileSize;

  if (startOffset === 0) await fileStorage.deleteFile(partialPath);
  await progress.reserveSpace(copyId, { bytesDone: startOffset, bytesTotal });
  await updateCopy(database, copyId, { bytesDone: startOffset, bytesTotal, validator });
  if (startOffset < bytesTotal) {
    await servers.waitBetweenRequests(source.sourceId, signal);
    await receiveBytes(services, file, plan, {
      path: partialPath,
      signal,
      onProgress: (receivedBytes) => progress.setBytesDone(copyId, startOffset + receivedBytes),
    });
  }

  const receivedSize = (await fileStorage.getFileSize(partialPath)) ?? 0;
  if (receivedSize !== bytesTotal) {
    throw new LinnetError(
      'file_io_failed',
      `received ${receivedSize} bytes, expected ${bytesTotal}`,
    );
  }
  const copyPath = getLocalCopyPath(copyId, file.extension);
  await fileStorage.moveFile(partialPath, copyPath);
  await completeCopy(database, copyId, copyPath, bytesTotal);
}
