import type { PageRange } from '@linnet/core/platform';

/** The number of rows that a list reads at a time. */
export const PAGE_SIZE = 60;

export const FIRST_PAGE: PageRange = { offset: 0, limit: PAGE_SIZE };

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
