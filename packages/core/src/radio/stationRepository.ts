import {
  buildForEachChunk,
  buildPlaceholders,
  buildSearchCondition,
  buildUpdate,
  countRows,
  queryInChunks,
  splitIntoChunks,
  type SqlRow,
} from '../database';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import { createSortKey } from '../text';
import type { Station, StationDraft, StreamFormat } from './Station';

/** Each row has 7 parameters, and a statement can have 999. */
const ROWS_PER_INSERT = 125;

/** A version 4 UUID. In JavaScript each one would cost a synchronous native call on the phone. */
const RANDOM_UUID = `lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' || hex(randomblob(6))
)`;

const STATION_COLUMNS = 'id, name, url, kind, isFavorite, addedAt';

function parseStation(row: SqlRow<Station>): Station {
  return { ...row, isFavorite: row.isFavorite === 1 };
}

/** Omits unknown ids. The order of the result is undefined. */
export async function selectStations(
  database: SqlDatabase,
  stationIds: string[],
): Promise<Station[]> {
  const rows = await queryInChunks<SqlRow<Station>>(database, stationIds, (ids) => ({
    sql: `SELECT ${STATION_COLUMNS} FROM stations WHERE id IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
  return rows.map(parseStation);
}

function selectPage<Row>(
  database: SqlDatabase,
  columns: string,
  searchText: string,
  range: PageRange,
): Promise<Row[]> {
  const { sql, parameters } = buildSearchCondition('searchKey', searchText);
  return database.query<Row>(
    `SELECT ${columns} FROM stations WHERE ${sql}
     ORDER BY isFavorite DESC, sortKey, rowid LIMIT ? OFFSET ?`,
    [...parameters, range.limit, range.offset],
  );
}

export function countStations(database: SqlDatabase, searchText: string): Promise<number> {
  return countRows(database, 'stations', buildSearchCondition('searchKey', searchText));
}

export async function selectStationPage(
  database: SqlDatabase,
  searchText: string,
  range: PageRange,
): Promise<Station[]> {
  const rows = await selectPage<SqlRow<Station>>(database, STATION_COLUMNS, searchText, range);
  return rows.map(parseStation);
}

export async function selectStationIds(
  database: SqlDatabase,
  searchText: string,
  range: PageRange,
): Promise<string[]> {
  const rows = await selectPage<{ id: string }>(database, 'id', searchText, range);
  return rows.map((row) => row.id);
}

export async function selectStation(
  database: SqlDatabase,
  column: 'id' | 'urlKey',
  value: string,
): Promise<Station | null> {
  const [row] = await database.query<SqlRow<Station>>(
    `SELECT ${STATION_COLUMNS} FROM stations WHERE ${column} = ?`,
    [value],
  );
  return row ? parseStation(row) : null;
}

export async function selectIsPlaylist(database: SqlDatabase, stationId: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM stations WHERE id = ? AND isPlaylist = 1', [
    stationId,
  ]);
  return rows.length > 0;
}

/** Resolves with those of `urlKeys` that belong to a saved station. */
export async function selectSavedUrlKeys(
  database: SqlDatabase,
  urlKeys: readonly string[],
): Promise<Set<string>> {
  const rows = await queryInChunks<{ urlKey: string }>(database, urlKeys, (keys) => ({
    sql: `SELECT urlKey FROM stations WHERE urlKey IN (${buildPlaceholders(keys)})`,
    parameters: keys,
  }));
  return new Set(rows.map((row) => row.urlKey));
}

function buildStationInsert(drafts: readonly StationDraft[]): SqlStatement {
  const rows = drafts.map(({ name, url, urlKey, searchKey, kind, isPlaylist }) => [
    name,
    url,
    urlKey,
    createSortKey(name),
    searchKey,
    kind,
    Number(isPlaylist),
  ]);
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
  return {
    sql: `INSERT INTO stations (id, addedAt, name, url, urlKey, sortKey, searchKey, kind, isPlaylist)
          SELECT ${RANDOM_UUID}, ?, *
          FROM (VALUES ${rows.map((row) => `(${buildPlaceholders(row)})`).join(', ')})
          WHERE 1 ON CONFLICT (urlKey) DO NOTHING`,
    parameters: [new Date().toISOString(), ...rows.flat()],
  };
}

/** Skips each draft whose `urlKey` is already saved. */
export function insertStations(
  database: SqlDatabase,
  drafts: readonly StationDraft[],
): Promise<void> {
  return database.executeBatch(splitIntoChunks(drafts, ROWS_PER_INSERT).map(buildStationInsert));
}

/** Keeps the stored format when `format` is null. */
export function updateStation(
  database: SqlDatabase,
  stationId: string,
  { name, url, urlKey, searchKey }: StationDraft,
  format: StreamFormat | null,
): Promise<void> {
  return database.executeBatch([
    buildUpdate('stations', stationId, {
      name,
      url,
      urlKey,
      searchKey,
      sortKey: createSortKey(name),
      ...format,
    }),
  ]);
}

/** Does nothing when the station's URL has been edited since `station` was read. */
export function updateStreamFormat(
  database: SqlDatabase,
  station: Station,
  { kind, isPlaylist }: StreamFormat,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'UPDATE stations SET kind = ?, isPlaylist = ? WHERE id = ? AND url = ?',
      parameters: [kind, Number(isPlaylist), station.id, station.url],
    },
  ]);
}

export function deleteStations(
  database: SqlDatabase,
  stationIds: readonly string[],
): Promise<void> {
  return database.executeBatch(
    buildForEachChunk(stationIds, (ids) => `DELETE FROM stations WHERE id IN (${ids})`),
  );
}
