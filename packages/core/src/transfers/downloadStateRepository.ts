import { v4 as createUuid } from 'uuid';
import { buildForEachChunk, buildUpdate, splitIntoChunks } from '../database';
import type { TrackSummary } from '../library';
import type { SqlDatabase } from '../platform';
import type { SourceLocation } from '../sources';
import type { Download } from './Download';

const FILE_CONTENT_HASH = '(SELECT contentHash FROM files WHERE files.id = fileId)';

/** Queues a download for each track that has none, or whose download failed or was cancelled. */
export async function queueDownloads(
  database: SqlDatabase,
  tracks: readonly TrackSummary[],
  isCellularAllowed: boolean,
): Promise<void> {
  for (const trackIds of splitIntoChunks(tracks.map(({ id }) => id))) {
    await database.executeBatch([
      ...trackIds.map((trackId) => ({
        sql: `INSERT INTO localCopies (id, isCellularAllowed, state, fileId, bytesTotal)
          SELECT ?, ?, 'queued', fileId, fileSize FROM tracks WHERE id = ? AND sourceType = 'webdav'
          ON CONFLICT (fileId) DO UPDATE
          SET state = 'queued', error = NULL, isCellularAllowed = excluded.isCellularAllowed
          WHERE state IN ('queued', 'failed', 'cancelled')`,
        parameters: [createUuid(), Number(isCellularAllowed), trackId],
      })),
      ...buildForEachChunk(
        trackIds,
        (ids) =>
          `UPDATE files SET isInLibrary = 1 WHERE id IN (SELECT fileId FROM tracks WHERE id IN (${ids}))`,
      ),
    ]);
  }
}

type DownloadSource = SourceLocation & { sourceId: string; fileSize: number };

/** Resolves with where the download's file is now, which a scan can have changed. */
export async function selectDownloadSource(
  database: SqlDatabase,
  downloadId: string,
): Promise<DownloadSource | undefined> {
  const [file] = await database.query<DownloadSource>(
    `SELECT sourceId, path, documentId, fileSize FROM files
    WHERE id = (SELECT fileId FROM localCopies WHERE id = ?)`,
    [downloadId],
  );
  return file;
}

export async function updateDownload(
  database: SqlDatabase,
  downloadId: string,
  changes: Partial<Omit<Download, 'id' | 'trackId'>>,
): Promise<void> {
  await database.executeBatch([buildUpdate('localCopies', downloadId, changes)]);
}

export async function completeDownload(
  database: SqlDatabase,
  downloadId: string,
  localCopyPath: string,
  byteCount: number,
): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE localCopies SET state = 'done', path = ?, bytesDone = ?, bytesTotal = ?,
          validator = NULL, contentHash = ${FILE_CONTENT_HASH}
        WHERE id = ?`,
      parameters: [localCopyPath, byteCount, byteCount, downloadId],
    },
  ]);
}

/** A cancelled replacement of an outdated copy is done again, because that copy remains. */
export async function markDownloadsCancelled(
  database: SqlDatabase,
  downloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch(
    buildForEachChunk(
      downloadIds,
      (ids) => `UPDATE localCopies SET bytesDone = 0, validator = NULL, error = NULL,
          contentHash = ${FILE_CONTENT_HASH},
          state = CASE WHEN path IS NULL THEN 'cancelled' ELSE 'done' END
        WHERE state != 'done' AND id IN (${ids})`,
    ),
  );
}

export async function deleteDownloadRows(
  database: SqlDatabase,
  downloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch(
    buildForEachChunk(downloadIds, (ids) => `DELETE FROM localCopies WHERE id IN (${ids})`),
  );
}

/** Queues the downloads that a terminated process left running, and fails `lostDownloadIds`. */
export async function recoverDownloadRows(
  database: SqlDatabase,
  lostDownloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch([
    { sql: "UPDATE localCopies SET state = 'queued' WHERE state = 'running'" },
    ...buildForEachChunk(
      lostDownloadIds,
      (ids) => `UPDATE localCopies
        SET state = 'failed', error = 'local_copy_missing', path = NULL, bytesDone = 0
        WHERE id IN (${ids})`,
    ),
  ]);
}

/** Queues each download whose file a scan found changed. Its old copy plays until it is replaced. */
export async function queueOutdatedDownloads(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE localCopies SET state = 'queued', bytesDone = 0, isCellularAllowed = 0
        WHERE state = 'done' AND contentHash != ${FILE_CONTENT_HASH}`,
    },
  ]);
}
