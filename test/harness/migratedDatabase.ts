import { openDatabaseCopy, openSqlJsDatabase } from '../../dev/node/sqlJsDatabase';
import { migrateDatabase } from '../../packages/core/src/database';

let pendingTemplate: Promise<Uint8Array> | undefined;

async function buildTemplate() {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  return database.exportBytes();
}

/** Opens an empty library. Copying the schema is several times faster than creating it. */
export async function openMigratedDatabase() {
  pendingTemplate ??= buildTemplate();
  const database = await openDatabaseCopy(await pendingTemplate);
  // Otherwise each statement locks the file and looks for a journal in sql.js's slow file system.
  await database.query('PRAGMA locking_mode = EXCLUSIVE');
  await database.query('PRAGMA journal_mode = MEMORY');
  return database;
}
