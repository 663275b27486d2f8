import type { ErrorCode } from '@linnet/core/errors';
import type { ScanProgress, ScanResult, ScanWaitReason } from '@linnet/core/scanner';
import { isLyricsFileName } from '@linnet/core/sources';
import { isCueSheetName } from '@linnet/core/tags';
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

/** The image of a sheet that failed is still added. */
export function isCueSheetFailure({ code }: { code: ErrorCode }): boolean {
  return code.startsWith('cue_');
}

export function describeUnusedFile(name: string): string {
  if (isCueSheetName(name))
    return 'Pick a CUE sheet together with the one file that holds its whole album.';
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
  const sheetCount = failures.filter(isCueSheetFailure).length;
  const changes = [
    joinCounts({
      added: addedCount,
      updated: updatedCount,
      missing: missingCount,
      unreadable: failures.length - directoryCount - sheetCount,
    }),
    directoryCount > 0 && `${formatCount(directoryCount, 'folder')} couldn’t be opened`,
    sheetCount > 0 && `${formatCount(sheetCount, 'CUE sheet')} not used`,
  ];
  return (
    changes.filter(Boolean).join(', ') ||
    (playlists.length > 0
      ? `${formatCount(playlists.length, 'playlist')} updated`
      : 'Your library is up to date')
  );
}

export function describeScanCounts({ processedCount, totalCount }: ScanProgress): string | null {
  if (totalCount) return `${formatInteger(processedCount)} of ${formatCount(totalCount, 'song')}`;
  return processedCount > 0 ? `${formatCount(processedCount, 'song')} so far` : null;
}

export function describeScanStatus(progress: ScanProgress): string {
  if (progress.waitReason) return SCAN_WAIT_LABELS[progress.waitReason];
  return describeScanCounts(progress) ?? 'Looking for music…';
}
