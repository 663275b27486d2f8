import { runInBackground } from '../context';
import type { ItemLoader } from './itemLoader';
import { saveSettings, type PlaybackContext } from './PlaybackContext';
import { isPlayRequested } from './PlaybackState';
import type { PlayerSession } from './playerSession';
import type { PlayHistory } from './playHistory';
import {
  findEntryIndex,
  getAdjacentIndex,
  getCurrentEntry,
  isTrackCurrent,
  type Direction,
} from './queue/Queue';
import type { PlaybackSource } from './sources/playbackSource';
import { checkProxyHealth } from './streamGuards';

/** Previous restarts a track that has played for longer than this. */
const RESTART_THRESHOLD_MS = 3000;

export interface TransportCommands {
  play: () => void;
  pause: () => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  seekTo: (positionMs: number) => void;
  playEntry: (entryId: number) => void;
}

/** Also advances the queue at the end of each track. */
export function createTransportCommands(
  context: PlaybackContext,
  session: PlayerSession,
  itemLoader: ItemLoader,
  history: PlayHistory,
): TransportCommands {
  const { services, settings, store, queueStore, progressStore, queueLock } = context;

  function findAdjacentIndex(direction: Direction): number | null {
    return getAdjacentIndex(queueStore.getState(), direction, settings.store.getState().repeat);
  }

  /** A null `index` is the end of the queue, which returns to the first entry and pauses. */
  function changeTrack(index: number | null, direction: Direction, shouldPlay: boolean): void {
    const { sleepEndOfTrack } = settings.store.getState();
    itemLoader.startEntry(index ?? 0, {
      direction,
      shouldPlay: shouldPlay && index !== null && !sleepEndOfTrack,
    });
    if (sleepEndOfTrack) saveSettings(context, { sleepEndOfTrack: false });
  }

  function advanceQueue(endedSource: PlaybackSource, nextSource: PlaybackSource | null): void {
    const queue = queueStore.getState();
    if (getCurrentEntry(queue)?.entryId !== endedSource.entryId) return;
    history.recordPlay();
    const index =
      settings.store.getState().repeat === 'one'
        ? queue.currentIndex
        : findAdjacentIndex('forward');
    if (nextSource && index !== null && nextSource.entryId === queue.entries[index]?.entryId) {
      itemLoader.adoptPreloadedEntry(index, nextSource);
    } else {
      changeTrack(index, 'forward', isPlayRequested(store.getState()));
    }
  }

  function seekTo(requestedPositionMs: number): void {
    if (!isTrackCurrent(queueStore.getState()) || !Number.isFinite(requestedPositionMs)) return;
    const maxPositionMs = progressStore.getState().durationMs || Infinity;
    const positionMs = Math.min(Math.max(0, requestedPositionMs), maxPositionMs);
    progressStore.setState({ positionMs });
    if (session.getCurrentSource())
      runInBackground(context, services.audioPlayer.seekTo(positionMs));
  }

  function skipToPrevious(): void {
    const index = findAdjacentIndex('backward');
    const shouldRestart =
      isTrackCurrent(queueStore.getState()) &&
      progressStore.getState().positionMs > RESTART_THRESHOLD_MS;
    if (shouldRestart || index === null) seekTo(0);
    else changeTrack(index, 'backward', true);
  }

  session.events.on('ended', (source, nextSource) => {
    if (source.item.itemType === 'track')
      queueLock.runWhenUnlocked(() => advanceQueue(source, nextSource));
  });

  return {
    seekTo,
    play() {
      if (!getCurrentEntry(queueStore.getState())) return;
      if (isPlayRequested(store.getState())) {
        // Android suspends the player during an interruption without reporting a pause.
        session.play();
      } else if (session.getCurrentSource()?.item.itemType === 'track') {
        store.setState({ status: 'playing' });
        session.play();
        checkProxyHealth(context, session, itemLoader);
      } else {
        itemLoader.reloadEntry();
      }
    },
    pause() {
      if (!isPlayRequested(store.getState())) return;
      itemLoader.cancelReconnection();
      session.pause();
      store.setState({ status: 'paused' });
    },
    skipToNext: () =>
      queueLock.runWhenUnlocked(() => changeTrack(findAdjacentIndex('forward'), 'forward', true)),
    skipToPrevious: () => queueLock.runWhenUnlocked(skipToPrevious),
    playEntry(entryId) {
      const index = findEntryIndex(queueStore.getState(), entryId);
      if (index !== -1) itemLoader.startEntry(index, { shouldPlay: true });
    },
  };
}
