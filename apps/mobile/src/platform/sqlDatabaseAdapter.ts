import { LinnetError } from '@linnet/core/errors';
import type { SqlDatabase, SqlValue } from '@linnet/core/platform';
import SQLite from 'react-native-sqlite-storage';
import { getErrorField } from './nativeErrors';

type ErrorCallback = (error: unknown) => void;

/** The published types omit `sqlBatch` and misdescribe the callbacks of `executeSql`. */
interface Connection {
  executeSql: (
    sql: string,
    parameters: readonly SqlValue[],
    onSuccess: (result: { rows: { raw: () => unknown[] } }) => void,
    onError: ErrorCallback,
  ) => void;
  sqlBatch: (
    statements: [sql: string, parameters: readonly SqlValue[]][],
    onSuccess: () => void,
    onError: ErrorCallback,
  ) => void;
}

/** Wraps the library's callback API, because its promise API resolves when opening fails. */
function callLibrary<Result = void>(
  call: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call(resolve, (cause) => {
      const message = getErrorField(cause, 'message');
      const code = message.includes('disk is full') ? 'storage_full' : 'database_failed';
      reject(new LinnetError(code, message, { cause }));
    });
  });
}

export async function openSqlDatabaseAdapter(): Promise<SqlDatabase> {
  // On iOS, the default location is excluded from backups.
  const connection = (await callLibrary<unknown>((onSuccess, onError) =>
    SQLite.openDatabase({ name: 'linnet.db', location: 'Library' }, onSuccess, onError),
  )) as Connection;

  const database: SqlDatabase = {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      callLibrary<Row[]>((onSuccess, onError) =>
        connection.executeSql(
          sql,
          parameters,
          ({ rows }) => onSuccess(rows.raw() as Row[]),
          onError,
        ),
      ),
    executeBatch: (statements) =>
      callLibrary((onSuccess, onError) =>
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          onSuccess,
          onError,
        ),
      ),
  };
  await database.query('PRAGMA foreign_keys = ON');
  return database;
}
