import { buildPlaceholders, splitIntoChunks, type SqlCondition, type SqlRow } from '../database';
import type { PageRange, SqlDatabase } from '../platform';
import type { Download, DownloadScope, DownloadTotals, ListedDownload } from './Download';

interface DownloadFiles extends Pick<Download, 'id' | 'trackId' | 'state'> {
  localCopyPath: string | null;
  isAbsentFromSource: boolean;
}

const DOWNLOADS_WITH_TRACKS = `localCopies AS downloads CROSS JOIN files ON files.id = downloads.fileId
  CROSS JOIN trackFiles ON trackFiles.fileId = files.id CROSS JOIN tracks ON tracks.id = trackId`;

async function selectListedDownloads(
  database: SqlDatabase,
  { sql, parameters }: SqlCondition,
): Promise<ListedDownload[]> {
  const rows = await database.query<SqlRow<ListedDownload>>(
    `SELECT downloads.id, trackId, state, bytesDone, bytesTotal, error, validator,
       isCellularAllowed, title, artist, albumTitle, artworkPath, files.sourceId
     FROM ${DOWNLOADS_WITH_TRACKS} WHERE ${sql}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isCellularAllowed: row.isCellularAllowed === 1 }));
}

/** Orders active downloads oldest first, then failed and completed ones newest first. */
export function selectDownloadPage(
  database: SqlDatabase,
  { limit, offset }: PageRange,
): Promise<ListedDownload[]> {
  return selectListedDownloads(database, {
    sql: `state != 'cancelled'
          ORDER BY state = 'done', state = 'failed', state = 'queued',
            CASE WHEN state IN ('queued', 'running') THEN downloads.rowid ELSE -downloads.rowid END
          LIMIT ? OFFSET ?`,
    parameters: [limit, offset],
  });
}

export function selectStartableDownloads(
  database: SqlDatabase,
  filter: { blockedServerIds: string[]; isCellular: boolean; limit: number },
): Promise<ListedDownload[]> {
  return selectListedDownloads(database, {
    sql: `state = 'queued' AND isCellularAllowed >= ?
            AND files.sourceId NOT IN (${buildPlaceholders(filter.blockedServerIds)})
          ORDER BY downloads.rowid LIMIT ?`,
    parameters: [Number(filter.isCellular), ...filter.blockedServerIds, filter.limit],
  });
}

export async function selectDownloadTotals(database: SqlDatabase): Promise<DownloadTotals> {
  const [totals] = await database.query<DownloadTotals>(
    `SELECT TOTAL(state IN ('queued', 'running')) AS activeCount,
       TOTAL(state = 'failed') AS failedCount, TOTAL(state = 'done') AS doneCount,
       TOTAL(CASE WHEN state = 'done' THEN bytesTotal END) AS doneBytes
     FROM localCopies`,
  );
  return totals ?? { activeCount: 0, failedCount: 0, doneCount: 0, doneBytes: 0 };
}

function buildScopeConditions(scope: DownloadScope): SqlCondition[] {
  if (scope === 'all') return [{ sql: '1', parameters: [] }];
  if ('serverId' in scope) return [{ sql: 'files.sourceId = ?', parameters: [scope.serverId] }];
  return splitIntoChunks(scope.trackIds).map((ids) => ({
    sql: `trackId IN (${buildPlaceholders(ids)})`,
    parameters: ids,
  }));
}

export async function selectDownloadFiles(
  database: SqlDatabase,
  scope: DownloadScope,
): Promise<DownloadFiles[]> {
  const chunks = await Promise.all(
    buildScopeConditions(scope).map(({ sql, parameters }) =>
      database.query<SqlRow<DownloadFiles>>(
        `SELECT downloads.id, trackId, state, downloads.path AS localCopyPath,
          isAbsent AS isAbsentFromSource
         FROM ${DOWNLOADS_WITH_TRACKS} WHERE ${sql}`,
        parameters,
      ),
    ),
  );
  return chunks.flat().map((row) => ({ ...row, isAbsentFromSource: row.isAbsentFromSource === 1 }));
}
