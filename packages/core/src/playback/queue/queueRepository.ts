import { ITEM_REFERENCE_COLUMNS, JOIN_EXISTING_ITEM, type ItemReference } from '../../context';
import { buildPlaceholders, splitIntoChunks } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';

export interface QueueRow extends ItemReference {
  entryId: number;
  position: number;
  originalPosition: number;
}

export type QueueOrderColumn = 'position' | 'originalPosition';

/** Where playback continues after a launch. */
interface QueueCursor {
  entryId: number;
  positionMs: number;
  contextTitle: string;
}

const COLUMNS = 'entryId, position, originalPosition';
/** Four parameters per row stay under the limit of 999. */
const ROWS_PER_INSERT = 125;

/** Returns the rows that follow `afterRow`. A deletion between two pages skips no row. */
export function selectQueueRows(
  database: SqlDatabase,
  orderColumn: QueueOrderColumn,
  { afterRow, limit }: { afterRow?: QueueRow | undefined; limit: number },
): Promise<QueueRow[]> {
  return database.query<QueueRow>(
    `SELECT ${COLUMNS}, ${ITEM_REFERENCE_COLUMNS} FROM queueEntries
    WHERE (${orderColumn}, entryId) > (?, ?)
     ORDER BY ${orderColumn}, entryId LIMIT ?`,
    [afterRow?.[orderColumn] ?? 0, afterRow?.entryId ?? 0, limit],
  );
}

function buildUpsert(rows: QueueRow[]): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO queueEntries (${COLUMNS}, trackId, stationId)
      WITH entries (${COLUMNS}, itemId) AS (VALUES ${rows.map(() => '(?, ?, ?, ?)').join(', ')})
      SELECT ${COLUMNS}, tracks.id, stations.id FROM entries ${JOIN_EXISTING_ITEM}`,
    parameters: rows.flatMap((row) => [
      row.entryId,
      row.position,
      row.originalPosition,

      row.itemId,
    ]),
  };
}

export function upsertQueueRows(database: SqlDatabase, rows: QueueRow[]): Promise<void> {
  return database.executeBatch(splitIntoChunks(rows, ROWS_PER_INSERT).map(buildUpsert));
}

/** Accepts at most 999 `entryIds`. */
export function deleteQueueRows(database: SqlDatabase, entryIds: number[]): Promise<void> {
  const sql = `DELETE FROM queueEntries WHERE entryId IN (${buildPlaceholders(entryIds)})`;
  return database.executeBatch([{ sql, parameters: entryIds }]);
}

export function deleteQueue(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM queueEntries' },
    { sql: 'DELETE FROM queueCursor' },
  ]);
}

/** Falls back to the start of the queue when the cursor's entry no longer exists. */
export async function selectQueueCursor(
  database: SqlDatabase,
): Promise<(QueueCursor & ItemReference) | null> {
  const [cursor] = await database.query<QueueCursor & ItemReference>(
    `SELECT entryId, positionMs, contextTitle, ${ITEM_REFERENCE_COLUMNS}
     FROM queueCursor CROSS JOIN queueEntries USING (entryId)`,
  );
  if (cursor) return cursor;
  const [firstRow] = await selectQueueRows(database, 'position', { limit: 1 });
  return firstRow ? { ...firstRow, positionMs: 0, contextTitle: '' } : null;
}

export function upsertQueueCursor(database: SqlDatabase, cursor: QueueCursor): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO queueCursor (id, entryId, positionMs, contextTitle) VALUES (1, ?, ?, ?)',
      parameters: [cursor.entryId, Math.round(cursor.positionMs), cursor.contextTitle],
    },
  ]);
}
