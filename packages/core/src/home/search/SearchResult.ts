import type { LibraryItem } from '../../items';
import type { Album, ArtistSummary, Category } from '../../library';
import type { PlaylistSummary } from '../../playlists';

/** Of two equally good matches, the one whose section comes first here wins. */
export const SEARCH_SECTIONS = [
  'artists',
  'genres',
  'composers',
  'albums',
  'tracks',
  'playlists',
  'stations',
] as const;

export type SearchSection = (typeof SEARCH_SECTIONS)[number];

export type SearchResult = { id: string; name: string } & (
  | { section: 'artists'; artist: ArtistSummary }
  | { section: 'albums'; album: Album }
  | { section: 'genres' | 'composers'; category: Category }
  | { section: 'playlists'; playlist: PlaylistSummary }
  | { section: 'tracks' | 'stations'; item: LibraryItem }
);

export interface SectionPreview {
  section: SearchSection;
  results: SearchResult[];
  hasMore: boolean;
}

export interface SearchOverview {
  /** Null when nothing matches. */
  bestMatch: SearchResult | null;
  /** The sections with a match besides `bestMatch`, best first. */
  previews: SectionPreview[];
}
