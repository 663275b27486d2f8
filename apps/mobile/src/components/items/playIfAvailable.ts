import type { Core } from '@linnet/core';
import type { ErrorCode } from '@linnet/core/errors';
import { getUnavailability, type LibraryItem } from '@linnet/core/items';
import type { TrackLocation } from '@linnet/core/library';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { runWhenPremium } from '../../navigation/runWhenPremium';
import { getRecoveryAction } from '../../navigation/screenActions';
import { showToast } from '../../stores/toasts';

/** A probe that takes longer is announced, so that the tap does not look ignored. */
const PROBE_NOTICE_DELAY_MS = 1000;

/** The latest tap wins, even when an earlier one's probe or search ends after it. */
let tapCount = 0;

async function describeRemovedSource({ library }: Core, trackId: string): Promise<string> {
  const [file] = await library.listTrackFiles(trackId);
  if (file?.awaitedType === 'imported')
    return 'This song is from your backup. Import its file to play it.';
  if (file?.awaitedType)
    return `This song is from your backup. Connect “${file.sourceName}” to play it.`;
  if (!file?.sourceName) return getErrorMessage('source_removed');
  const sourceKind = file.sourceType === 'webdav' ? 'server' : 'folder';
  return `You removed the ${sourceKind} “${file.sourceName}”. Add it again to play this song.`;
}

async function probeTrackServers(
  { servers }: Core,
  { sourceId, alternateSourceIds }: TrackLocation,
): Promise<void> {
  const noticeTimer = setTimeout(
    () => showToast('Contacting the server…', { tone: 'info' }),
    PROBE_NOTICE_DELAY_MS,
  );
  await Promise.all([sourceId ?? [], alternateSourceIds].flat().map(servers.checkStatus));
  clearTimeout(noticeTimer);
}

/** Looks for a missing file, and probes a server that was unusable, because either can be back. */
async function recheckUnavailability(
  core: Core,
  item: LibraryItem,
  code: ErrorCode,
): Promise<ErrorCode | null> {
  if (item.itemType !== 'track') return code;
  if (code === 'file_not_found')
    return (await core.scanner.recheckTrack(item.itemId)) ? null : code;
  if (code === 'server_unreachable' || code === 'certificate_changed')
    await probeTrackServers(core, item.track);
  return getUnavailability(item, core.availability.getState());
}

/** Calls `onPlay`, or explains why `item` cannot play. */
export async function playIfAvailable(
  core: Core,
  item: LibraryItem,
  onPlay: () => void,
): Promise<void> {
  const tapNumber = ++tapCount;
  const storedCode = getUnavailability(item, core.availability.getState());
  const code = storedCode && (await recheckUnavailability(core, item, storedCode));
  if (tapNumber !== tapCount) return;
  if (code === null) {
    onPlay();
  } else if (code === 'premium_required') {
    runWhenPremium(core, onPlay);
  } else if (code === 'source_removed') {
    showToast(await describeRemovedSource(core, item.itemId), { tone: 'info' });
  } else {
    showToast(getErrorMessage(code), { tone: 'info', action: getRecoveryAction(code) });
  }
}
