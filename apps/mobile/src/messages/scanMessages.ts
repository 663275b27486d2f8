import type { ScanResult } from '@linnet/core/scanner';
import { formatTimeAgo } from './formatTimeAgo';
import { formatCount, formatInteger } from './formatValues';
import { getErrorMessage } from './getErrorMessage';

/** Returns "2 songs updated, 1 missing", or '' when every count is 0. */
function joinCounts(countsByLabel: Record<string, number>): string {
  return Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count], index) => {
      const amount = index === 0 ? formatCount(count, 'song') : formatInteger(count);
      return `${amount} ${label}`;
    })
    .join(', ');
}

export function describeLastScan(lastScanAt: string | null, isScanning: boolean): string {
  if (isScanning) return 'Scanning…';
  return lastScanAt === null ? 'Not fully scanned' : `Scanned ${formatTimeAgo(lastScanAt)}`;
}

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
  const changes = joinCounts({ updated: updatedCount, missing: missingCount });
  return (
    changes || (addedCount > 0 ? 'Ready to play in your library.' : 'Your library is unchanged.')
  );
}

export function getScanToastMessage({
  addedCount,
  updatedCount,
  missingCount,
  failures,
  interruption,
}: ScanResult): string {
  if (interruption !== null) return getErrorMessage(interruption);
  return (
    joinCounts({
      added: addedCount,
      updated: updatedCount,
      missing: missingCount,
      unreadable: failures.length,
    }) || 'Everything is up to date'
  );
}
