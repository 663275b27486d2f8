import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { installNativeModule } from './nativeBridge';

const pendingSqlJs = initSqlJs({
  wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
});
let database;

/** Android keeps the parameters' types only for these statements, and binds the rest as text. */
function bindAsAndroid(sql, params) {
  if (/^\s*(insert|update|delete)\s/i.test(sql)) return params;
  return params.map((value) => String(value ?? ''));
}

function runStatement({ sql, params }) {
  let statement;
  try {
    statement = database.prepare(sql, bindAsAndroid(sql, params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  } finally {
    statement?.free();
  }
}

export const nativeSqlite = installNativeModule('SQLite', {
  open: jest.fn(async (_options, onSuccess) => {
    database = new (await pendingSqlJs).Database();
    onSuccess();
  }),
  /** As patched: the statements after a failure are not run. */
  backgroundExecuteSqlBatch({ executes }, onSuccess) {
    const results = [];
    for (const statement of executes) {
      results.push(results.at(-1)?.type === 'error' ? results.at(-1) : runStatement(statement));
    }
    setImmediate(onSuccess, results);
  },
});

// The library remembers an open database by name, so without this, tests would share one.
afterEach(() => {
  require('react-native-sqlite-storage/lib/sqlite.core').SQLitePlugin.prototype.openDBs = {};
});
