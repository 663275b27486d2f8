import { v4 as createUuid } from 'uuid';
import { buildInsert, buildPlaceholders, buildUpdate, splitIntoChunks } from '../database';
import type { TrackSummary } from '../library';
import type { SqlDatabase, SqlStatement } from '../platform';
import type { Download } from './Download';

const TRACK_CONTENT_HASH = '(SELECT contentHash FROM tracks WHERE tracks.id = downloads.trackId)';

/** Queues a download for each track that has none, or whose download failed or was cancelled. */
export async function queueDownloads(
  database: SqlDatabase,
  tracks: readonly TrackSummary[],
  isCellularAllowed: boolean,
): Promise<void> {
  for (const chunk of splitIntoChunks(tracks)) {
    await database.executeBatch([
      ...chunk.map((track) =>
        buildInsert(
          'downloads',
          {
            id: createUuid(),
            trackId: track.id,
            state: 'queued',
            bytesTotal: track.fileSize,
            isCellularAllowed,
          },
          `ON CONFLICT (trackId) DO UPDATE
           SET state = 'queued', error = NULL, isCellularAllowed = excluded.isCellularAllowed
           WHERE state IN ('queued', 'failed', 'cancelled')`,
        ),
      ),
      {
        sql: `UPDATE tracks SET isInLibrary = 1 WHERE id IN (${buildPlaceholders(chunk)})`,
        parameters: chunk.map((track) => track.id),
      },
    ]);
  }
}

export async function updateDownload(
  database: SqlDatabase,
  downloadId: string,
  changes: Partial<Omit<Download, 'id'>>,
): Promise<void> {
  await database.executeBatch([buildUpdate('downloads', downloadId, changes)]);
}

export async function completeDownload(
  database: SqlDatabase,
  downloadId: string,
  localCopyPath: string,
  byteCount: number,
): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE downloads SET state = 'done', bytesDone = ?, bytesTotal = ?, validator = NULL,
              contentHash = ${TRACK_CONTENT_HASH}
            WHERE id = ?`,
      parameters: [byteCount, byteCount, downloadId],
    },
    {
      sql: `UPDATE tracks SET localCopyPath = ?, missing = 0
            WHERE id = (SELECT trackId FROM downloads WHERE id = ?)`,
      parameters: [localCopyPath, downloadId],
    },
  ]);
}

/** A cancelled replacement of an outdated copy is done again, because that copy remains. */
export async function markDownloadsCancelled(
  database: SqlDatabase,
  downloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch(
    splitIntoChunks(downloadIds).map((ids) => ({
      sql: `UPDATE downloads SET bytesDone = 0, validator = NULL, error = NULL,
              contentHash = ${TRACK_CONTENT_HASH},
              state = (SELECT CASE WHEN localCopyPath IS NULL THEN 'cancelled' ELSE 'done' END
                       FROM tracks WHERE tracks.id = downloads.trackId)
            WHERE state != 'done' AND id IN (${buildPlaceholders(ids)})`,
      parameters: ids,
    })),
  );
}

function buildLocalCopyRemoval(downloadIds: string[]): SqlStatement {
  return {
    sql: `UPDATE tracks SET localCopyPath = NULL, missing = isAbsentFromSource
          WHERE id IN (SELECT trackId FROM downloads WHERE id IN (${buildPlaceholders(downloadIds)}))`,
    parameters: downloadIds,
  };
}

export async function deleteDownloadRows(
  database: SqlDatabase,
  downloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch(
    splitIntoChunks(downloadIds).flatMap((ids) => [
      buildLocalCopyRemoval(ids),
      { sql: `DELETE FROM downloads WHERE id IN (${buildPlaceholders(ids)})`, parameters: ids },
    ]),
  );
}

/** Queues the downloads that a terminated process left running, and fails `lostDownloadIds`. */
export async function recoverDownloadRows(
  database: SqlDatabase,
  lostDownloadIds: readonly string[],
): Promise<void> {
  await database.executeBatch([
    { sql: "UPDATE downloads SET state = 'queued' WHERE state = 'running'" },
    ...splitIntoChunks(lostDownloadIds).flatMap((ids) => [
      buildLocalCopyRemoval(ids),
      {
        sql: `UPDATE downloads SET state = 'failed', error = 'local_copy_missing', bytesDone = 0
              WHERE id IN (${buildPlaceholders(ids)})`,
        parameters: ids,
      },
    ]),
  ]);
}

/** Queues each download whose file a scan found changed. Its old copy plays until it is replaced. */
export async function queueOutdatedDownloads(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE downloads SET state = 'queued', bytesDone = 0, isCellularAllowed = 0
            WHERE state = 'done' AND contentHash != ${TRACK_CONTENT_HASH}`,
    },
  ]);
}
