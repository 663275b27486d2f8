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
import { buildMosaicQuery, MOSAIC_RANGE, parseMosaic } from './mosaic';
import type { PlaylistSummary } from './Playlist';
import { UNRESOLVED_ITEMS } from './playlistItemRepository';
import { buildSmartQuery, selectSmartSummary } from './smart/smartListRepository';
import { parseSmartRules, type SmartRules } from './smart/SmartRules';

type PlaylistRow = Omit<PlaylistSummary, 'itemCount' | 'artworkPaths' | 'smartRules'> & {
  entryCount: number;
  mosaic: string | null;
  smartRules: string | null;
};

const OWN_ITEMS = 'playlistItems WHERE playlistId = playlists.id';
const FIRST_COVERS = `SELECT artworkPath FROM playlistItems CROSS JOIN tracks ON tracks.id = trackId
  WHERE playlistId = playlists.id ORDER BY position LIMIT ${MOSAIC_RANGE.limit}`;
const SUMMARY_COLUMNS = `id, name, createdAt, updatedAt, smartRules,
  (SELECT COUNT(*) FROM ${OWN_ITEMS}) AS entryCount,
  (SELECT COUNT(*) FROM ${OWN_ITEMS} AND stationId IS NOT NULL) AS stationCount,
  (SELECT COUNT(*) FROM ${UNRESOLVED_ITEMS} AND playlistId = playlists.id) AS unresolvedCount,
  (SELECT path FROM playlistFiles WHERE playlistId = playlists.id AND isFollowed) AS filePath,
  (${buildMosaicQuery(FIRST_COVERS)}) AS mosaic`;

function parseStoredRules(json: string | null | undefined): SmartRules | null {
  return json ? parseSmartRules(JSON.parse(json)) : null;
}

async function completeSummary(
  database: SqlDatabase,
  { entryCount, mosaic, ...row }: PlaylistRow,
): Promise<PlaylistSummary> {
  const smartRules = parseStoredRules(row.smartRules);
  const contents = smartRules
    ? await selectSmartSummary(database, smartRules)
    : { itemCount: entryCount - row.unresolvedCount, artworkPaths: parseMosaic(mosaic) };
  return { ...row, ...contents, smartRules };
}

export function definePlaylistList(query: ListQuery): OrderedList {
  const search = buildSearchCondition('searchKey', query.searchText);
  return {
    from: 'playlists',
    condition: { ...search, sql: `NOT isHidden AND ${search.sql}` },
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
  return Promise.all(rows.map((row) => completeSummary(database, row)));
}

export async function selectPlaylist(
  database: SqlDatabase,
  playlistId: string,
): Promise<PlaylistSummary | null> {
  const [row] = await database.query<PlaylistRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM playlists WHERE id = ? AND NOT isHidden`,
    [playlistId],
  );
  return row ? completeSummary(database, row) : null;
}

/** Resolves with null unless the playlist is a smart one. */
export async function selectSmartRules(
  database: SqlDatabase,
  playlistId: string,
): Promise<SmartRules | null> {
  const [row] = await database.query<{ smartRules: string | null }>(
    'SELECT smartRules FROM playlists WHERE id = ?',
    [playlistId],
  );
  return parseStoredRules(row?.smartRules);
}

/**
 * Resolves with a query for the `trackId` of each track that keeping the playlist downloads. Its
 * result does not depend on downloads: "not on this phone" would otherwise release each track as
 * soon as it arrived, and then download it again.
 */
export async function buildKeptTrackQuery(
  database: SqlDatabase,
  playlistId: string,
): Promise<Required<SqlStatement>> {
  const rules = await selectSmartRules(database, playlistId);
  if (rules) return buildSmartQuery(rules, 'tracks.id AS trackId', { countsDownloads: false });
  return {
    sql: 'SELECT trackId FROM playlistItems WHERE playlistId = ? AND trackId IS NOT NULL',
    parameters: [playlistId],
  };
}

function createNameColumns(name: string): ColumnValues {
  return { name, sortKey: createSortKey(name), searchKey: createSearchKey([name]) };
}

export function buildPlaylistInsert(
  id: string,
  name: string,
  otherColumns: ColumnValues = {},
): SqlStatement {
  const createdAt = new Date().toISOString();
  return buildInsert('playlists', {
    id,
    ...createNameColumns(name),
    createdAt,
    updatedAt: createdAt,
    ...otherColumns,
  });
}

export function buildPlaylistRename(playlistId: string, name: string): SqlStatement {
  return buildUpdate('playlists', playlistId, createNameColumns(name));
}

export function buildPlaylistTimestampUpdate(playlistId: string): SqlStatement {
  return buildUpdate('playlists', playlistId, { updatedAt: new Date().toISOString() });
}

function buildUnfollow(playlistId: string): SqlStatement {
  return {
    sql: 'UPDATE playlistFiles SET isFollowed = 0 WHERE playlistId = ?',
    parameters: [playlistId],
  };
}

/** Accompanies each edit by the user, after which a playlist no longer follows its file. */
export function buildEditRecord(playlistId: string): SqlStatement[] {
  return [buildPlaylistTimestampUpdate(playlistId), buildUnfollow(playlistId)];
}

/** The playlist's file, if it has one, stays hidden. */
export function buildPlaylistDeletion(playlistId: string): SqlStatement[] {
  return [
    buildUnfollow(playlistId),
    { sql: 'DELETE FROM playlists WHERE id = ?', parameters: [playlistId] },
  ];
}
