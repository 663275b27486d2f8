import type { SqlCondition } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { CategorySchema } from './Category';
import { buildCategoryCondition } from './categoryRepository';

export const COMPOSER_SCHEMA: CategorySchema = {
  nameTable: 'artists',
  keyColumn: 'artistKey',
  buildTrackIdSelect: (key) => `SELECT trackId FROM trackCredits INDEXED BY composerCredits
    WHERE role = 'composer' AND trackCredits.artistKey = ${key}`,
};

/** Matches the rows of `tracks` that credit the composer. */
export function buildComposerCondition(artistKey: string): SqlCondition {
  return buildCategoryCondition(COMPOSER_SCHEMA, artistKey);
}

export async function hasComposers(database: SqlDatabase): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM trackCredits INDEXED BY composerCredits CROSS JOIN tracks ON tracks.id = trackId
     WHERE role = 'composer' AND +isInLibrary = 1 LIMIT 1`,
  );
  return rows.length > 0;
}
