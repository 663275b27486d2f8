import type { ItemReference } from '../context';
import { buildPlaceholders } from '../database';
import type { SqlDatabase } from '../platform';
import { processInChunks } from '../scheduling';

/** Below SQLite's limit of 999 parameters. */
const IDS_PER_QUERY = 900;

/** The tracks whose preferred file was imported, which the user can delete. */
export interface ImportedTracks {
  /** Holds each id once. */
  trackIds: string[];
  /** Whether each of them also has a file in a folder or on a server. */
  haveOtherFiles: boolean;
}

export async function hasImportedTracks(database: SqlDatabase): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM tracks INDEXED BY tracksByLocation
     WHERE isInLibrary = 1 AND sourceType = 'imported' LIMIT 1`,
  );
  return rows.length > 0;
}

/** `references` can be the whole library. */
export async function selectImportedTracks(
  database: SqlDatabase,
  references: readonly ItemReference[],
): Promise<ImportedTracks> {
  const trackIds = new Set<string>();
  let haveOtherFiles = true;

  async function addImportedTracks(chunk: ItemReference[]): Promise<void> {
    const itemIds = chunk.map(({ itemId }) => itemId);
    const [row] = await database.query<{ joinedIds: string | null; singleFileCount: number }>(
      `SELECT GROUP_CONCAT(id) AS joinedIds, TOTAL(alternateSourceIds IS NULL) AS singleFileCount
       FROM tracks WHERE id IN (${buildPlaceholders(itemIds)}) AND sourceType = 'imported'`,
      itemIds,
    );
    for (const trackId of row?.joinedIds?.split(',') ?? []) trackIds.add(trackId);
    haveOtherFiles &&= row?.singleFileCount === 0;
  }

  await processInChunks(references, addImportedTracks, { chunkSize: IDS_PER_QUERY });
  return { trackIds: [...trackIds], haveOtherFiles };
}
