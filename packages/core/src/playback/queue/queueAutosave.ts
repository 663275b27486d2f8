import pLimit from 'p-limit';
import type { PlaybackContext } from '../PlaybackContext';
import { getCurrentEntry } from './Queue';
import { upsertQueueCursor } from './queueRepository';
import type { QueueStorage } from './queueStorage';

/** The most playback that is repeated after the OS terminates the app. */
const POSITION_SAVE_INTERVAL_MS = 5000;

/** Saves the queue and the position in the background whenever they change. */
export function startQueueAutosave(context: PlaybackContext, storage: QueueStorage): void {
  const { database, events, store, queueStore, progressStore, queueLock } = context;
  const runSerially = pLimit(1);
  let isSavePending = false;
  let hasLastSaveFailed = false;
  let savedPositionMs = 0;

  async function saveQueue(): Promise<void> {
    isSavePending = false;
    // The store holds only part of the queue, and changes again when the rest has been read.
    if (queueLock.isLocked()) return;
    const queue = queueStore.getState();
    const entryId = getCurrentEntry(queue)?.entryId;
    const { positionMs } = progressStore.getState();
    savedPositionMs = positionMs;
    await storage.writeEntries(queue);
    if (entryId !== undefined) {
      await upsertQueueCursor(database, { entryId, positionMs, contextTitle: queue.contextTitle });
    }
    hasLastSaveFailed = false;
  }

  function scheduleSave(): void {
    if (isSavePending) return;
    isSavePending = true;
    runSerially(saveQueue).catch((error: unknown) => {
      if (!hasLastSaveFailed) events.emit('backgroundFailure', error);
      hasLastSaveFailed = true;
    });
  }

  function savePositionIfDue(): void {
    const distanceMs = Math.abs(progressStore.getState().positionMs - savedPositionMs);
    const toleranceMs = store.getState().status === 'playing' ? POSITION_SAVE_INTERVAL_MS : 0;
    if (distanceMs > toleranceMs) scheduleSave();
  }

  queueStore.subscribe(() => queueLock.runWhenUnlocked(scheduleSave));
  progressStore.subscribe(savePositionIfDue);
  store.subscribe(savePositionIfDue);
}
