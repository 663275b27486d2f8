import type { PlayableList } from '@linnet/core/items';
import type { LibraryTab } from '@linnet/core/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import type { ListHandle } from '../../components/lists/FixedHeightList';
import { Button } from '../../components/ui/Button';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatCount } from '../../messages/formatValues';
import { setOnDeviceOnly, type LibraryTabState } from '../../stores/useLibraryTab';
import type { PagedRows } from '../../stores/usePagedRows';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SearchEverythingButton } from '../search/SearchEverythingButton';
import { LibraryHeader } from './LibraryHeader';
import { LibraryList, type RenderLibraryList } from './LibraryList';
import { LibrarySearchRow, SEARCH_ROW_HEIGHT } from './LibrarySearchRow';
import { ListSummary } from './ListSummary';
import { NoMusicState } from './NoMusicState';

const ROW_NOUNS: Record<LibraryTab, string> = {
  songs: 'song',
  albums: 'album',
  artists: 'artist',
  playlists: 'playlist',
};

function NothingOnDeviceState(): ReactNode {
  return (
    <EmptyState
      icon={Smartphone}
      title="Nothing on this phone"
      message="Download songs from your server to play them without a connection."
    >
      <Button label="Show all" variant="filled" onPress={() => setOnDeviceOnly(false)} />
    </EmptyState>
  );
}

interface LibraryTabScreenProps<Row> {
  title: string;
  state: LibraryTabState<Row>;
  /** Adds Play and Shuffle above the rows. */
  playableList?: PlayableList;
  skeleton?: ReactNode;
  /** Shown when the tab has no rows, although nothing is filtered out. */
  emptyState?: ReactNode;
  children: RenderLibraryList<Row>;
}

/** The header and the states that the four library tabs share. */
export function LibraryTabScreen<Row>({
  title,
  state: { tab, query, setSearchText, result },
  playableList,
  skeleton,
  emptyState = <NoMusicState />,
  children,
}: LibraryTabScreenProps<Row>): ReactNode {
  const styles = useStyles();
  const { scrollOffset, onScroll } = useScrollOffset();
  const listRef = useRef<ListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  // Placeholder rows belong to the previous query, which may have had a filter.
  const isFiltered = query.searchText !== '' || query.isOnDeviceOnly || result.isPlaceholderData;
  const isEmpty = result.data?.rowCount === 0 && !isFiltered;

  function startSearch(): void {
    listRef.current?.scrollToTop({ animated: false });
    inputRef.current?.focus();
  }

  function renderNoRows(): ReactNode {
    if (query.searchText !== '') {
      const subject = query.isOnDeviceOnly ? `${tab} on this phone` : tab;
      return (
        <NoSearchResults subject={subject} searchText={query.searchText}>
          <SearchEverythingButton searchText={query.searchText} />
        </NoSearchResults>
      );
    }
    return query.isOnDeviceOnly ? <NothingOnDeviceState /> : isEmpty && emptyState;
  }

  function renderRows(rows: PagedRows<Row>): ReactNode {
    const countLabel = formatCount(rows.rowCount, ROW_NOUNS[tab]);
    const header = (
      <View style={styles.belowSearchRow}>
        <ListSummary countLabel={countLabel} filter={query} list={playableList} />
      </View>
    );
    return (
      <LibraryList
        tab={tab}
        query={query}
        rows={rows}
        listRef={listRef}
        scrollOffset={scrollOffset}
        renderList={(listProps) => children({ ...listProps, header, onScroll })}
      />
    );
  }

  const searchRow = !isEmpty && (
    <LibrarySearchRow
      tab={tab}
      query={query}
      inputRef={inputRef}
      onSearchTextChange={setSearchText}
    />
  );
  return (
    <View style={styles.screen}>
      <LibraryHeader
        title={title}
        scrollOffset={scrollOffset}
        searchRow={searchRow}
        onSearch={startSearch}
      />
      <DeferredContent>
        {result.isSuccess && result.data.rowCount > 0 ? (
          renderRows(result.data)
        ) : (
          <View style={[styles.screen, !isEmpty && styles.belowSearchRow]}>
            <QueryView query={result} skeleton={skeleton}>
              {renderNoRows}
            </QueryView>
          </View>
        )}
      </DeferredContent>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  belowSearchRow: { paddingTop: SEARCH_ROW_HEIGHT },
}));
