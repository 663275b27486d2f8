import { buildInsert, buildUpdate, countRows, type SqlRow } from '../../../database';
import {
  buildSubtreeCondition,
  parseTrackSummary,
  TRACK_SUMMARY_COLUMNS,
  type TrackSummary,
} from '../../../library';
import type { SqlDatabase, SqlStatement } from '../../../platform';
import type { RemoteTrackTotals, ScanRoot } from '../../../scanner';
import type { WebDavServer } from './WebDavServer';

export function selectServers(database: SqlDatabase): Promise<WebDavServer[]> {
  return database.query<WebDavServer>('SELECT * FROM servers ORDER BY rowid');
}

export async function insertServer(database: SqlDatabase, server: WebDavServer): Promise<void> {
  await database.executeBatch([buildInsert('servers', { ...server })]);
}

export async function updateServer(
  database: SqlDatabase,
  serverId: string,
  changes: Partial<Omit<WebDavServer, 'id'>>,
): Promise<void> {
  await database.executeBatch([buildUpdate('servers', serverId, changes)]);
}

/** Also deletes the server's scan roots. */
export async function deleteServer(database: SqlDatabase, serverId: string): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM servers WHERE id = ?', parameters: [serverId] },
  ]);
}

export function selectScanRoots(database: SqlDatabase): Promise<ScanRoot[]> {
  return database.query<ScanRoot>('SELECT * FROM scanRoots ORDER BY rowid');
}

function buildScanRootDeletion(rootId: string): SqlStatement {
  return { sql: 'DELETE FROM scanRoots WHERE id = ?', parameters: [rootId] };
}

export async function insertScanRoot(
  database: SqlDatabase,
  root: ScanRoot,
  replacedRootIds: readonly string[],
): Promise<void> {
  await database.executeBatch([
    ...replacedRootIds.map(buildScanRootDeletion),
    buildInsert('scanRoots', { ...root }),
  ]);
}

export async function updateLastScanTime(
  database: SqlDatabase,
  rootId: string,
  lastScanAt: string,
): Promise<void> {
  await database.executeBatch([buildUpdate('scanRoots', rootId, { lastScanAt })]);
}

export async function deleteScanRoot(database: SqlDatabase, rootId: string): Promise<void> {
  await database.executeBatch([buildScanRootDeletion(rootId)]);
}

/** Covers `directoryPath` and its descendants. */
export async function selectRemoteTrackTotals(
  database: SqlDatabase,
  serverId: string,
  directoryPath: string,
): Promise<RemoteTrackTotals> {
  const { sql, parameters } = buildSubtreeCondition(serverId, directoryPath);
  const trackCount = await countRows(database, 'tracks', {
    sql: `${sql} AND isInLibrary = 1 AND missing = 0`,
    parameters,
  });
  const downloads = await database.query<{ id: string; fileSize: number }>(
    `SELECT id, fileSize FROM tracks WHERE ${sql} AND localCopyPath IS NOT NULL`,
    parameters,
  );
  return {
    trackCount,
    downloadedTrackIds: downloads.map(({ id }) => id),
    downloadedBytes: downloads.reduce((sum, { fileSize }) => sum + fileSize, 0),
  };
}

/** Maps the path of each file in the directory that has a present track to that track. */
export async function selectTracksByPath(
  database: SqlDatabase,
  serverId: string,
  directoryPath: string,
): Promise<Map<string, TrackSummary>> {
  const rows = await database.query<SqlRow<TrackSummary> & { path: string }>(
    `SELECT ${TRACK_SUMMARY_COLUMNS}, path FROM tracks
     WHERE sourceId = ? AND directoryPath = ? AND missing = 0`,
    [serverId, directoryPath],
  );
  return new Map(rows.map(({ path, ...row }) => [path, parseTrackSummary(row)]));
}

/** Returns the cover of the first track within the directory that has one. */
export async function selectDirectoryArtwork(
  database: SqlDatabase,
  serverId: string,
  directoryPath: string,
): Promise<string | null> {
  // "0" is the character after "/", so the range holds exactly the directory's descendants.
  const [row] = await database.query<{ artworkPath: string }>(
    `SELECT artworkPath FROM tracks INDEXED BY tracksByPath
     WHERE path > ? AND path < ? AND sourceId = ? AND artworkPath IS NOT NULL
     ORDER BY path LIMIT 1`,
    [`${directoryPath}/`, `${directoryPath}0`, serverId],
  );
  return row?.artworkPath ?? null;
}
