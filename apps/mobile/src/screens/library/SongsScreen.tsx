import { createTrackItem, type PlayableList } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useLibraryTab } from '../../stores/useLibraryTab';
import { LibraryTabScreen } from './LibraryTabScreen';

export function SongsScreen(): ReactNode {
  const { library } = useCore();
  const songs = useLibraryTab({
    tab: 'songs',
    topics: ['tracks'],
    countRows: library.countTracks,
    loadRows: library.listTracks,
  });
  const list: PlayableList = {
    title: 'Songs',
    itemCount: songs.result.data?.rowCount ?? 0,
    isWholeLibrary: songs.query.searchText === '',
    loadItems: (range) => library.listTrackReferences(songs.query, range),
  };
  useSelectionSource(list, [], songs.query.searchText);

  return (
    <LibraryTabScreen title="Songs" state={songs} playableList={list}>
      {(listProps) => (
        <PagedList
          {...listProps}
          renderRow={(track, index) => (
            <ListItemRow list={list} index={index} item={createTrackItem(track)} />
          )}
        />
      )}
    </LibraryTabScreen>
  );
}
