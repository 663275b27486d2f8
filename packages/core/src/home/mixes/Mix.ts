import type { Album } from '../../library';

export type Mix =
  | { mixType: 'allTracks' | 'favorites' | 'unplayed' | 'randomAlbum' }
  | { mixType: 'genre'; genreKey: string; name: string; isOnDeviceOnly?: boolean }
  | { mixType: 'decade'; firstYear: number };

export type MixCover = Pick<Album, 'id' | 'title' | 'artworkPath'>;

/** A mix that Home offers, with the covers of one to three of its albums. */
export type MixSuggestion = Mix & { covers: MixCover[] };

export const YEARS_PER_DECADE = 10;
