import type { PageRange } from '@linnet/core/model/ListQuery';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCoreQuery, type CoreQuery } from './useCoreQuery';

export const PAGE_SIZE = 60;

export interface PagedSource<Row> extends Pick<CoreQuery<Row>, 'key' | 'topics'> {
  countRows: () => Promise<number>;
  loadRows: (range: PageRange) => Promise<Row[]>;
}

export interface PagedRows<Row> {
  source: PagedSource<Row>;
  rowCount: number;
  firstPage: Row[];
}

/** Loads the row count together with the first page, so that a list opens in one step. */
export function usePagedRows<Row>(source: PagedSource<Row>): UseQueryResult<PagedRows<Row>> {
  return useCoreQuery({
    key: source.key,
    topics: source.topics,
    async load() {
      const [rowCount, firstPage] = await Promise.all([
        source.countRows(),
        source.loadRows({ offset: 0, limit: PAGE_SIZE }),
      ]);
      return { source, rowCount, firstPage };
    },
  });
}

/** Loads the page that contains `index`. Mounted rows of one page share one query. */
export function usePagedRow<Row>(source: PagedSource<Row>, index: number): Row | undefined {
  const offset = index - (index % PAGE_SIZE);
  const page = useCoreQuery({
    key: [...source.key, { offset }],
    topics: source.topics,
    load: () => source.loadRows({ offset, limit: PAGE_SIZE }),
  });
  return page.isPlaceholderData ? undefined : page.data?.[index - offset];
}
