import type { CoreContext } from '../../context';
import { buildForEachChunk } from '../../database';
import type { SqlDatabase } from '../../platform';
import { getPartialPath } from './copyPaths';
import { FILE_CONTENT_HASH, updateCopies, type LocalCopy } from './copyRepository';

type StorageContext = Pick<CoreContext, 'services'> & { database: SqlDatabase };

/** Deletes the rows and files of `copies`, none of which may be running. */
export async function deleteCopies(
  { database, services: { fileStorage } }: StorageContext,
  copies: readonly LocalCopy[],
): Promise<void> {
  await database.executeBatch(
    buildForEachChunk(
      copies.map(({ id }) => id),
      (ids) => `DELETE FROM localCopies WHERE id IN (${ids})`,
    ),
  );
  for (const { id, state, path } of copies) {
    if (path !== null) await fileStorage.deleteFile(path);
    if (state === 'queued') await fileStorage.deleteFile(getPartialPath(id));
  }
}

/**
 * Cancels the unfinished ones of `copies`, none of which may be running. A cancelled replacement of
 * an outdated copy is done again, because that copy remains.
 */
export async function cancelCopies(
  { database, services: { fileStorage } }: StorageContext,
  copies: readonly LocalCopy[],
): Promise<void> {
  const unfinishedCopies = copies.filter(({ state }) => state !== 'done');
  await updateCopies(
    database,
    unfinishedCopies,
    `validator = NULL, error = NULL, contentHash = ${FILE_CONTENT_HASH},
    bytesDone = CASE WHEN path IS NULL THEN 0 ELSE bytesTotal END,
    isRequested = isRequested AND path IS NOT NULL,
    state = CASE WHEN path IS NULL THEN 'cancelled' ELSE 'done' END`,
  );
  for (const { id } of unfinishedCopies) await fileStorage.deleteFile(getPartialPath(id));
}
