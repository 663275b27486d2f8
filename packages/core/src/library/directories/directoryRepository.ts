import { countRows, type SqlCondition } from '../../database';
import type { SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import type { TrackSummary } from '../tracks/Track';
import { parseTrackSummary, TRACK_SUMMARY_COLUMNS, type TrackRow } from '../tracks/trackRepository';

/** The library tracks within one directory and its descendants. */
export interface DirectoryTotals {
  trackCount: number;
  downloadedTrackIds: string[];
  downloadedBytes: number;
}

export const FILES_WITH_TRACKS = `files CROSS JOIN trackFiles ON trackFiles.fileId = files.id
  CROSS JOIN tracks ON tracks.id = trackFiles.trackId`;

/** Matches the source's files in `directoryPath` and its descendants. */
export function buildSubtreeCondition(sourceId: string, directoryPath: string): SqlCondition {
  if (directoryPath === '') return { sql: 'files.sourceId = ?', parameters: [sourceId] };
  // "0" is the character after "/". The last term excludes a sibling such as "Tide (2011)".
  return {
    sql: `files.sourceId = ? AND directoryPath >= ? AND directoryPath < ?
      AND (directoryPath = ? OR directoryPath > ?)`,
    parameters: [sourceId, directoryPath, `${directoryPath}0`, directoryPath, `${directoryPath}/`],
  };
}

export async function selectDirectoryTotals(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<DirectoryTotals> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  const trackCount = await countRows(database, FILES_WITH_TRACKS, {
    sql: `${sql} AND files.isInLibrary = 1 AND missing = 0`,
    parameters,
  });
  const downloads = await database.query<{ trackId: string; id: number; fileSize: number }>(
    `SELECT trackId, files.id, fileSize
    FROM localCopies CROSS JOIN files ON files.id = localCopies.fileId
    CROSS JOIN trackFiles ON trackFiles.fileId = files.id
    WHERE ${sql} AND kind = 'download' AND localCopies.path IS NOT NULL`,
    parameters,
  );
  const sizesByFileId = new Map(downloads.map(({ id, fileSize }) => [id, fileSize]));
  return {
    trackCount,
    downloadedTrackIds: downloads.map(({ trackId }) => trackId),
    downloadedBytes: [...sizesByFileId.values()].reduce((sum, fileSize) => sum + fileSize, 0),
  };
}

/** Maps the path of each present file in the directory whose tags have been read to its tracks. */
export async function selectTracksByPath(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<Map<string, TrackSummary[]>> {
  const rows = await database.query<TrackRow<TrackSummary> & { path: string }>(
    `SELECT ${TRACK_SUMMARY_COLUMNS}, path FROM ${FILES_WITH_TRACKS}
    WHERE files.sourceId = ? AND directoryPath = ? AND isAbsent = 0 ORDER BY startSample`,
    [sourceId, directoryPath],
  );
  const rowsByPath = groupByKey(rows, ({ path }) => path);
  return new Map([...rowsByPath].map(([path, group]) => [path, group.map(parseTrackSummary)]));
}

/** Returns the cover of the first track within the directory that has one. */
export async function selectDirectoryArtwork(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<string | null> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  const [row] = await database.query<{ artworkPath: string }>(
    `SELECT artworkPath FROM ${FILES_WITH_TRACKS} WHERE ${sql} AND artworkPath IS NOT NULL
    ORDER BY directoryPath, path LIMIT 1`,
    parameters,
  );
  return row?.artworkPath ?? null;
}
