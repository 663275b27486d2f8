import { createTrackReference } from '../../context';
import type { SqlCondition } from '../../database';
import { createPlayableList, type PlayableList } from '../../items';
import { buildGenreCondition, buildListedTrackCondition, selectAudiobookIds } from '../../library';
import { shuffleEntries } from '../../playback';
import type { SqlDatabase } from '../../platform';
import { mapInChunks, yieldToEventLoop } from '../../scheduling';
import { getDayNumber, getUnplayedCutoff } from '../calendarDay';
import type { PlayableTracks } from '../playableTracks';
import { arrangeTracks, groupMovements } from './arrangeTracks';
import { YEARS_PER_DECADE, type Mix } from './Mix';
import {
  countStoredTracks,
  parseTrackGroup,
  selectAllPossibleMovements,
  selectPlayableAlbumTracks,
  selectPossibleMovements,
  selectRandomAlbum,
  selectRandomTracks,
  selectRandomTrackGroups,
  type MixSource,
  type MixTrack,
} from './mixRepository';

/** Playback starts after this many tracks are drawn. The others follow while the first one plays. */
const LEADING_TRACK_COUNT = 500;
const TRACKS_PER_STEP = 1000;

function buildMixCondition(mix: Mix, dayNumber: number): SqlCondition {
  switch (mix.mixType) {
    case 'favorites':
      return { sql: 'isFavorite = 1', parameters: [] };
    case 'genre': {
      const { sql, parameters } = buildGenreCondition(mix.genreKey);
      const isListed = buildListedTrackCondition(mix.isOnDeviceOnly ?? false);
      return { sql: `+(${isListed}) AND ${sql}`, parameters };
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

async function drawAlbum(database: SqlDatabase, playable: PlayableTracks): Promise<PlayableList> {
  const album = await selectRandomAlbum(database, playable);
  const items = album ? await selectPlayableAlbumTracks(database, playable, album.id) : [];
  return createPlayableList(album?.title ?? '', items);
}

async function drawLeadingTracks(source: MixSource): Promise<MixTrack[]> {
  const tracks = await selectRandomTracks(source, LEADING_TRACK_COUNT);
  const albumIds = new Set(tracks.flatMap(({ albumId }) => albumId ?? []));
  const movements = await selectPossibleMovements(source, [...albumIds]);
  return arrangeTracks(tracks, groupMovements(movements));
}

/** Resolves with `leadingTracks`, followed by every other track of the mix. */
async function drawAllTracks(source: MixSource, leadingTracks: MixTrack[]): Promise<MixTrack[]> {
  const worksByTrackId = groupMovements(await selectAllPossibleMovements(source));
  const allTracks = [...leadingTracks];
  // A work is drawn whole, so only a leading track or a movement can come up a second time.
  const skippedIds = await selectAudiobookIds(source.database);
  for (const { id } of leadingTracks) skippedIds.add(id);

  for (const group of await selectRandomTrackGroups(source, TRACKS_PER_STEP)) {
    const groupTracks = parseTrackGroup(group).filter(({ id }) => !skippedIds.has(id));
    const tracks = shuffleEntries(groupTracks, Math.random());
    for (const track of arrangeTracks(tracks, worksByTrackId, allTracks.at(-1))) {
      if (worksByTrackId.has(track.id)) skippedIds.add(track.id);
      allTracks.push(track);
    }
    await yieldToEventLoop();
  }
  return allTracks;
}

/** Each call gives another order. A random album keeps its own title instead of `title`. */
export async function drawMix(
  database: SqlDatabase,
  playable: PlayableTracks,
  mix: Mix,
  title: string,
): Promise<PlayableList> {
  if (mix.mixType === 'randomAlbum') return drawAlbum(database, playable);
  const source = { database, playable, condition: buildMixCondition(mix, getDayNumber()) };
  const leadingTracks = await drawLeadingTracks(source);
  const isComplete = leadingTracks.length < LEADING_TRACK_COUNT;
  let allTracks: Promise<MixTrack[]> | undefined;

  return {
    title,
    // An upper bound for a long mix, because an exact count would delay the first track.
    itemCount: isComplete ? leadingTracks.length : await countStoredTracks(database),
    async loadItems({ offset, limit }) {
      const endIndex = offset + limit;
      if (!isComplete && endIndex > leadingTracks.length)
        allTracks ??= drawAllTracks(source, leadingTracks);
      const tracks = (await allTracks) ?? leadingTracks;
      return mapInChunks(tracks.slice(offset, endIndex), ({ id }) => createTrackReference(id));
    },
  };
}
