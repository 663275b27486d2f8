import type { PageRange } from '@linnet/core/platform';

/** The number of rows that a list reads at a time. */
export const PAGE_SIZE = 60;

export const FIRST_PAGE: PageRange = { offset: 0, limit: PAGE_SIZE };

const PRELOAD_DISTANCE = 15;

/**
 * The two rows that are `PRELOAD_DISTANCE` from the neighboring pages load them, ahead of scrolling.
 * Returns an index in the page that the row at `index` loads, or null.
 */
export function getPreloadIndex(index: number, rowCount: number): number | null {
  const laterIndex = index + PRELOAD_DISTANCE;
  if (laterIndex % PAGE_SIZE === 0 && laterIndex < rowCount) return laterIndex;
  const earlierIndex = index - PRELOAD_DISTANCE;
  if ((earlierIndex + 1) % PAGE_SIZE === 0 && earlierIndex >= PAGE_SIZE) return earlierIndex;
  return null;
}

/** A page that is not full gives the row count itself, which saves a search its second scan. */
export async function loadFirstPage<Row>(
  loadRows: (range: PageRange) => Promise<Row[]>,
  countRows: () => Promise<number>,
): Promise<{ firstPage: Row[]; rowCount: number }> {
  const firstPage = await loadRows(FIRST_PAGE);
  return {
    firstPage,
    rowCount: firstPage.length < PAGE_SIZE ? firstPage.length : await countRows(),
  };
}
