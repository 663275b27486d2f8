import { buildPlaceholders, queryInChunks } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { DirectoryEntry, DirectoryLocation, DirectorySource, TopDirectory } from './Directory';
import { buildSubtreeCondition } from './directoryRepository';

/** A library file that is present, or that has left its source and still has a download. */
const IS_LISTED_FILE = `files.isInLibrary = 1 AND (NOT isAbsent OR EXISTS (
  SELECT 1 FROM trackLocations WHERE trackLocations.fileId = files.id AND NOT missing
))`;
/** One row per `DirectoryEntry`. */
const LISTED_ENTRIES = `files LEFT JOIN trackFiles ON trackFiles.fileId = files.id
  WHERE ${IS_LISTED_FILE}`;
const COUNT_COLUMNS = 'COUNT(*) AS trackCount, COUNT(*) - COUNT(trackId) AS unreadCount';

export interface EntryCounts {
  trackCount: number;
  unreadCount: number;
}

/** A directory with the number of entries that it holds outside its subdirectories. */
export interface DirectoryCount extends EntryCounts {
  path: string;
}

/** Returns the directories of the subtree that hold tracks, in the order of their first file. */
export function selectDirectoryCounts(
  database: SqlDatabase,
  { sourceId, path }: DirectoryLocation,
): Promise<DirectoryCount[]> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  return database.query<DirectoryCount>(
    `SELECT directoryPath AS path, ${COUNT_COLUMNS} FROM ${LISTED_ENTRIES} AND ${sql}
     GROUP BY directoryPath ORDER BY MIN(files.id)`,
    parameters,
  );
}

/** The tracks of one file, which a CUE sheet splits, are in the order of their numbers. */
export function selectDirectoryEntries(
  database: SqlDatabase,
  sourceId: string,
  directoryPaths: readonly string[],
): Promise<DirectoryEntry[]> {
  return queryInChunks<DirectoryEntry>(database, directoryPaths, (paths) => ({
    sql: `SELECT trackId, directoryPath, path, documentId, fileSize FROM ${LISTED_ENTRIES}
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

type TopDirectoryRow = Omit<TopDirectory, keyof EntryCounts | 'artworkPath'>;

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

export async function countSubtreeEntries(
  database: SqlDatabase,
  { sourceId, path }: DirectoryLocation,
): Promise<EntryCounts> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  const [counts] = await database.query<EntryCounts>(
    `SELECT ${COUNT_COLUMNS} FROM ${LISTED_ENTRIES} AND ${sql}`,
    parameters,
  );
  return counts ?? { trackCount: 0, unreadCount: 0 };
}
