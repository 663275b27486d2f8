import type { TrackSummary } from '../model/Track';
import type { SqlDatabase } from '../platform/SqlDatabase';
import { buildPlaceholders, type SqlRow } from './sqlBuilders';

type Location = Pick<TrackSummary, 'sourceType' | 'sourceId' | 'localCopyPath' | 'missing'>;

/**
 * Groups at most 900 `trackIds` by the columns that decide whether a track can play, so that a few
 * rows cross from SQLite instead of one per track. Omits unknown ids.
 */
export async function selectTrackLocationGroups(
  database: SqlDatabase,
  trackIds: readonly string[],
): Promise<{ location: Location; trackIds: string[] }[]> {
  const rows = await database.query<SqlRow<Location> & { joinedIds: string }>(
    `SELECT sourceType, sourceId, missing, MAX(localCopyPath) AS localCopyPath,
       GROUP_CONCAT(id) AS joinedIds
     FROM tracks WHERE id IN (${buildPlaceholders(trackIds)})
     GROUP BY sourceType, sourceId, missing, tracks.localCopyPath IS NULL`,
    trackIds,
  );
  return rows.map(({ joinedIds, ...row }) => ({
    location: { ...row, missing: row.missing === 1 },
    trackIds: joinedIds.split(','),
  }));
}
