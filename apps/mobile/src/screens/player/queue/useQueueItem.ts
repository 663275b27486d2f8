import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import type { QueueEntry } from '@linnet/core/playback/PlaybackState';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';

const QUEUE_PAGE_SIZE = 20;

/**
 * Loads the page of `entries` that contains `index`; the rows of one page share one query. Returns
 * undefined while the item loads, and null when it cannot be loaded.
 */
export function useQueueItem(
  entries: readonly QueueEntry[],
  index: number,
): LibraryItem | null | undefined {
  const { library } = useCore();
  const offset = index - (index % QUEUE_PAGE_SIZE);
  const pageEntries = entries.slice(offset, offset + QUEUE_PAGE_SIZE);
  const page = useCoreQuery({
    key: ['queueItems', pageEntries.map((entry) => entry.itemId)],
    topics: ['tracks', 'stations'],
    load: () => library.getItems(pageEntries),
  });
  // After an edit shifts the rows, the previous page still holds this item, at another index.
  const item = page.data?.find((candidate) => candidate?.itemId === entries[index]?.itemId);
  return item ?? (page.isFetching ? undefined : null);
}
