export type SqlValue = string | number | null;

/** The rows of one page of a list. */
export interface PageRange {
  offset: number;
  limit: number;
}

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/**
 * A SQLite connection with foreign keys enabled. The oldest supported version is 3.28: it has no
 * RETURNING, IIF, NULLS LAST, UPDATE FROM, JSON or FTS5, and allows 999 parameters per statement.
 *
 * Both functions reject with `storage_full` or `database_failed`.
 */
export interface SqlDatabase {
  /**
   * Android binds a query's numbers as text and null as ''. Compare a parameter only with a column,
   * whose affinity converts it: `COUNT(*) > ?` and `? IS NULL` are always false there.
   */
  query: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  /** Runs all `statements` in one transaction. */
  executeBatch: (statements: readonly SqlStatement[]) => Promise<void>;
}
