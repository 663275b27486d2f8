import type { PageRange } from '@linnet/core/platform';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { PAGE_SIZE } from './paging';
import { useCoreQuery, type CoreQuery } from './useCoreQuery';

interface GrowingSource<Row, Totals> extends Pick<CoreQuery<Row>, 'key' | 'topics'> {
  loadRows: (range: PageRange) => Promise<Row[]>;
  loadTotals: () => Promise<Totals>;
}

interface GrowingList<Row, Totals> {
  query: UseQueryResult<{ rows: Row[]; totals: Totals }>;
  loadMore: () => void;
}

/** Loads a list from its start. It suits rows of varying height, which `PagedList` cannot lay out. */
export function useGrowingList<Row, Totals>({
  key,
  topics,
  loadRows,
  loadTotals,
}: GrowingSource<Row, Totals>): GrowingList<Row, Totals> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useCoreQuery({
    key: [...key, limit],
    topics,
    async load() {
      const [rows, totals] = await Promise.all([loadRows({ offset: 0, limit }), loadTotals()]);
      return { rows, totals };
    },
  });
  function loadMore(): void {
    if (query.data?.rows.length === limit) setLimit(limit + PAGE_SIZE);
  }
  return { query, loadMore };
}
