import { isPlayRequested, type QueueState } from '../PlaybackState';
import { createEntries } from '../queue/listEntries';
import {
  appendEntries,
  filterEntries,
  insertAfterCurrent,
  keepCurrentEntry,
  moveEntry,
  removeEntry,
  replaceItemId,
  restoreEntries,
} from '../queue/queueEdits';
import { findEntryIndex, getCurrentEntry } from '../queue/queueNavigation';
import { shuffleQueue, unshuffleQueue } from '../queue/queueShuffle';
import type { MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { changeSettings, pausePlayback, startEntry } from './transitions';

/** Starts the current entry of `editedQueue` if it is another one than before. */
function setQueue(state: MachineState, editedQueue: QueueState): MachineState {
  const isPastEnd = editedQueue.currentIndex >= editedQueue.entries.length;
  const queue = isPastEnd ? { ...editedQueue, currentIndex: 0 } : editedQueue;
  if (getCurrentEntry(queue)?.entryId === getCurrentEntry(state.queue)?.entryId)
    return { ...state, queue };
  const shouldPlay = isPlayRequested(state) && (!isPastEnd || state.settings.repeat === 'all');
  return startEntry({ ...state, queue }, queue.currentIndex, { shouldPlay, trigger: 'advance' });
}

function applyRemoval(state: MachineState, queue: QueueState, removalId: number): MachineState {
  const isCurrentRemoved = getCurrentEntry(queue) !== getCurrentEntry(state.queue);
  const resumption = { positionMs: state.progress.positionMs, shouldPlay: isPlayRequested(state) };
  return {
    ...setQueue(state, queue),
    lastRemoval: {
      removalId,
      previousQueue: state.queue,
      keptEntries: queue.entries,
      resumption: isCurrentRemoved ? resumption : null,
    },
  };
}

/** Removes the entries of the items `deletedIds`. The station that plays is followed by silence. */
export function removeItems(state: MachineState, deletedIds: ReadonlySet<string>): MachineState {
  const queue = filterEntries(state.queue, (entry) => !deletedIds.has(entry.itemId));
  // Undo must not bring back an entry of a deleted item.
  const nextState = { ...state, lastRemoval: null };
  if (queue.entries.length === state.queue.entries.length) return nextState;
  const entry = getCurrentEntry(state.queue);
  const isStationDeleted = entry?.itemType === 'station' && deletedIds.has(entry.itemId);
  return setQueue(isStationDeleted ? pausePlayback(nextState) : nextState, queue);
}

/** These events need the whole queue, so `reducePlayback` defers them while it is being read. */
export const QUEUE_EDITING_HANDLERS = {
  addItems(state, { items, isPlayNext }) {
    const { queue, lastEntryId } = state;
    if (items.length === 0) return state;
    const entries = createEntries(items, lastEntryId);
    const nextState = { ...state, lastEntryId: lastEntryId + items.length };
    // After the end of the queue, Play continues with the additions instead of starting over.
    if (queue.hasEnded) {
      const currentIndex = queue.entries.length;
      return setQueue(nextState, { ...appendEntries(queue, entries), currentIndex });
    }
    if (!isPlayNext) return setQueue(nextState, appendEntries(queue, entries));
    const markedEntries = entries.map((entry) => ({ ...entry, isPlayNext }));
    return setQueue(nextState, insertAfterCurrent(queue, markedEntries));
  },
  setShuffle: (state, { shuffleSeed }) =>
    setQueue(
      changeSettings(state, { shuffle: shuffleSeed !== null }),
      shuffleSeed === null ? unshuffleQueue(state.queue) : shuffleQueue(state.queue, shuffleSeed),
    ),
  moveEntry: (state, { entry, toIndex }) =>
    setQueue(state, moveEntry(state.queue, state.queue.entries.indexOf(entry), toIndex)),
  removeEntry(state, { entryId, removalId }) {
    const index = findEntryIndex(state.queue, entryId);
    return index === -1 ? state : applyRemoval(state, removeEntry(state.queue, index), removalId);
  },
  clearOtherEntries: (state, { removalId }) =>
    applyRemoval(state, keepCurrentEntry(state.queue), removalId),
  undoRemoval(state, { removalId }) {
    if (state.lastRemoval?.removalId !== removalId) return state;
    const { previousQueue, keptEntries, resumption } = state.lastRemoval;
    const queue = restoreEntries(state.queue, previousQueue, keptEntries);
    const nextState = setQueue({ ...state, lastRemoval: null }, queue);
    const removedEntry = getCurrentEntry(previousQueue);
    if (!resumption || !removedEntry) return nextState;
    return startEntry(nextState, queue.entries.indexOf(removedEntry), resumption);
  },
  itemsDeleted: (state, { itemIds }) => removeItems(state, itemIds),
  tracksMerged: (state, { droppedId, keptId }) =>
    setQueue({ ...state, lastRemoval: null }, replaceItemId(state.queue, droppedId, keptId)),
} satisfies Partial<EventHandlers>;
