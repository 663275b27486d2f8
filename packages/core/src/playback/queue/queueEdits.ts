import type { QueueEntry, QueueState } from '../PlaybackState';
import { getCurrentEntry } from './queueNavigation';

// Each function returns a new queue with the same current entry, unless it removes that entry.

type Entries = readonly QueueEntry[];

export function replaceOrders(
  queue: QueueState,
  entries: Entries,
  originalEntries: Entries | null,
): QueueState {
  const currentEntry = getCurrentEntry(queue);
  const currentIndex = currentEntry ? entries.indexOf(currentEntry) : 0;
  return { ...queue, entries, originalEntries, currentIndex };
}

function editBothOrders(queue: QueueState, edit: (entries: Entries) => Entries): QueueState {
  return replaceOrders(
    queue,
    edit(queue.entries),
    queue.originalEntries && edit(queue.originalEntries),
  );
}

export function appendEntries(queue: QueueState, newEntries: Entries): QueueState {
  return editBothOrders(queue, (entries) => entries.concat(newEntries));
}

export function insertAfterCurrent(queue: QueueState, newEntries: Entries): QueueState {
  const currentEntry = getCurrentEntry(queue);
  return editBothOrders(queue, (entries) => {
    const index = currentEntry ? entries.indexOf(currentEntry) + 1 : 0;
    return entries.slice(0, index).concat(newEntries, entries.slice(index));
  });
}

/** Ignores an index outside the queue. While shuffle is on, the original order is unchanged. */
export function moveEntry(queue: QueueState, fromIndex: number, toIndex: number): QueueState {
  if (!queue.entries[fromIndex] || !queue.entries[toIndex]) return queue;
  const entries = queue.entries.slice();
  entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
  return replaceOrders(queue, entries, queue.originalEntries);
}

/**
 * When the current entry is removed, the next remaining one becomes current. If none follows it,
 * `currentIndex` equals the number of entries.
 */
export function filterEntries(
  queue: QueueState,
  shouldKeep: (entry: QueueEntry) => boolean,
): QueueState {
  const earlierEntries = queue.entries.slice(0, queue.currentIndex).filter(shouldKeep);
  return {
    ...queue,
    entries: earlierEntries.concat(queue.entries.slice(queue.currentIndex).filter(shouldKeep)),
    originalEntries: queue.originalEntries?.filter(shouldKeep) ?? null,
    currentIndex: earlierEntries.length,
  };
}

/** Treats the current entry as `filterEntries` does. */
export function removeEntry(queue: QueueState, index: number): QueueState {
  const entry = queue.entries[index];
  if (!entry) return queue;
  const editedQueue = editBothOrders(queue, (entries) => {
    const remainingEntries = entries.slice();
    remainingEntries.splice(entries.indexOf(entry), 1);
    return remainingEntries;
  });
  return index === queue.currentIndex ? { ...editedQueue, currentIndex: index } : editedQueue;
}

export function keepCurrentEntry(queue: QueueState): QueueState {
  const { entries, currentIndex } = queue;
  return editBothOrders(queue, () => entries.slice(currentIndex, currentIndex + 1));
}

/** Inserts each of `previousEntries` that is not in `keptEntrySet` at the index that it had. */
function restoreOrder(
  entries: Entries,
  previousEntries: Entries,
  keptEntrySet: ReadonlySet<QueueEntry>,
): Entries {
  const restoredEntries: QueueEntry[] = [];
  let copiedCount = 0;
  for (const previousEntry of previousEntries) {
    const entry = keptEntrySet.has(previousEntry) ? entries[copiedCount++] : previousEntry;
    if (entry) restoredEntries.push(entry);
  }
  return restoredEntries.concat(entries.slice(copiedCount));
}

/** Undoes the removal that left `keptEntries` of `previousQueue`, and keeps the edits made since. */
export function restoreEntries(
  queue: QueueState,
  previousQueue: QueueState,
  keptEntries: Entries,
): QueueState {
  if (queue.entries === keptEntries)
    return replaceOrders(queue, previousQueue.entries, previousQueue.originalEntries);
  const keptEntrySet = new Set(keptEntries);
  const originalEntries = restoreOrder(
    queue.originalEntries ?? queue.entries,
    previousQueue.originalEntries ?? previousQueue.entries,
    keptEntrySet,
  );
  if (!queue.originalEntries) return replaceOrders(queue, originalEntries, null);
  const entries = restoreOrder(queue.entries, previousQueue.entries, keptEntrySet);
  return replaceOrders(queue, entries, originalEntries);
}

export function replaceItemId(queue: QueueState, oldItemId: string, itemId: string): QueueState {
  const oldEntries = queue.entries.filter((entry) => entry.itemId === oldItemId);
  if (oldEntries.length === 0) return queue;
  const newEntries = new Map(oldEntries.map((entry) => [entry, { ...entry, itemId }]));
  return {
    ...editBothOrders(queue, (entries) => entries.map((entry) => newEntries.get(entry) ?? entry)),
    currentIndex: queue.currentIndex,
  };
}
