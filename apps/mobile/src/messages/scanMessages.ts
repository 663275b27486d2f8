import type { ScanResult, ScanWaitReason } from '@linnet/core/scanner';
import { isLyricsFileName } from '@linnet/core/sources';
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

export const SCAN_WAIT_LABELS: Record<ScanWaitReason, string> = {
  network: 'Waiting for network',
  wifi: 'Waiting for Wi-Fi',
  server: 'Waiting for the server',
};

/** Returns '' when removing a folder deletes no missing song. */
export function describeMissingTrackRemoval(missingCount: number): string {
  if (missingCount === 0) return '';
  return `${formatCount(missingCount, 'missing song')} will be removed for good, including play history.`;
}

export function describeUnusedFile(name: string): string {
  return isLyricsFileName(name)
    ? 'Lyrics need one imported song with the same file name and no lyrics of its own.'
    : 'Pick a cover together with the songs of one album that has none.';
}

export function getScanHeadline({ addedCount, attachedPaths, playlists }: ScanResult): string {
  if (addedCount > 0) return `${formatCount(addedCount, 'song')} added`;
  if (playlists.length > 0) return `${formatCount(playlists.length, 'playlist')} imported`;
  return attachedPaths.length > 0
    ? `${formatCount(attachedPaths.length, 'file')} attached`
    : 'No new songs';
}

export function getScanDetail({
  addedCount,
  updatedCount,
  missingCount,
  playlists,
  interruption,
}: ScanResult): string {
  if (interruption === 'cancelled') return 'Cancelled before the rest were added.';
  if (interruption !== null) return 'Stopped before the rest were added.';
  const changes = joinCounts({ updated: updatedCount, missing: missingCount });
  return (
    changes ||
    (addedCount + playlists.length > 0
      ? 'Ready to play in your library.'
      : 'Your library is unchanged.')
  );
}

export function getScanToastMessage({
  addedCount,
  updatedCount,
  missingCount,
  failures,
  playlists,
  interruption,
}: ScanResult): string {
  if (interruption !== null) return getErrorMessage(interruption);
  const directoryCount = failures.filter(({ isDirectory }) => isDirectory).length;
  const changes = [
    joinCounts({
      added: addedCount,
      updated: updatedCount,
      missing: missingCount,
      unreadable: failures.length - directoryCount,
    }),
    directoryCount > 0 && `${formatCount(directoryCount, 'folder')} couldn’t be opened`,
  ];
  return (
    changes.filter(Boolean).join(', ') ||
    (playlists.length > 0
      ? `${formatCount(playlists.length, 'playlist')} updated`
      : 'Everything is up to date')
  );
}
