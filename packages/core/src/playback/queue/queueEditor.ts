import type { ItemReference } from '../../context';
import type { ItemLoader } from '../itemLoader';
import { saveSettings, type PlaybackContext } from '../PlaybackContext';
import { isPlayRequested, type QueueEntry } from '../PlaybackState';
import { EMPTY_QUEUE, findEntryIndex, getCurrentEntry, type Queue } from './Queue';
import {
  appendEntries,
  filterEntries,
  insertAfterCurrent,
  moveEntry,
  removeRange,
  replaceItemId,
  replaceOrders,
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

  function createUndo(
    previousQueue: Queue,
    editedQueue: Queue,
    removedEntries: QueueEntry[],
  ): () => void {
    const previousEntry = getCurrentEntry(previousQueue);
    const { positionMs } = progressStore.getState();
    const shouldPlay = isPlayRequested(store.getState());
    const queueSignal = queueLock.getQueueSignal();
    return () => {
      if (queueSignal.aborted) return;
      const queue = queueStore.getState();
      const restoredQueue =
        queue.entries === editedQueue.entries
          ? replaceOrders(queue, previousQueue.entries, previousQueue.originalEntries)
          : restoreEntries(queue, previousQueue, new Set(removedEntries));
      setQueue(restoredQueue);
      if (previousEntry && removedEntries.includes(previousEntry)) {
        const index = findEntryIndex(restoredQueue, previousEntry.entryId);
        itemLoader.startEntry(index, { shouldPlay, positionMs });
      }
    };
  }

  function removeWithUndo(
    getRange: (queue: Queue) => [startIndex: number, endIndex: number],
  ): () => void {
    let undoRemoval: (() => void) | null = null;
    editQueue((queue) => {
      const range = getRange(queue);
      const editedQueue = removeRange(queue, ...range);
      undoRemoval = createUndo(queue, editedQueue, queue.entries.slice(...range));
      return editedQueue;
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
      removeWithUndo((queue) => {
        const index = findEntryIndex(queue, entryId);
        return index === -1 ? [0, 0] : [index, index + 1];
      }),
    clearUpcoming: () => removeWithUndo((queue) => [queue.currentIndex + 1, queue.entries.length]),
    clearQueue() {
      queueLock.reset();
      setQueue(EMPTY_QUEUE);
    },
  };
}
