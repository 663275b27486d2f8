import { runInBackground } from '../context';
import { getErrorCode, throwIfAborted, type ErrorCode } from '../errors';
import { refreshCurrentItem, setCurrentItem } from './currentItem';
import { createFailureRecovery } from './failureRecovery';
import { createLatestTaskRunner } from './latestTaskRunner';
import type { PlaybackContext } from './PlaybackContext';
import { isPlayRequested } from './PlaybackState';
import type { PlayerSession } from './playerSession';
import type { PlayHistory } from './playHistory';
import { startPreloader } from './preloader';
import { getCurrentEntry, type Direction } from './queue/Queue';
import { checkAvailability } from './sources/checkAvailability';
import { readPlaybackItem, type PlaybackItem } from './sources/PlaybackItem';
import {
  closeSource,
  diagnoseSourceFailure,
  openSource,
  type PlaybackSource,
} from './sources/playbackSource';

interface StartOptions {
  shouldPlay: boolean;
  positionMs?: number;
  /**
   * Where to continue if the entry cannot play. It is absent when the user chose the entry: then
   * its unreachable server is probed first, and a station fails instead of being skipped.
   */
  direction?: Direction;
}

/** Loads the queue's current entry into the player, and recovers when that fails. */
export interface ItemLoader {
  /** Makes the entry at `index` current, as a new play. Stops the player if there is none. */
  startEntry: (index: number, options: StartOptions) => void;
  /** Makes the entry at `index` current after the player continued with its `source`. */
  adoptPreloadedEntry: (index: number, source: PlaybackSource) => void;
  /** Loads the current entry again: a track at its position, a station at the live position. */
  reloadEntry: () => void;
  cancelReconnection: () => void;
  /** Stops with the current entry in the 'failed' status. */
  failEntry: (errorCode: ErrorCode) => void;
}

export function createItemLoader(
  context: PlaybackContext,
  session: PlayerSession,
  history: PlayHistory,
): ItemLoader {
  const { database, store, queueStore, progressStore } = context;
  const { runTask, abortTask } = createLatestTaskRunner((error) => failEntry(getErrorCode(error)));
  const recovery = createFailureRecovery(context, session);
  const updatePreload = startPreloader(context, session);
  const isPaused = (): boolean => !isPlayRequested(store.getState());

  function failEntry(errorCode: ErrorCode): void {
    abortTask();
    session.unload();
    store.setState({ status: 'failed', errorCode, streamTitle: null });
    runInBackground(context, refreshCurrentItem(context));
  }

  function selectEntry(currentIndex: number, positionMs = 0): void {
    history.beginPlay();
    progressStore.setState({ positionMs, bufferedMs: 0 });
    queueStore.setState({ currentIndex });
  }

  async function skipEntry(
    errorCode: ErrorCode,
    signal: AbortSignal,
    direction: Direction = 'forward',
  ): Promise<void> {
    session.unload();
    const index = await recovery.findFallbackIndex(errorCode, direction, signal);
    throwIfAborted(signal);
    selectEntry(index);
    await loadEntry(signal, direction);
  }

  async function reconnectStation(signal: AbortSignal): Promise<void> {
    session.unload();
    await recovery.waitToReconnect(signal);
    await loadEntry(signal);
  }

  async function openItem(entryId: number, item: PlaybackItem, signal: AbortSignal): Promise<void> {
    const source = await openSource(context, entryId, item);
    if (signal.aborted || (item.itemType === 'station' && isPaused())) {
      closeSource(context, source);
      return;
    }
    if (item.itemType === 'station') progressStore.setState({ positionMs: 0 });
    session.load(source, progressStore.getState().positionMs);
    if (!isPaused()) session.play();
    updatePreload();
  }

  async function loadItem(
    entryId: number,
    item: PlaybackItem,
    signal: AbortSignal,
    direction?: Direction,
  ): Promise<void> {
    setCurrentItem(context, item);
    try {
      await openItem(entryId, item, signal);
    } catch (error) {
      throwIfAborted(signal);
      const errorCode = getErrorCode(error);
      if (isPaused()) session.stop();
      else if (item.itemType === 'track') await skipEntry(errorCode, signal, direction);
      else if (errorCode === 'station_unreachable') await reconnectStation(signal);
      else throw error;
    }
  }

  async function loadEntry(signal: AbortSignal, direction?: Direction): Promise<void> {
    throwIfAborted(signal);
    session.unload();
    store.setState({ streamTitle: null });
    const entry = getCurrentEntry(queueStore.getState());
    const item = entry ? await readPlaybackItem(database, entry) : null;
    throwIfAborted(signal);
    if (item && !direction) setCurrentItem(context, item);
    const shouldProbe = !direction && !isPaused();
    const errorCode = item && (await checkAvailability(context, item, { shouldProbe }));
    throwIfAborted(signal);

    // A paused track is loaded only to replace the previous one on the lock screen.
    const canLoadPaused = session.isStarted() && item?.itemType === 'track' && !errorCode;
    if (!entry || (isPaused() && !canLoadPaused)) {
      setCurrentItem(context, item);
      session.stop();
    } else if (item && !errorCode) {
      await loadItem(entry.entryId, item, signal, direction);
    } else if (errorCode && entry.itemType === 'station' && !direction) {
      failEntry(errorCode);
    } else {
      await skipEntry(errorCode ?? 'file_not_found', signal, direction);
    }
  }

  async function recoverTrack(
    source: PlaybackSource,
    errorCode: ErrorCode,
    signal: AbortSignal,
  ): Promise<void> {
    store.setState({ status: 'buffering' });
    const cause = await diagnoseSourceFailure(context, source);
    throwIfAborted(signal);
    const isStall = cause === null && errorCode === 'playback_stalled';
    if (isStall && store.getState().status === 'playing') return;
    // Without a recorded cause, a proxied track lost its connection to the proxy itself.
    const isTransient = isStall || (cause === null && source.isProxied);
    if (isPaused()) session.unload();
    else if (isTransient && recovery.claimTrackRetry()) await loadEntry(signal, 'forward');
    else if (isStall) failEntry(errorCode);
    else await skipEntry(cause ?? errorCode, signal);
  }

  function handleFailure(source: PlaybackSource, errorCode: ErrorCode): void {
    if (isPaused()) session.unload();
    else if (source.item.itemType === 'station') runTask(reconnectStation);
    else runTask((signal) => recoverTrack(source, errorCode, signal));
  }

  session.events.on('failed', handleFailure);
  session.events.on('commandRejected', (error) => failEntry(getErrorCode(error)));
  session.events.on('ended', (source) => {
    if (source.item.itemType === 'station') handleFailure(source, 'station_unreachable');
  });

  return {
    failEntry,
    startEntry(index, { shouldPlay, positionMs, direction }) {
      const hasEntry = index < queueStore.getState().entries.length;
      session.unload();
      recovery.reset();
      selectEntry(index, positionMs);
      store.setState({ status: shouldPlay && hasEntry ? 'buffering' : 'paused', errorCode: null });
      runTask((signal) => loadEntry(signal, direction));
    },
    adoptPreloadedEntry(index, source) {
      abortTask();
      recovery.reset();
      selectEntry(index);
      setCurrentItem(context, source.item);
    },
    reloadEntry() {
      recovery.reset();
      store.setState({ status: 'buffering', errorCode: null });
      runTask(loadEntry);
    },
    cancelReconnection() {
      if (store.getState().status === 'reconnecting') abortTask();
    },
  };
}
