import type { ItemReference } from '../context';
import { LinnetError } from '../errors';
import type { PlayableList } from '../items';
import type { RepeatMode, SettingsService } from '../settings';
import type { QueueEntry } from './PlaybackState';
import type { Direction } from './queue/queueNavigation';
import type { DispatchEvent } from './runner/effectRunner';

const MAX_SLEEP_MINUTES = 180;
const MS_PER_MINUTE = 60_000;

/** Does nothing after a later removal, or after the queue was replaced. */
type UndoRemoval = () => void;

/** Commands return at once. Their failures appear in `store` or as `backgroundFailure` events. */
export interface PlaybackCommands {
  play: () => void;
  pause: () => void;
  /** Within a track that has chapters, both skips move by a chapter. */
  skipToNext: () => void;
  skipToPrevious: () => void;
  seekTo: (positionMs: number) => void;
  /** Seeks by one of `JUMP_INTERVALS_MS`. */
  seekByInterval: (direction: Direction) => void;
  playEntry: (entryId: number) => void;
  setRepeat: (mode: RepeatMode) => void;
  /** Also applies to the lists that `playListFrom` starts later. */
  setShuffle: (isShuffled: boolean) => void;

  /**
   * Replaces the queue with `list`, starts at `startIndex`, and follows the shuffle setting. Pass
   * the tapped `startItem`, because a running scan can shift the rows before the screen shows it.
   */
  playListFrom: (list: PlayableList, startIndex: number, startItem?: ItemReference) => void;
  /** Replaces the queue with `list`. Its shuffle ends with it, and in order it turns shuffle off. */
  playList: (list: PlayableList, options: { isShuffled: boolean }) => void;
  /**
   * For work that must read a list before it can start or extend the queue. The signal is aborted by
   * the next call, and when the queue is replaced or cleared, so the user's latest choice wins.
   */
  beginListRequest: () => AbortSignal;
  playNext: (items: readonly ItemReference[]) => void;
  addToQueue: (items: readonly ItemReference[]) => void;
  /** Both arguments refer to `queueStore.entries`. */
  moveEntry: (entry: QueueEntry, toIndex: number) => void;
  removeEntry: (entryId: number) => UndoRemoval;
  /** Leaves only the current entry. */
  clearOtherEntries: () => UndoRemoval;
  /** Stops playback, empties the queue and cancels the sleep timer. */
  clearQueue: () => void;

  /** Throws `sleep_duration_invalid` unless `durationMinutes` is an integer from 1 to 180. */
  startSleepTimer: (durationMinutes: number) => void;
  /** Pauses at the next track change. Does nothing unless a track is current. */
  sleepAtEndOfTrack: () => void;
  /** Pauses at the next chapter change. Does nothing unless the current track has chapters. */
  sleepAtEndOfChapter: () => void;
  cancelSleepTimer: () => void;
}

function assertSleepDuration(durationMinutes: number): void {
  const isInRange = durationMinutes >= 1 && durationMinutes <= MAX_SLEEP_MINUTES;
  if (Number.isInteger(durationMinutes) && isInRange) return;
  throw new LinnetError(
    'sleep_duration_invalid',
    `durationMinutes must be an integer from 1 to ${MAX_SLEEP_MINUTES}, received ${durationMinutes}`,
  );
}

function createShuffleSeed(isShuffled: boolean): number | null {
  return isShuffled ? Math.random() : null;
}

export function createPlaybackCommands(
  settings: SettingsService,
  dispatchEvent: DispatchEvent,
): PlaybackCommands {
  let lastRemovalId = 0;
  let listRequest = new AbortController();

  function dispatchRemoval(
    event: { type: 'removeEntry'; entryId: number } | { type: 'clearOtherEntries' },
  ): UndoRemoval {
    const removalId = ++lastRemovalId;
    dispatchEvent({ ...event, removalId });
    return () => dispatchEvent({ type: 'undoRemoval', removalId });
  }

  return {
    play: () => dispatchEvent({ type: 'play' }),
    pause: () => dispatchEvent({ type: 'pause' }),
    skipToNext: () => dispatchEvent({ type: 'skip', direction: 'forward' }),
    skipToPrevious: () => dispatchEvent({ type: 'skip', direction: 'backward' }),
    seekTo: (positionMs) => dispatchEvent({ type: 'seek', positionMs }),
    seekByInterval: (direction) => dispatchEvent({ type: 'jump', direction }),
    playEntry: (entryId) => dispatchEvent({ type: 'playEntry', entryId }),
    setRepeat: (repeat) => dispatchEvent({ type: 'setRepeat', repeat }),
    setShuffle: (isShuffled) =>
      dispatchEvent({ type: 'setShuffle', shuffleSeed: createShuffleSeed(isShuffled) }),
    playListFrom(list, startIndex, startItem) {
      const shuffleSeed = createShuffleSeed(settings.store.getState().shuffle);
      const request = { list, startIndex, shuffleSeed, trigger: 'tap' } as const;
      listRequest.abort();
      dispatchEvent({ type: 'playList', request, startItem: startItem ?? null });
    },
    playList(list, { isShuffled }) {
      if (list.itemCount === 0) return;
      const startIndex = isShuffled ? Math.floor(Math.random() * list.itemCount) : 0;
      const shuffleSeed = createShuffleSeed(isShuffled);
      const request = { list, startIndex, shuffleSeed, trigger: 'listStart' } as const;
      listRequest.abort();
      dispatchEvent({ type: 'playList', request, startItem: null });
    },
    beginListRequest() {
      listRequest.abort();
      listRequest = new AbortController();
      return listRequest.signal;
    },
    playNext: (items) => dispatchEvent({ type: 'addItems', items, isPlayNext: true }),
    addToQueue: (items) => dispatchEvent({ type: 'addItems', items, isPlayNext: false }),
    moveEntry: (entry, toIndex) => dispatchEvent({ type: 'moveEntry', entry, toIndex }),
    removeEntry: (entryId) => dispatchRemoval({ type: 'removeEntry', entryId }),
    clearOtherEntries: () => dispatchRemoval({ type: 'clearOtherEntries' }),
    clearQueue() {
      listRequest.abort();
      dispatchEvent({ type: 'clearQueue' });
    },
    startSleepTimer(durationMinutes) {
      assertSleepDuration(durationMinutes);
      dispatchEvent({ type: 'startSleepTimer', durationMs: durationMinutes * MS_PER_MINUTE });
    },
    sleepAtEndOfTrack: () => dispatchEvent({ type: 'sleepAtEndOfTrack' }),
    sleepAtEndOfChapter: () => dispatchEvent({ type: 'sleepAtEndOfChapter' }),
    cancelSleepTimer: () => dispatchEvent({ type: 'cancelSleepTimer' }),
  };
}
