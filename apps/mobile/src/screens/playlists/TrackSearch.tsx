import { createTrackItem } from '@linnet/core/items';
import { DEFAULT_LIST_QUERY, type TrackSummary } from '@linnet/core/library';
import { useDeferredValue, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { joinDetails } from '../../components/items/itemLabels';
import { PagedList } from '../../components/lists/PagedList';
import { ListRow } from '../../components/ui/ListRow';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { SearchField } from '../../components/ui/SearchField';
import { useCore } from '../../stores/useCore';
import { usePagedRows, type PagedRows } from '../../stores/usePagedRows';
import { sizes, spacing } from '../../theme/tokens';
import { NoMusicState } from '../library/NoMusicState';

interface TrackSearchProps {
  initialText?: string;
  /** Returns what the row of `track` does and shows besides its artwork and labels. */
  getRowProps: (track: TrackSummary) => Partial<ComponentProps<typeof ListRow>>;
}

/** A search field over the library's songs. It fills a tall sheet. */
export function TrackSearch({ initialText = '', getRowProps }: TrackSearchProps): ReactNode {
  const { library } = useCore();
  const [searchText, setSearchText] = useState(initialText);
  const query = { ...DEFAULT_LIST_QUERY, searchText: useDeferredValue(searchText) };
  const songs = usePagedRows({
    key: ['songs', query],
    topics: ['tracks'],
    countRows: () => library.countTracks(query),
    loadRows: (range) => library.listTracks(query, range),
  });

  function renderRow(track: TrackSummary): ReactNode {
    return (
      <ListRow
        title={track.title}
        subtitle={joinDetails([track.artist, track.albumTitle])}
        leading={<ItemArtwork item={createTrackItem(track)} size={sizes.rowArtwork} />}
        {...getRowProps(track)}
      />
    );
  }

  function renderList(rows: PagedRows<TrackSummary>): ReactNode {
    if (rows.rowCount > 0)
      return <PagedList key={query.searchText} rows={rows} renderRow={renderRow} />;
    if (query.searchText !== '')
      return <NoSearchResults subject="songs" searchText={query.searchText} />;
    return !songs.isPlaceholderData && <NoMusicState />;
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label="Search songs"
          value={searchText}
          onChangeText={setSearchText}
          isOnSurface
        />
      </View>
      <View style={styles.list}>
        <QueryView query={songs}>{renderList}</QueryView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
