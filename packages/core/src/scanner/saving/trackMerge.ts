import type { SqlStatement } from '../../platform';

/** Every table with a `trackId` that a merge moves. `trackMerge.test.ts` checks this list. */
const MOVED_TABLES = ['trackFiles', 'trackLyrics', 'playlistItems', 'playEvents'];

/** Takes the id of the track that becomes a favorite, then that of the track that may be one. */
export const COPY_FAVORITE =
  'UPDATE tracks SET isFavorite = 1 WHERE id = ? AND (SELECT isFavorite FROM tracks WHERE id = ?)';

/** Gives `keptId` the files, links, favorite and play count of `droppedId`, which is deleted. */
export function buildTrackMerge(droppedId: string, keptId: string): SqlStatement[] {
  const transfers = [
    ...MOVED_TABLES.map((table) => `UPDATE OR IGNORE ${table} SET trackId = ? WHERE trackId = ?`),
    COPY_FAVORITE,
    `INSERT INTO trackStats (trackId, playCount, lastPlayedAt, resumePositionMs)
      SELECT ?, playCount, lastPlayedAt, resumePositionMs FROM trackStats WHERE trackId = ?
      ON CONFLICT (trackId) DO UPDATE SET playCount = playCount + excluded.playCount,
        lastPlayedAt =
          COALESCE(MAX(lastPlayedAt, excluded.lastPlayedAt), lastPlayedAt, excluded.lastPlayedAt),
        resumePositionMs = COALESCE(resumePositionMs, excluded.resumePositionMs)`,
  ];
  return [
    ...transfers.map((sql) => ({ sql, parameters: [keptId, droppedId] })),
    { sql: 'DELETE FROM tracks WHERE id = ?', parameters: [droppedId] },
  ];
}
