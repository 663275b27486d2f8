import type { CoreContext } from '../context';
import { recoverWith } from '../errors';
import { getStreamingError, type Availability, type PlayableList } from '../items';
import { countTracks, DEFAULT_LIST_QUERY, hasComposers, type Album } from '../library';
import type { ReadonlyStore } from '../platform';
import type { RadioService, Station } from '../radio';
import { RAIL_LENGTH, saveRediscoverAlbums, selectRailAlbums, type RailName } from './albumRails';
import { getDayNumber } from './calendarDay';
import { drawMix } from './mixes/drawMix';
import type { Mix, MixSuggestion } from './mixes/Mix';
import { selectFavoriteSample, selectMusicSample } from './mixes/sampleRepository';
import { suggestMixes } from './mixes/suggestMixes';
import { definePlayableTracks, listPlayableSourceIds, type PlayableTracks } from './playableTracks';

/** The length of the list that a rail's See all opens. */
const FULL_RAIL_LENGTH = 200;

export interface HomeContent {
  /** Includes the tracks that cannot play now. */
  trackCount: number;
  hasComposers: boolean;
  mixes: MixSuggestion[];
  rails: Record<RailName, Album[]>;
  favoriteStations: Station[];
}

/** Every result holds only what can play now. Suggestions stay the same until midnight. */
export interface HomeService {
  getContent: () => Promise<HomeContent>;
  /** Resolves with a longer list that starts with the rail's albums. */
  listRailAlbums: (rail: RailName) => Promise<Album[]>;
  /** Resolves with all tracks of `mix` in playing order. `itemCount` can exceed their number. */
  drawMix: (mix: Mix, title: string) => Promise<PlayableList>;
}

interface HomeDependencies extends CoreContext {
  availability: ReadonlyStore<Availability>;
  radio: RadioService;
}

/** Returns a value that changes when Home's content does without a `dataChanged` event. */
export function getHomeContentKey(availability: Availability): string {
  return [
    getDayNumber(),
    getStreamingError(availability),
    ...listPlayableSourceIds(availability),
  ].join();
}

export function createHomeService(dependencies: HomeDependencies): HomeService {
  const { availability, database, radio } = dependencies;
  const getPlayableTracks = (): PlayableTracks => definePlayableTracks(availability.getState());

  async function listAlbums(rail: RailName, limit = RAIL_LENGTH): Promise<Album[]> {
    const dayNumber = getDayNumber();
    const albums = await selectRailAlbums(database, rail, getPlayableTracks(), dayNumber, limit);
    // After a failed write, a played album merely leaves the rail early. That needs no message.
    if (rail === 'rediscover')
      saveRediscoverAlbums(database, albums, dayNumber).catch(recoverWith(undefined));
    return albums;
  }

  async function listFavoriteStations(): Promise<Station[]> {
    if (getStreamingError(availability.getState()) !== null) return [];
    const stations = await radio.listStations('', { offset: 0, limit: RAIL_LENGTH });
    return stations.filter(({ isFavorite }) => isFavorite);
  }

  async function listRails(): Promise<HomeContent['rails']> {
    const [recentlyAdded, recentlyPlayed, mostPlayed, rediscover] = await Promise.all([
      listAlbums('recentlyAdded'),
      listAlbums('recentlyPlayed'),
      listAlbums('mostPlayed'),
      listAlbums('rediscover'),
    ]);
    return { recentlyAdded, recentlyPlayed, mostPlayed, rediscover };
  }

  return {
    async getContent() {
      const playable = getPlayableTracks();
      const trackCount = await countTracks(database, DEFAULT_LIST_QUERY);
      const [hasComposerCredits, sample, favoriteSample, rails, favoriteStations] =
        await Promise.all([
          hasComposers(database),
          selectMusicSample(database, playable, trackCount, getDayNumber()),
          selectFavoriteSample(database, playable),
          listRails(),
          listFavoriteStations(),
        ]);
      // Before the first play, the unplayed tracks are all tracks.
      const unplayedAlbums = rails.mostPlayed.length > 0 ? rails.rediscover : [];
      const mixes = suggestMixes(sample, favoriteSample, unplayedAlbums);
      return { trackCount, hasComposers: hasComposerCredits, mixes, rails, favoriteStations };
    },
    listRailAlbums: (rail) => listAlbums(rail, FULL_RAIL_LENGTH),
    drawMix: (mix, title) => drawMix(database, getPlayableTracks(), mix, title),
  };
}
