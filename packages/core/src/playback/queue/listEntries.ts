import type { ItemReference } from '../../context';
import { throwIfAborted } from '../../errors';
import { loadAllItems, type PlayableList } from '../../items';
import { processInChunks } from '../../scheduling';
import type { QueueEntry } from '../PlaybackState';

/** Small enough that no step blocks a frame. */
const ENTRIES_PER_STEP = 10_000;

export function createEntry(
  item: ItemReference & { entryId?: number },
  entryId: number,
): QueueEntry {
  return { entryId, itemType: item.itemType, itemId: item.itemId, listEntryId: item.entryId };
}

/** The new entries get the ids that follow `lastEntryId`. */
export function createEntries(items: readonly ItemReference[], lastEntryId: number): QueueEntry[] {
  return items.map((item, index) => createEntry(item, lastEntryId + index + 1));
}

/**
 * Resolves with an entry for each item of `list`. `startEntry` stands for its own item, which a
 * running scan can have moved or removed since it was read at `startIndex`.
 */
export async function readListEntries(
  list: PlayableList,
  { startEntry, startIndex }: { startEntry: QueueEntry; startIndex: number },
  signal: AbortSignal,
): Promise<QueueEntry[]> {
  const entries: QueueEntry[] = [];
  function appendEntries(items: ItemReference[]): void {
    throwIfAborted(signal);
    entries.push(...createEntries(items, startEntry.entryId + entries.length));
  }
  await processInChunks(await loadAllItems(list), appendEntries, { chunkSize: ENTRIES_PER_STEP });
  const isStartItem = (item?: ItemReference): boolean => item?.itemId === startEntry.itemId;
  const index = isStartItem(entries[startIndex]) ? startIndex : entries.findIndex(isStartItem);
  if (index === -1) entries.unshift(startEntry);
  else entries[index] = startEntry;
  return entries;
}
