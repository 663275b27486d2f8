import { v4 as createUuid } from 'uuid';
import { buildPlaceholders, queryByValues, type SqlRow } from '../../database';
import { getFileUnavailability, type Availability } from '../../items';
import type { TrackFile } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { groupByKey } from '../../scheduling';
import { selectCopies, type LocalCopy } from '../copies/copyRepository';
import type { UpcomingFile } from './prefetchWindow';

type FileLocation = Pick<
  TrackFile,
  | 'fileId'
  | 'sourceType'
  | 'sourceId'
  | 'localCopyPath'
  | 'cachedCopyPath'
  | 'missing'
  | 'fileSize'
  | 'durationMs'
> & { trackId: string; fileDurationMs: number };

/** Chooses each track's file as playback does, in the order of `trackIds`. */
export async function selectUpcomingFiles(
  database: SqlDatabase,
  trackIds: readonly string[],
  availability: Availability,
): Promise<UpcomingFile[]> {
  const rows = await queryByValues<SqlRow<FileLocation>>(
    database,
    trackIds,
    (ids) => `SELECT trackId, fileId, sourceType, sourceId, localCopyPath, cachedCopyPath, missing,
        fileSize, durationMs,
        (SELECT SUM(durationMs) FROM trackFiles WHERE fileId = trackLocations.fileId) AS fileDurationMs
      FROM trackLocations WHERE trackId IN (${ids}) ORDER BY preference, fileId`,
  );
  const filesByTrackId = groupByKey(
    rows.map((row) => ({ ...row, missing: row.missing === 1 })),
    ({ trackId }) => trackId,
  );
  return trackIds.flatMap((trackId) => {
    const files = filesByTrackId.get(trackId) ?? [];
    const file = files.find((other) => !getFileUnavailability(other, availability)) ?? files[0];
    if (!file) return [];
    const isRemote = file.sourceType === 'webdav' && !file.missing && file.localCopyPath === null;
    return { ...file, serverId: isRemote ? file.sourceId : null };
  });
}

export function selectCopiesOfFiles(
  database: SqlDatabase,
  fileIds: number[],
): Promise<LocalCopy[]> {
  return selectCopies(database, {
    sql: `fileId IN (${buildPlaceholders(fileIds)})`,
    parameters: fileIds,
  });
}

/** Replaces a cancelled download of the file, and resolves with the id of the new copy. */
export async function queueCachedCopy(database: SqlDatabase, fileId: number): Promise<string> {
  const copyId = createUuid();
  await database.executeBatch([
    {
      sql: "DELETE FROM localCopies WHERE fileId = ? AND state = 'cancelled'",
      parameters: [fileId],
    },
    {
      sql: `INSERT INTO localCopies (id, lastUsedAt, kind, isRequested, fileId, bytesTotal)
        SELECT ?, ?, 'cache', 0, id, fileSize FROM files WHERE id = ?`,
      parameters: [copyId, new Date().toISOString(), fileId],
    },
  ]);
  return copyId;
}

/** Matches the cached copies of all files but `keptFileIds`, the least recently used first. */
export function buildEvictableCondition(keptFileIds: number[]): SqlStatement {
  return {
    sql: `kind = 'cache' AND fileId NOT IN (${buildPlaceholders(keptFileIds)})
      ORDER BY lastUsedAt, localCopies.rowid`,
    parameters: keptFileIds,
  };
}

/** Counts the received bytes of each cached copy, and the whole size of those of `fileIds`. */
export async function sumCachedBytes(database: SqlDatabase, fileIds: number[]): Promise<number> {
  const [row] = await database.query<{ byteCount: number }>(
    `SELECT TOTAL(CASE WHEN fileId IN (${buildPlaceholders(fileIds)}) THEN bytesTotal ELSE bytesDone END)
      AS byteCount
    FROM localCopies WHERE kind = 'cache'`,
    fileIds,
  );
  return row?.byteCount ?? 0;
}
