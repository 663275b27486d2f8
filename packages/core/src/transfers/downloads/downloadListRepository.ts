import { buildForEachChunk, buildPlaceholders, queryInChunks, type SqlRow } from '../../database';
import type { PageRange, SqlDatabase, SqlStatement } from '../../platform';
import { COPIES_WITH_FILES, FILE_TRACK_COUNT, IS_KEPT } from '../copies/copyRepository';
import type { Transfer } from '../running/Transfer';
import type { DownloadScope, DownloadSection, DownloadTotals, ListedDownload } from './Download';

const SCOPE_CONDITIONS: Record<DownloadSection | 'all', string> = {
  active: "kind = 'download' AND state = 'queued'",
  failed: "kind = 'download' AND state = 'failed'",
  single: `kind = 'download' AND state = 'done' AND NOT ${IS_KEPT}`,
  all: "kind = 'download'",
};

/** A song that the user asked for does not wait behind a large collection. */
const QUEUE_ORDER = 'isRequested DESC, localCopies.rowid';

const SECTION_ORDERS: Record<DownloadSection, string> = {
  active: QUEUE_ORDER,
  failed: 'localCopies.rowid DESC',
  single: 'localCopies.rowid DESC',
};

/** Returns conditions for `selectCopies`, each within the limit on parameters. */
export function buildScopeConditions(scope: DownloadScope): SqlStatement[] {
  if (typeof scope === 'string') return [{ sql: SCOPE_CONDITIONS[scope] }];
  // The unary plus makes SQLite use the index of `fileId`.
  return buildForEachChunk(
    scope.trackIds,
    (ids) =>
      `+kind = 'download' AND fileId IN (SELECT fileId FROM trackFiles WHERE trackId IN (${ids}))`,
  );
}

export async function selectDownloadPage(
  database: SqlDatabase,
  section: DownloadSection,
  { limit, offset }: PageRange,
): Promise<ListedDownload[]> {
  const rows = await database.query<SqlRow<ListedDownload>>(
    `SELECT localCopies.id, tracks.id AS trackId, state, bytesDone, bytesTotal, error,
      isCellularAllowed, title, artist, albumTitle, artworkPath, files.sourceId AS serverId,
      ${FILE_TRACK_COUNT} AS trackCount
    FROM ${COPIES_WITH_FILES} CROSS JOIN tracks ON tracks.id =
      (SELECT trackId FROM trackFiles WHERE fileId = files.id ORDER BY trackNo LIMIT 1)
    WHERE ${SCOPE_CONDITIONS[section]} ORDER BY ${SECTION_ORDERS[section]} LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map((row) => ({ ...row, isCellularAllowed: row.isCellularAllowed === 1 }));
}

/** Returns the tracks in the order of the section. */
export async function selectSectionTrackIds(
  database: SqlDatabase,
  section: DownloadSection,
): Promise<string[]> {
  const rows = await database.query<{ trackId: string }>(
    `SELECT trackId FROM localCopies CROSS JOIN trackFiles USING (fileId)
    WHERE ${SCOPE_CONDITIONS[section]} ORDER BY ${SECTION_ORDERS[section]}, trackNo`,
  );
  return rows.map(({ trackId }) => trackId);
}

export function selectQueuedTransfers(
  database: SqlDatabase,
  { serverIds, isCellular, limit }: { serverIds: string[]; isCellular: boolean; limit: number },
): Promise<Transfer[]> {
  return queryInChunks<Transfer>(database, serverIds, (ids) => ({
    sql: `SELECT localCopies.id AS copyId, sourceId AS serverId, 'download' AS priority
      FROM ${COPIES_WITH_FILES}
      WHERE ${SCOPE_CONDITIONS.active} ${isCellular ? 'AND isCellularAllowed' : ''}
        AND sourceId IN (${buildPlaceholders(ids)})
      ORDER BY ${QUEUE_ORDER} LIMIT ?`,
    parameters: [...ids, limit],
  }));
}

export async function selectDownloadTotals(database: SqlDatabase): Promise<DownloadTotals> {
  const [totals] = await database.query<DownloadTotals>(
    `SELECT TOTAL(state = 'queued') AS activeCount, TOTAL(state = 'failed') AS failedCount,
      TOTAL(state = 'done') AS doneCount,
      TOTAL(CASE WHEN state = 'queued' THEN ${FILE_TRACK_COUNT} END) AS activeTrackCount,
      TOTAL(CASE WHEN state = 'queued' THEN bytesTotal - bytesDone END) AS activeBytes,
      TOTAL(CASE WHEN state = 'done' THEN bytesTotal END) AS doneBytes
    FROM localCopies WHERE kind = 'download'`,
  );
  return (
    totals ?? {
      activeCount: 0,
      activeTrackCount: 0,
      activeBytes: 0,
      failedCount: 0,
      doneCount: 0,
      doneBytes: 0,
    }
  );
}
