import { buildForEachChunk, buildInsert } from '../../database';
import type { SqlDatabase } from '../../platform';
import { normalizeText } from '../../text';

const MAX_RECENT_SEARCH_COUNT = 10;

/** Returns the newest first. */
export async function selectRecentSearches(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ searchText: string }>(
    'SELECT searchText FROM recentSearches ORDER BY id DESC',
  );
  return rows.map(({ searchText }) => searchText);
}

/** Replaces an earlier search that differs only in case, accents or spacing. */
export async function insertRecentSearch(database: SqlDatabase, searchText: string): Promise<void> {
  const textKey = normalizeText(searchText);
  if (textKey === '') return;
  await database.executeBatch([
    { sql: 'DELETE FROM recentSearches WHERE textKey = ?', parameters: [textKey] },
    buildInsert('recentSearches', { textKey, searchText: searchText.trim() }),
    {
      sql: `DELETE FROM recentSearches WHERE id NOT IN (
        SELECT id FROM recentSearches ORDER BY id DESC LIMIT ${MAX_RECENT_SEARCH_COUNT}
      )`,
    },
  ]);
}

export function deleteRecentSearches(
  database: SqlDatabase,
  searchTexts: readonly string[],
): Promise<void> {
  return database.executeBatch(
    buildForEachChunk(
      searchTexts,
      (texts) => `DELETE FROM recentSearches WHERE searchText IN (${texts})`,
    ),
  );
}
