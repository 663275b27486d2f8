import {
  buildSearchCondition,
  reverseListIf,
  selectListRows,
  type OrderedList,
  type SqlRow,
} from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { SortOrder } from '../../settings';
import type { ListQuery } from '../ListQuery';
import { buildListedTrackCondition, TRACK_TOTALS_COLUMNS } from '../tracks/trackListRepository';
import { UNKNOWN_ALBUM, type Album, type AlbumDetail, type AlbumDisc } from './Album';
import { findWorks, type Work, type WorkTags } from './works';

export const ALBUM_COLUMNS =
  'albums.id, albums.title, albums.albumArtist, albums.year, albums.artworkPath';

const ALBUM_ORDERS: Record<SortOrder, OrderedList['orderTerms']> = {
  title: ['titleSortKey', 'artistSortKey', 'id'],
  artist: ['artistSortKey', 'year DESC', 'titleSortKey', 'id'],
  year: ['year DESC', 'titleSortKey', 'id'],
  dateAdded: ['addedAt DESC', 'titleSortKey', 'id'],
  playCount: ['playCount DESC', 'titleSortKey', 'id'],
};

const DISC_NUMBER = 'COALESCE(discNo, 1)';

function buildAlbumTrackCondition(isOnDeviceOnly: boolean): string {
  return `albumId = ? AND ${buildListedTrackCondition(isOnDeviceOnly)}`;
}

/** Returns the condition for an album that has a track which the library tabs show. */
export function buildListedAlbumCondition(isOnDeviceOnly: boolean): string {
  return `EXISTS (SELECT 1 FROM tracks INDEXED BY tracksOfAlbum
    WHERE albumId = albums.id AND ${buildListedTrackCondition(isOnDeviceOnly)})`;
}

export function defineAlbumList(query: ListQuery): OrderedList {
  const search = buildSearchCondition('searchKey', query.searchText);
  const list = {
    from: 'albums',
    condition: {
      sql: `${search.sql} AND ${buildListedAlbumCondition(query.isOnDeviceOnly)}`,
      parameters: search.parameters,
    },
    orderTerms: ALBUM_ORDERS[query.sortOrder],
  };
  return reverseListIf(list, query.isReversed);
}

export function defineAlbumTrackList(albumId: string, isOnDeviceOnly = false): OrderedList {
  return {
    from: 'tracks INDEXED BY tracksOfAlbum',
    condition: { sql: buildAlbumTrackCondition(isOnDeviceOnly), parameters: [albumId] },
    orderTerms: [DISC_NUMBER, 'albumOrderKey'],
  };
}

export function selectAlbums(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<Album[]> {
  return selectListRows<Album>(database, defineAlbumList(query), ALBUM_COLUMNS, range);
}

export function selectFavoriteAlbums(database: SqlDatabase): Promise<Album[]> {
  return database.query<Album>(
    `SELECT ${ALBUM_COLUMNS} FROM albums
    WHERE isFavorite = 1 AND ${buildListedAlbumCondition(false)} ORDER BY titleSortKey`,
  );
}

function selectDiscs(
  database: SqlDatabase,
  { from, condition }: OrderedList,
): Promise<AlbumDisc[]> {
  return database.query<AlbumDisc>(
    `SELECT discNo, SUM(trackCount) OVER (ORDER BY discNo) - trackCount AS startIndex
     FROM (
       SELECT ${DISC_NUMBER} AS discNo, COUNT(*) AS trackCount FROM ${from}
       WHERE ${condition.sql} GROUP BY 1
     )
     ORDER BY discNo`,
    condition.parameters,
  );
}

/** An Unknown Album has no track order, and can hold most of a library. */
async function selectWorks(
  database: SqlDatabase,
  list: OrderedList,
  album: Pick<AlbumDetail, 'title' | 'trackCount'>,
): Promise<Work[]> {
  if (album.title === UNKNOWN_ALBUM) return [];
  const range = { offset: 0, limit: album.trackCount };
  return findWorks(await selectListRows<WorkTags>(database, list, 'title, work, movement', range));
}

/** Resolves with null when the album has no track in the library. */
export async function selectAlbumDetail(
  database: SqlDatabase,
  albumId: string,
  isOnDeviceOnly = false,
): Promise<AlbumDetail | null> {
  const list = defineAlbumTrackList(albumId, isOnDeviceOnly);
  const [[album], discs] = await Promise.all([
    database.query<SqlRow<Omit<AlbumDetail, 'discs' | 'works'>>>(
      `SELECT ${ALBUM_COLUMNS}, artistKey, isFavorite, totals.*
       FROM albums, (
         SELECT ${TRACK_TOTALS_COLUMNS},
           CASE WHEN MIN(format) = MAX(format) THEN MIN(format) END AS format
         FROM tracks INDEXED BY tracksOfAlbum WHERE ${buildAlbumTrackCondition(false)}
       ) AS totals
       WHERE id = ? AND trackCount > 0`,
      [albumId, albumId],
    ),
    selectDiscs(database, list),
  ]);
  if (!album) return null;
  const works = await selectWorks(database, list, album);
  return { ...album, isFavorite: album.isFavorite === 1, discs, works };
}

export function updateAlbumFavorite(
  database: SqlDatabase,
  albumId: string,
  isFavorite: boolean,
): Promise<void> {
  const sql = 'UPDATE albums SET isFavorite = ? WHERE id = ?';
  return database.executeBatch([{ sql, parameters: [Number(isFavorite), albumId] }]);
}
