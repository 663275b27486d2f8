import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen } from '../../components/ui/TabScreen';
import { useLocationFilterStore, type LibraryTabState } from '../../stores/useLibraryTab';
import type { PagedRows } from '../../stores/usePagedRows';
import { LibraryActions } from './LibraryActions';
import { LibraryFilters } from './LibraryFilters';
import { LibraryList, type RenderLibraryList } from './LibraryList';
import { NoMusicState } from './NoMusicState';

interface LibraryTabScreenProps<Row> {
  title: string;
  state: LibraryTabState<Row>;
  skeleton?: ReactNode;
  /** Shown when the tab has no rows, although nothing is filtered out. */
  emptyState?: ReactNode;
  children: RenderLibraryList<Row>;
}

/** The header and the states that the four library tabs share. */
export function LibraryTabScreen<Row>({
  title,
  state: { tab, query, setSearchText, result },
  skeleton,
  emptyState = <NoMusicState />,
  children,
}: LibraryTabScreenProps<Row>): ReactNode {
  // Placeholder rows belong to the previous query, which may have had a filter.
  const isFiltered = query.searchText !== '' || query.isOnDeviceOnly || result.isPlaceholderData;
  const isEmpty = result.data?.rowCount === 0 && !isFiltered;

  function renderContent(rows: PagedRows<Row>): ReactNode {
    if (rows.rowCount > 0)
      return <LibraryList tab={tab} query={query} rows={rows} renderList={children} />;
    if (query.searchText !== '') {
      const subject = query.isOnDeviceOnly ? `${tab} on this phone` : tab;
      return <NoSearchResults subject={subject} searchText={query.searchText} />;
    }
    if (query.isOnDeviceOnly) {
      return (
        <EmptyState
          icon={Smartphone}
          title="Nothing on this phone"
          message="Download songs from your server to play them without a connection."
        >
          <Button
            label="Show all"
            variant="filled"
            onPress={() => useLocationFilterStore.setState({ isOnDeviceOnly: false })}
          />
        </EmptyState>
      );
    }
    return isEmpty && emptyState;
  }

  return (
    <TabScreen title={title} actions={<LibraryActions />}>
      {!isEmpty && <LibraryFilters tab={tab} query={query} onSearchTextChange={setSearchText} />}
      <QueryView query={result} skeleton={skeleton}>
        {renderContent}
      </QueryView>
    </TabScreen>
  );
}
