import { JOIN_EXISTING_ITEM, type ItemReference } from '../context';
import { buildPlaceholders, splitIntoChunks } from '../database';
import type { SqlStatement } from '../platform';
import type { PlaylistItem } from './Playlist';

/** Each item takes two of a statement's 999 parameters, and each whole row six. */
const ITEMS_PER_INSERT = 450;
const ROWS_PER_INSERT = 150;

/** A null `entryId` asks for a new one. */
export type PlaylistItemRow = Omit<PlaylistItem, 'entryId' | 'playlistId'> & {
  entryId: number | null;
};

/** Skips the items that no longer exist. */
export function buildItemInserts(
  playlistId: string,
  items: readonly ItemReference[],
  firstPosition: number,
): SqlStatement[] {
  const rows = items.map((item, index) => [item.itemId, firstPosition + index]);
  return splitIntoChunks(rows, ITEMS_PER_INSERT).map((chunk) => ({
    sql: `INSERT INTO playlistItems (playlistId, trackId, stationId, position)
      WITH items (itemId, position) AS (VALUES ${chunk.map(() => '(?, ?)').join(', ')})
      SELECT ?, tracks.id, stations.id, position FROM items ${JOIN_EXISTING_ITEM}`,
    parameters: [...chunk.flat(), playlistId],
  }));
}

/** Gives `item` the position of `target`, and shifts the entries between them by one. */
export function buildItemMove(item: PlaylistItem, target: PlaylistItem): SqlStatement[] {
  return [
    {
      sql: `UPDATE playlistItems SET position = position + ?
            WHERE playlistId = ? AND position BETWEEN ? AND ?`,
      parameters: [
        Math.sign(item.position - target.position),
        item.playlistId,
        Math.min(item.position, target.position),
        Math.max(item.position, target.position),
      ],
    },
    {
      sql: 'UPDATE playlistItems SET position = ? WHERE entryId = ?',
      parameters: [target.position, item.entryId],
    },
  ];
}

export function buildItemRemovals(entryIds: readonly number[]): SqlStatement[] {
  return splitIntoChunks(entryIds).map((ids) => ({
    sql: `DELETE FROM playlistItems WHERE entryId IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
}

/**
 * A row whose item no longer exists becomes unresolved if it was read from a file, and is otherwise
 * skipped.
 */
export function buildRowInserts(
  playlistId: string,
  rows: readonly PlaylistItemRow[],
): SqlStatement[] {
  const columns = 'entryId, position, entryLocation, entryTitle, entryDurationMs';
  return splitIntoChunks(rows, ROWS_PER_INSERT).map((chunk) => ({
    sql: `INSERT INTO playlistItems (playlistId, trackId, stationId, ${columns})
      WITH items (itemId, ${columns}) AS (VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')})
      SELECT ?, tracks.id, stations.id, ${columns}
      FROM items ${JOIN_EXISTING_ITEM} OR entryLocation IS NOT NULL`,
    parameters: [
      ...chunk.flatMap((row) => [
        row.trackId ?? row.stationId,
        row.entryId,
        row.position,
        row.entryLocation,
        row.entryTitle,
        row.entryDurationMs,
      ]),
      playlistId,
    ],
  }));
}

/** Points an entry to `itemId`, if the entry is still unresolved and the item still exists. */
export function buildItemResolution(entryId: number, itemId: string): SqlStatement {
  return {
    sql: `UPDATE playlistItems SET trackId = (SELECT id FROM tracks WHERE id = ?),
        stationId = (SELECT id FROM stations WHERE id = ?)
      WHERE entryId = ? AND trackId IS NULL AND stationId IS NULL`,
    parameters: [itemId, itemId, entryId],
  };
}

/** Replaces an entry with one for each of `trackIds`, and shifts the entries after it. */
export function buildEntryExpansion(entryId: number, trackIds: readonly string[]): SqlStatement[] {
  return [
    {
      sql: `UPDATE playlistItems SET position = position + ?
        WHERE playlistId = (SELECT playlistId FROM playlistItems WHERE entryId = ?)
          AND position > (SELECT position FROM playlistItems WHERE entryId = ?)`,
      parameters: [trackIds.length - 1, entryId, entryId],
    },
    // With its title, an entry that was read from a file can find the same track again.
    ...trackIds.map((trackId, index) => ({
      sql: `INSERT INTO playlistItems (playlistId, trackId, position, entryLocation, entryTitle)
        SELECT playlistId, tracks.id, position + ?, entryLocation,
          CASE WHEN entryLocation IS NOT NULL THEN artist || ' - ' || title END
        FROM playlistItems CROSS JOIN tracks WHERE entryId = ? AND tracks.id = ?`,
      parameters: [index, entryId, trackId],
    })),
    ...buildItemRemovals([entryId]),
  ];
}
