import type { ListQuery, PageRange, SortOrder } from '../model/ListQuery';
import type { TrackSummary } from '../model/Track';
import type { SqlDatabase } from '../platform/SqlDatabase';
import { buildSearchCondition, type SqlCondition, type SqlRow } from './sqlBuilders';
import { parseTrackSummary, TRACK_SUMMARY_COLUMNS } from './trackRepository';

const ORDER_CLAUSES: Record<SortOrder, string> = {
  title: 'titleSortKey, rowid',
  artist: 'artistSortKey, titleSortKey, rowid',
  year: 'year DESC, titleSortKey, rowid',
  dateAdded: 'addedAt DESC, rowid',
};

function buildCondition(query: ListQuery): SqlCondition {
  const search = buildSearchCondition('searchKey', query.searchText);
  const location = query.isOnDeviceOnly
    ? "(sourceType != 'webdav' OR localCopyPath IS NOT NULL)"
    : '1';
  return {
    sql: `isInLibrary = 1 AND ${location} AND ${search.sql}`,
    parameters: search.parameters,
  };
}

export async function countSongs(database: SqlDatabase, query: ListQuery): Promise<number> {
  const { sql, parameters } = buildCondition(query);
  const [row] = await database.query<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM tracks WHERE ${sql}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}

export async function selectSongs(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<TrackSummary[]> {
  const { sql, parameters } = buildCondition(query);
  const rows = await database.query<SqlRow<TrackSummary>>(
    `SELECT ${TRACK_SUMMARY_COLUMNS} FROM tracks WHERE ${sql}
     ORDER BY ${ORDER_CLAUSES[query.sortOrder]} LIMIT ? OFFSET ?`,
    [...parameters, range.limit, range.offset],
  );
  return rows.map(parseTrackSummary);
}

export async function selectSongIds(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<string[]> {
  const { sql, parameters } = buildCondition(query);
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM tracks WHERE ${sql} ORDER BY ${ORDER_CLAUSES[query.sortOrder]} LIMIT ? OFFSET ?`,
    [...parameters, range.limit, range.offset],
  );
  return rows.map((row) => row.id);
}
