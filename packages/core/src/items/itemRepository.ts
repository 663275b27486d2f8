import type { ItemReference, ItemType } from '../context';
import { buildPlaceholders, queryColumn, splitIntoChunks } from '../database';
import { selectTrackSummaries } from '../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import { selectStations } from '../radio';
import {
  createStationItem,
  createTrackItem,
  type ItemCounts,
  type LibraryItem,
} from './LibraryItem';

const ITEM_TABLES: Record<ItemType, string> = { track: 'tracks', station: 'stations' };

function getItemIds(references: readonly ItemReference[], itemType: ItemType): string[] {
  return references.filter((item) => item.itemType === itemType).map((item) => item.itemId);
}

/** Returns one element per reference, in the same order; null where the item no longer exists. */
export async function selectItems(
  database: SqlDatabase,
  references: readonly ItemReference[],
): Promise<(LibraryItem | null)[]> {
  const tracks = await selectTrackSummaries(database, getItemIds(references, 'track'));
  const stations = await selectStations(database, getItemIds(references, 'station'));
  const items = [...tracks.map(createTrackItem), ...stations.map(createStationItem)];
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  return references.map((reference) => itemsById.get(reference.itemId) ?? null);
}

export async function updateFavorites(
  database: SqlDatabase,
  references: readonly ItemReference[],
  isFavorite: boolean,
): Promise<void> {
  const buildStatements = (itemType: ItemType): SqlStatement[] =>
    splitIntoChunks(getItemIds(references, itemType)).map((ids) => ({
      sql: `UPDATE ${ITEM_TABLES[itemType]} SET isFavorite = ? WHERE id IN (${buildPlaceholders(ids)})`,
      parameters: [Number(isFavorite), ...ids],
    }));
  await database.executeBatch([...buildStatements('track'), ...buildStatements('station')]);
}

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
  const sql = `SELECT itemType || ' ' || itemId AS value FROM (
       SELECT 'track' AS itemType, titleSortKey AS sortKey, id AS itemId FROM tracks
       WHERE isFavorite = 1
       UNION ALL
       SELECT 'station', sortKey, id FROM stations WHERE isFavorite = 1
       ORDER BY itemType DESC, sortKey, itemId LIMIT ? OFFSET ?
     )`;
  return queryColumn(database, { sql, parameters: [range.limit, range.offset] }, (value) => {
    const [itemType, itemId] = value.split(' ') as [ItemType, string];
    return { itemType, itemId };
  });
}
