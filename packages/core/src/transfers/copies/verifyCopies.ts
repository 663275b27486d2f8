import type { CoreContext } from '../../context';
import { DOWNLOADS_DIRECTORY } from '../../platform';
import { getCopyId } from './copyPaths';
import { selectCopies, updateCopies, type LocalCopy } from './copyRepository';

/**
 * Deletes the files that no copy owns, and records the copies whose file is gone, as after
 * restoring a backup. It writes nothing when both agree, and transfers may be running.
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

  const lostCopies: LocalCopy[] = [];
  // A transfer can have completed since the listing.
  for (const [path, copy] of unlistedCopies) {
    if ((await services.fileStorage.getFileSize(path)) === null) lostCopies.push(copy);
  }
  await updateCopies(
    database,
    lostCopies,
    "state = 'failed', error = 'local_copy_missing', path = NULL, bytesDone = 0",
  );
}
