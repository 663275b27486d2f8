import type { Core } from '@linnet/core';
import type { LibraryRoot } from '@linnet/core/scanner';
import type { WebDavServer } from '@linnet/core/sources';
import { requestConfirmation } from '../../../components/ui/requestConfirmation';
import { formatBytes, formatCount } from '../../../messages/formatValues';
import { describeMissingTrackRemoval } from '../../../messages/scanMessages';
import { showToast } from '../../../stores/toasts';
import { getDirectoryTitle } from '../serverLabels';

/** Closing this dialog keeps the downloads, so Android's Back button deletes nothing. */
async function confirmDownloadDeletion(
  { downloads, library }: Core,
  serverId: string,
  path: string,
): Promise<void> {
  const { downloadedTrackIds: trackIds, downloadedBytes } = await library.getDirectoryTotals(
    serverId,
    path,
  );
  if (trackIds.length === 0) return;
  const { onlyCopyCount } = await downloads.summarizeDownloads({ trackIds });
  const warning =
    onlyCopyCount === 0
      ? ''
      : ` That includes the only copy of ${formatCount(onlyCopyCount, 'song')}.`;
  const shouldDelete = await requestConfirmation({
    title: 'Delete its downloads too?',
    message: `You have ${formatCount(trackIds.length, 'download')} from it (${formatBytes(downloadedBytes)}).${warning} Songs that you keep stay in your library and play offline.`,
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
  if (shouldDelete) await downloads.deleteDownloads({ trackIds });
}

async function describeTrackRemoval(
  { library, roots }: Core,
  serverId: string,
  path: string,
): Promise<string> {
  const { trackCount } = await library.getDirectoryTotals(serverId, path);
  const missingCount = await roots.countMissingTracks(serverId, path);
  if (trackCount + missingCount === 0) return 'Nothing changes on the server.';
  const removal =
    trackCount > 0 ? `${formatCount(trackCount, 'song')} will leave your library.` : '';
  const changes = `${removal} ${describeMissingTrackRemoval(missingCount)}`.trim();
  return `${changes}\n\nFavorites and playlist songs stay listed, and play again if you add them back. Nothing changes on the server.`;
}

/** Resolves with whether the server was removed. */
export async function requestServerRemoval(core: Core, server: WebDavServer): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: `Remove “${server.name}”?`,
    message: `Its address and password will be deleted from this phone. ${await describeTrackRemoval(core, server.id, '')}`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await confirmDownloadDeletion(core, server.id, '');
  await core.roots.removeServer(server.id);
  showToast('Server removed');
  return true;
}

export async function requestRootRemoval(
  core: Core,
  server: WebDavServer,
  root: LibraryRoot,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Remove “${getDirectoryTitle(server, root.path)}” from your library?`,
    message: await describeTrackRemoval(core, server.id, root.path),
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await confirmDownloadDeletion(core, server.id, root.path);
  await core.roots.removeRoot(root.id);
  showToast('Folder removed');
}
