import {
  buildInsert,
  buildSearchCondition,
  buildUpdate,
  selectListRows,
  type ColumnValues,
  type OrderedList,
} from '../database';
import type { ListQuery } from '../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import { createSearchKey, createSortKey } from '../text';
import type { PlaylistSummary } from './Playlist';

type PlaylistRow = Omit<PlaylistSummary, 'artworkPaths'> & { artworkPaths: string | null };

const MOSAIC_COVER_COUNT = 4;
/** Bounds the search for distinct covers in a long playlist. */
const MOSAIC_ENTRY_LIMIT = 100;

const SUMMARY_COLUMNS = `id, name, createdAt, updatedAt,
  (SELECT COUNT(*) FROM playlistItems WHERE playlistId = playlists.id) AS itemCount,
  (SELECT COUNT(*) FROM playlistItems WHERE playlistId = playlists.id AND stationId IS NOT NULL)
    AS stationCount,
  (SELECT group_concat(artworkPath) FROM (
     SELECT DISTINCT artworkPath FROM (
       SELECT artworkPath FROM playlistItems CROSS JOIN tracks ON tracks.id = trackId
       WHERE playlistId = playlists.id ORDER BY position LIMIT ${MOSAIC_ENTRY_LIMIT}
     ) WHERE artworkPath IS NOT NULL LIMIT ${MOSAIC_COVER_COUNT}
  )) AS artworkPaths`;

function parsePlaylist(row: PlaylistRow): PlaylistSummary {
  return { ...row, artworkPaths: row.artworkPaths?.split(',') ?? [] };
}

export function definePlaylistList(query: ListQuery): OrderedList {
  return {
    from: 'playlists',
    condition: buildSearchCondition('searchKey', query.searchText),
    orderTerms:
      query.sortOrder === 'dateAdded' ? ['createdAt DESC', 'rowid DESC'] : ['sortKey', 'rowid'],
  };
}

export async function selectPlaylists(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<PlaylistSummary[]> {
  const list = definePlaylistList(query);
  const rows = await selectListRows<PlaylistRow>(database, list, SUMMARY_COLUMNS, range);
  return rows.map(parsePlaylist);
}

export async function selectPlaylist(
  database: SqlDatabase,
  playlistId: string,
): Promise<PlaylistSummary | null> {
  const [row] = await database.query<PlaylistRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM playlists WHERE id = ?`,
    [playlistId],
  );
  return row ? parsePlaylist(row) : null;
}

function createNameColumns(name: string): ColumnValues {
  return { name, sortKey: createSortKey(name), searchKey: createSearchKey([name]) };
}

export function buildPlaylistInsert(id: string, name: string): SqlStatement {
  const createdAt = new Date().toISOString();
  return buildInsert('playlists', {
    id,
    ...createNameColumns(name),
    createdAt,
    updatedAt: createdAt,
  });
}

export function buildPlaylistRename(playlistId: string, name: string): SqlStatement {
  return buildUpdate('playlists', playlistId, createNameColumns(name));
}

export function buildPlaylistTimestampUpdate(playlistId: string): SqlStatement {
  return buildUpdate('playlists', playlistId, { updatedAt: new Date().toISOString() });
}

export function buildPlaylistDeletion(playlistId: string): SqlStatement {
  return { sql: 'DELETE FROM playlists WHERE id = ?', parameters: [playlistId] };
}
