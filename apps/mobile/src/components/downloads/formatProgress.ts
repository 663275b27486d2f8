import type { CollectionProgress } from '@linnet/core/transfers';
import { formatBytes, formatCount, formatInteger } from '../../messages/formatValues';
import { joinDetails } from '../items/itemLabels';

/** Returns "22 songs · 610 MB", or "12 of 22 · 340 MB" while songs are lacking. */
export function formatProgress({
  trackCount,
  downloadedCount,
  downloadedBytes,
}: CollectionProgress): string {
  if (trackCount === 0) return 'No songs to download';
  const count =
    downloadedCount === trackCount
      ? formatCount(trackCount, 'song')
      : `${formatInteger(downloadedCount)} of ${formatInteger(trackCount)}`;
  return joinDetails([count, downloadedBytes > 0 && formatBytes(downloadedBytes)]);
}
