import { v4 as createUuid } from 'uuid';
import { queryByValues, splitIntoChunks } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { canRequestFrom, type Transfer, type TransferDependencies } from '../running/Transfer';
import { selectQueuedTransfers } from './downloadListRepository';

/** Each file takes two of a statement's 999 parameters. */
const FILES_PER_INSERT = 450;

/** A server file that has no download yet. */
export interface PlannedFile {
  fileId: number;
  /** Less than the file's size when a partial file or a cached copy exists. */
  remainingBytes: number;
  /** An image brings all of its CUE tracks. */
  trackCount: number;
}

/** Returns one element per track that needs a download, in the order of `trackIds`. */
export async function selectPlannedFiles(
  database: SqlDatabase,
  trackIds: readonly string[],
): Promise<PlannedFile[]> {
  const rows = await queryByValues<PlannedFile & { trackId: string }>(
    database,
    trackIds,
    (ids) => `SELECT tracks.id AS trackId, fileId,
        MAX(0, fileSize - COALESCE(bytesDone, 0)) AS remainingBytes,
        (SELECT COUNT(*) FROM trackFiles WHERE trackFiles.fileId = tracks.fileId) AS trackCount
      FROM tracks LEFT JOIN localCopies USING (fileId)
      WHERE tracks.id IN (${ids}) AND sourceType = 'webdav' AND NOT missing AND localCopyPath IS NULL`,
  );
  const filesByTrackId = new Map(rows.map((row) => [row.trackId, row]));
  return [...new Set(trackIds)].flatMap((trackId) => filesByTrackId.get(trackId) ?? []);
}

/** Queues a download of each file, or turns its cached copy into one, with the bytes that it has. */
export function buildDownloadInserts(
  fileIds: readonly number[],
  { isRequested, isCellularAllowed }: { isRequested: boolean; isCellularAllowed: boolean },
): SqlStatement[] {
  return splitIntoChunks(fileIds, FILES_PER_INSERT).map((chunk) => ({
    sql: `INSERT INTO localCopies (isRequested, isCellularAllowed, id, fileId, bytesTotal)
      SELECT ?, ?, column1, files.id, fileSize
      FROM (VALUES ${chunk.map(() => '(?, ?)').join(', ')}) CROSS JOIN files WHERE files.id = column2
      ON CONFLICT (fileId) DO UPDATE SET kind = 'download', error = NULL,
        state = CASE state WHEN 'done' THEN 'done' ELSE 'queued' END,
        isRequested = isRequested OR excluded.isRequested,
        isCellularAllowed = excluded.isCellularAllowed OR (isCellularAllowed AND state = 'queued')`,
    parameters: [
      Number(isRequested),
      Number(isCellularAllowed),
      ...chunk.flatMap((fileId) => [createUuid(), fileId]),
    ],
  }));
}

/** Resolves with the first `limit` queued downloads that may run now. */
export async function selectDownloadTransfers(
  { availability, database, network, servers, settings }: TransferDependencies,
  limit: number,
): Promise<Transfer[]> {
  const transfers: Transfer[] = [];
  if (settings.store.getState().areDownloadsPaused) return transfers;
  const usableServers = servers.store
    .getState()
    .servers.filter(({ id }) => canRequestFrom(id, availability.getState()));
  // An unreachable server gets only the slots that no other server needs.
  for (const status of ['ok', 'unreachable']) {
    const filter = {
      serverIds: usableServers.filter((server) => server.status === status).map(({ id }) => id),
      isCellular: network.getState().isCellular,
      limit: limit - transfers.length,
    };
    transfers.push(...(await selectQueuedTransfers(database, filter)));
  }
  return transfers;
}
