// A new or restored queue starts with its current entry, which plays while the rest is read.
import type { ItemReference } from '../../context';
import type { QueueState } from '../PlaybackState';
import { createEntry } from '../queue/listEntries';
import { replaceOrders } from '../queue/queueEdits';
import { EMPTY_QUEUE, findEntryIndex } from '../queue/queueNavigation';
import type { QueueCursor } from '../queue/queueRepository';
import { shuffleQueue } from '../queue/queueShuffle';
import type { QueueOrders } from '../queue/queueStorage';
import { listUnavailableServerIds } from './environment';
import type { MachineState } from './MachineState';
import type { EventHandlers, ListRequest } from './PlaybackEvent';
import type { QueueJob } from './PlaybackJob';
import { cancelEndOfTrack, cancelSleepTimer } from './sleepTimer';
import { addEffect, changeSettings, startEntry } from './transitions';

function replaceQueue(
  state: MachineState,
  queue: QueueState,
  queueJob: QueueJob | null,
): MachineState {
  return { ...state, queue, queueJob, lastRemoval: null, postponement: null, skippedServerIds: [] };
}

function startList(
  state: MachineState,
  request: ListRequest,
  startItem: ItemReference,
): MachineState {
  const entry = createEntry(startItem, state.lastEntryId + 1);
  const queue = {
    ...EMPTY_QUEUE,
    entries: [entry],
    originalEntries: request.shuffleSeed === null ? null : [entry],
    contextTitle: request.list.title,
  };
  const nextState = {
    ...replaceQueue(cancelEndOfTrack(state), queue, {
      type: 'readList',
      request,
      startEntry: entry,
    }),
    lastEntryId: entry.entryId,
    skippedServerIds: listUnavailableServerIds(state),
  };
  return startEntry(nextState, 0, { shouldPlay: true, trigger: request.trigger });
}

function startSavedQueue(state: MachineState, cursor: QueueCursor): MachineState {
  const { nearbyEntries, originalPageKeys, contextTitle, hasEnded, positionMs } = cursor;
  const queue = {
    ...EMPTY_QUEUE,
    entries: nearbyEntries,
    originalEntries: originalPageKeys.length > 0 ? nearbyEntries : null,
    contextTitle,
  };
  const nextState = startEntry(
    replaceQueue(state, queue, { type: 'readSavedQueue', cursor }),
    findEntryIndex(queue, cursor.entryId),
    { shouldPlay: false, positionMs },
  );
  return { ...nextState, queue: { ...nextState.queue, hasEnded } };
}

function completeQueue(state: MachineState, orders: QueueOrders): MachineState {
  const { queueJob, loadStep, itemRevision } = state;
  const queue = replaceOrders(state.queue, orders.entries, orders.originalEntries);
  const shuffleSeed = queueJob?.type === 'readList' ? queueJob.request.shuffleSeed : null;
  return {
    ...state,
    queue: shuffleSeed === null ? queue : shuffleQueue(queue, shuffleSeed),
    queueJob: null,
    // An entry whose item no longer exists can be removed only from the whole queue.
    itemRevision: loadStep?.type === 'readItem' ? itemRevision + 1 : itemRevision,
  };
}

export const QUEUE_LOADING_HANDLERS = {
  playList(state, { request, startItem }) {
    const isInOrder = request.shuffleSeed === null;
    const nextState = {
      ...(isInOrder && state.settings.shuffle ? changeSettings(state, { shuffle: false }) : state),
      deferredEvents: [],
    };
    if (startItem) return startList(nextState, request, startItem);
    return { ...nextState, queueJob: { type: 'readStartItem', request } };
  },
  startItemRead: (state, { item }) =>
    item && state.queueJob?.type === 'readStartItem'
      ? startList(state, state.queueJob.request, item)
      : completeQueue(state, state.queue),
  restoreQueue(state) {
    const hasNewerQueue = state.queueJob !== null || state.queue.entries.length > 0;
    return hasNewerQueue ? state : { ...state, queueJob: { type: 'readCursor' } };
  },
  cursorRead: (state, { cursor }) =>
    cursor?.nearbyEntries.length ? startSavedQueue(state, cursor) : { ...state, queueJob: null },
  queueRead: (state, { orders, lastEntryId }) => completeQueue({ ...state, lastEntryId }, orders),
  queueReadFailed: (state, { error }) =>
    addEffect(completeQueue(state, state.queue), { type: 'reportError', error }),
  clearQueue(state) {
    const nextState = replaceQueue(cancelSleepTimer(state), EMPTY_QUEUE, null);
    return startEntry({ ...nextState, deferredEvents: [] }, 0, { shouldPlay: false });
  },
} satisfies Partial<EventHandlers>;
