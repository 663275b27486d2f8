import { ITEM_REFERENCE_COLUMNS, type ItemType } from '../context';
import { queryByValues, queryColumn } from '../database';
import { TRACK_TOTALS_COLUMNS, type TrackTotals } from '../library';
import type { PageRange, SqlDatabase } from '../platform';
import type { PlaylistEntryReference, PlaylistItem } from './Playlist';
import { selectAllPages } from './selectAllPages';

/** A table with a WHERE clause. */
export const UNRESOLVED_ITEMS = `playlistItems INDEXED BY unresolvedPlaylistItems
  WHERE trackId IS NULL AND stationId IS NULL`;

/** A condition on `tracks`. A hidden playlist does not count. */
export const IS_IN_PLAYLIST = `EXISTS (SELECT 1 FROM playlistItems
  CROSS JOIN playlists ON playlists.id = playlistId
  WHERE playlistItems.trackId = tracks.id AND NOT isHidden)`;

/** `range` counts only resolved entries. */
export function selectEntryReferences(
  database: SqlDatabase,
  playlistId: string,
  range: PageRange,
): Promise<PlaylistEntryReference[]> {
  const sql = `SELECT entryId || ' ' || itemType || ' ' || itemId AS value FROM (
     SELECT entryId, ${ITEM_REFERENCE_COLUMNS} FROM playlistItems
     WHERE playlistId = ? AND entryId NOT IN (SELECT entryId FROM ${UNRESOLVED_ITEMS} AND playlistId = ?)
     ORDER BY position LIMIT ? OFFSET ?)`;
  const parameters = [playlistId, playlistId, range.limit, range.offset];
  return queryColumn(database, { sql, parameters }, (value) => {
    const [entryId, itemType, itemId] = value.split(' ') as [string, ItemType, string];
    return { entryId: Number(entryId), itemType, itemId };
  });
}

/** Both bounds are inclusive. */
export function selectItemsInIdRange(
  database: SqlDatabase,
  playlistId: string,
  firstEntryId: number,
  lastEntryId: number,
): Promise<PlaylistItem[]> {
  return database.query<PlaylistItem>(
    'SELECT * FROM playlistItems NOT INDEXED WHERE entryId BETWEEN ? AND ? AND playlistId = ?',
    [firstEntryId, lastEntryId, playlistId],
  );
}

/** Orders the result by position. */
export function selectAllItems(database: SqlDatabase, playlistId: string): Promise<PlaylistItem[]> {
  return selectAllPages<PlaylistItem>(({ limit }, lastItem) =>
    database.query(
      'SELECT * FROM playlistItems WHERE playlistId = ? AND position > ? ORDER BY position LIMIT ?',
      [playlistId, lastItem?.position ?? -1, limit],
    ),
  );
}

/** Reads the ids as one value, because each row has a cost on its way from native code. */
async function selectJoinedIds(
  database: SqlDatabase,
  idQuery: string,
  playlistId: string,
): Promise<number[]> {
  const [row] = await database.query<{ entryIds: string | null }>(
    `SELECT group_concat(entryId) AS entryIds FROM (${idQuery})`,
    [playlistId],
  );
  // Unlike `split` and `map`, this creates no string and calls no function per id.
  return JSON.parse(`[${row?.entryIds ?? ''}]`) as number[];
}

export function selectEntryIds(database: SqlDatabase, playlistId: string): Promise<number[]> {
  const idQuery = 'SELECT entryId FROM playlistItems WHERE playlistId = ? ORDER BY position';
  return selectJoinedIds(database, idQuery, playlistId);
}

export function selectUnresolvedEntryIds(
  database: SqlDatabase,
  playlistId: string,
): Promise<number[]> {
  const idQuery = `SELECT entryId FROM ${UNRESOLVED_ITEMS} AND playlistId = ? ORDER BY position`;
  return selectJoinedIds(database, idQuery, playlistId);
}

/** Omits unknown ids, and orders the result by position. */
export async function selectPlaylistItems(
  database: SqlDatabase,
  entryIds: readonly number[],
): Promise<PlaylistItem[]> {
  const rows = await queryByValues<PlaylistItem>(
    database,
    entryIds,
    (ids) => `SELECT * FROM playlistItems WHERE entryId IN (${ids})`,
  );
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
