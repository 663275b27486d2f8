import { buildInsert, buildPlaceholders, type Database } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';

const STALE_KINDS = ['album', 'artist', 'artwork', 'genre', 'reindex', 'source', 'track'] as const;

/** What a row of `staleKeys` asks for: regrouping an album, pruning a source's directories, ... */
export type StaleKind = (typeof STALE_KINDS)[number];

export async function selectStaleKinds(database: SqlDatabase): Promise<Set<StaleKind>> {
  const rows = await database.query<{ kind: StaleKind }>(
    `SELECT column1 AS kind FROM (VALUES ${STALE_KINDS.map(() => '(?)').join(', ')})
    WHERE EXISTS (SELECT 1 FROM staleKeys WHERE staleKeys.kind = column1)`,
    STALE_KINDS,
  );
  return new Set(rows.map(({ kind }) => kind));
}

export function markKeyStale(
  database: SqlDatabase,
  kind: StaleKind,
  staleKey: string,
): Promise<void> {
  return database.executeBatch([
    buildInsert('staleKeys', { kind, staleKey }, 'ON CONFLICT DO NOTHING'),
  ]);
}

export function buildStaleKeyDeletion(kind: StaleKind, keys: readonly string[]): SqlStatement {
  return {
    sql: `DELETE FROM staleKeys WHERE kind = ? AND staleKey IN (${buildPlaceholders(keys)})`,
    parameters: [kind, ...keys],
  };
}

export interface StaleKeyHandler {
  kind: StaleKind;
  keysPerBatch: number;
  /** A SQL condition on `staleKey`. Other keys stay stale. */
  condition?: string;
  /** Resolves with the statements that bring the rows of `keys` up to date. */
  buildUpdates: (database: SqlDatabase, keys: string[]) => Promise<SqlStatement[]>;
}

/** Updates one batch in one transaction, and resolves with its number of keys. */
export function refreshStaleBatch(
  database: Database,
  { kind, keysPerBatch, condition = '1', buildUpdates }: StaleKeyHandler,
): Promise<number> {
  return database.runExclusively(async (connection) => {
    const rows = await connection.query<{ staleKey: string }>(
      `SELECT staleKey FROM staleKeys WHERE kind = ? AND ${condition} LIMIT ?`,
      [kind, keysPerBatch],
    );
    const keys = rows.map(({ staleKey }) => staleKey);
    if (keys.length === 0) return 0;
    await connection.executeBatch([
      ...(await buildUpdates(connection, keys)),
      buildStaleKeyDeletion(kind, keys),
    ]);
    return keys.length;
  });
}

export async function refreshStaleKeys(
  database: Database,
  handler: StaleKeyHandler,
): Promise<void> {
  let keyCount: number;
  do keyCount = await refreshStaleBatch(database, handler);
  while (keyCount === handler.keysPerBatch);
}
