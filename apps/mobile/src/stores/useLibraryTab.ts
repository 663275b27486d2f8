import type { DataTopic } from '@linnet/core/context';
import type { ListQuery } from '@linnet/core/library';
import type { PageRange } from '@linnet/core/platform';
import type { LibraryTab } from '@linnet/core/settings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { create } from 'zustand';
import { usePagedRows, type PagedRows } from './usePagedRows';
import { useSettings } from './useSettings';

/** One filter for all tabs, and for the albums and artists that they open. */
export const useLocationFilterStore = create(() => ({ isOnDeviceOnly: false }));

export function setOnDeviceOnly(isOnDeviceOnly: boolean): void {
  useLocationFilterStore.setState({ isOnDeviceOnly });
}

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

/** Combines a tab's search text, saved sort order and filters, and loads its rows. */
export function useLibraryTab<Row>({
  tab,
  topics,
  countRows,
  loadRows,
}: LibraryTabSource<Row>): LibraryTabState<Row> {
  const [searchText, setSearchText] = useState('');
  const sortOrder = useSettings((settings) => settings.sortOrders[tab]);
  const isReversed = useSettings((settings) => settings.reversedSorts[tab]);
  const isAlbumArtistOnly = useSettings(
    (settings) => tab === 'artists' && settings.showsAlbumArtistsOnly,
  );
  const { isOnDeviceOnly } = useLocationFilterStore();
  const query = useMemo(
    () => ({ searchText, sortOrder, isReversed, isAlbumArtistOnly, isOnDeviceOnly }),
    [searchText, sortOrder, isReversed, isAlbumArtistOnly, isOnDeviceOnly],
  );
  const result = usePagedRows({
    key: [tab, query],
    topics: sortOrder === 'playCount' ? [...topics, 'history'] : topics,
    countRows: () => countRows(query),
    loadRows: (range) => loadRows(query, range),
  });
  return { tab, query, setSearchText, result };
}
