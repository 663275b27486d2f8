import { runInBackground } from '../context';
import type { ErrorCode } from '../errors';
import { getUnavailability } from '../items';
import type { ItemLoader } from './itemLoader';
import type { PlaybackContext } from './PlaybackContext';
import { isPlayRequested } from './PlaybackState';
import type { PlayerSession } from './playerSession';

/** The buffered audio may outlast these conditions, so they do not stop a stream. */
const TEMPORARY_ERROR_CODES: readonly ErrorCode[] = ['offline', 'server_unreachable'];

/** iOS closes the media proxy's listener during suspension, which breaks the loaded item. */
export function checkProxyHealth(
  context: PlaybackContext,
  session: PlayerSession,
  itemLoader: ItemLoader,
): void {
  async function reloadAfterRestart(): Promise<void> {
    const source = session.getCurrentSource();
    if (!source?.isProxied && !session.getNextSource()?.isProxied) return;
    const { wasRestarted } = await context.services.mediaProxy.ensureListening();
    if (!wasRestarted || source !== session.getCurrentSource()) return;
    if (isPlayRequested(context.store.getState())) itemLoader.reloadEntry();
    else session.unload();
  }
  runInBackground(context, reloadAfterRestart());
}

/** Stops a stream, with its buffered audio, after a refund or a certificate change. */
export function stopForbiddenStreams(
  { availability, store }: PlaybackContext,
  session: PlayerSession,
  itemLoader: ItemLoader,
): void {
  availability.subscribe((state) => {
    const source = session.getCurrentSource();
    if (!source || (source.item.itemType === 'track' && source.serverId === null)) return;
    const errorCode = getUnavailability(source.item, state);
    if (errorCode === null || TEMPORARY_ERROR_CODES.includes(errorCode)) return;
    session.stop();
    if (isPlayRequested(store.getState())) itemLoader.failEntry(errorCode);
  });
}

/** iOS suspends a background app that is silent, which would end a load or a reconnection. */
export function deferSuspensionWhileLoading(
  { services, store }: PlaybackContext,
  itemLoader: ItemLoader,
): void {
  let endTask: (() => void) | null = null;

  /** A timer that outlived the suspension would start the station when the app is next opened. */
  function handleExpiration(): void {
    endTask = null;
    if (store.getState().status === 'reconnecting') itemLoader.failEntry('station_unreachable');
  }

  store.subscribe(({ status }) => {
    if (status === 'buffering' || status === 'reconnecting') {
      endTask ??= services.backgroundTasks.beginTask('playback', handleExpiration);
    } else {
      endTask?.();
      endTask = null;
    }
  });
}
