import type { SqlDatabase } from '../platform/SqlDatabase';
import { LINK_TABLES } from './itemRepository';
import { buildUpdate } from './sqlBuilders';

export interface MergeCandidate {
  missingId: string;
  survivorId: string;
}

export interface TrackMerge {
  keptId: string;
  droppedId: string;
}

interface MergeRow {
  id: string;
  addedAt: string;
  isFavorite: number;
  isInLibrary: number;
}

const DURATION_TOLERANCE_MS = 1000;

/** Returns each missing track that has exactly one surviving match in any source. */
export function selectMergeCandidates(database: SqlDatabase): Promise<MergeCandidate[]> {
  return database.query<MergeCandidate>(
    `SELECT missingTrack.id AS missingId, MIN(survivor.id) AS survivorId
     FROM tracks AS missingTrack INDEXED BY missingTracks
     CROSS JOIN tracks AS survivor
     WHERE missingTrack.missing = 1 AND survivor.missing != 1
       AND (survivor.contentHash = missingTrack.contentHash OR survivor.tagKey = missingTrack.tagKey)
       AND ABS(survivor.durationMs - missingTrack.durationMs) <= ${DURATION_TOLERANCE_MS}
     GROUP BY missingTrack.id HAVING COUNT(*) = 1`,
  );
}

/** Keeps the survivor's row under the older of the two ids, with the links of both. */
export async function mergeTracks(
  database: SqlDatabase,
  { missingId, survivorId }: MergeCandidate,
): Promise<TrackMerge> {
  const [older, newer] = await database.query<MergeRow>(
    'SELECT id, addedAt, isFavorite, isInLibrary FROM tracks WHERE id IN (?, ?) ORDER BY addedAt, rowid',
    [missingId, survivorId],
  );
  if (!older || !newer)
    throw new Error(`missingId ${missingId} or survivorId ${survivorId} does not exist`);

  await database.executeBatch([
    ...LINK_TABLES.map((table) => ({
      sql: `UPDATE ${table} SET itemId = ? WHERE itemId = ?`,
      parameters: [older.id, newer.id],
    })),
    { sql: 'DELETE FROM tracks WHERE id = ?', parameters: [missingId] },
    buildUpdate('tracks', survivorId, {
      id: older.id,
      addedAt: older.addedAt,
      isFavorite: Math.max(older.isFavorite, newer.isFavorite),
      isInLibrary: Math.max(older.isInLibrary, newer.isInLibrary),
      albumId: null,
    }),
  ]);
  return { keptId: older.id, droppedId: newer.id };
}
