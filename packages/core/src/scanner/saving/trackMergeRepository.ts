import { buildUpdate } from '../../database';
import { LINK_TABLES } from '../../items';
import type { SqlDatabase } from '../../platform';

interface MergeCandidate {
  missingId: string;
  survivorId: string;
}

interface TrackMerge {
  keptId: string;
  droppedId: string;
}

interface MergeRow {
  id: string;
  addedAt: string;
  isFavorite: number;
  isInLibrary: number;
  localCopyPath: string | null;
}

const DURATION_TOLERANCE_MS = 1000;

/**
 * Returns each track that is absent from its source and has exactly one surviving match in any
 * source. A downloaded track matches only the same file on a server, which can take over its copy.
 * Two recordings can share a hash, so within one source they must also share a title or a time.
 */
export function selectMergeCandidates(database: SqlDatabase): Promise<MergeCandidate[]> {
  return database.query<MergeCandidate>(
    `SELECT missingTrack.id AS missingId, MIN(survivor.id) AS survivorId
     FROM tracks AS missingTrack INDEXED BY absentTracks
     CROSS JOIN tracks AS survivor
     WHERE missingTrack.isAbsentFromSource = 1 AND survivor.isAbsentFromSource != 1
       AND (survivor.contentHash = missingTrack.contentHash OR survivor.tagKey = missingTrack.tagKey)
       AND (survivor.sourceId IS NOT missingTrack.sourceId OR survivor.tagKey = missingTrack.tagKey
         OR survivor.title = missingTrack.title OR survivor.modifiedAt = missingTrack.modifiedAt)
       AND ABS(survivor.durationMs - missingTrack.durationMs) <= ${DURATION_TOLERANCE_MS}
       AND (missingTrack.localCopyPath IS NULL OR (
         survivor.sourceType = 'webdav' AND survivor.contentHash = missingTrack.contentHash
         AND survivor.id NOT IN (SELECT trackId FROM downloads)
       ))
     GROUP BY missingTrack.id HAVING COUNT(*) = 1`,
  );
}

/** Keeps the survivor's row under the older of the two ids, with the links of both. */
export async function mergeTracks(
  database: SqlDatabase,
  { missingId, survivorId }: MergeCandidate,
): Promise<TrackMerge> {
  const [older, newer] = await database.query<MergeRow>(
    `SELECT id, addedAt, isFavorite, isInLibrary, localCopyPath FROM tracks
     WHERE id IN (?, ?) ORDER BY addedAt, rowid`,
    [missingId, survivorId],
  );
  if (!older || !newer)
    throw new Error(`missingId ${missingId} or survivorId ${survivorId} does not exist`);

  await database.executeBatch([
    ...LINK_TABLES.map((table) => ({
      sql: `UPDATE ${table} SET itemId = ? WHERE itemId = ?`,
      parameters: [older.id, newer.id],
    })),
    // A remote survivor takes over the download in any state, unless it has one.
    {
      sql: `UPDATE OR IGNORE downloads SET trackId = ?
            WHERE trackId = ? AND (SELECT sourceType FROM tracks WHERE id = ?) = 'webdav'`,
      parameters: [survivorId, missingId, survivorId],
    },
    { sql: 'DELETE FROM tracks WHERE id = ?', parameters: [missingId] },
    buildUpdate('tracks', survivorId, {
      id: older.id,
      addedAt: older.addedAt,
      isFavorite: Math.max(older.isFavorite, newer.isFavorite),
      isInLibrary: Math.max(older.isInLibrary, newer.isInLibrary),
      localCopyPath: older.localCopyPath ?? newer.localCopyPath,
      albumId: null,
    }),
  ]);
  return { keptId: older.id, droppedId: newer.id };
}
