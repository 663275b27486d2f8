import type { Core } from '@linnet/core';
import type { KeepableCollection } from '@linnet/core/transfers';
import { formatBytes, formatCount } from '../../messages/formatValues';
import { createScreenAction } from '../../navigation/screenActions';
import { showErrorToast, showToast } from '../../stores/toasts';
import { joinDetails } from '../items/itemLabels';
import { requestConfirmation } from '../ui/requestConfirmation';
import { describeDeletion, runPremiumAction } from './downloadActions';

/** Resolves with whether the downloads may use mobile data. Declining makes them wait for Wi-Fi. */
export async function confirmMobileData({ network }: Core, byteCount: number): Promise<boolean> {
  if (!network.getState().isCellular || byteCount === 0) return false;
  return requestConfirmation({
    title: 'Use mobile data?',
    message: `Downloading now will use ${formatBytes(byteCount)} of mobile data.`,
    confirmLabel: 'Download',
    cancelLabel: 'On Wi-Fi',
  });
}

async function confirmStorageUse({ downloads }: Core, byteCount: number): Promise<boolean> {
  const availableBytes = await downloads.getAvailableBytes();
  if (byteCount <= availableBytes) return true;
  return requestConfirmation({
    title: 'Not enough storage',
    message: `These songs need ${formatBytes(byteCount)}, and this phone has room for ${formatBytes(availableBytes)}. Only some of them will download.`,
    confirmLabel: 'Continue',
  });
}

async function keepCollections(
  core: Core,
  collections: readonly KeepableCollection[],
): Promise<void> {
  const statuses = await Promise.all(collections.map(core.keepRules.getStatus));
  const byteCount = statuses.reduce((sum, status) => sum + status.remainingBytes, 0);
  if (!(await confirmStorageUse(core, byteCount))) return;
  const isCellularAllowed = await confirmMobileData(core, byteCount);
  await core.keepRules.keepCollections(collections, { isCellularAllowed });
  showToast(
    joinDetails(['Kept on this phone', byteCount > 0 && `${formatBytes(byteCount)} to download`]),
    { action: createScreenAction('View', 'Downloads') },
  );
}

async function removeDownloads(
  { keepRules }: Core,
  collections: readonly KeepableCollection[],
): Promise<void> {
  const summary = await keepRules.summarizeRemoval(collections);
  const sharedNote = `${formatCount(summary.sharedCount, 'song')} that you also keep elsewhere will stay.`;
  const isConfirmed = await requestConfirmation({
    title: 'Remove downloads?',
    message: `${describeDeletion(summary)} ${summary.sharedCount > 0 ? sharedNote : ''}`.trim(),
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await keepRules.removeDownloads(collections);
  showToast('Downloads removed');
}

async function releaseCollection(
  { keepRules }: Core,
  collection: KeepableCollection,
): Promise<void> {
  const { downloadedCount } = await keepRules.getStatus(collection);
  const isConfirmed =
    downloadedCount === 0 ||
    (await requestConfirmation({
      title: collection.type === 'trip' ? 'Free the trip’s space?' : 'Stop keeping these songs?',
      message:
        'The songs will be deleted from this phone, except those that you also keep elsewhere or downloaded separately.',
      confirmLabel: 'Delete',
      isDestructive: true,
    }));
  if (isConfirmed) await keepRules.releaseCollection(collection);
}

export function requestRelease(core: Core, collection: KeepableCollection): void {
  releaseCollection(core, collection).catch(showErrorToast);
}

/** Also downloads the songs that a kept collection lacks. */
export function requestKeep(core: Core, collections: readonly KeepableCollection[]): void {
  runPremiumAction(core, () => keepCollections(core, collections));
}

export function requestDownloadRemoval(
  core: Core,
  collections: readonly KeepableCollection[],
): void {
  removeDownloads(core, collections).catch(showErrorToast);
}
