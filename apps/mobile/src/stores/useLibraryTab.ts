import type { DataTopic } from '@linnet/core/context';
import type { ListQuery } from '@linnet/core/library';
import type { PageRange } from '@linnet/core/platform';
import type { LibraryTab } from '@linnet/core/settings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { usePagedRows, type PagedRows } from './usePagedRows';
import { useSettings } from './useSettings';

/** One filter for all tabs. */
export const useLocationFilterStore = create(() => ({ isOnDeviceOnly: false }));

interface LibraryTabSource<Row> {
  tab: LibraryTab;
  topics: DataTopic[];
  countRows: (query: ListQuery) => Promise<number>;
  loadRows: (query: ListQuery, range: PageRange) => Promise<Row[]>;
}

export interface LibraryTabState<Row> {
  tab: LibraryTab;
  query: ListQuery;
  setSearchText: (searchText: string) => void;
  result: UseQueryResult<PagedRows<Row>>;
}

/** Combines a tab's search text, saved sort order and location filter, and loads its rows. */
export function useLibraryTab<Row>({
  tab,
  topics,
  countRows,
  loadRows,
}: LibraryTabSource<Row>): LibraryTabState<Row> {
  const [searchText, setSearchText] = useState('');
  const sortOrder = useSettings((settings) => settings.sortOrders[tab]);
  const isOnDeviceOnly = useLocationFilterStore(
    (filter) => filter.isOnDeviceOnly && tab !== 'playlists',
  );
  const query = { searchText, sortOrder, isOnDeviceOnly };
  const result = usePagedRows({
    key: [tab, query],
    topics,
    countRows: () => countRows(query),
    loadRows: (range) => loadRows(query, range),
  });
  return { tab, query, setSearchText, result };
}
