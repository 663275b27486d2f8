import type { ScanResult } from '@linnet/core/scanner/ScanResult';
import { formatCount, formatInteger } from './formatValues';

export function getScanHeadline({ addedCount }: ScanResult): string {
  return addedCount === 0 ? 'No new songs' : `${formatCount(addedCount, 'song')} added`;
}

export function getScanDetail({
  addedCount,
  updatedCount,
  missingCount,
  interruption,
}: ScanResult): string {
  if (interruption === 'cancelled') return 'Cancelled before the rest were added.';
  if (interruption !== null) return 'Stopped before the rest were added.';
  const changes = [
    ...(updatedCount > 0 ? [`${formatInteger(updatedCount)} updated`] : []),
    ...(missingCount > 0 ? [`${formatInteger(missingCount)} missing`] : []),
  ];
  if (changes.length > 0) return changes.join(', ');
  return addedCount > 0 ? 'Ready to play in your library.' : 'Your library is unchanged.';
}
