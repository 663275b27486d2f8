import { LinnetError } from '../errors';
import type { SqlDatabase } from '../platform';
import { DOWNLOAD_TABLES } from './version1/downloadTables';
import { LIBRARY_INDEXES } from './version1/libraryIndexes';
import { LIBRARY_TABLES } from './version1/libraryTables';
import { PLAYBACK_TABLES } from './version1/playbackTables';
import { PLAYLIST_TABLES } from './version1/playlistTables';
import { SERVER_TABLES } from './version1/serverTables';
import { STATION_TABLES } from './version1/stationTables';

type Migration = readonly string[];

/** The migration at index N produces schema version N + 1. Never edit a released migration. */
const MIGRATIONS: readonly Migration[] = [
  [
    ...LIBRARY_TABLES,
    ...LIBRARY_INDEXES,
    ...PLAYLIST_TABLES,
    ...PLAYBACK_TABLES,
    ...SERVER_TABLES,
    ...DOWNLOAD_TABLES,
    ...STATION_TABLES,
  ],
];

/** Applies all pending `migrations` in one transaction, so an interruption changes nothing. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(
    'SELECT user_version FROM pragma_user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new LinnetError(
      'database_too_new',
      `user_version is ${storedVersion}, but the newest known version is ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  const statements = [
    ...migrations.slice(storedVersion).flat(),
    `PRAGMA user_version = ${migrations.length}`,
  ];
  await database.executeBatch(statements.map((sql) => ({ sql })));
}
