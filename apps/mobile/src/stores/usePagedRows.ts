import type { PageRange } from '@linnet/core/platform';
import type { UseQueryResult } from '@tanstack/react-query';
import { FIRST_PAGE, loadFirstPage, PAGE_SIZE } from './paging';
import { useCoreQuery, type CoreQuery } from './useCoreQuery';

export interface PageSource<Row> extends Pick<CoreQuery<Row>, 'key' | 'topics'> {
  loadRows: (range: PageRange) => Promise<Row[]>;
}

export interface PagedRows<Row> {
  source: PageSource<Row>;
  rowCount: number;
  firstPage: Row[];
}

/** An album, an artist or the favorites, with its rows. */
export interface PagedCollection<Detail, Row> {
  detail: Detail;
  rows: PagedRows<Row>;
}

/** Loads the row count together with the first page, so that a list opens in one step. */
export function usePagedRows<Row>(
  source: PageSource<Row> & { countRows: () => Promise<number> },
): UseQueryResult<PagedRows<Row>> {
  return useCoreQuery({
    key: source.key,
    topics: source.topics,
    load: async () => ({ source, ...(await loadFirstPage(source.loadRows, source.countRows)) }),
  });
}

interface CollectionSource<Detail, Row> extends PageSource<Row> {
  /** Resolves with null when the collection does not exist. */
  loadDetail: () => Promise<Detail | null>;
  getRowCount: (detail: Detail) => number;
}

/** Like `usePagedRows`, for a list whose header already knows the row count. */
export function usePagedCollection<Detail, Row>(
  source: CollectionSource<Detail, Row>,
): UseQueryResult<PagedCollection<Detail, Row> | null> {
  return useCoreQuery({
    key: source.key,
    topics: source.topics,
    async load() {
      const [detail, firstPage] = await Promise.all([
        source.loadDetail(),
        source.loadRows(FIRST_PAGE),
      ]);
      if (detail === null) return null;
      return { detail, rows: { source, rowCount: source.getRowCount(detail), firstPage } };
    },
  });
}

/** Loads the page that contains `index`. Mounted rows of one page share one query. */
export function usePagedRow<Row>(
  source: PageSource<Row>,
  index: number,
): { row: Row | undefined; page: UseQueryResult } {
  const offset = index - (index % PAGE_SIZE);
  const page = useCoreQuery({
    key: [...source.key, { offset }],
    topics: source.topics,
    load: () => source.loadRows({ offset, limit: PAGE_SIZE }),
  });
  return { page, row: page.isPlaceholderData ? undefined : page.data?.[index - offset] };
}
