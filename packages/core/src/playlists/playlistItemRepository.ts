import { ITEM_REFERENCE_COLUMNS, JOIN_EXISTING_ITEM, type ItemReference } from '../context';
import { buildPlaceholders, queryInChunks, splitIntoChunks } from '../database';
import { TRACK_TOTALS_COLUMNS, type TrackTotals } from '../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import type { PlaylistEntryReference, PlaylistItem } from './Playlist';

/** Each item takes two of a statement's 999 parameters. */
const ITEMS_PER_INSERT = 450;

export function selectEntryReferences(
  database: SqlDatabase,
  playlistId: string,
  range: PageRange,
): Promise<PlaylistEntryReference[]> {
  return database.query<PlaylistEntryReference>(
    `SELECT entryId, ${ITEM_REFERENCE_COLUMNS} FROM playlistItems WHERE playlistId = ?
     ORDER BY position LIMIT ? OFFSET ?`,
    [playlistId, range.limit, range.offset],
  );
}

/** Both bounds are inclusive. */
export function selectEntryReferencesById(
  database: SqlDatabase,
  playlistId: string,
  firstEntryId: number,
  lastEntryId: number,
): Promise<PlaylistEntryReference[]> {
  return database.query<PlaylistEntryReference>(
    `SELECT entryId, ${ITEM_REFERENCE_COLUMNS} FROM playlistItems NOT INDEXED
     WHERE entryId BETWEEN ? AND ? AND playlistId = ?`,
    [firstEntryId, lastEntryId, playlistId],
  );
}

/** Reads the ids as one value, because each row has a cost on its way from native code. */
export async function selectEntryIds(database: SqlDatabase, playlistId: string): Promise<number[]> {
  const [row] = await database.query<{ entryIds: string | null }>(
    `SELECT group_concat(entryId) AS entryIds
     FROM (SELECT entryId FROM playlistItems WHERE playlistId = ? ORDER BY position)`,
    [playlistId],
  );
  return row?.entryIds?.split(',').map(Number) ?? [];
}

/** Omits unknown ids, and orders the result by position. */
export async function selectPlaylistItems(
  database: SqlDatabase,
  entryIds: readonly number[],
): Promise<PlaylistItem[]> {
  const rows = await queryInChunks<PlaylistItem, number>(database, entryIds, (ids) => ({
    sql: `SELECT entryId, playlistId, position, ${ITEM_REFERENCE_COLUMNS} FROM playlistItems
          WHERE entryId IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
  return rows.sort((first, second) => first.position - second.position);
}

export async function selectNextPosition(
  database: SqlDatabase,
  playlistId: string,
): Promise<number> {
  const [row] = await database.query<{ position: number | null }>(
    'SELECT MAX(position) + 1 AS position FROM playlistItems WHERE playlistId = ?',
    [playlistId],
  );
  return row?.position ?? 0;
}

export async function selectPlaylistTotals(
  database: SqlDatabase,
  playlistId: string,
): Promise<TrackTotals> {
  const [totals] = await database.query<TrackTotals>(
    `SELECT ${TRACK_TOTALS_COLUMNS} FROM playlistItems CROSS JOIN tracks ON tracks.id = trackId
     WHERE playlistId = ?`,
    [playlistId],
  );
  return totals ?? { trackCount: 0, durationMs: 0, remoteCount: 0 };
}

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

/** Inserts nothing when the item or its playlist no longer exists, or the entry is present. */
export function buildItemRestoration(item: PlaylistItem): SqlStatement[] {
  return [
    // Shifts the later entries only if another entry has taken the position since the removal.
    {
      sql: `UPDATE playlistItems SET position = position + 1
            WHERE playlistId = ? AND position >= (
              SELECT position FROM playlistItems WHERE playlistId = ? AND position = ?)`,
      parameters: [item.playlistId, item.playlistId, item.position],
    },
    {
      sql: `INSERT OR IGNORE INTO playlistItems (entryId, position, trackId, stationId, playlistId)
        SELECT ?, ?, tracks.id, stations.id, playlists.id
        FROM playlists, (SELECT ? AS itemId) ${JOIN_EXISTING_ITEM} AND playlists.id = ?`,
      parameters: [item.entryId, item.position, item.itemId, item.playlistId],
    },
  ];
}
