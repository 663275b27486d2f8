import {
  buildSearchCondition,
  selectListRows,
  type OrderedList,
  type SqlCondition,
} from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { Album } from '../albums/Album';
import { ALBUM_COLUMNS } from '../albums/albumRepository';
import { TRACK_TOTALS_COLUMNS } from '../tracks/trackListRepository';
import type { Category, CategoryDetail, CategorySchema } from './Category';

/** Bounds the search for a cover in a large category that has none. */
const COVER_CANDIDATE_LIMIT = 20;

const ALBUM_ORDER = [
  'albums.artistSortKey',
  'albums.year DESC',
  'albums.titleSortKey',
  'albums.id',
] as const;

/** Matches the rows of `tracks` that are in the category. */
export function buildCategoryCondition(schema: CategorySchema, key: string): SqlCondition {
  return { sql: `tracks.id IN (${schema.buildTrackIdSelect('?')})`, parameters: [key] };
}

/** Returns a FROM clause with the library tracks of the category whose key is the expression `key`. */
function buildTrackSource(schema: CategorySchema, key: string): string {
  return `(${schema.buildTrackIdSelect(key)})
    CROSS JOIN tracks ON tracks.id = trackId AND +isInLibrary = 1`;
}

function getOuterKey({ nameTable, keyColumn }: CategorySchema): string {
  return `${nameTable}.${keyColumn}`;
}

function buildNameColumns(schema: CategorySchema): string {
  const key = getOuterKey(schema);
  return `${key} AS key, name, (
    SELECT MAX(artworkPath) FROM (
      SELECT artworkPath FROM ${buildTrackSource(schema, key)} LIMIT ${COVER_CANDIDATE_LIMIT}
    )
  ) AS artworkPath`;
}

export function defineCategoryList(schema: CategorySchema, searchText: string): OrderedList {
  const search = buildSearchCondition(`${schema.nameTable}.searchKey`, searchText);
  const hasTracks = `EXISTS (SELECT 1 FROM ${buildTrackSource(schema, getOuterKey(schema))})`;
  return {
    from: schema.nameTable,
    condition: { sql: `${search.sql} AND ${hasTracks}`, parameters: search.parameters },
    orderTerms: ['sortKey', schema.keyColumn],
  };
}

export function selectListCategories(
  database: SqlDatabase,
  schema: CategorySchema,
  list: OrderedList,
  range: PageRange,
): Promise<Category[]> {
  // Few tracks are outside the library, so excluding their ids is much faster than a join.
  const columns = `${buildNameColumns(schema)}, (
    SELECT COUNT(*) FROM (${schema.buildTrackIdSelect(getOuterKey(schema))})
    WHERE trackId NOT IN (SELECT id FROM tracks WHERE isInLibrary = 0)
  ) AS trackCount`;
  return selectListRows<Category>(database, list, columns, range);
}

/** Lists album by album, so that a compilation and the movements of a work stay together. */
export function defineCategoryTrackList(schema: CategorySchema, key: string): OrderedList {
  return {
    from: `${buildTrackSource(schema, '?')} LEFT JOIN albums ON albums.id = albumId`,
    condition: { sql: '1', parameters: [key] },
    orderTerms: [...ALBUM_ORDER, 'albumOrderKey', 'tracks.id'],
  };
}

/** Resolves with null when the category has no track in the library. */
export async function selectCategoryDetail(
  database: SqlDatabase,
  schema: CategorySchema,
  key: string,
): Promise<CategoryDetail | null> {
  const tracks = buildTrackSource(schema, '?');
  const [[category], albums] = await Promise.all([
    database.query<Omit<CategoryDetail, 'albums'>>(
      `SELECT ${buildNameColumns(schema)}, totals.*
       FROM ${schema.nameTable}, (SELECT ${TRACK_TOTALS_COLUMNS} FROM ${tracks}) AS totals
       WHERE ${schema.keyColumn} = ? AND totals.trackCount > 0`,
      [key, key],
    ),
    database.query<Album>(
      `SELECT ${ALBUM_COLUMNS} FROM albums WHERE id IN (SELECT albumId FROM ${tracks})
       ORDER BY ${ALBUM_ORDER.join(', ')}`,
      [key],
    ),
  ]);
  return category ? { ...category, albums } : null;
}
