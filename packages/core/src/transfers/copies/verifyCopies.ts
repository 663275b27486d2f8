import type { CoreContext } from '../../context';
import { DOWNLOADS_DIRECTORY } from '../../platform';
import { getCopyId } from './copyPaths';
import { IS_KEPT, selectCopies, updateCopies, type LocalCopy } from './copyRepository';

/**
 * Deletes the files that no copy owns. A copy whose file is gone, as on a restored phone, is queued
 * again if a rule keeps it, and fails otherwise. Transfers may be running.
 */
export async function verifyCopies(context: CoreContext): Promise<void> {
  const { database, services } = context;
  // The files are listed first, so that each has its row by the time that the rows are read.
  const files = await services.fileStorage.listFiles(DOWNLOADS_DIRECTORY);
  const copies = await selectCopies(database, { sql: '1' });
  const queuedIds = new Set(copies.filter(({ state }) => state === 'queued').map(({ id }) => id));
  const unlistedCopies = new Map(
    copies.flatMap((copy) => (copy.path === null ? [] : [[copy.path, copy] as const])),
  );

  for (const { name } of files) {
    const path = `${DOWNLOADS_DIRECTORY}/${name}`;
    const isOwned = unlistedCopies.delete(path) || queuedIds.has(getCopyId(name));
    if (!isOwned) await services.fileStorage.deleteFile(path);
  }

  const missingCopies: LocalCopy[] = [];
  // A transfer can have completed since the listing.
  for (const [path, copy] of unlistedCopies) {
    if ((await services.fileStorage.getFileSize(path)) === null) missingCopies.push(copy);
  }
  await updateCopies(
    database,
    missingCopies,
    `path = NULL, bytesDone = 0, isCellularAllowed = 0,
    state = CASE WHEN ${IS_KEPT} THEN 'queued' ELSE 'failed' END,
    error = CASE WHEN NOT ${IS_KEPT} THEN 'local_copy_missing' END`,
  );
}
