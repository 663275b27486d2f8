import { queryByValues } from '../../database';
import type { FileStorage, SqlDatabase } from '../../platform';
import { forEachInChunks, processInChunks } from '../../scheduling';
import { getStoragePath, IMPORTED_SOURCE_ID, type SourceLocation } from '../../sources';
import { getStoredSheetPath } from './storedSheets';

interface ImportedFile extends SourceLocation {
  fileId: number;
  trackCount: number;
}

/** Resolves with one row per track, so an image can appear several times. */
function selectImportedFiles(database: SqlDatabase, trackIds: string[]): Promise<ImportedFile[]> {
  return queryByValues<ImportedFile>(
    database,
    trackIds,
    (ids) => `SELECT fileId, path, documentId,
        (SELECT COUNT(*) FROM trackFiles WHERE fileId = files.id) AS trackCount
      FROM trackFiles CROSS JOIN files ON files.id = fileId
      WHERE trackId IN (${ids}) AND sourceId = '${IMPORTED_SOURCE_ID}'`,
  );
}

/**
 * Deletes from app storage each imported file that holds no track outside `trackIds`. It precedes
 * the deletion of the rows, because a stored file without a row would be imported again.
 */
export async function deleteImportedFiles(
  database: SqlDatabase,
  fileStorage: FileStorage,
  trackIds: readonly string[],
): Promise<void> {
  const distinctIds = new Set<string>();
  await forEachInChunks(trackIds, (trackId) => distinctIds.add(trackId));
  const remainingCountsByFileId = new Map<number, number>();

  await processInChunks(distinctIds, async (chunk) => {
    for (const file of await selectImportedFiles(database, chunk)) {
      const remainingCount = (remainingCountsByFileId.get(file.fileId) ?? file.trackCount) - 1;
      if (remainingCount > 0) {
        remainingCountsByFileId.set(file.fileId, remainingCount);
        continue;
      }
      await fileStorage.deleteFile(getStoragePath(file));
      await fileStorage.deleteFile(getStoredSheetPath(file));
    }
  });
}
