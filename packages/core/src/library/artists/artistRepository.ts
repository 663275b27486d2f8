import { buildSearchCondition, selectListRows, type OrderedList } from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { Album } from '../albums/Album';
import { ALBUM_COLUMNS, buildListedAlbumCondition } from '../albums/albumRepository';
import type { ListQuery } from '../ListQuery';
import type { TrackTotals } from '../tracks/Track';
import {
  buildListedTrackCondition,
  NEWEST_ALBUM_FIRST,
  TRACK_TOTALS_COLUMNS,
} from '../tracks/trackListRepository';
import type { ArtistDetail, ArtistSummary } from './Artist';

/** The tracks that credit an artist after the first position. */
const GUEST_TRACKS = `trackCredits INDEXED BY guestCredits CROSS JOIN tracks ON tracks.id = trackId
  WHERE role = 'artist' AND position > 0`;

/**
 * Selects `columns` from an artist's own tracks, from the tracks by others on the artist's albums,
 * and from the artist's guest appearances elsewhere. `artistKey` is a SQL expression.
 */
function buildArtistTrackSelect(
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
function buildCreditedAlbumSelect(artistKey: string): string {
  return `SELECT albumId FROM tracks INDEXED BY tracksOfArtist
      WHERE tracks.artistKey = ${artistKey} AND isInLibrary = 1
    UNION ALL SELECT albumId FROM ${GUEST_TRACKS} AND trackCredits.artistKey = ${artistKey}`;
}

const ARTIST_ALBUM_ORDER = 'year DESC, titleSortKey';

/** The artist's image, else the newest cover of the artist's albums. */
const OWN_ARTWORK = `(SELECT COALESCE(artistImagePath, artworkPath) AS imagePath FROM albums
  WHERE albums.artistKey = artists.artistKey AND imagePath IS NOT NULL
  ORDER BY artistImagePath IS NULL, ${ARTIST_ALBUM_ORDER} LIMIT 1)`;

const ARTIST_ARTWORK = `COALESCE(${OWN_ARTWORK}, (SELECT artworkPath FROM albums
  WHERE id IN (${buildCreditedAlbumSelect('artists.artistKey')}) AND artworkPath IS NOT NULL
  ORDER BY ${ARTIST_ALBUM_ORDER} LIMIT 1))`;

export function defineArtistList({
  searchText,
  sortOrder,
  isOnDeviceOnly,
}: ListQuery): OrderedList {
  const search = buildSearchCondition('artists.searchKey', searchText);
  const tracks = buildArtistTrackSelect('1', 'artists.artistKey', isOnDeviceOnly);
  return {
    from: 'artists',
    condition: { sql: `${search.sql} AND EXISTS (${tracks})`, parameters: search.parameters },
    // The scanner inserts an artist with the first track, so `rowid` follows the date added.
    orderTerms: sortOrder === 'dateAdded' ? ['rowid DESC'] : ['sortKey', 'artistKey'],
  };
}

export function selectArtists(
  database: SqlDatabase,
  query: ListQuery,
  range: PageRange,
): Promise<ArtistSummary[]> {
  const tracks = buildArtistTrackSelect('1', 'artists.artistKey', query.isOnDeviceOnly);
  const columns = `artistKey, name, ${ARTIST_ARTWORK} AS artworkPath,
    (SELECT COUNT(*) FROM (${tracks})) AS trackCount,
    (SELECT COUNT(*) FROM albums WHERE albums.artistKey = artists.artistKey
       AND ${buildListedAlbumCondition(query.isOnDeviceOnly)}) AS albumCount`;
  return selectListRows<ArtistSummary>(database, defineArtistList(query), columns, range);
}

export async function selectArtistTrackIds(
  database: SqlDatabase,
  artistKey: string,
  range: PageRange,
): Promise<string[]> {
  const indexedColumns =
    'tracks.rowid AS trackRowId, tracks.year AS year, albumTitle, albumOrderKey';
  const rows = await database.query<{ id: string }>(
    `SELECT (SELECT id FROM tracks WHERE rowid = trackRowId) AS id
     FROM (${buildArtistTrackSelect(indexedColumns, '?')}
           ORDER BY ${NEWEST_ALBUM_FIRST.join(', ')} LIMIT ? OFFSET ?)`,
    [artistKey, artistKey, artistKey, range.limit, range.offset],
  );
  return rows.map((row) => row.id);
}

function selectListedAlbums(
  database: SqlDatabase,
  condition: string,
  parameters: string[],
): Promise<Album[]> {
  return database.query<Album>(
    `SELECT ${ALBUM_COLUMNS} FROM albums WHERE ${condition} AND ${buildListedAlbumCondition(false)}
     ORDER BY ${ARTIST_ALBUM_ORDER}`,
    parameters,
  );
}

/** Resolves with null when the artist has no track in the library. */
export async function selectArtistDetail(
  database: SqlDatabase,
  artistKey: string,
): Promise<ArtistDetail | null> {
  const [[artist], albums, guestAlbums] = await Promise.all([
    database.query<Pick<ArtistSummary, 'artistKey' | 'name' | 'artworkPath'> & TrackTotals>(
      `SELECT artistKey, name, SUM(trackCount) AS trackCount, SUM(durationMs) AS durationMs,
         SUM(remoteCount) AS remoteCount, ${OWN_ARTWORK} AS artworkPath
       FROM artists, (${buildArtistTrackSelect(TRACK_TOTALS_COLUMNS, '?')})
       WHERE artistKey = ? AND trackCount > 0 GROUP BY artistKey`,
      [artistKey, artistKey, artistKey, artistKey],
    ),
    selectListedAlbums(database, 'artistKey = ?', [artistKey]),
    selectListedAlbums(database, `artistKey != ? AND id IN (${buildCreditedAlbumSelect('?')})`, [
      artistKey,
      artistKey,
      artistKey,
    ]),
  ]);
  if (!artist) return null;
  const artworkPath =
    artist.artworkPath ??
    guestAlbums.find((album) => album.artworkPath !== null)?.artworkPath ??
    null;
  return { ...artist, artworkPath, albumCount: albums.length, albums, guestAlbums };
}
