import type { ArtistSummary } from '@linnet/core/library';
import { joinDetails } from '../../components/items/itemLabels';
import { formatCount } from '../../messages/formatValues';

/** Returns "2 albums · 8 songs", or only the songs for an artist who has no album. */
export function formatArtistCounts({ albumCount, trackCount }: ArtistSummary): string {
  return joinDetails([
    albumCount > 0 && formatCount(albumCount, 'album'),
    formatCount(trackCount, 'song'),
  ]);
}
