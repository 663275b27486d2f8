import {
  buildListSelect,
  buildPlaceholders,
  buildSearchCondition,
  countRows,
  queryByValues,
  queryColumn,
  queryInChunks,
  selectListRows,
  type OrderedList,
  type SqlRow,
} from '../database';
import { LinnetError } from '../errors';
import type { PageRange, SqlDatabase } from '../platform';
import type { Station } from './Station';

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

function defineStationList(searchText: string): OrderedList {
  return {
    from: 'stations',
    condition: buildSearchCondition('searchKey', searchText),
    orderTerms: ['isFavorite DESC', 'sortKey', 'rowid'],
  };
}

export function countStations(database: SqlDatabase, searchText: string): Promise<number> {
  return countRows(database, 'stations', buildSearchCondition('searchKey', searchText));
}

export async function selectStationPage(
  database: SqlDatabase,
  searchText: string,
  range: PageRange,
): Promise<Station[]> {
  const rows = await selectListRows<SqlRow<Station>>(
    database,
    defineStationList(searchText),
    STATION_COLUMNS,
    range,
  );
  return rows.map(parseStation);
}

export function selectStationIds(
  database: SqlDatabase,
  searchText: string,
  range: PageRange,
): Promise<string[]> {
  return queryColumn(
    database,
    buildListSelect(defineStationList(searchText), 'id AS value', range),
    String,
  );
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

/** Like `selectStation`, but rejects with `station_not_found`. */
export async function requireStation(
  database: SqlDatabase,
  column: 'id' | 'urlKey',
  value: string,
): Promise<Station> {
  const station = await selectStation(database, column, value);
  if (!station) throw new LinnetError('station_not_found', `no station has the given ${column}`);
  return station;
}

export async function selectIsPlaylist(database: SqlDatabase, stationId: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM stations WHERE id = ? AND isPlaylist = 1', [
    stationId,
  ]);
  return rows.length > 0;
}

/** Resolves with the name of the saved station for each of `urlKeys` that has one. */
export async function selectNamesByUrlKey(
  database: SqlDatabase,
  urlKeys: readonly string[],
): Promise<Map<string, string>> {
  const rows = await queryByValues<{ urlKey: string; name: string }>(
    database,
    urlKeys,
    (keys) => `SELECT urlKey, name FROM stations WHERE urlKey IN (${keys})`,
  );
  return new Map(rows.map(({ urlKey, name }) => [urlKey, name]));
}

/** Resolves with the keychain keys of the stations whose `column` is one of `values`. */
export async function selectPasswordRefs(
  database: SqlDatabase,
  column: 'id' | 'passwordRef',
  values: readonly string[],
): Promise<string[]> {
  const rows = await queryByValues<{ passwordRef: string }>(
    database,
    values,
    (placeholders) => `SELECT DISTINCT passwordRef FROM stations
      WHERE ${column} IN (${placeholders}) AND passwordRef IS NOT NULL`,
  );
  return rows.map((row) => row.passwordRef);
}

/** Also returns a station with a port and an "@" in its path. */
export async function selectStationsWithUserInfo(database: SqlDatabase): Promise<Station[]> {
  const rows = await database.query<SqlRow<Station>>(
    `SELECT ${STATION_COLUMNS} FROM stations WHERE url GLOB '*://*:*@*'`,
  );
  return rows.map(parseStation);
}
