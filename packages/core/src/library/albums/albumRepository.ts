import { buildSearchCondition, selectListRows, type OrderedList } from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { SortOrder } from '../../settings';
import type { ListQuery } from '../ListQuery';
import { buildListedTrackCondition, TRACK_TOTALS_COLUMNS } from '../tracks/trackListRepository';
import type { Album, AlbumDetail, AlbumDisc } from './Album';

export const ALBUM_COLUMNS =
  'albums.id, albums.title, albums.albumArtist, albums.year, albums.artworkPath';

const ALBUM_ORDERS: Record<SortOrder, OrderedList['orderTerms']> = {
  title: ['titleSortKey', 'artistSortKey', 'id'],
  artist: ['artistSortKey', 'year DESC', 'titleSortKey', 'id'],
  year: ['year DESC', 'titleSortKey', 'id'],
  dateAdded: ['addedAt DESC', 'titleSortKey', 'id'],
};

const DISC_NUMBER = 'COALESCE(discNo, 1)';
const IS_ALBUM_TRACK = 'albumId = ? AND isInLibrary = 1';

/** Returns the condition for an album that has a track which the library tabs show. */
export function buildListedAlbumCondition(isOnDeviceOnly: boolean): string {
  return `EXISTS (SELECT 1 FROM tracks INDEXED BY tracksOfAlbum
    WHERE albumId = albums.id AND ${buildListedTrackCondition(isOnDeviceOnly)})`;
}

export function defineAlbumList(query: ListQuery): OrderedList {
  const search = buildSearchCondition('searchKey', query.searchText);
  return {
    from: 'albums',
    condition: {
      sql: `${search.sql} AND ${buildListedAlbumCondition(query.isOnDeviceOnly)}`,
      parameters: search.parameters,
    },
    orderTerms: ALBUM_ORDERS[query.sortOrder],
  };
}

export function defineAlbumTrackList(albumId: string): OrderedList {
  return {
    from: 'tracks INDEXED BY tracksOfAlbum',
    condition: { sql: IS_ALBUM_TRACK, parameters: [albumId] },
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

function selectDiscs(database: SqlDatabase, albumId: string): Promise<AlbumDisc[]> {
  return database.query<AlbumDisc>(
    `SELECT discNo, SUM(trackCount) OVER (ORDER BY discNo) - trackCount AS startIndex
     FROM (
       SELECT ${DISC_NUMBER} AS discNo, COUNT(*) AS trackCount FROM tracks INDEXED BY tracksOfAlbum
       WHERE ${IS_ALBUM_TRACK} GROUP BY 1
     )
     ORDER BY discNo`,
    [albumId],
  );
}

/** Resolves with null when the album has no track in the library. */
export async function selectAlbumDetail(
  database: SqlDatabase,
  albumId: string,
): Promise<AlbumDetail | null> {
  const [[album], discs] = await Promise.all([
    database.query<Omit<AlbumDetail, 'discs'>>(
      `SELECT ${ALBUM_COLUMNS}, artistKey, totals.*
       FROM albums, (
         SELECT ${TRACK_TOTALS_COLUMNS},
           CASE WHEN MIN(format) = MAX(format) THEN MIN(format) END AS format
         FROM tracks INDEXED BY tracksOfAlbum WHERE ${IS_ALBUM_TRACK}
       ) AS totals
       WHERE id = ? AND trackCount > 0`,
      [albumId, albumId],
    ),
    selectDiscs(database, albumId),
  ]);
  return album ? { ...album, discs } : null;
}
