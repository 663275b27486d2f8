import type { QueueEntry } from '../PlaybackState';
import { getCurrentEntry, type Queue } from './Queue';

// Each function returns a new queue with the same current entry, unless it removes that entry.

type Entries = readonly QueueEntry[];

export function replaceOrders(
  queue: Queue,
  entries: Entries,
  originalEntries: Entries | null,
): Queue {
  const currentEntry = getCurrentEntry(queue);
  const currentIndex = currentEntry ? entries.indexOf(currentEntry) : 0;
  return { ...queue, entries, originalEntries, currentIndex };
}

function editBothOrders(queue: Queue, edit: (entries: Entries) => Entries): Queue {
  return replaceOrders(
    queue,
    edit(queue.entries),
    queue.originalEntries && edit(queue.originalEntries),
  );
}

export function appendEntries(queue: Queue, newEntries: Entries): Queue {
  return editBothOrders(queue, (entries) => entries.concat(newEntries));
}

export function insertAfterCurrent(queue: Queue, newEntries: Entries): Queue {
  const currentEntry = getCurrentEntry(queue);
  return editBothOrders(queue, (entries) => {
    const index = currentEntry ? entries.indexOf(currentEntry) + 1 : 0;
    return entries.slice(0, index).concat(newEntries, entries.slice(index));
  });
}

/** Ignores an index outside the queue. While shuffle is on, the original order is unchanged. */
export function moveEntry(queue: Queue, fromIndex: number, toIndex: number): Queue {
  if (!queue.entries[fromIndex] || !queue.entries[toIndex]) return queue;
  const entries = queue.entries.slice();
  entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
  return replaceOrders(queue, entries, queue.originalEntries);
}

/**
 * When the current entry is removed, the next remaining one becomes current. If none follows it,
 * `currentIndex` equals the number of entries.
 */
export function filterEntries(queue: Queue, shouldKeep: (entry: QueueEntry) => boolean): Queue {
  const earlierEntries = queue.entries.slice(0, queue.currentIndex).filter(shouldKeep);
  return {
    ...queue,
    entries: earlierEntries.concat(queue.entries.slice(queue.currentIndex).filter(shouldKeep)),
    originalEntries: queue.originalEntries?.filter(shouldKeep) ?? null,
    currentIndex: earlierEntries.length,
  };
}

/** Building the set takes most of the time, so it holds the shorter of the two lists. */
function selectKeptEntries(order: Entries, keptEntries: Entries, removedEntries: Entries): Entries {
  const isKeptShorter = keptEntries.length < removedEntries.length;
  const entrySet = new Set(isKeptShorter ? keptEntries : removedEntries);
  return order.filter((entry) => entrySet.has(entry) === isKeptShorter);
}

/** `endIndex` is exclusive. Treats the current entry as `filterEntries` does. */
export function removeRange(queue: Queue, startIndex: number, endIndex: number): Queue {
  if (startIndex >= endIndex) return queue;
  const { entries, originalEntries, currentIndex } = queue;
  const keptEntries = entries.slice(0, startIndex).concat(entries.slice(endIndex));
  const removedEntries = entries.slice(startIndex, endIndex);
  return {
    ...queue,
    entries: keptEntries,
    originalEntries:
      originalEntries && selectKeptEntries(originalEntries, keptEntries, removedEntries),
    currentIndex:
      currentIndex < endIndex
        ? Math.min(currentIndex, startIndex)
        : currentIndex - (endIndex - startIndex),
  };
}

/** Inserts each of `removedEntries` at the index that it had in `previousEntries`. */
function restoreOrder(
  entries: Entries,
  previousEntries: Entries,
  removedEntries: ReadonlySet<QueueEntry>,
): Entries {
  const restoredEntries: QueueEntry[] = [];
  let copiedCount = 0;
  for (const previousEntry of previousEntries) {
    const entry = removedEntries.has(previousEntry) ? previousEntry : entries[copiedCount++];
    if (entry) restoredEntries.push(entry);
  }
  return restoredEntries.concat(entries.slice(copiedCount));
}

/** Undoes the removal of `removedEntries` from `previousQueue`, and keeps the edits made since. */
export function restoreEntries(
  queue: Queue,
  previousQueue: Queue,
  removedEntries: ReadonlySet<QueueEntry>,
): Queue {
  const originalEntries = restoreOrder(
    queue.originalEntries ?? queue.entries,
    previousQueue.originalEntries ?? previousQueue.entries,
    removedEntries,
  );
  if (!queue.originalEntries) return replaceOrders(queue, originalEntries, null);
  const entries = restoreOrder(queue.entries, previousQueue.entries, removedEntries);
  return replaceOrders(queue, entries, originalEntries);
}

export function replaceItemId(queue: Queue, oldItemId: string, itemId: string): Queue {
  const oldEntries = queue.entries.filter((entry) => entry.itemId === oldItemId);
  if (oldEntries.length === 0) return queue;
  const newEntries = new Map(oldEntries.map((entry) => [entry, { ...entry, itemId }]));
  return {
    ...editBothOrders(queue, (entries) => entries.map((entry) => newEntries.get(entry) ?? entry)),
    currentIndex: queue.currentIndex,
  };
}

/** Puts the current entry first, so that every other entry plays once after it. */
export function shuffleQueue(queue: Queue): Queue {
  if (queue.originalEntries) return queue;
  const currentEntry = getCurrentEntry(queue);
  const entries: QueueEntry[] = [];
  // The "inside-out" form of the Fisher-Yates shuffle.
  queue.entries.forEach((entry) => {
    if (entry === currentEntry) return;
    const index = Math.floor(Math.random() * (entries.length + 1));
    entries.push(entries[index] ?? entry);
    entries[index] = entry;
  });
  if (currentEntry) entries.unshift(currentEntry);
  return replaceOrders(queue, entries, queue.entries);
}

export function unshuffleQueue(queue: Queue): Queue {
  return queue.originalEntries ? replaceOrders(queue, queue.originalEntries, null) : queue;
}
