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
/** From this interval on, looking up each sampled rowid is faster than scanning an index. */
const MIN_LOOKUP_INTERVAL = 64;

/** One genre of a sampled track, with the track's year and the cover of its album. */
export interface SampleRow extends MixCover {
  year: number | null;
  genreKey: string | null;
  genreName: string | null;
  /** 0 for the track's first genre. */
  genrePosition: number | null;
}

function buildRowIdLookup(firstRowId: number, interval: number): string {
  return `(
    WITH RECURSIVE sample (trackRowId) AS (
      SELECT ${firstRowId} UNION ALL
      SELECT trackRowId + ${interval} FROM sample WHERE trackRowId < (SELECT MAX(rowid) FROM tracks)
    ) SELECT trackRowId FROM sample
  ) CROSS JOIN tracks ON tracks.rowid = trackRowId`;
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
    const remainder = dayNumber % interval;
    const tracks =
      interval >= MIN_LOOKUP_INTERVAL
        ? buildRowIdLookup(remainder, interval)
        : `tracks INDEXED BY ${scanIndex}`;
    const rows = await database.query<SampleRow>(
      `SELECT albums.id, albums.title, albums.artworkPath, tracks.year, genreKey,
         genres.name AS genreName, trackGenres.position AS genrePosition
       FROM ${tracks} CROSS JOIN albums ON albums.id = albumId
         LEFT JOIN trackGenres ON trackId = tracks.id LEFT JOIN genres USING (genreKey)
       WHERE tracks.rowid % ${interval} = ${remainder} AND ${isCandidate}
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
