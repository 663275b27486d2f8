import type { ItemReference } from '../../context';
import type { QueueEntry } from '../PlaybackState';

export interface EntryFactory {
  createEntries: (items: readonly ItemReference[]) => QueueEntry[];
  /** Ensures that no new entry gets the id of one of the restored `entries`. */
  reserveIds: (entries: readonly QueueEntry[]) => void;
}

export function createEntryFactory(): EntryFactory {
  let lastEntryId = 0;
  return {
    createEntries: (items) =>
      items.map(({ itemType, itemId }) => ({ entryId: ++lastEntryId, itemType, itemId })),
    reserveIds(entries) {
      lastEntryId = entries.reduce((maxId, { entryId }) => Math.max(maxId, entryId), lastEntryId);
    },
  };
}
