import { v7 as createUuid } from 'uuid';
import type { QueueEntry } from '../PlaybackState';

const MEAN_PAGE_SIZE = 1000;

type Entries = readonly QueueEntry[];

/** Maps each page's key to its entries, in the queue's order. */
export type PageMap = Map<string, Entries>;

/**
 * A page starts at each entry whose id is a multiple of `MEAN_PAGE_SIZE`. Because the boundaries
 * move with their entries, an insertion or a removal changes one page instead of all later ones.
 */
function splitIntoPages(entries: Entries): Entries[] {
  const pages: QueueEntry[][] = [];
  let page: QueueEntry[] | null = null;
  entries.forEach((entry) => {
    if (!page || entry.entryId % MEAN_PAGE_SIZE === 0) {
      page = [];
      pages.push(page);
    }
    page.push(entry);
  });
  return pages;
}

function isSamePage(page: Entries, savedPage: Entries): boolean {
  return (
    page.length === savedPage.length && page.every((entry, index) => entry === savedPage[index])
  );
}

/** A changed page gets a new key, so that writing it leaves the saved queue whole. */
export function planPages(entries: Entries, savedPages: PageMap): PageMap {
  const savedPagesByStart = new Map([...savedPages].map(([key, page]) => [page[0], { key, page }]));
  return new Map(
    splitIntoPages(entries).map((page) => {
      const saved = savedPagesByStart.get(page[0]);
      return [saved && isSamePage(page, saved.page) ? saved.key : createUuid(), page];
    }),
  );
}
