import type { ItemReference, ItemType } from '../model/ItemReference';
import { createStationItem, createTrackItem, type LibraryItem } from '../model/LibraryItem';
import type { Station } from '../model/Station';
import type { SqlDatabase, SqlStatement } from '../platform/SqlDatabase';
import { buildPlaceholders, splitIntoChunks, type SqlRow } from './sqlBuilders';
import { queryInChunks } from './sqlQueries';
import { selectTrackSummaries } from './trackRepository';

const ITEM_TABLES: Record<ItemType, string> = { track: 'tracks', station: 'stations' };

/** Their `itemId` points to a track or a station, so no foreign key can maintain it. */
export const LINK_TABLES = ['playlistItems', 'playEvents', 'queueEntries'];

export const STATION_COLUMNS =
  'stations.id, stations.name, stations.url, stations.kind, stations.isFavorite, stations.addedAt';

export function parseStation(row: SqlRow<Station>): Station {
  return { ...row, isFavorite: row.isFavorite === 1 };
}

function getItemIds(references: readonly ItemReference[], itemType: ItemType): string[] {
  return references.filter((item) => item.itemType === itemType).map((item) => item.itemId);
}

async function selectStations(database: SqlDatabase, stationIds: string[]): Promise<Station[]> {
  const rows = await queryInChunks<SqlRow<Station>>(database, stationIds, (ids) => ({
    sql: `SELECT ${STATION_COLUMNS} FROM stations WHERE id IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
  return rows.map(parseStation);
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

/** Returns the statements that delete the items with their playlist, history and queue rows. */
export function buildItemDeletion(itemType: ItemType, itemIds: readonly string[]): SqlStatement[] {
  return splitIntoChunks(itemIds).flatMap((ids) => [
    ...LINK_TABLES.map((table) => ({
      sql: `DELETE FROM ${table} WHERE itemId IN (${buildPlaceholders(ids)})`,
      parameters: ids,
    })),
    {
      sql: `DELETE FROM ${ITEM_TABLES[itemType]} WHERE id IN (${buildPlaceholders(ids)})`,
      parameters: ids,
    },
  ]);
}
