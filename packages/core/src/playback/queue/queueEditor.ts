import type { ItemReference } from '../../model/ItemReference';
import type { ItemLoader } from '../itemLoader';
import { saveSettings, type PlaybackContext } from '../PlaybackContext';
import { isPlayRequested, type QueueEntry } from '../PlaybackState';
import { EMPTY_QUEUE, findEntryIndex, getCurrentEntry, type Queue } from './Queue';
import {
  appendEntries,
  filterEntries,
  insertAfterCurrent,
  moveEntry,
  replaceItemId,
  restoreEntries,
  shuffleQueue,
  unshuffleQueue,
} from './queueEdits';

export interface QueueEditCommands {
  playNext: (items: readonly ItemReference[]) => void;
  addToQueue: (items: readonly ItemReference[]) => void;
  setShuffle: (isShuffled: boolean) => void;
  /** Both indexes refer to `queueStore.entries`. */
  moveEntry: (fromIndex: number, toIndex: number) => void;
  /** Returns a function that undoes the removal. */
  removeEntry: (entryId: number) => () => void;
  /** Removes the entries after the current one, and returns a function that undoes it. */
  clearUpcoming: () => () => void;
  /** Stops playback and empties the queue. */
  clearQueue: () => void;
}

/** Also applies the library's deletions and merges to the queue. */
export function createQueueEditCommands(
  context: PlaybackContext,
  itemLoader: ItemLoader,
): QueueEditCommands {
  const { events, settings, store, queueStore, progressStore, queueLock, entryFactory } = context;

  function setQueue(queue: Queue): void {
    const previousEntryId = getCurrentEntry(queueStore.getState())?.entryId;
    const isPastEnd = queue.currentIndex >= queue.entries.length;
    const currentIndex = isPastEnd ? 0 : queue.currentIndex;
    queueStore.setState({ ...queue, currentIndex });
    if (queue.entries[currentIndex]?.entryId === previousEntryId) return;
    const hasEnded = isPastEnd && settings.store.getState().repeat !== 'all';
    itemLoader.startEntry(currentIndex, {
      shouldPlay: isPlayRequested(store.getState()) && !hasEnded,
    });
  }

  function editQueue(edit: (queue: Queue) => Queue): void {
    queueLock.runWhenUnlocked(() => {
      const queue = edit(queueStore.getState());
      if (queue !== queueStore.getState()) setQueue(queue);
    });
  }

  /** Call this before `removedEntries` are removed. */
  function createUndo(removedEntries: ReadonlySet<QueueEntry>): () => void {
    const previousQueue = queueStore.getState();
    const previousEntry = getCurrentEntry(previousQueue);
    const { positionMs } = progressStore.getState();
    const shouldPlay = isPlayRequested(store.getState());
    const queueSignal = queueLock.getQueueSignal();
    return () => {
      if (queueSignal.aborted) return;
      const queue = restoreEntries(queueStore.getState(), previousQueue, removedEntries);
      setQueue(queue);
      if (previousEntry && removedEntries.has(previousEntry)) {
        itemLoader.startEntry(findEntryIndex(queue, previousEntry.entryId), {
          shouldPlay,
          positionMs,
        });
      }
    };
  }

  function removeWithUndo(selectEntries: (queue: Queue) => QueueEntry[]): () => void {
    let undoRemoval: (() => void) | null = null;
    editQueue((queue) => {
      const removedEntries = new Set(selectEntries(queue));
      undoRemoval = createUndo(removedEntries);
      return filterEntries(queue, (entry) => !removedEntries.has(entry));
    });
    return () =>
      queueLock.runWhenUnlocked(() => {
        undoRemoval?.();
        undoRemoval = null;
      });
  }

  events.on('itemsDeleted', (items) => {
    const deletedIds = new Set(items.map((item) => item.itemId));
    const shouldKeep = (entry: QueueEntry): boolean => !deletedIds.has(entry.itemId);
    editQueue((queue) =>
      queue.entries.every(shouldKeep) ? queue : filterEntries(queue, shouldKeep),
    );
  });
  events.on('tracksMerged', (droppedId, keptId) =>
    editQueue((queue) => replaceItemId(queue, droppedId, keptId)),
  );

  return {
    playNext: (items) =>
      editQueue((queue) => insertAfterCurrent(queue, entryFactory.createEntries(items))),
    addToQueue: (items) =>
      editQueue((queue) => appendEntries(queue, entryFactory.createEntries(items))),
    setShuffle(isShuffled) {
      saveSettings(context, { shuffle: isShuffled });
      editQueue(isShuffled ? shuffleQueue : unshuffleQueue);
    },
    moveEntry: (fromIndex, toIndex) => editQueue((queue) => moveEntry(queue, fromIndex, toIndex)),
    removeEntry: (entryId) =>
      removeWithUndo(({ entries }) => entries.filter((entry) => entry.entryId === entryId)),
    clearUpcoming: () =>
      removeWithUndo(({ entries, currentIndex }) => entries.slice(currentIndex + 1)),
    clearQueue() {
      queueLock.reset();
      setQueue(EMPTY_QUEUE);
    },
  };
}
