import { buildPlaceholders, queryInChunks, type SqlCondition } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { DirectoryLocation, DirectorySource, TopDirectory } from './Directory';
import { buildSubtreeCondition } from './directoryRepository';

/** A library file that is present, or that has left its source and still has a download. */
const IS_LISTED_FILE = `files.isInLibrary = 1 AND (NOT isAbsent OR EXISTS (
  SELECT 1 FROM trackLocations WHERE trackLocations.fileId = files.id AND NOT missing
))`;
const LISTED_TRACK_FILES = `files CROSS JOIN trackFiles ON trackFiles.fileId = files.id
  WHERE ${IS_LISTED_FILE}`;

/** A directory with the number of tracks that it holds outside its subdirectories. */
export interface DirectoryCount {
  path: string;
  trackCount: number;
}

/** Matches the rows of `tracks` that have a library file in the directory or a descendant. */
export function buildDirectoryCondition(sourceId: string, directoryPath: string): SqlCondition {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  return { sql: `tracks.id IN (SELECT trackId FROM ${LISTED_TRACK_FILES} AND ${sql})`, parameters };
}

/** Returns the directories of the subtree that hold tracks, in the order of their first file. */
export function selectDirectoryCounts(
  database: SqlDatabase,
  { sourceId, path }: DirectoryLocation,
): Promise<DirectoryCount[]> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  return database.query<DirectoryCount>(
    `SELECT directoryPath AS path, COUNT(*) AS trackCount FROM ${LISTED_TRACK_FILES} AND ${sql}
     GROUP BY directoryPath ORDER BY MIN(files.id)`,
    parameters,
  );
}

export interface DirectoryTrack {
  trackId: string;
  directoryPath: string;
  path: string;
}

/** The tracks of one file, which a CUE sheet splits, are in the order of their numbers. */
export function selectDirectoryTracks(
  database: SqlDatabase,
  sourceId: string,
  directoryPaths: readonly string[],
): Promise<DirectoryTrack[]> {
  return queryInChunks<DirectoryTrack>(database, directoryPaths, (paths) => ({
    sql: `SELECT trackId, directoryPath, path FROM ${LISTED_TRACK_FILES}
      AND sourceId = ? AND directoryPath IN (${buildPlaceholders(paths)}) ORDER BY trackNo`,
    parameters: [sourceId, ...paths],
  }));
}

export async function selectDirectorySource(
  database: SqlDatabase,
  sourceId: string,
): Promise<DirectorySource | undefined> {
  const [source] = await database.query<DirectorySource>(
    'SELECT type AS sourceType, name AS sourceName FROM sources WHERE id = ?',
    [sourceId],
  );
  return source;
}

type TopDirectoryRow = Omit<TopDirectory, 'trackCount' | 'artworkPath'>;

/** Returns each library root, and each source whose top directory is not a root. */
export function selectRootsAndSources(database: SqlDatabase): Promise<TopDirectoryRow[]> {
  return database.query<TopDirectoryRow>(
    `SELECT sourceId, path, rootId, type AS sourceType, name AS sourceName
     FROM (
       SELECT sourceId, path, id AS rootId FROM libraryRoots
       UNION ALL
       SELECT id, '', NULL FROM sources
       WHERE id NOT IN (SELECT sourceId FROM libraryRoots WHERE path = '')
     ) JOIN sources ON sources.id = sourceId
     ORDER BY rootId IS NULL, type, name COLLATE NOCASE, path COLLATE NOCASE`,
  );
}

export async function countSubtreeTracks(
  database: SqlDatabase,
  { sourceId, path }: DirectoryLocation,
): Promise<number> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  const [row] = await database.query<{ trackCount: number }>(
    `SELECT COUNT(*) AS trackCount FROM ${LISTED_TRACK_FILES} AND ${sql}`,
    parameters,
  );
  return row?.trackCount ?? 0;
}
