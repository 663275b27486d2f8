import {
  buildSearchCondition,
  reverseListIf,
  selectListRows,
  type OrderedList,
} from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { SortOrder } from '../../settings';
import { buildListedAlbumCondition } from '../albums/albumRepository';
import type { ListQuery } from '../ListQuery';
import { buildListedTrackCondition } from '../tracks/trackListRepository';
import type { ArtistProfile, ArtistSummary } from './Artist';

/** The tracks that credit an artist after the first position. */
export const GUEST_TRACKS = `trackCredits INDEXED BY guestCredits CROSS JOIN tracks ON tracks.id = trackId
  WHERE role = 'artist' AND position > 0`;

/**
 * Selects `columns` from an artist's own tracks, from the tracks by others on the artist's albums,
 * and from the artist's guest appearances elsewhere. `artistKey` is a SQL expression.
 */
export function buildArtistTrackSelect(
  columns: string,
  artistKey: string,
  isOnDeviceOnly = false,
): string {
  const isListed = buildListedTrackCondition(isOnDeviceOnly);
  return `SELECT ${columns} FROM tracks INDEXED BY tracksOfArtist
    WHERE tracks.artistKey = ${artistKey} AND ${isListed}
    UNION ALL
    SELECT ${columns} FROM albums CROSS JOIN tracks INDEXED BY tracksOfAlbum ON albumId = albums.id
    WHERE albums.artistKey = ${artistKey} AND tracks.artistKey != albums.artistKey AND ${isListed}
    UNION ALL
    SELECT ${columns} FROM ${GUEST_TRACKS} AND trackCredits.artistKey = ${artistKey} AND ${isListed}
      AND trackCredits.artistKey IS NOT (SELECT artistKey FROM albums WHERE id = albumId)`;
}

/** Selects the id of each album with a track that credits the artist. */
export function buildCreditedAlbumSelect(artistKey: string): string {
  return `SELECT DISTINCT albumId FROM tracks INDEXED BY tracksOfArtist
      WHERE tracks.artistKey = ${artistKey} AND isInLibrary = 1
    UNION ALL SELECT albumId FROM ${GUEST_TRACKS} AND trackCredits.artistKey = ${artistKey}`;
}

export const ARTIST_ALBUM_ORDER = 'year DESC, titleSortKey';

/** The artist's image, else the newest cover of the artist's albums. */
export const OWN_ARTWORK = `(SELECT COALESCE(artistImagePath, artworkPath) AS imagePath FROM albums
  WHERE albums.artistKey = artists.artistKey AND imagePath IS NOT NULL
  ORDER BY artistImagePath IS NULL, ${ARTIST_ALBUM_ORDER} LIMIT 1)`;

const ARTIST_ARTWORK = `COALESCE(${OWN_ARTWORK}, (SELECT artworkPath FROM albums
  WHERE id IN (${buildCreditedAlbumSelect('artists.artistKey')}) AND artworkPath IS NOT NULL
  ORDER BY ${ARTIST_ALBUM_ORDER} LIMIT 1))`;

const NAME_ORDER = ['sortKey', 'artistKey'] as const;
const ARTIST_ORDERS: Partial<Record<SortOrder, OrderedList['orderTerms']>> = {
  // The scanner inserts an artist with the first track, so `rowid` follows the date added.
  dateAdded: ['rowid DESC'],
  playCount: ['playCount DESC', ...NAME_ORDER],
};

function buildOwnAlbumSelect(isOnDeviceOnly: boolean): string {
  return `SELECT 1 FROM albums
    WHERE albums.artistKey = artists.artistKey AND ${buildListedAlbumCondition(isOnDeviceOnly)}`;
}

export function defineArtistList(query: ListQuery): OrderedList {
  const search = buildSearchCondition('artists.searchKey', query.searchText);
  const listedRows = query.isAlbumArtistOnly
    ? buildOwnAlbumSelect(query.isOnDeviceOnly)
    : buildArtistTrackSelect('1', 'artists.artistKey', query.isOnDeviceOnly);
  const list = {
    from: 'artists',
    condition: { sql: `${search.sql} AND EXISTS (${listedRows})`, parameters: search.parameters },
    orderTerms: ARTIST_ORDERS[query.sortOrder] ?? NAME_ORDER,
  };
  return reverseListIf(list, query.isReversed);
}

/** With `isOnDeviceOnly`, the counts exclude remote tracks that have no downloaded copy. */
export function selectListArtists(
  database: SqlDatabase,
  list: OrderedList,
  range: PageRange,
  isOnDeviceOnly = false,
): Promise<ArtistSummary[]> {
  const tracks = buildArtistTrackSelect('1', 'artists.artistKey', isOnDeviceOnly);
  const columns = `artistKey, name, ${ARTIST_ARTWORK} AS artworkPath,
    (SELECT COUNT(*) FROM (${tracks})) AS trackCount,
    (SELECT COUNT(*) FROM (${buildOwnAlbumSelect(isOnDeviceOnly)})) AS albumCount`;
  return selectListRows<ArtistSummary>(database, list, columns, range);
}

export function selectFavoriteArtists(database: SqlDatabase): Promise<ArtistProfile[]> {
  return database.query<ArtistProfile>(
    `SELECT artistKey, name, ${ARTIST_ARTWORK} AS artworkPath FROM artists
    WHERE isFavorite = 1 AND EXISTS (${buildArtistTrackSelect('1', 'artists.artistKey')})
    ORDER BY ${NAME_ORDER.join(', ')}`,
  );
}

export function updateArtistFavorite(
  database: SqlDatabase,
  artistKey: string,
  isFavorite: boolean,
): Promise<void> {
  const sql = 'UPDATE artists SET isFavorite = ? WHERE artistKey = ?';
  return database.executeBatch([{ sql, parameters: [Number(isFavorite), artistKey] }]);
}
