import { buildForEachChunk, queryByValues, type Database } from '../../database';
import type { SqlDatabase } from '../../platform';
import { buildStationInserts, parseStationInput } from '../../radio';
import { processInChunks } from '../../scheduling';
import type { BackupStation } from '../format/Backup';

async function restoreChunk(
  connection: SqlDatabase,
  stations: readonly BackupStation[],
): Promise<string[]> {
  const rows = stations.map(({ kind, isPlaylist, isFavorite, ...input }) => ({
    ...parseStationInput(input),
    passwordRef: null,
    kind,
    isPlaylist,
    isFavorite,
  }));
  const favoriteKeys = rows.filter(({ isFavorite }) => isFavorite).map(({ urlKey }) => urlKey);
  await connection.executeBatch([
    ...buildStationInserts(rows),
    ...buildForEachChunk(
      favoriteKeys,
      (keys) => `UPDATE stations SET isFavorite = 1 WHERE urlKey IN (${keys})`,
    ),
  ]);
  const savedStations = await queryByValues<{ id: string; urlKey: string }>(
    connection,
    rows.map(({ urlKey }) => urlKey),
    (keys) => `SELECT id, urlKey FROM stations WHERE urlKey IN (${keys})`,
  );
  const idsByUrlKey = new Map(savedStations.map(({ id, urlKey }) => [urlKey, id]));
  return rows.flatMap(({ urlKey }) => idsByUrlKey.get(urlKey) ?? []);
}

/** Resolves with one id per element of `stations`. A saved station keeps its name and password. */
export async function restoreStations(
  database: Database,
  stations: readonly BackupStation[],
  onSaved: (stationCount: number) => void,
): Promise<string[]> {
  const stationIds: string[] = [];
  await processInChunks(stations, async (chunk) => {
    stationIds.push(
      ...(await database.runExclusively((connection) => restoreChunk(connection, chunk))),
    );
    onSaved(chunk.length);
  });
  return stationIds;
}
