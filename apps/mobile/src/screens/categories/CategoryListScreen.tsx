import type { Category, CategoryKind } from '@linnet/core/library';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useCore } from '../../stores/useCore';
import type { PagedRows } from '../../stores/usePagedRows';
import { spacing } from '../../theme/tokens';
import { openImportSheet } from '../import/openImportSheet';
import { SearchEverythingButton } from '../search/SearchEverythingButton';
import { CATEGORY_ICONS } from './categoryKinds';
import { useCategoryRows } from './useCategoryRows';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_ROW_COUNT = 12;

interface CategoryListScreenProps {
  kind: CategoryKind;
  title: string;
  /** Says which tag fills the screen. */
  emptyMessage: string;
  skeleton?: ReactNode;
  children: (rows: PagedRows<Category>) => ReactNode;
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
  const query = useCategoryRows(kind, searchText);
  // Placeholder rows belong to the previous search text.
  const isFiltered = searchText !== '' || query.isPlaceholderData;

  function renderRows(rows: PagedRows<Category>): ReactNode {
    if (rows.rowCount > 0) return children(rows);
    if (isFiltered)
      return (
        searchText !== '' && (
          <NoSearchResults subject={kind} searchText={searchText}>
            <SearchEverythingButton searchText={searchText} />
          </NoSearchResults>
        )
      );
    return (
      <EmptyState icon={CATEGORY_ICONS[kind]} title={`No ${kind} yet`} message={emptyMessage}>
        <Button label="Add music" variant="filled" onPress={() => openImportSheet(core)} />
      </EmptyState>
    );
  }

  return (
    <Screen title={title}>
      {(isFiltered || (query.data?.rowCount ?? 0) >= MIN_SEARCHABLE_ROW_COUNT) && (
        <View style={styles.searchRow}>
          <SearchField label={`Search ${kind}`} value={searchText} onChangeText={setSearchText} />
        </View>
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
