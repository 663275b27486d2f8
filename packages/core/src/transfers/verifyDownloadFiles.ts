import type { CoreContext } from '../context';
import { DOWNLOADS_DIRECTORY } from '../platform';
import { selectDownloadFiles } from './downloadListRepository';
import { getPartialPath } from './downloadPaths';

/**
 * Deletes the files that no download owns, and resolves with the ids of the downloads whose local
 * copy is gone, as after restoring a backup. No transfer may be running.
 */
export async function verifyDownloadFiles({
  database,
  services: { fileStorage },
}: CoreContext): Promise<string[]> {
  const downloads = await selectDownloadFiles(database, 'all');
  const files = await fileStorage.listFiles(DOWNLOADS_DIRECTORY);
  const storedPaths = new Set(files.map(({ name }) => `${DOWNLOADS_DIRECTORY}/${name}`));
  const activeDownloads = downloads.filter(
    ({ state }) => state === 'queued' || state === 'running',
  );
  const ownedPaths = new Set([
    ...downloads.map((download) => download.localCopyPath),
    ...activeDownloads.map((download) => getPartialPath(download.id)),
  ]);

  for (const path of storedPaths) {
    if (!ownedPaths.has(path)) await fileStorage.deleteFile(path);
  }
  return downloads
    .filter(({ localCopyPath }) => localCopyPath !== null && !storedPaths.has(localCopyPath))
    .map(({ id }) => id);
}
