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
import { countListedTracks, sumTrackTotals, type TrackTotals } from '../tracks/Track';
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

interface DiscTotals extends TrackTotals {
  discNo: number;
  minFormat: string;
  maxFormat: string;
}

/** Gives the totals, the discs and the format with one pass over the album's tracks. */
function selectDiscTotals(database: SqlDatabase, albumId: string): Promise<DiscTotals[]> {
  const { from, condition } = defineAlbumTrackList(albumId);
  return database.query<DiscTotals>(
    `SELECT ${DISC_NUMBER} AS discNo, ${TRACK_TOTALS_COLUMNS},
       MIN(format) AS minFormat, MAX(format) AS maxFormat
     FROM ${from} WHERE ${condition.sql} GROUP BY 1 ORDER BY 1`,
    condition.parameters,
  );
}

/** Omits a disc whose tracks are all hidden by `isOnDeviceOnly`. */
function listDiscs(discTotals: readonly DiscTotals[], isOnDeviceOnly: boolean): AlbumDisc[] {
  const discs: AlbumDisc[] = [];
  let startIndex = 0;
  for (const totals of discTotals) {
    const trackCount = countListedTracks(totals, isOnDeviceOnly);
    if (trackCount > 0) discs.push({ discNo: totals.discNo, startIndex });
    startIndex += trackCount;
  }
  return discs;
}

function findCommonFormat(discTotals: readonly DiscTotals[]): string | null {
  const [format = null, ...otherFormats] = new Set(
    discTotals.flatMap(({ minFormat, maxFormat }) => [minFormat, maxFormat]),
  );
  return otherFormats.length === 0 ? format : null;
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
  const [[row], discTotals] = await Promise.all([
    database.query<SqlRow<Album & Pick<AlbumDetail, 'artistKey' | 'isFavorite'>>>(
      `SELECT ${ALBUM_COLUMNS}, artistKey, isFavorite FROM albums WHERE id = ?`,
      [albumId],
    ),
    selectDiscTotals(database, albumId),
  ]);
  if (!row || discTotals.length === 0) return null;
  const album = { ...row, ...sumTrackTotals(discTotals), isFavorite: row.isFavorite === 1 };
  return {
    ...album,
    format: findCommonFormat(discTotals),
    discs: listDiscs(discTotals, isOnDeviceOnly),
    works: await selectWorks(database, defineAlbumTrackList(albumId, isOnDeviceOnly), album),
  };
}

export function updateAlbumFavorite(
  database: SqlDatabase,
  albumId: string,
  isFavorite: boolean,
): Promise<void> {
  const sql = 'UPDATE albums SET isFavorite = ? WHERE id = ?';
  return database.executeBatch([{ sql, parameters: [Number(isFavorite), albumId] }]);
}
