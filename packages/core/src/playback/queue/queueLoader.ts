import { runInBackground, type ItemReference } from '../../context';
import { throwIfAborted } from '../../errors';
import type { PlayableList } from '../../items';
import type { ItemLoader } from '../itemLoader';
import { saveSettings, type PlaybackContext } from '../PlaybackContext';
import type { QueueEntry } from '../PlaybackState';
import { EMPTY_QUEUE, findEntryIndex, QUEUE_PAGE_SIZE, type Direction } from './Queue';
import { shuffleQueue } from './queueEdits';
import { selectQueueCursor } from './queueRepository';
import type { QueueStorage } from './queueStorage';

export interface QueueLoadCommands {
  /**
   * Replaces the queue with `list`, starts at `startIndex`, and keeps the shuffle setting. Pass the
   * tapped `startItem`, because a running scan can shift the rows before the screen shows it.
   */
  playListFrom: (list: PlayableList, startIndex: number, startItem?: ItemReference) => void;
  /** Replaces the queue with `list`, and sets shuffle to `isShuffled`. */
  playList: (list: PlayableList, options: { isShuffled: boolean }) => void;
  /** Restores the saved queue, paused. */
  restoreQueue: () => Promise<void>;
}

interface ListStart {
  startIndex: number;
  startItem?: ItemReference;
  direction?: Direction;
}

/** Each command reads the current entry first, so that it can play while the rest is read. */
export function createQueueLoadCommands(
  context: PlaybackContext,
  itemLoader: ItemLoader,
  storage: QueueStorage,
): QueueLoadCommands {
  const { database, settings, queueStore, queueLock, entryFactory } = context;

  async function readListEntries(list: PlayableList, signal: AbortSignal): Promise<QueueEntry[]> {
    const entries: QueueEntry[] = [];
    for (let offset = 0; offset < list.itemCount; offset += QUEUE_PAGE_SIZE) {
      const items = await list.loadItems({ offset, limit: QUEUE_PAGE_SIZE });
      throwIfAborted(signal);
      entries.push(...entryFactory.createEntries(items));
    }
    return entries;
  }

  async function loadList(
    list: PlayableList,
    { startIndex, startItem, direction }: ListStart,
    signal: AbortSignal,
  ): Promise<void> {
    const startItems = startItem
      ? [startItem]
      : await list.loadItems({ offset: startIndex, limit: 1 });
    throwIfAborted(signal);
    const [startEntry] = entryFactory.createEntries(startItems);
    if (!startEntry) return;
    queueStore.setState({ ...EMPTY_QUEUE, entries: [startEntry], contextTitle: list.title });
    itemLoader.startEntry(0, { shouldPlay: true, direction });

    const entries = await readListEntries(list, signal);
    const currentIndex = insertStartEntry(entries, startEntry, startIndex);
    const queue = { ...queueStore.getState(), entries, currentIndex };
    queueStore.setState(settings.store.getState().shuffle ? shuffleQueue(queue) : queue);
  }

  function startList(list: PlayableList, start: ListStart): void {
    runInBackground(
      context,
      queueLock.runExclusively((signal) => loadList(list, start, signal)),
    );
  }

  async function loadSavedQueue(signal: AbortSignal): Promise<void> {
    const isShuffled = settings.store.getState().shuffle;
    const cursor = await selectQueueCursor(database);
    throwIfAborted(signal);
    if (!cursor) return;
    const { entryId, itemType, itemId, positionMs, contextTitle } = cursor;
    queueStore.setState({ entries: [{ entryId, itemType, itemId }], contextTitle });
    itemLoader.startEntry(0, { shouldPlay: false, positionMs });

    const queue = { ...queueStore.getState(), ...(await storage.readEntries(isShuffled, signal)) };
    entryFactory.reserveIds(queue.entries);
    const currentIndex = findEntryIndex(queue, entryId);
    queueStore.setState({ ...queue, currentIndex: Math.max(0, currentIndex) });
    // The launch scan can delete the current item while the other entries are read.
    if (currentIndex === -1) itemLoader.startEntry(0, { shouldPlay: false });
  }

  return {
    playListFrom: (list, startIndex, startItem) => startList(list, { startIndex, startItem }),
    playList(list, { isShuffled }) {
      if (list.itemCount === 0) return;
      saveSettings(context, { shuffle: isShuffled });
      const startIndex = isShuffled ? Math.floor(Math.random() * list.itemCount) : 0;
      startList(list, { startIndex, direction: 'forward' });
    },
    async restoreQueue() {
      const hasNewerQueue = queueLock.isLocked() || queueStore.getState().entries.length > 0;
      if (!hasNewerQueue) await queueLock.runExclusively(loadSavedQueue);
    },
  };
}

/**
 * Replaces the start item's entry in `entries` with `startEntry`, and returns its index. A running
 * scan can have moved or removed the item since it was read at `expectedIndex`.
 */
function insertStartEntry(
  entries: QueueEntry[],
  startEntry: QueueEntry,
  expectedIndex: number,
): number {
  const isStartItem = (item?: ItemReference): boolean => item?.itemId === startEntry.itemId;
  const index = isStartItem(entries[expectedIndex])
    ? expectedIndex
    : entries.findIndex(isStartItem);
  if (index === -1) entries.unshift(startEntry);
  else entries[index] = startEntry;
  return Math.max(0, index);
}
