import { LinnetError, throwIfAborted, type ErrorCode } from '../errors';
import type { PlaybackContext } from './PlaybackContext';
import type { PlayerSession } from './playerSession';
import {
  findEntryIndex,
  getCurrentEntry,
  listFallbackEntries,
  type Direction,
} from './queue/Queue';
import { waitForReconnectAttempt } from './reconnectDelay';
import { findPlayableEntry } from './sources/findPlayableEntry';

/** This much playback resets the attempt count. */
const STABLE_PLAYBACK_MS = 10_000;
/** Bounds the loads when a fault that `Availability` does not cover affects the whole queue. */
const MAX_CONSECUTIVE_FAILURES = 25;

/** Decides what follows a failure. A rejection means that playback stops with that error. */
interface FailureRecovery {
  /** Clears the recorded failures, after a track played to its end or the user gave a command. */
  reset: () => void;
  /** Returns true if the current track may be loaded once more. */
  claimTrackRetry: () => boolean;
  /** Resolves when the current station should be loaded again. */
  waitToReconnect: (signal: AbortSignal) => Promise<void>;
  /** Resolves with the index of the entry to play in place of the current one. */
  findFallbackIndex: (
    errorCode: ErrorCode,
    direction: Direction,
    signal: AbortSignal,
  ) => Promise<number>;
}

export function createFailureRecovery(
  context: PlaybackContext,
  session: PlayerSession,
): FailureRecovery {
  const { events, settings, store, queueStore, queueLock } = context;
  const failedItemIds = new Set<string | undefined>();
  let attemptCount = 0;
  let listenedSinceAttemptMs = 0;

  /** Returns the number of earlier attempts. */
  function countAttempt(): number {
    listenedSinceAttemptMs = 0;
    return attemptCount++;
  }

  async function findPlayableIndex(
    direction: Direction,
    signal: AbortSignal,
  ): Promise<number | null> {
    await queueLock.waitUntilUnlocked();
    throwIfAborted(signal);
    const queue = queueStore.getState();
    const candidates = listFallbackEntries(
      queue,
      direction,
      settings.store.getState().repeat,
    ).filter((entry) => !failedItemIds.has(entry.itemId));
    const entry = await findPlayableEntry(context, candidates);
    throwIfAborted(signal);
    const wasEdited = queueStore.getState().entries !== queue.entries;
    if (wasEdited) return findPlayableIndex(direction, signal);
    return entry && findEntryIndex(queue, entry.entryId);
  }

  session.events.on('listened', (durationMs) => {
    listenedSinceAttemptMs += durationMs;
    if (listenedSinceAttemptMs >= STABLE_PLAYBACK_MS) attemptCount = 0;
  });

  return {
    reset() {
      failedItemIds.clear();
      attemptCount = 0;
    },
    claimTrackRetry: () => countAttempt() === 0,
    waitToReconnect(signal) {
      store.setState({ status: 'reconnecting' });
      return waitForReconnectAttempt(context, countAttempt(), signal);
    },
    async findFallbackIndex(errorCode, direction, signal) {
      const itemId = getCurrentEntry(queueStore.getState())?.itemId;
      const error = new LinnetError(errorCode, `itemId ${String(itemId)} cannot be played`);
      if (failedItemIds.size === 0) events.emit('backgroundFailure', error);
      failedItemIds.add(itemId);
      attemptCount = 0;
      if (failedItemIds.size >= MAX_CONSECUTIVE_FAILURES) throw error;
      const index = await findPlayableIndex(direction, signal);
      if (index === null) throw error;
      return index;
    },
  };
}
