import type { SqlDatabase } from '../platform';

/** Each search keystroke reads a whole index, which outgrows SQLite's default cache of 2 MB. */
const PAGE_CACHE_KIBIBYTES = 16 * 1024;

export async function enlargePageCache(database: SqlDatabase): Promise<void> {
  // A negative value is a size in KiB instead of a page count.
  await database.query(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
}
