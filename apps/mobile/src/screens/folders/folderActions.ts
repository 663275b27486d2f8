import type { Core } from '@linnet/core';
import type { Folder } from '@linnet/core/sources';
import { showScanToast } from '../../components/showScanToast';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { describeMissingTrackRemoval } from '../../messages/scanMessages';
import { showErrorToast, showToast } from '../../stores/toasts';

export function requestFolderRescan({ roots }: Core, folder: Folder): void {
  roots.rescanRoot(folder.id, { verifiesContent: true }).then(showScanToast, showErrorToast);
}

function confirmOtherDirectory({ displayName }: Folder): Promise<boolean> {
  return requestConfirmation({
    title: 'Is this the right folder?',
    message: `It doesn’t look like “${displayName}”. If you use it, songs that aren’t in it will show as missing.`,
    confirmLabel: 'Use it',
  });
}

export function requestFolderReconnection({ roots, services }: Core, folder: Folder): void {
  async function reconnectFolder(): Promise<void> {
    const directory = await services.documentPicker.pickDirectory();
    if (!directory) return;
    if ((await roots.hasFolderFiles(folder.id, directory)) || (await confirmOtherDirectory(folder)))
      showScanToast(await roots.reconnectFolder(folder.id, directory));
  }
  reconnectFolder().catch(showErrorToast);
}

export function requestFolderRemoval({ roots }: Core, folder: Folder): void {
  async function removeFolder(): Promise<void> {
    const missingCount = await roots.countMissingTracks(folder.id, '');
    const isConfirmed = await requestConfirmation({
      title: `Remove “${folder.displayName}”?`,
      message:
        `Its songs leave your library, and the files stay where they are. Favorites and playlist songs stay listed, and play again if you add the folder back. ${describeMissingTrackRemoval(missingCount)}`.trim(),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await roots.removeRoot(folder.id);
    showToast('Folder removed');
  }
  removeFolder().catch(showErrorToast);
}
