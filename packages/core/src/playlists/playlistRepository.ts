import {
  buildInsert,
  buildSearchCondition,
  buildUpdate,
  reverseListIf,
  selectListRows,
  type ColumnValues,
  type OrderedList,
} from '../database';
import { buildListedTrackCondition, type ListQuery } from '../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import { createSearchKey, createSortKey } from '../text';
import { buildMosaicQuery, MOSAIC_RANGE, parseMosaic } from './mosaic';
import type { PlaylistSummary } from './Playlist';
import { UNRESOLVED_ITEMS } from './playlistItemRepository';
import {
  buildSmartQuery,
  selectSmartSummary,
  selectSmartTotals,
} from './smart/smartListRepository';
import { parseSmartRules, type SmartRules } from './smart/SmartRules';

type PlaylistRow = Omit<PlaylistSummary, 'itemCount' | 'artworkPaths' | 'smartRules'> & {
  entryCount: number;
  mosaic: string | null;
  smartRules: string | null;
};

const OWN_ITEMS = 'playlistItems WHERE playlistId = playlists.id';
const OWN_TRACKS = `playlistItems CROSS JOIN tracks ON tracks.id = trackId
  WHERE playlistId = playlists.id`;
const FIRST_COVERS = `SELECT artworkPath FROM ${OWN_TRACKS} ORDER BY position LIMIT ${MOSAIC_RANGE.limit}`;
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
  const list: OrderedList = {
    from: 'playlists',
    condition: { ...search, sql: `NOT isHidden AND ${search.sql}` },
    orderTerms:
      query.sortOrder === 'dateAdded' ? ['createdAt DESC', 'rowid DESC'] : ['sortKey', 'rowid'],
  };
  return reverseListIf(list, query.isReversed);
}

async function selectRemoteSmartRowIds(database: SqlDatabase): Promise<number[]> {
  const rows = await database.query<{ rowId: number; smartRules: string }>(
    'SELECT rowid AS rowId, smartRules FROM playlists WHERE smartRules IS NOT NULL',
  );
  const rowIds: number[] = [];
  for (const { rowId, smartRules } of rows) {
    const totals = await selectSmartTotals(database, parseSmartRules(JSON.parse(smartRules)));
    if (totals.remoteCount > 0 && totals.remoteCount === totals.trackCount) rowIds.push(rowId);
  }
  return rowIds;
}

/** Also applies `isOnDeviceOnly`, which hides a playlist that has items but none on the device. */
export async function defineFilteredPlaylistList(
  database: SqlDatabase,
  query: ListQuery,
): Promise<OrderedList> {
  const list = definePlaylistList(query);
  if (!query.isOnDeviceOnly) return list;
  const sql = `${list.condition.sql}
    AND rowid NOT IN (${(await selectRemoteSmartRowIds(database)).join(', ')})
    AND (NOT EXISTS (SELECT 1 FROM ${OWN_ITEMS})
      OR EXISTS (SELECT 1 FROM ${OWN_TRACKS} AND ${buildListedTrackCondition(true)}))`;
  return { ...list, condition: { ...list.condition, sql } };
}

export async function selectPlaylists(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<PlaylistSummary[]> {
  const list = await defineFilteredPlaylistList(database, query);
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
