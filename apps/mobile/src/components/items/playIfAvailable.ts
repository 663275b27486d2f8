import type { Core } from '@linnet/core';
import { getUnavailability, type LibraryItem } from '@linnet/core/items';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { runWhenPremium } from '../../navigation/runWhenPremium';
import { getRecoveryAction } from '../../navigation/screenActions';
import { showToast } from '../../stores/toasts';

async function describeRemovedSource({ library }: Core, trackId: string): Promise<string> {
  const [file] = await library.listTrackFiles(trackId);
  if (!file?.sourceName) return getErrorMessage('source_removed');
  const sourceKind = file.sourceType === 'webdav' ? 'server' : 'folder';
  return `You removed the ${sourceKind} “${file.sourceName}”. Add it again to play this song.`;
}

/** Calls `onPlay`, or explains why `item` cannot play. A missing file is looked for first. */
export async function playIfAvailable(
  core: Core,
  item: LibraryItem,
  onPlay: () => void,
): Promise<void> {
  const code = getUnavailability(item, core.availability.getState());
  if (
    code === null ||
    (code === 'file_not_found' && (await core.scanner.recheckTrack(item.itemId)))
  ) {
    onPlay();
  } else if (code === 'premium_required') {
    runWhenPremium(core, onPlay);
  } else if (code === 'source_removed') {
    showToast(await describeRemovedSource(core, item.itemId), { tone: 'info' });
  } else {
    showToast(getErrorMessage(code), { tone: 'info', action: getRecoveryAction(code) });
    const serverId =
      item.itemType === 'track' && item.track.sourceType === 'webdav' && item.track.sourceId;
    if (serverId && code !== 'file_not_found') await core.servers.checkStatus(serverId);
  }
}
