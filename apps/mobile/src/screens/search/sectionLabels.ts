import type { SearchResult, SearchSection } from '@linnet/core/home';
import { formatItemCounts, getItemSubtitle, joinDetails } from '../../components/items/itemLabels';
import { formatCount } from '../../messages/formatValues';
import { formatArtistCounts } from '../library/formatArtistCounts';

export const SECTION_NOUNS: Record<SearchSection, string> = {
  artists: 'Artist',
  genres: 'Genre',
  composers: 'Composer',
  albums: 'Album',
  tracks: 'Song',
  playlists: 'Playlist',
  stations: 'Station',
};

export function getSectionTitle(section: SearchSection): string {
  return `${SECTION_NOUNS[section]}s`;
}

export function describeResult(result: SearchResult): string {
  switch (result.section) {
    case 'artists':
      return formatArtistCounts(result.artist);
    case 'albums':
      return joinDetails([result.album.albumArtist, result.album.year]);
    case 'genres':
    case 'composers':
      return formatCount(result.category.trackCount, 'song');
    case 'playlists':
      return formatItemCounts(result.playlist);
    default:
      return getItemSubtitle(result.item);
  }
}
