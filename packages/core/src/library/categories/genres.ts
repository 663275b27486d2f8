import type { SqlCondition } from '../../database';
import type { CategorySchema } from './Category';
import { buildCategoryCondition } from './categoryRepository';

export const GENRE_SCHEMA: CategorySchema = {
  nameTable: 'genres',
  keyColumn: 'genreKey',
  buildTrackIdSelect: (key) =>
    `SELECT trackId FROM trackGenres WHERE trackGenres.genreKey = ${key}`,
};

/** Matches the rows of `tracks` that have the genre. */
export function buildGenreCondition(genreKey: string): SqlCondition {
  return buildCategoryCondition(GENRE_SCHEMA, genreKey);
}
