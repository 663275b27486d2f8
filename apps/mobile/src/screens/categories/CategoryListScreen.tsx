import type { CategoryKind } from '@linnet/core/library';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { formatCount } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { setOnDeviceOnly, useLocationFilterStore } from '../../stores/useLibraryTab';
import type { PagedRows } from '../../stores/usePagedRows';
import { spacing } from '../../theme/tokens';
import { openImportSheet } from '../import/openImportSheet';
import { ListSummary } from '../library/ListSummary';
import { SearchEverythingButton } from '../search/SearchEverythingButton';
import { CATEGORY_ICONS, CATEGORY_NOUNS } from './categoryKinds';
import { useCategoryRows, type ListedCategory } from './useCategoryRows';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_ROW_COUNT = 12;

interface CategoryListScreenProps {
  kind: CategoryKind;
  title: string;
  /** Says which tag fills the screen. */
  emptyMessage: string;
  skeleton?: ReactNode;
  children: (rows: PagedRows<ListedCategory>) => ReactNode;
}

/** The search field and the states that Genres and Composers share. */
export function CategoryListScreen({
  kind,
  title,
  emptyMessage,
  skeleton,
  children,
}: CategoryListScreenProps): ReactNode {
  const core = useCore();
  const [searchText, setSearchText] = useState('');
  const { isOnDeviceOnly } = useLocationFilterStore();
  const query = useCategoryRows(kind, searchText, isOnDeviceOnly);
  const rowCount = query.data?.rowCount ?? 0;
  // Placeholder rows belong to the previous search text or filter.
  const isSearching = searchText !== '' || query.isPlaceholderData;

  function renderRows(rows: PagedRows<ListedCategory>): ReactNode {
    if (rows.rowCount > 0) return children(rows);
    if (isSearching)
      return (
        searchText !== '' && (
          <NoSearchResults
            subject={isOnDeviceOnly ? `${kind} on this phone` : kind}
            searchText={searchText}
          >
            <SearchEverythingButton searchText={searchText} />
          </NoSearchResults>
        )
      );
    if (isOnDeviceOnly)
      return (
        <EmptyState
          icon={CATEGORY_ICONS[kind]}
          title={`No ${kind} on this phone`}
          message="Download songs from your server to play them without a connection."
        >
          <Button label="Show all" variant="filled" onPress={() => setOnDeviceOnly(false)} />
        </EmptyState>
      );
    return (
      <EmptyState icon={CATEGORY_ICONS[kind]} title={`No ${kind} yet`} message={emptyMessage}>
        <Button label="Add music" variant="filled" onPress={() => openImportSheet(core)} />
      </EmptyState>
    );
  }

  return (
    <Screen title={title}>
      {(isSearching || rowCount >= MIN_SEARCHABLE_ROW_COUNT) && (
        <View style={styles.searchRow}>
          <SearchField label={`Search ${kind}`} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {isOnDeviceOnly && rowCount > 0 && (
        <ListSummary
          countLabel={formatCount(rowCount, CATEGORY_NOUNS[kind].toLowerCase())}
          filter={{ isOnDeviceOnly }}
        />
      )}
      <QueryView query={query} skeleton={skeleton}>
        {renderRows}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
