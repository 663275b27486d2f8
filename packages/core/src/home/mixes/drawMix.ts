import { createTrackReference, type ItemReference } from '../../context';
import type { SqlCondition } from '../../database';
import { buildGenreCondition, getWork } from '../../library';
import type { SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import { getDayNumber, getUnplayedCutoff } from '../calendarDay';
import type { PlayableTracks } from '../playableTracks';
import { YEARS_PER_DECADE, type Mix } from './Mix';
import {
  selectPlayableAlbumTracks,
  selectPossibleMovements,
  selectRandomAlbum,
  selectRandomTracks,
  type MixTrack,
} from './mixRepository';
import { spreadArtists } from './spreadArtists';

/** About a day and a half of music. The other movements of a drawn movement come in addition. */
const DRAWN_TRACK_COUNT = 500;

/** The tracks of a mix, in playing order. */
export interface DrawnMix {
  items: ItemReference[];
  /** Set for a random album. */
  albumTitle?: string;
}

function buildMixCondition(mix: Mix, dayNumber: number): SqlCondition {
  switch (mix.mixType) {
    case 'favorites':
      return { sql: 'isFavorite = 1', parameters: [] };
    case 'genre': {
      const { sql, parameters } = buildGenreCondition(mix.genreKey);
      return { sql: `+isInLibrary = 1 AND ${sql}`, parameters };
    }
    case 'decade':
      return {
        sql: 'isInLibrary = 1 AND year >= ? AND year < ?',
        parameters: [mix.firstYear, mix.firstYear + YEARS_PER_DECADE],
      };
    case 'unplayed':
      return {
        sql: `isInLibrary = 1
          AND tracks.id NOT IN (SELECT trackId FROM trackStats WHERE lastPlayedAt >= ?)`,
        parameters: [getUnplayedCutoff(dayNumber)],
      };
    default:
      return { sql: 'isInLibrary = 1', parameters: [] };
  }
}

/** Maps the id of each movement to all movements of its work. */
function groupMovements(tracks: readonly MixTrack[]): Map<string, MixTrack[]> {
  const works = groupByKey(tracks, (track) => {
    const work = getWork(track);
    return work ? [track.albumId, work.title].join() : track.id;
  });
  return new Map([...works.values()].flatMap((work) => work.map(({ id }) => [id, work] as const)));
}

async function drawAlbum(database: SqlDatabase, playable: PlayableTracks): Promise<DrawnMix> {
  const album = await selectRandomAlbum(database, playable);
  if (!album) return { items: [] };
  return {
    items: await selectPlayableAlbumTracks(database, playable, album.id),
    albumTitle: album.title,
  };
}

/** Each call gives another selection and order. */
export async function drawMix(
  database: SqlDatabase,
  playable: PlayableTracks,
  mix: Mix,
): Promise<DrawnMix> {
  if (mix.mixType === 'randomAlbum') return drawAlbum(database, playable);
  const condition = buildMixCondition(mix, getDayNumber());
  const tracks = await selectRandomTracks(database, playable, condition, DRAWN_TRACK_COUNT);
  const albumIds = new Set(tracks.flatMap(({ albumId }) => albumId ?? []));
  const worksByTrackId = groupMovements(
    await selectPossibleMovements(database, playable, condition, [...albumIds]),
  );
  const groups = new Set(tracks.map((track) => worksByTrackId.get(track.id) ?? [track]));
  const entries = [...groups].map((group) => ({ group, artistKey: group[0]?.artistKey ?? '' }));
  return {
    items: spreadArtists(entries).flatMap(({ group }) =>
      group.map(({ id }) => createTrackReference(id)),
    ),
  };
}
