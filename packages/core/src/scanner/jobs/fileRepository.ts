import { buildForEachChunk, buildInserts, countRows, type SqlRow } from '../../database';
import { buildSubtreeCondition, FILES_WITH_TRACKS } from '../../library';
import type { SqlDatabase } from '../../platform';
import { selectAllPages } from '../../playlists';
import { mapInChunks, processInChunks } from '../../scheduling';
import type { SourceLocation, TrackFiles } from '../../sources';
import { PARSER_VERSION } from '../reading/ScannedFile';
import { buildDirectoryInserts } from '../saving/writeStatements';

/** What a listing is compared with. */
export interface FileVersion extends SourceLocation {
  id: number;
  directoryPath: string;
  fileSize: number;
  modifiedAt: string;
  sidecarSignature: string | null;
  parserVersion: number;
  isAbsent: boolean;
  isInLibrary: boolean;
  /** True for a file that was listed, but whose tags have not been saved. */
  isUnread: boolean;
}

export type SourceFile = SourceLocation & { sourceId: string };

const NON_ASCII_PATTERN = '*[^\t-~]*';

const SELECT_SOURCE_VERSIONS = `SELECT id, directoryPath, path, documentId, fileSize, modifiedAt,
    sidecarSignature, parserVersion, isAbsent, isInLibrary, contentHash IS NULL AS isUnread
  FROM files WHERE sourceId = ?`;

/** Reads in pages, so that the queries of a screen do not wait for a whole library. */
function selectSourceRows(database: SqlDatabase, sourceId: string): Promise<SqlRow<FileVersion>[]> {
  return selectAllPages<SqlRow<FileVersion>>(({ limit }, lastRow) =>
    database.query(
      `${SELECT_SOURCE_VERSIONS} AND (directoryPath, path, id) > (?, ?, ?)
      ORDER BY directoryPath, path, id LIMIT ?`,
      [sourceId, lastRow?.directoryPath ?? '', lastRow?.path ?? '', lastRow?.id ?? 0, limit],
    ),
  );
}

/** Without `directoryPath`, returns the files of all directories. */
export async function selectFileVersions(
  database: SqlDatabase,
  sourceId: string,
  directoryPath?: string,
): Promise<FileVersion[]> {
  const rows =
    directoryPath === undefined
      ? await selectSourceRows(database, sourceId)
      : await database.query<SqlRow<FileVersion>>(
          `${SELECT_SOURCE_VERSIONS} AND directoryPath = ?`,
          [sourceId, directoryPath],
        );
  return mapInChunks(rows, (row) => ({
    ...row,
    isAbsent: row.isAbsent === 1,
    isInLibrary: row.isInLibrary === 1,
    isUnread: row.isUnread === 1,
  }));
}

export async function selectDirectoryPaths(
  database: SqlDatabase,
  sourceId: string,
): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    'SELECT path FROM directories WHERE sourceId = ?',
    [sourceId],
  );
  return rows.map(({ path }) => path);
}

/** Returns the present files of servers whose tags were read by an older parser. */
export function selectOutdatedRemoteFiles(database: SqlDatabase): Promise<SourceFile[]> {
  return database.query<SourceFile>(
    `SELECT sourceId, path, documentId FROM servers CROSS JOIN files ON sourceId = servers.id
    WHERE parserVersion < ? AND contentHash IS NOT NULL AND isInLibrary AND NOT isAbsent`,
    [PARSER_VERSION],
  );
}

/** Records files ahead of their tags, so that they can be browsed and played at once. */
export function insertUnreadFiles(
  database: SqlDatabase,
  sourceId: string,
  trackFiles: readonly TrackFiles[],
): Promise<void> {
  return processInChunks(trackFiles, (chunk) => {
    const rows = chunk.map(({ directoryPath, audio: { path, documentId, size, modifiedAt } }) => ({
      sourceId,
      directoryPath,
      path,
      documentId,
      fileSize: size,
      modifiedAt,
    }));
    return database.executeBatch([
      ...buildDirectoryInserts(
        sourceId,
        rows.map((row) => row.directoryPath),
      ),
      ...buildInserts('files', rows),
    ]);
  });
}

/** The files that a complete scan left unread are unreadable, and leave their directory's list. */
export async function unlistUnreadFiles(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<void> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  const rows = await database.query<{ id: number }>(
    `SELECT id FROM files WHERE ${sql} AND contentHash IS NULL AND isInLibrary`,
    parameters,
  );
  await database.executeBatch(
    buildForEachChunk(
      rows.map(({ id }) => id),
      (ids) => `UPDATE files SET isInLibrary = 0 WHERE id IN (${ids}) AND contentHash IS NULL`,
    ),
  );
}

/** Reading a file for streaming passes false for `isInLibrary`, which unlists none. */
export function markFilesPresent(
  database: SqlDatabase,
  files: readonly FileVersion[],
  isInLibrary: boolean,
): Promise<void> {
  const assignments = isInLibrary ? 'isAbsent = 0, isInLibrary = 1' : 'isAbsent = 0';
  return database.executeBatch(
    buildForEachChunk(
      files.map(({ id }) => id),
      (ids) => `UPDATE files SET ${assignments} WHERE id IN (${ids})`,
    ),
  );
}

/**
 * Skips each file that has been matched with another path since `files` were read. Resolves with the
 * number of tracks that are missing as a result.
 */
export async function markFilesAbsent(
  database: SqlDatabase,
  files: readonly FileVersion[],
): Promise<number> {
  let missingCount = 0;
  await processInChunks(files, async (chunk) => {
    const parameters = chunk.flatMap(({ id, path }) => [id, path]);
    const isOmitted = `files.id IN (
      SELECT id FROM (VALUES ${chunk.map(() => '(?, ?)').join(', ')})
      CROSS JOIN files ON id = column1 AND path = column2)`;
    await database.executeBatch([
      { sql: `DELETE FROM files WHERE ${isOmitted} AND contentHash IS NULL`, parameters },
      { sql: `UPDATE files SET isAbsent = 1 WHERE ${isOmitted}`, parameters },
    ]);
    missingCount += await countRows(database, FILES_WITH_TRACKS, {
      sql: `${isOmitted} AND missing`,
      parameters,
    });
  });
  return missingCount;
}

/** Has every file whose tags contain a non-ASCII character read again. */
export function invalidateNonAsciiTags(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE files SET parserVersion = 0 WHERE id IN (
        SELECT trackFiles.fileId FROM tracks JOIN trackFiles ON trackId = tracks.id
        WHERE printf('%s%s%s%s%s%s', title, artist, albumTitle, albumArtist, genre, composer) GLOB ?
          OR id IN (SELECT trackId FROM trackLyrics WHERE lyricsText GLOB ?))`,
      parameters: [NON_ASCII_PATTERN, NON_ASCII_PATTERN],
    },
  ]);
}
