import pLimit from 'p-limit';
import type { SqlDatabase, SqlStatement } from '../platform';

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE(?: OR \w+)?|DELETE FROM) (\w+)/;

/** A connection whose writes run one after another. */
export interface Database extends SqlDatabase {
  /**
   * Runs `task` while no other write can start, so what it reads is still true when it writes.
   * `task` must write through its `connection`, and must not wait for the network or the user.
   */
  runExclusively: <Result>(task: (connection: SqlDatabase) => Promise<Result>) => Promise<Result>;
}

function getWrittenTables(statements: readonly SqlStatement[]): Set<string> {
  return new Set(statements.flatMap(({ sql }) => WRITTEN_TABLE.exec(sql)?.[1] ?? []));
}

/** Calls `onTablesChanged` after each committed batch, with the tables that its statements name. */
export function createWriteQueue(
  database: SqlDatabase,
  onTablesChanged: (tables: ReadonlySet<string>) => void,
): Database {
  const runSerially = pLimit(1);
  const connection: SqlDatabase = {
    query: (sql, parameters) => database.query(sql, parameters),
    async executeBatch(statements) {
      if (statements.length === 0) return;
      await database.executeBatch(statements);
      onTablesChanged(getWrittenTables(statements));
    },
  };

  return {
    query: connection.query,
    executeBatch: (statements) => runSerially(connection.executeBatch, statements),
    runExclusively: (task) => runSerially(task, connection),
  };
}
