import type { ListQuery } from '@linnet/core/library';
import type { ScanResult } from '@linnet/core/scanner';
import type { LibraryTab } from '@linnet/core/settings';
import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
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
import { SEARCH_ROW_HEIGHT } from './LibrarySearchRow';
import { requestServerRescans } from '../servers/serverScanActions';

/** A shorter list is quicker to scroll than to jump in. */
const MIN_INDEXED_ROW_COUNT = 50;

export type RenderLibraryList<Row> = (
  listProps: ListOptions & { rows: PagedRows<Row> },
) => ReactNode;

interface LibraryListProps<Row> {
  tab: LibraryTab;
  query: ListQuery;
  rows: PagedRows<Row>;
  listRef: RefObject<ListHandle | null>;
  scrollOffset: SharedValue<number>;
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
  listRef,
  scrollOffset,
  renderList,
}: LibraryListProps<Row>): ReactNode {
  const core = useCore();
  const { library, playlists, roots } = core;
  const palette = usePalette();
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
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, query]);
  // The header expands when an empty or failed state replaces the list.
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  /** Counts the rows whose sort key is less than `sortKey`, or all rows without one. */
  async function countRowsBefore(sortKey: string | undefined): Promise<number> {
    if (sortKey === undefined) return rows.rowCount;
    const ascendingQuery = { ...query, isReversed: false };
    return tab === 'playlists'
      ? playlists.findSortKeyIndex(ascendingQuery, sortKey)
      : library.findSortKeyIndex(tab, ascendingQuery, sortKey);
  }

  async function jumpToSection(sortKey: string, nextSortKey: string | undefined): Promise<void> {
    const index = query.isReversed
      ? rows.rowCount - (await countRowsBefore(nextSortKey))
      : await countRowsBefore(sortKey);
    listRef.current?.scrollToIndex(index);
  }

  function startRescan(): void {
    setIsRefreshing(true);
    rescan.mutate();
    requestServerRescans(core);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRescan}
      progressViewOffset={SEARCH_ROW_HEIGHT}
      tintColor={palette.textTertiary}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
  return (
    <View style={styles.container}>
      {renderList({ ref: listRef, rows, refreshControl, paddingRight: hasIndex ? spacing.md : 0 })}
      {hasIndex && (
        <AlphabetIndex
          isReversed={query.isReversed ?? false}
          topInset={SEARCH_ROW_HEIGHT}
          onSelect={(...sortKeys) => void jumpToSection(...sortKeys).catch(showErrorToast)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
