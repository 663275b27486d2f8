import type { ItemCounts } from '../model/ItemCounts';
import type { ItemReference } from '../model/ItemReference';
import type { PageRange } from '../model/ListQuery';
import type { SqlDatabase } from '../platform/SqlDatabase';

export async function countFavorites(database: SqlDatabase): Promise<ItemCounts> {
  const [row] = await database.query<{ trackCount: number; stationCount: number }>(
    `SELECT (SELECT COUNT(*) FROM tracks WHERE isFavorite = 1) AS trackCount,
       (SELECT COUNT(*) FROM stations WHERE isFavorite = 1) AS stationCount`,
  );
  const { trackCount = 0, stationCount = 0 } = row ?? {};
  return { itemCount: trackCount + stationCount, stationCount };
}

/** Stations come last, because playback never advances past one. */
export function selectFavoriteReferences(
  database: SqlDatabase,
  range: PageRange,
): Promise<ItemReference[]> {
  return database.query<ItemReference>(
    `SELECT itemType, itemId FROM (
       SELECT 'track' AS itemType, titleSortKey AS sortKey, id AS itemId FROM tracks
       WHERE isFavorite = 1
       UNION ALL
       SELECT 'station', sortKey, id FROM stations WHERE isFavorite = 1
       ORDER BY itemType DESC, sortKey, itemId LIMIT ? OFFSET ?
     )`,
    [range.limit, range.offset],
  );
}
