import { IS_AUDIOBOOK } from '../../library';
import type { SqlDatabase } from '../../platform';
import { buildDailyOrder } from '../calendarDay';
import type { PlayableTracks } from '../playableTracks';
import type { MixCover } from './Mix';

/** A smaller library is read whole. */
const MAX_SAMPLE_SIZE = 256;
const MIN_SAMPLE_SIZE = 64;
const INTERVAL_REDUCTION = 4;
/** Bounds the search for distinct covers among many favorites. */
const FAVORITE_SAMPLE_SIZE = 50;

/** One genre of a sampled track, with the track's year and the cover of its album. */
export interface SampleRow extends MixCover {
  year: number | null;
  genreKey: string | null;
  genreName: string | null;
  /** 0 for the track's first genre. */
  genrePosition: number | null;
}

/**
 * Returns an even sample of the playable music, which shows its largest genres and decades without
 * reading every track. Rows with a cover come first, in the order of the day.
 */
export async function selectMusicSample(
  database: SqlDatabase,
  { isPlayable, isCandidate, scanIndex }: PlayableTracks,
  trackCount: number,
  dayNumber: number,
): Promise<SampleRow[]> {
  async function selectAtInterval(interval: number): Promise<SampleRow[]> {
    const rows = await database.query<SampleRow>(
      `SELECT albums.id, albums.title, albums.artworkPath, tracks.year, genreKey,
         genres.name AS genreName, trackGenres.position AS genrePosition
       FROM tracks INDEXED BY ${scanIndex} CROSS JOIN albums ON albums.id = albumId
         LEFT JOIN trackGenres ON trackId = tracks.id LEFT JOIN genres USING (genreKey)
       WHERE tracks.rowid % ${interval} = ${dayNumber % interval} AND ${isCandidate}
         AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}
       ORDER BY albums.artworkPath IS NULL, ${buildDailyOrder('albums.rowid', dayNumber)}`,
      isPlayable.parameters,
    );
    // Most tracks can be audiobooks, or on a source that is unavailable.
    return rows.length < MIN_SAMPLE_SIZE && interval > 1
      ? selectAtInterval(Math.ceil(interval / INTERVAL_REDUCTION))
      : rows;
  }

  // A power of two keeps the sample the same when a few tracks are added.
  return selectAtInterval(2 ** Math.max(0, Math.ceil(Math.log2(trackCount / MAX_SAMPLE_SIZE))));
}

export function selectFavoriteSample(
  database: SqlDatabase,
  { isPlayable }: PlayableTracks,
): Promise<MixCover[]> {
  return database.query<MixCover>(
    `SELECT id, title, artworkPath FROM (
       SELECT albumId FROM tracks WHERE isFavorite = 1 AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}
       LIMIT ${FAVORITE_SAMPLE_SIZE}
     ) CROSS JOIN albums ON id = albumId ORDER BY artworkPath IS NULL`,
    isPlayable.parameters,
  );
}
