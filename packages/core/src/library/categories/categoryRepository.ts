import {
  buildSearchCondition,
  selectListRows,
  type OrderedList,
  type SqlCondition,
} from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { Album } from '../albums/Album';
import { ALBUM_COLUMNS } from '../albums/albumRepository';
import { countListedTracks, sumTrackTotals, type TrackTotals } from '../tracks/Track';
import { buildListedTrackCondition, TRACK_TOTALS_COLUMNS } from '../tracks/trackListRepository';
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
function buildTrackSource(schema: CategorySchema, key: string, isOnDeviceOnly = false): string {
  return `(${schema.buildTrackIdSelect(key)})
    CROSS JOIN tracks ON tracks.id = trackId AND +(${buildListedTrackCondition(isOnDeviceOnly)})`;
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

export function defineCategoryList(
  schema: CategorySchema,
  searchText: string,
  isOnDeviceOnly = false,
): OrderedList {
  const search = buildSearchCondition(`${schema.nameTable}.searchKey`, searchText);
  const tracks = buildTrackSource(schema, getOuterKey(schema), isOnDeviceOnly);
  const hasTracks = `EXISTS (SELECT 1 FROM ${tracks})`;
  return {
    from: schema.nameTable,
    condition: { sql: `${search.sql} AND ${hasTracks}`, parameters: search.parameters },
    orderTerms: ['sortKey', schema.keyColumn],
  };
}

function buildTrackCountSelect(schema: CategorySchema, isOnDeviceOnly: boolean): string {
  const key = getOuterKey(schema);
  if (isOnDeviceOnly) return `SELECT COUNT(*) FROM ${buildTrackSource(schema, key, true)}`;
  // Few tracks are outside the library, so excluding their ids is much faster than a join.
  return `SELECT COUNT(*) FROM (${schema.buildTrackIdSelect(key)})
    WHERE trackId NOT IN (SELECT id FROM tracks WHERE isInLibrary = 0)`;
}

/** With `isOnDeviceOnly`, the counts exclude remote tracks that have no downloaded copy. */
export function selectListCategories(
  database: SqlDatabase,
  schema: CategorySchema,
  list: OrderedList,
  range: PageRange,
  isOnDeviceOnly = false,
): Promise<Category[]> {
  const columns = `${buildNameColumns(schema)},
    (${buildTrackCountSelect(schema, isOnDeviceOnly)}) AS trackCount`;
  return selectListRows<Category>(database, list, columns, range);
}

/** Lists album by album, so that a compilation and the movements of a work stay together. */
export function defineCategoryTrackList(
  schema: CategorySchema,
  key: string,
  isOnDeviceOnly = false,
): OrderedList {
  return {
    from: `${buildTrackSource(schema, '?', isOnDeviceOnly)} LEFT JOIN albums ON albums.id = albumId`,
    condition: { sql: '1', parameters: [key] },
    orderTerms: [...ALBUM_ORDER, 'albumOrderKey', 'tracks.id'],
  };
}

/** `id` is null for the tracks that have not been grouped into an album yet. */
type AlbumTotals = TrackTotals & (Album | { id: null });

/** Gives the totals and the albums with one pass over the category's tracks. */
function selectAlbumTotals(
  database: SqlDatabase,
  schema: CategorySchema,
  key: string,
): Promise<AlbumTotals[]> {
  return database.query<AlbumTotals>(
    `SELECT ${ALBUM_COLUMNS}, trackCount, durationMs, remoteCount FROM (
       SELECT albumId, ${TRACK_TOTALS_COLUMNS} FROM ${buildTrackSource(schema, '?')} GROUP BY albumId
     ) LEFT JOIN albums ON albums.id = albumId
     ORDER BY ${ALBUM_ORDER.join(', ')}`,
    [key],
  );
}

/** Resolves with null when the category has no track in the library. */
export async function selectCategoryDetail(
  database: SqlDatabase,
  schema: CategorySchema,
  key: string,
  isOnDeviceOnly = false,
): Promise<CategoryDetail | null> {
  const [[names], albumTotals] = await Promise.all([
    database.query<Omit<Category, 'trackCount'>>(
      `SELECT ${buildNameColumns(schema)} FROM ${schema.nameTable} WHERE ${schema.keyColumn} = ?`,
      [key],
    ),
    selectAlbumTotals(database, schema, key),
  ]);
  if (!names || albumTotals.length === 0) return null;
  const albums = albumTotals.filter((album) => album.id !== null);
  return {
    ...names,
    ...sumTrackTotals(albumTotals),
    albumCount: albums.length,
    albums: albums.filter((album) => countListedTracks(album, isOnDeviceOnly) > 0),
  };
}
