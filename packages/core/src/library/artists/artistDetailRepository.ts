import { queryColumn } from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import type { Album } from '../albums/Album';
import { ALBUM_COLUMNS, buildListedAlbumCondition } from '../albums/albumRepository';
import type { TrackSummary, TrackTotals } from '../tracks/Track';
import {
  buildListedTrackCondition,
  MOST_PLAYED_FIRST,
  NEWEST_ALBUM_FIRST,
  selectListTracks,
  TRACK_TOTALS_COLUMNS,
} from '../tracks/trackListRepository';
import type { ArtistDetail, ArtistProfile } from './Artist';
import {
  ARTIST_ALBUM_ORDER,
  buildArtistTrackSelect,
  buildCreditedAlbumSelect,
  GUEST_TRACKS,
  OWN_ARTWORK,
} from './artistRepository';

const MOST_PLAYED_RANGE = { offset: 0, limit: 5 };

export function selectArtistTrackIds(
  database: SqlDatabase,
  artistKey: string,
  range: PageRange,
  isOnDeviceOnly = false,
): Promise<string[]> {
  const indexedColumns =
    'tracks.rowid AS trackRowId, tracks.year AS year, albumTitle, albumOrderKey';
  const sql = `SELECT (SELECT id FROM tracks WHERE rowid = trackRowId) AS value
     FROM (${buildArtistTrackSelect(indexedColumns, '?', isOnDeviceOnly)}
           ORDER BY ${NEWEST_ALBUM_FIRST.join(', ')} LIMIT ? OFFSET ?)`;
  const parameters = [artistKey, artistKey, artistKey, range.limit, range.offset];
  return queryColumn(database, { sql, parameters }, String);
}

function selectArtistAlbums(
  database: SqlDatabase,
  condition: string,
  parameters: string[],
): Promise<Album[]> {
  return database.query<Album>(
    `SELECT ${ALBUM_COLUMNS} FROM albums WHERE ${condition}
     ORDER BY ${ARTIST_ALBUM_ORDER}`,
    parameters,
  );
}

function selectMostPlayedTracks(
  database: SqlDatabase,
  artistKey: string,
  isOnDeviceOnly: boolean,
): Promise<TrackSummary[]> {
  const from = `(
    SELECT rowid AS trackRowId FROM tracks INDEXED BY playedTracksOfArtist
    WHERE artistKey = ? AND playSortKey > 0
    UNION SELECT tracks.rowid FROM ${GUEST_TRACKS} AND trackCredits.artistKey = ? AND playSortKey > 0
  ) CROSS JOIN tracks ON tracks.rowid = trackRowId`;
  const condition = {
    sql: buildListedTrackCondition(isOnDeviceOnly),
    parameters: [artistKey, artistKey],
  };
  const list = { from, condition, orderTerms: MOST_PLAYED_FIRST };
  return selectListTracks(database, list, MOST_PLAYED_RANGE);
}

/** Resolves with null when the artist has no track in the library. */
export async function selectArtistDetail(
  database: SqlDatabase,
  artistKey: string,
  isOnDeviceOnly = false,
): Promise<ArtistDetail | null> {
  const isListed = buildListedAlbumCondition(isOnDeviceOnly);
  const [[artist], albums, guestAlbums, mostPlayedTracks] = await Promise.all([
    database.query<ArtistProfile & TrackTotals & { isFavorite: number }>(
      `SELECT artistKey, name, SUM(trackCount) AS trackCount, SUM(durationMs) AS durationMs,
         SUM(remoteCount) AS remoteCount, isFavorite, ${OWN_ARTWORK} AS artworkPath
       FROM artists, (${buildArtistTrackSelect(TRACK_TOTALS_COLUMNS, '?')})
       WHERE artistKey = ? AND trackCount > 0 GROUP BY artistKey`,
      [artistKey, artistKey, artistKey, artistKey],
    ),
    selectArtistAlbums(database, `artistKey = ? AND ${isListed}`, [artistKey]),
    selectArtistAlbums(
      database,
      `artistKey != ? AND id IN (${buildCreditedAlbumSelect('?')}) AND ${isListed}`,
      [artistKey, artistKey, artistKey],
    ),
    selectMostPlayedTracks(database, artistKey, isOnDeviceOnly),
  ]);
  if (!artist) return null;
  const artworkPath =
    artist.artworkPath ??
    guestAlbums.find((album) => album.artworkPath !== null)?.artworkPath ??
    null;
  return {
    ...artist,
    artworkPath,
    isFavorite: artist.isFavorite === 1,
    albumCount: albums.length,
    albums,
    guestAlbums,
    mostPlayedTracks,
  };
}
