import type { LibraryItem } from '@linnet/core/items';
import type { QueueEntry } from '@linnet/core/playback';
import { useQueryClient } from '@tanstack/react-query';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';

const ITEMS_PER_QUERY = 20;
const QUERY_NAME = 'queueItems';

type QueuePage = (LibraryItem | null)[];

/**
 * Loads the page of `entries` that contains `index`; the rows of one page share one query. Returns
 * undefined while the item loads, and null when it cannot be loaded.
 */
export function useQueueItem(
  entries: readonly QueueEntry[],
  index: number,
): LibraryItem | null | undefined {
  const { items } = useCore();
  const queryClient = useQueryClient();
  const offset = index - (index % ITEMS_PER_QUERY);
  const pageEntries = entries.slice(offset, offset + ITEMS_PER_QUERY);
  const page = useCoreQuery({
    key: [QUERY_NAME, pageEntries.map((entry) => entry.itemId)],
    topics: ['tracks', 'stations'],
    load: () => items.getItems(pageEntries),
  });
  const findItem = (items: QueuePage | undefined): LibraryItem | undefined =>
    items?.find((item) => item?.itemId === entries[index]?.itemId) ?? undefined;
  if (!page.isFetching) return findItem(page.data) ?? null;

  // An edit changes the page's key and a drag remounts the row, but a cached page has this item.
  const cachedPages = queryClient.getQueriesData<QueuePage>({ queryKey: [QUERY_NAME] });
  return findItem(page.data) ?? findItem(cachedPages.flatMap(([, items]) => items ?? []));
}
