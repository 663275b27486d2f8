import type { Core } from '@linnet/core';
import { formatBytes, formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { createScreenAction } from '../../navigation/screenActions';
import { showErrorToast, showToast } from '../../stores/toasts';
import { requestConfirmation } from '../ui/requestConfirmation';

async function startDownloads({ downloads }: Core, trackIds: readonly string[]): Promise<void> {
  const plan = await downloads.planDownloads(trackIds);
  if (plan.tracks.length === 0) {
    showToast('Nothing left to download', { tone: 'info' });
    return;
  }
  const songs = formatCount(plan.tracks.length, 'song');
  const isConfirmed =
    !plan.needsConfirmation ||
    (await requestConfirmation({
      title: 'Use mobile data?',
      message: `Downloading ${songs} will use ${formatBytes(plan.totalBytes)} of mobile data.`,
      confirmLabel: 'Download',
    }));
  if (!isConfirmed) return;
  await downloads.startDownloads(plan);
  showToast(`Downloading ${songs}`, { action: createScreenAction('View', 'Downloads') });
}

async function deleteDownload({ downloads }: Core, trackId: string): Promise<void> {
  const scope = { trackIds: [trackId] };
  const { onlyCopyCount } = await downloads.countLocalCopies(scope);
  const isConfirmed =
    onlyCopyCount === 0 ||
    (await requestConfirmation({
      title: 'Delete the only copy?',
      message: 'This song is no longer on your server, so you won’t be able to download it again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  await downloads.deleteDownloads(scope);
  showToast('Download deleted');
}

async function deleteAllDownloads({ downloads }: Core): Promise<void> {
  const { copyCount, onlyCopyCount } = await downloads.countLocalCopies('all');
  const consequence =
    onlyCopyCount === 0
      ? 'Nothing changes on your servers.'
      : `This includes the only copy of ${formatCount(onlyCopyCount, 'song')} that left your server.`;
  const isConfirmed = await requestConfirmation({
    title: 'Delete all downloads?',
    message: `${formatCount(copyCount, 'song')} will be deleted from this phone. ${consequence}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await downloads.deleteDownloads('all');
  showToast('Downloads deleted');
}

/** Downloads those of `trackIds` that are remote, after asking when that needs mobile data. */
export function requestDownload(core: Core, trackIds: readonly string[]): void {
  if (core.settings.store.getState().premium) startDownloads(core, trackIds).catch(showErrorToast);
  else openScreen('Paywall');
}

/** Requests every download that is in `state` again, on the current network. */
export function restartDownloads(core: Core, state: 'queued' | 'failed'): void {
  core.downloads
    .listTrackIds([state])
    .then((trackIds) => requestDownload(core, trackIds), showErrorToast);
}

export function requestDownloadDeletion(core: Core, trackId: string): void {
  deleteDownload(core, trackId).catch(showErrorToast);
}

export function requestAllDownloadsDeletion(core: Core): void {
  deleteAllDownloads(core).catch(showErrorToast);
}
