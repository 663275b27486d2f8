import { buildForEachChunk, buildPlaceholders, buildUpdate, splitIntoChunks } from '../database';
import type { SqlDatabase, SqlStatement } from '../platform';
import { createSortKey } from '../text';
import type { Station, StationDraft, StreamFormat } from './Station';

/** Each row has 8 parameters, and a statement can have 999. */
const ROWS_PER_INSERT = 120;
/** A version 4 UUID. In JavaScript each one would cost a synchronous native call on the phone. */
const RANDOM_UUID = `lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' || hex(randomblob(6))
)`;

/** A draft whose password is in the keychain, under `passwordRef`. */
export interface StationRow extends Omit<StationDraft, 'password'> {
  passwordRef: string | null;
}

function buildStationInsert(stations: readonly StationRow[]): SqlStatement {
  const rows = stations.map(({ name, url, urlKey, passwordRef, searchKey, kind, isPlaylist }) => [
    name,
    url,
    urlKey,
    passwordRef,
    createSortKey(name),
    searchKey,
    kind,
    Number(isPlaylist),
  ]);
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
  return {
    sql: `INSERT INTO stations
        (id, addedAt, name, url, urlKey, passwordRef, sortKey, searchKey, kind, isPlaylist)
      SELECT ${RANDOM_UUID}, ?, *
      FROM (VALUES ${rows.map((row) => `(${buildPlaceholders(row)})`).join(', ')})
      WHERE 1 ON CONFLICT (urlKey) DO NOTHING`,
    parameters: [new Date().toISOString(), ...rows.flat()],
  };
}

/** Skips each row whose `urlKey` is already saved. */
export function buildStationInserts(rows: readonly StationRow[]): SqlStatement[] {
  return splitIntoChunks(rows, ROWS_PER_INSERT).map(buildStationInsert);
}

/** Keeps the stored format when `format` is null. */
export function buildStationUpdate(
  stationId: string,
  { name, url, urlKey, passwordRef, searchKey }: StationRow,
  format: StreamFormat | null,
): SqlStatement {
  const sortKey = createSortKey(name);
  return buildUpdate('stations', stationId, {
    name,
    url,
    urlKey,
    passwordRef,
    searchKey,
    sortKey,
    ...format,
  });
}

export function buildStationRename({ name, searchKey, urlKey }: StationDraft): SqlStatement {
  return {
    sql: 'UPDATE stations SET name = ?, sortKey = ?, searchKey = ? WHERE urlKey = ?',
    parameters: [name, createSortKey(name), searchKey, urlKey],
  };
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
