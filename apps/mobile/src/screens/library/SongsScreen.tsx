import { createTrackItem } from '@linnet/core/model/LibraryItem';
import { DEFAULT_LIST_QUERY } from '@linnet/core/model/ListQuery';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ItemRow } from '../../components/items/ItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen } from '../../components/ui/TabScreen';
import { useCore } from '../../stores/useCore';
import { usePagedRows } from '../../stores/usePagedRows';
import { openImportSheet } from '../import/openImportSheet';
import { NoMusicState } from './NoMusicState';

export function SongsScreen(): ReactNode {
  const core = useCore();
  const { library, playback } = core;
  const query = DEFAULT_LIST_QUERY;
  const songs = usePagedRows({
    key: ['songs', query],
    topics: ['tracks'],
    countRows: () => library.countSongs(query),
    loadRows: (range) => library.listSongs(query, range),
  });

  function playSong(index: number, itemCount: number): void {
    playback.playListFrom(
      { title: 'Songs', itemCount, loadItems: (range) => library.listSongReferences(query, range) },
      index,
    );
  }

  return (
    <TabScreen
      title="Songs"
      actions={<IconButton icon={Plus} label="Add music" onPress={() => openImportSheet(core)} />}
    >
      <QueryView query={songs}>
        {(rows) =>
          rows.rowCount === 0 ? (
            <NoMusicState />
          ) : (
            <PagedList
              rows={rows}
              renderRow={(track, index) => (
                <ItemRow
                  item={createTrackItem(track)}
                  onPlay={() => playSong(index, rows.rowCount)}
                />
              )}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
