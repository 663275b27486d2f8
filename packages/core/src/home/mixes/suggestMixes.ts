import { UNKNOWN_ALBUM } from '../../library';
import { groupByKey } from '../../scheduling';
import { YEARS_PER_DECADE, type Mix, type MixCover, type MixSuggestion } from './Mix';
import type { SampleRow } from './sampleRepository';

const COVER_COUNT = 3;
/** The number of albums among which a mix chooses its covers. */
const COVER_CANDIDATE_COUNT = 24;
/** A mix needs at least two tracks or albums to choose from. */
const MIN_CHOICE_COUNT = 2;
const MAX_GENRE_COUNT = 16;
/** This many of the largest genres, and of the largest decades, come early enough for the rail. */
const LEADING_COUNT = 3;

interface Candidate {
  mix: Mix;
  /** One element per track or album that the mix can choose. */
  albums: readonly MixCover[];
}

function sortLargestFirst(candidates: Candidate[]): Candidate[] {
  return candidates.sort((first, second) => second.albums.length - first.albums.length);
}

function listGenreCandidates(sample: readonly SampleRow[]): Candidate[] {
  return [...groupByKey(sample, (row) => row.genreKey)].flatMap(([genreKey, albums]) =>
    genreKey === null
      ? []
      : { mix: { mixType: 'genre', genreKey, name: albums[0]?.genreName ?? genreKey }, albums },
  );
}

function listDecadeCandidates(sample: readonly SampleRow[]): Candidate[] {
  const decades = groupByKey(sample, ({ year }) => year && year - (year % YEARS_PER_DECADE));
  // The only decade would repeat the mix of all tracks.
  if (decades.size === 1) return [];
  return [...decades].flatMap(([firstYear, albums]) =>
    firstYear ? { mix: { mixType: 'decade', firstYear }, albums } : [],
  );
}

function listDistinctAlbums(albums: readonly MixCover[]): MixCover[] {
  return [...new Map(albums.map((album) => [album.id, album])).values()];
}

/** Returns a function that prefers the covers which earlier mixes have shown least. */
function createCoverPicker(): (albums: readonly MixCover[]) => MixCover[] {
  const exposureByAlbumId = new Map<string, number>();
  const getExposure = ({ id }: MixCover): number => exposureByAlbumId.get(id) ?? 0;

  return (albums) => {
    const covers = listDistinctAlbums(albums)
      .slice(0, COVER_CANDIDATE_COUNT)
      .sort(
        (first, second) =>
          Number(first.artworkPath === null) - Number(second.artworkPath === null) ||
          getExposure(first) - getExposure(second),
      )
      .slice(0, COVER_COUNT);
    // The first cover is in front, so it counts most.
    for (const [index, cover] of covers.entries())
      exposureByAlbumId.set(cover.id, getExposure(cover) + (index === 0 ? COVER_COUNT : 1));
    return covers.map(({ id, title, artworkPath }) => ({ id, title, artworkPath }));
  };
}

/** Returns the mixes that the sampled music can fill, in display order. */
export function suggestMixes(
  sample: readonly SampleRow[],
  favoriteSample: readonly MixCover[],
  unplayedAlbums: readonly MixCover[],
): MixSuggestion[] {
  const tracks = sample.filter(({ genrePosition }) => !genrePosition);
  const genres = sortLargestFirst(listGenreCandidates(sample));
  const decades = sortLargestFirst(listDecadeCandidates(tracks));
  const titledAlbums = listDistinctAlbums(tracks).filter(({ title }) => title !== UNKNOWN_ALBUM);
  const pickCovers = createCoverPicker();
  const suggest = ({ mix, albums }: Candidate): MixSuggestion[] =>
    albums.length < MIN_CHOICE_COUNT ? [] : [{ ...mix, covers: pickCovers(albums) }];

  // A genre has fewer covers to choose from than the mix of all tracks, so it chooses first.
  const leadingGenres = genres.slice(0, LEADING_COUNT).flatMap(suggest);
  return [
    ...suggest({ mix: { mixType: 'allTracks' }, albums: tracks }),
    ...leadingGenres,
    ...suggest({ mix: { mixType: 'favorites' }, albums: favoriteSample }),
    ...suggest({ mix: { mixType: 'randomAlbum' }, albums: titledAlbums }),
    ...suggest({ mix: { mixType: 'unplayed' }, albums: unplayedAlbums }),
    ...decades.slice(0, LEADING_COUNT).flatMap(suggest),
    ...genres.slice(LEADING_COUNT, MAX_GENRE_COUNT).flatMap(suggest),
    ...decades.slice(LEADING_COUNT).flatMap(suggest),
  ];
}
