import { createTrackReference } from '@linnet/core/context';
import { createTrackItem } from '@linnet/core/items';
import { DEFAULT_LIST_QUERY, type TrackSummary } from '@linnet/core/library';
import type { Playlist } from '@linnet/core/playlists';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { joinDetails } from '../../components/items/itemLabels';
import { PagedList } from '../../components/lists/PagedList';
import { Button } from '../../components/ui/Button';
import { CheckMark } from '../../components/ui/CheckMark';
import { ListRow } from '../../components/ui/ListRow';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { SearchField } from '../../components/ui/SearchField';
import { Sheet } from '../../components/ui/Sheet';
import { useOverlay } from '../../components/ui/useOverlay';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatCount } from '../../messages/formatValues';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { usePagedRows, type PagedRows } from '../../stores/usePagedRows';
import { sizes, spacing } from '../../theme/tokens';
import { NoMusicState } from '../library/NoMusicState';

interface AddSongsSheetProps {
  playlist: Playlist;
}

/** Lists the library's songs, and appends the checked ones to `playlist` in the order of checking. */
export function AddSongsSheet({ playlist }: AddSongsSheetProps): ReactNode {
  const { library, playlists } = useCore();
  const { close } = useOverlay();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const query = { ...DEFAULT_LIST_QUERY, searchText: useDeferredValue(searchText) };
  const songs = usePagedRows({
    key: ['songs', query],
    topics: ['tracks'],
    countRows: () => library.countTracks(query),
    loadRows: (range) => library.listTracks(query, range),
  });
  const save = useMutation({
    mutationFn: () => playlists.addItems(playlist.id, checkedIds.map(createTrackReference)),
    onSuccess() {
      close();
      showToast(`${formatCount(checkedIds.length, 'song')} added`);
    },
  });

  function renderRow(track: TrackSummary): ReactNode {
    const isChecked = checkedIds.includes(track.id);
    const toggleTrack = (): void =>
      setCheckedIds((ids) =>
        isChecked ? ids.filter((id) => id !== track.id) : [...ids, track.id],
      );
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={track.title}
        subtitle={joinDetails([track.artist, track.albumTitle])}
        leading={<ItemArtwork item={createTrackItem(track)} size={sizes.rowArtwork} />}
        trailing={<CheckMark isChecked={isChecked} />}
        isHighlighted={isChecked}
        onPress={toggleTrack}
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
    <Sheet title="Add songs" isTall>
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
      {!isKeyboardVisible && (
        <Button
          label={
            checkedIds.length === 0
              ? 'Choose songs to add'
              : `Add ${formatCount(checkedIds.length, 'song')}`
          }
          variant="filled"
          isBusy={save.isPending}
          isDisabled={checkedIds.length === 0}
          onPress={save.mutate}
          style={styles.button}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  list: { flex: 1 },
  button: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
