import type { Core } from '@linnet/core';
import type { DownloadScope, DownloadSummary } from '@linnet/core/transfers';
import { formatBytes, formatCount } from '../../messages/formatValues';
import { runWhenPremium } from '../../navigation/runWhenPremium';
import { createScreenAction } from '../../navigation/screenActions';
import { showErrorToast, showToast } from '../../stores/toasts';
import { requestConfirmation } from '../ui/requestConfirmation';

function confirmMobileData(trackCount: number, byteCount: number): Promise<boolean> {
  return requestConfirmation({
    title: 'Use mobile data?',
    message: `Downloading ${formatCount(trackCount, 'song')} will use ${formatBytes(byteCount)} of mobile data.`,
    confirmLabel: 'Download',
  });
}

/** Names everything that a deletion of the summarized downloads removes. */
export function describeDeletion(summary: DownloadSummary): string {
  const { copyCount, copyBytes, onlyCopyCount, unfinishedCount } = summary;
  return [
    copyCount > 0 &&
      `${formatCount(copyCount, 'song')} (${formatBytes(copyBytes)}) will be deleted from this phone.`,
    unfinishedCount > 0 && `${formatCount(unfinishedCount, 'unfinished download')} will stop.`,
    onlyCopyCount === 0
      ? 'Nothing changes on your servers.'
      : `This includes the only copy of ${formatCount(onlyCopyCount, 'song')} that left your server.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Runs `action`, or opens the paywall while Premium is locked. */
export function runPremiumAction(core: Core, action: () => Promise<void>): void {
  runWhenPremium(core, () => void action().catch(showErrorToast));
}

async function startDownloads({ downloads }: Core, trackIds: readonly string[]): Promise<void> {
  const plan = await downloads.planDownloads(trackIds);
  const { trackCount, remainingBytes, needsConfirmation } = plan;
  if (trackCount === 0) {
    showToast('Nothing left to download', { tone: 'info' });
    return;
  }
  if (needsConfirmation && !(await confirmMobileData(trackCount, remainingBytes))) return;
  await downloads.startDownloads(plan);
  showToast(`Downloading ${formatCount(trackCount, 'song')}`, {
    action: createScreenAction('View', 'Downloads'),
  });
}

async function restartDownloads({ downloads, network }: Core, scope: DownloadScope): Promise<void> {
  const { unfinishedCount, remainingBytes } = await downloads.summarizeDownloads(scope);
  const needsConfirmation = network.getState().isCellular && unfinishedCount > 1;
  if (needsConfirmation && !(await confirmMobileData(unfinishedCount, remainingBytes))) return;
  await downloads.restartDownloads(scope);
}

function confirmImageDeletion(trackCount: number, isOnlyCopy: boolean): Promise<boolean> {
  return requestConfirmation({
    title: `Delete the download of ${formatCount(trackCount, 'song')}?`,
    message: isOnlyCopy
      ? 'They share one file that is no longer on your server, so you won’t be able to download them again.'
      : 'The songs of this album share one file. You can still stream them.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

async function confirmDownloadDeletion(trackCount: number, isOnlyCopy: boolean): Promise<boolean> {
  if (trackCount > 1) return confirmImageDeletion(trackCount, isOnlyCopy);
  if (!isOnlyCopy) return true;
  return requestConfirmation({
    title: 'Delete the only copy?',
    message: 'This song is no longer on your server, so you won’t be able to download it again.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

async function deleteDownload({ downloads, library }: Core, trackId: string): Promise<void> {
  const scope = { trackIds: [trackId] };
  const { onlyCopyCount } = await downloads.summarizeDownloads(scope);
  const file = (await library.listTrackFiles(trackId)).find(({ localCopyPath }) => localCopyPath);
  if (!(await confirmDownloadDeletion(file?.trackCount ?? 1, onlyCopyCount > 0))) return;
  await downloads.deleteDownloads(scope);
  showToast('Download deleted');
}

async function deleteAllDownloads({ downloads }: Core, scope: 'all' | 'single'): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: scope === 'all' ? 'Delete all downloads?' : 'Delete all single songs?',
    message: describeDeletion(await downloads.summarizeDownloads(scope)),
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await downloads.deleteDownloads(scope);
  showToast('Downloads deleted');
}

/** Downloads those of `trackIds` that are remote, after asking when that needs mobile data. */
export function requestDownload(core: Core, trackIds: readonly string[]): void {
  runPremiumAction(core, () => startDownloads(core, trackIds));
}

/** Continues the unfinished downloads of `scope` on the current network. */
export function requestDownloadRestart(core: Core, scope: DownloadScope): void {
  runPremiumAction(core, () => restartDownloads(core, scope));
}

export function requestDownloadDeletion(core: Core, trackId: string): void {
  deleteDownload(core, trackId).catch(showErrorToast);
}

export function requestAllDownloadsDeletion(core: Core, scope: 'all' | 'single'): void {
  deleteAllDownloads(core, scope).catch(showErrorToast);
}
