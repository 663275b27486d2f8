import type { SqlStatement } from '../../platform';
import { processInChunks, yieldToEventLoop } from '../../scheduling';
import type { QueueEntry, QueueState } from '../PlaybackState';
import { buildPageDeletion, buildPageUpsert } from './queueRepository';

const MEAN_PAGE_SIZE = 1000;
/** Serializing this many pages takes less than a frame. */
const PAGES_PER_STEP = 5;

type Entries = readonly QueueEntry[];

export type OrderName = keyof Pick<QueueState, 'entries' | 'originalEntries'>;

/** Maps each page's key to its entries, in the queue's order. */
export type PageMap = Map<string, Entries>;

/**
 * A page starts at each entry whose id is a multiple of `MEAN_PAGE_SIZE`. Because the boundaries
 * move with their entries, an insertion or a removal changes one page instead of all later ones.
 */
function splitIntoPages(orderName: OrderName, entries: Entries): PageMap {
  const pages: PageMap = new Map();
  let page: QueueEntry[] | null = null;
  entries.forEach((entry) => {
    if (!page || entry.entryId % MEAN_PAGE_SIZE === 0) {
      page = [];
      pages.set(`${orderName}/${entry.entryId}`, page);
    }
    page.push(entry);
  });
  return pages;
}

function isSamePage(page: Entries, savedPage: Entries = []): boolean {
  return (
    page.length === savedPage.length && page.every((entry, index) => entry === savedPage[index])
  );
}

/** Resolves with the pages of `entries`, and the statements that turn `savedPages` into them. */
export async function buildPageChanges(
  orderName: OrderName,
  entries: Entries,
  savedPages: PageMap,
): Promise<{ pages: PageMap; statements: SqlStatement[] }> {
  await yieldToEventLoop();
  const pages = splitIntoPages(orderName, entries);
  const statements = [...savedPages.keys()].filter((key) => !pages.has(key)).map(buildPageDeletion);

  function addChangedPage([key, page]: [string, Entries]): void {
    if (isSamePage(page, savedPages.get(key))) return;
    const values = orderName === 'entries' ? page : page.map((entry) => entry.entryId);
    statements.push(buildPageUpsert(key, values));
  }

  await processInChunks(pages, (chunk) => chunk.forEach(addChangedPage), {
    chunkSize: PAGES_PER_STEP,
  });
  return { pages, statements };
}
