import type { SqlDatabase, SqlStatement } from '../../platform';
import type { QueueEntry } from '../PlaybackState';

/** Where playback continues after a launch, and which pages hold the queue. */
export interface QueueCursor {
  entryId: number;
  positionMs: number;
  contextTitle: string;
  hasEnded: boolean;
  /** The current entry and its neighbors, which can play before any page has been read. */
  nearbyEntries: readonly QueueEntry[];
  /** The pages of the playing order, which hold entries. */
  pageKeys: string[];
  /** The pages of the order before shuffling, which hold entry ids. Empty while shuffle is off. */
  originalPageKeys: string[];
}

type JsonField = 'nearbyEntries' | 'pageKeys' | 'originalPageKeys';
type CursorRow = Omit<QueueCursor, JsonField | 'hasEnded'> &
  Record<JsonField, string> & { hasEnded: number };

const CURSOR_COLUMNS =
  'entryId, positionMs, contextTitle, hasEnded, nearbyEntries, pageKeys, originalPageKeys';

/** Deletes the pages that the cursor does not name, including those of an interrupted save. */
export const DELETE_UNUSED_PAGES: SqlStatement = {
  sql: `DELETE FROM queuePages WHERE NOT EXISTS (
    SELECT 1 FROM queueCursor WHERE instr(pageKeys || originalPageKeys, '"' || pageKey || '"'))`,
};

export async function selectQueueCursor(database: SqlDatabase): Promise<QueueCursor | null> {
  const [row] = await database.query<CursorRow>(`SELECT ${CURSOR_COLUMNS} FROM queueCursor`);
  if (!row) return null;
  return {
    ...row,
    hasEnded: row.hasEnded === 1,
    nearbyEntries: JSON.parse(row.nearbyEntries) as QueueEntry[],
    pageKeys: JSON.parse(row.pageKeys) as string[],
    originalPageKeys: JSON.parse(row.originalPageKeys) as string[],
  };
}

export async function selectQueuePage<Value extends QueueEntry | number>(
  database: SqlDatabase,
  pageKey: string,
): Promise<Value[]> {
  const [row] = await database.query<{ content: string }>(
    'SELECT content FROM queuePages WHERE pageKey = ?',
    [pageKey],
  );
  return JSON.parse(row?.content ?? '[]') as Value[];
}

export function buildCursorUpsert(cursor: QueueCursor): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO queueCursor (id, ${CURSOR_COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      cursor.entryId,
      Math.round(cursor.positionMs),
      cursor.contextTitle,
      Number(cursor.hasEnded),
      JSON.stringify(cursor.nearbyEntries),
      JSON.stringify(cursor.pageKeys),
      JSON.stringify(cursor.originalPageKeys),
    ],
  };
}

export function buildPageInsert(
  pageKey: string,
  values: readonly (QueueEntry | number)[],
): SqlStatement {
  return {
    sql: 'INSERT INTO queuePages (pageKey, content) VALUES (?, ?)',
    parameters: [pageKey, JSON.stringify(values)],
  };
}
