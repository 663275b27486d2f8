import type { ListQuery } from '@linnet/core/library';
import type { ScanResult } from '@linnet/core/scanner';
import type { LibraryTab } from '@linnet/core/settings';
import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { AlphabetIndex } from '../../components/lists/AlphabetIndex';
import type { ListHandle, ListOptions } from '../../components/lists/FixedHeightList';
import { formatCount } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { getRecoveryAction } from '../../navigation/screenActions';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import type { PagedRows } from '../../stores/usePagedRows';
import { usePalette } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** A shorter list is quicker to scroll than to jump in. */
const MIN_INDEXED_ROW_COUNT = 50;

export type RenderLibraryList<Row> = (
  listProps: ListOptions & { rows: PagedRows<Row> },
) => ReactNode;

interface LibraryListProps<Row> {
  tab: LibraryTab;
  query: ListQuery;
  rows: PagedRows<Row>;
  renderList: RenderLibraryList<Row>;
}

function reportRescan(results: ScanResult[]): void {
  const interruption = results.find((result) => result.interruption !== null)?.interruption;
  const addedCount = results.reduce((sum, result) => sum + result.addedCount, 0);
  if (interruption)
    showToast(getErrorMessage(interruption), {
      tone: 'error',
      action: getRecoveryAction(interruption),
    });
  else if (addedCount > 0) showToast(`${formatCount(addedCount, 'song')} added`);
}

/** Adds pull-to-refresh, the alphabet index and scroll-to-top to a tab's list or grid. */
export function LibraryList<Row>({
  tab,
  query,
  rows,
  renderList,
}: LibraryListProps<Row>): ReactNode {
  const { library, playlists, roots } = useCore();
  const palette = usePalette();
  const listRef = useRef<ListHandle>(null);
  // `rescan.isPending` is set one render late, which stops and restarts the native spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rescan = useMutation({
    mutationFn: () => roots.rescanFolders(),
    onSuccess: reportRescan,
    onSettled: () => setIsRefreshing(false),
  });
  const isAlphabetical = query.sortOrder === 'title' || query.sortOrder === 'artist';
  const hasIndex = isAlphabetical && rows.rowCount >= MIN_INDEXED_ROW_COUNT;

  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [query.searchText, query.sortOrder, query.isOnDeviceOnly],
  );

  function jumpToSortKey(sortKey: string): void {
    const pendingIndex =
      tab === 'playlists'
        ? playlists.findSortKeyIndex(query, sortKey)
        : library.findSortKeyIndex(tab, query, sortKey);
    pendingIndex.then((index) => listRef.current?.scrollToIndex(index)).catch(showErrorToast);
  }

  function startRescan(): void {
    setIsRefreshing(true);
    rescan.mutate();
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRescan}
      tintColor={palette.textTertiary}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
  return (
    <View style={styles.container}>
      {renderList({ ref: listRef, rows, refreshControl, paddingRight: hasIndex ? spacing.md : 0 })}
      {hasIndex && <AlphabetIndex onSelect={jumpToSortKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
