import { buildForEachChunk, buildUpdate, type ColumnValues, type SqlRow } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import type { SourceLocation } from '../../sources';

/** Whether a queued copy is being transferred is known only in memory. */
export type CopyState = 'queued' | 'done' | 'failed' | 'cancelled';

/** A download or a cached copy of one server file, which can hold several tracks. */
export interface LocalCopy {
  id: string;
  fileId: number;
  state: CopyState;
  /** Set once a transfer has completed, and kept while an outdated copy is replaced. */
  path: string | null;
  bytesDone: number;
  fileSize: number;
  trackCount: number;
  isAbsentFromSource: boolean;
}

export const COPIES_WITH_FILES = 'localCopies CROSS JOIN files ON files.id = localCopies.fileId';
export const FILE_CONTENT_HASH = '(SELECT contentHash FROM files WHERE files.id = fileId)';
export const FILE_TRACK_COUNT =
  '(SELECT COUNT(*) FROM trackFiles WHERE trackFiles.fileId = localCopies.fileId)';
export const IS_KEPT =
  'EXISTS (SELECT 1 FROM keptFiles WHERE keptFiles.fileId = localCopies.fileId)';

/** The file has left the server, so deleting `copy` loses the recording. */
export function isOnlyCopy(copy: LocalCopy): boolean {
  return copy.isAbsentFromSource && copy.path !== null;
}

/** `condition` can name the columns of `localCopies` and `files`, and end with an order. */
export async function selectCopies(
  database: SqlDatabase,
  condition: SqlStatement,
): Promise<LocalCopy[]> {
  const rows = await database.query<SqlRow<LocalCopy>>(
    `SELECT localCopies.id, fileId, state, localCopies.path, bytesDone, fileSize,
      isAbsent AS isAbsentFromSource, ${FILE_TRACK_COUNT} AS trackCount
    FROM ${COPIES_WITH_FILES} WHERE ${condition.sql}`,
    condition.parameters,
  );
  return rows.map((row) => ({ ...row, isAbsentFromSource: row.isAbsentFromSource === 1 }));
}

type CopySource = SourceLocation & { sourceId: string; fileSize: number; validator: string | null };

/** Resolves with where a queued copy's file is now, which a scan can have changed. */
export async function selectCopySource(
  database: SqlDatabase,
  copyId: string,
): Promise<CopySource | undefined> {
  const [source] = await database.query<CopySource>(
    `SELECT sourceId, files.path, documentId, fileSize, validator FROM ${COPIES_WITH_FILES}
    WHERE localCopies.id = ? AND state = 'queued'`,
    [copyId],
  );
  return source;
}

export function updateCopy(
  database: SqlDatabase,
  copyId: string,
  changes: ColumnValues,
): Promise<void> {
  return database.executeBatch([buildUpdate('localCopies', copyId, changes)]);
}

/** `assignments` is the SET clause. Writes nothing when `copies` is empty. */
export function updateCopies(
  database: SqlDatabase,
  copies: readonly LocalCopy[],
  assignments: string,
): Promise<void> {
  return database.executeBatch(
    buildForEachChunk(
      copies.map(({ id }) => id),
      (ids) => `UPDATE localCopies SET ${assignments} WHERE id IN (${ids})`,
    ),
  );
}

export function completeCopy(
  database: SqlDatabase,
  copyId: string,
  path: string,
  byteCount: number,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE localCopies SET state = 'done', path = ?, bytesDone = ?, bytesTotal = ?,
          validator = NULL, contentHash = ${FILE_CONTENT_HASH}
        WHERE id = ?`,
      parameters: [path, byteCount, byteCount, copyId],
    },
  ]);
}
