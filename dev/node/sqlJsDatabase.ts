import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { LinnetError } from '@linnet/core/errors';
import type { SqlDatabase, SqlStatement, SqlValue } from '@linnet/core/platform';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the content of the database file. */
  exportBytes: () => Uint8Array;
  saveToFile: (filePath: string) => void;
  close: () => void;
}

let pendingSqlJs: Promise<SqlJsStatic> | undefined;

/** sql.js 1.0.0 contains SQLite 3.28, the version on the oldest supported Android. */
function loadSqlJs(): Promise<SqlJsStatic> {
  const wasmPath = createRequire(import.meta.url).resolve('sql.js/dist/sql-wasm.wasm');
  return (pendingSqlJs ??= initSqlJs({
    wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer,
  }));
}

/** Android binds each number of a query as text, and null as an empty string. */
function bindAsAndroid(value: SqlValue): string {
  return String(value ?? '');
}

function runOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (cause) {
    const code = String(cause).includes('disk is full') ? 'storage_full' : 'database_failed';
    return Promise.reject(new LinnetError(code, String(cause), { cause }));
  }
}

/** Opens an in-memory database, with the content of `filePath` if that file exists. */
export function openSqlJsDatabase(filePath?: string): Promise<SqlJsDatabase> {
  return openDatabaseCopy(filePath && existsSync(filePath) ? readFileSync(filePath) : undefined);
}

/** Opens an in-memory copy of the database file `bytes`, or an empty database without it. */
export async function openDatabaseCopy(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await loadSqlJs();
  const database = new Database(bytes);
  database.run('PRAGMA foreign_keys = ON');

  function selectRows(sql: string, parameters: readonly SqlValue[]): unknown[] {
    const statement = database.prepare(sql, parameters.map(bindAsAndroid));
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  function runTransaction(statements: readonly SqlStatement[]): void {
    database.run('BEGIN');
    try {
      for (const { sql, parameters = [] } of statements) database.run(sql, [...parameters]);
      database.run('COMMIT');
    } catch (error) {
      // SQLite ends the transaction itself on a full disk. A savepoint then opens a new one.
      database.run('SAVEPOINT failure; ROLLBACK');
      throw error;
    }
  }

  function exportBytes(): Uint8Array {
    const fileBytes = database.export();
    // `export` reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    return fileBytes;
  }

  return {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runOperation(() => selectRows(sql, parameters) as Row[]),
    executeBatch: (statements) => runOperation(() => runTransaction(statements)),
    exportBytes,
    saveToFile(targetPath) {
      writeFileSync(`${targetPath}.tmp`, exportBytes());
      renameSync(`${targetPath}.tmp`, targetPath);
    },
    close: () => database.close(),
  };
}
