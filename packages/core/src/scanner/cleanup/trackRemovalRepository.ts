import { buildPlaceholders, splitIntoChunks } from '../../database';
import { buildItemDeletion } from '../../items';
import { buildSubtreeCondition } from '../../library';
import type { SqlDatabase } from '../../platform';

interface RemovalCandidate {
  id: string;
  /** True for a favorite, a playlist item, or a track with a downloaded copy. */
  isProtected: boolean;
}

export const IS_PROTECTED = `(tracks.isFavorite = 1 OR tracks.localCopyPath IS NOT NULL
  OR EXISTS (SELECT 1 FROM playlistItems WHERE itemId = tracks.id))`;

/** Returns the source's tracks in `directoryPath` and its descendants. */
export async function selectRemovalCandidates(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<RemovalCandidate[]> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  const rows = await database.query<{ id: string; isProtected: number }>(
    `SELECT id, ${IS_PROTECTED} AS isProtected FROM tracks WHERE ${sql}`,
    parameters,
  );
  return rows.map((row) => ({ id: row.id, isProtected: row.isProtected === 1 }));
}

/** Also clears `albumId` on the rest of each album, whose artist or artwork can change. */
export async function deleteTrackRows(
  database: SqlDatabase,
  trackIds: readonly string[],
): Promise<void> {
  await database.executeBatch([
    ...splitIntoChunks(trackIds).map((ids) => ({
      sql: `UPDATE tracks SET albumId = NULL
            WHERE albumId IN (SELECT albumId FROM tracks WHERE id IN (${buildPlaceholders(ids)}))`,
      parameters: ids,
    })),
    ...buildItemDeletion('track', trackIds),
  ]);
}

/** Returns the `FileStorage` paths of all imported files and covers that a track refers to. */
export async function selectReferencedPaths(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    `SELECT documentId AS path FROM tracks WHERE sourceId IS NULL
     UNION SELECT artworkPath FROM tracks WHERE artworkPath IS NOT NULL`,
  );
  return rows.map((row) => row.path);
}
