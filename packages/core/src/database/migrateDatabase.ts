import { LinnetError } from '../errors';
import type { SqlDatabase } from '../platform';
import { migrateFromVersion1 } from './version2/migrateFromVersion1';
import { VERSION_2_DERIVATIONS, VERSION_2_TABLES } from './version2/schema';

const SCHEMA_VERSION = 2;
/** Each search keystroke reads a whole index, which outgrows SQLite's default cache of 2 MB. */
const PAGE_CACHE_KIBIBYTES = 16 * 1024;

async function createSchema(database: SqlDatabase): Promise<void> {
  const statements = [
    ...VERSION_2_TABLES,
    ...VERSION_2_DERIVATIONS,
    `PRAGMA user_version = ${SCHEMA_VERSION}`,
  ];
  await database.executeBatch(statements.map((sql) => ({ sql })));
}

/** Makes the connection overwrite deleted content, which otherwise stays in the file on iOS. */
export async function enableSecureDelete(database: SqlDatabase): Promise<void> {
  await database.query('PRAGMA secure_delete = ON');
}

/** Brings a new or older database to the current schema. Never edit a released schema. */
export async function migrateDatabase(
  database: SqlDatabase,
  onMigrationStart?: () => void,
): Promise<void> {
  // A negative value is a size in KiB instead of a page count.
  await database.query(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  const [row] = await database.query<{ user_version: number }>(
    'SELECT user_version FROM pragma_user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) {
    throw new LinnetError(
      'database_too_new',
      `user_version is ${storedVersion}, but the newest known version is ${SCHEMA_VERSION}`,
    );
  }

  if (storedVersion === 0) await createSchema(database);
  if (storedVersion === 1) {
    onMigrationStart?.();
    // A version 1 station can have a password in its URL.
    await enableSecureDelete(database);
    await migrateFromVersion1(database);
  }
}
