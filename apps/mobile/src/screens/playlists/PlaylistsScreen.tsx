import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { PlaylistSummary } from '@linnet/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { CoverCell } from '../../components/lists/CoverCell';
import { PagedGrid, SkeletonGrid } from '../../components/lists/PagedGrid';
import { useGridLayout } from '../../components/lists/useGridLayout';
import { openNewPlaylistDialog } from '../../components/playlists/PlaylistNameDialog';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { openScreen } from '../../navigation/openScreen';
import { pickFileImport } from '../../stores/importStore';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { useLibraryTab } from '../../stores/useLibraryTab';
import { PLAYLIST_TOPICS } from '../../stores/usePlaylist';
import { radius } from '../../theme/tokens';
import { startImport } from '../import/openImportSheet';
import { LibraryTabScreen } from '../library/LibraryTabScreen';
import { NoMusicState } from '../library/NoMusicState';
import { createPlaylistCollection } from './createPlaylistCollection';
import { NewPlaylistCell } from './NewPlaylistCell';

function PlaylistCell({ playlist }: { playlist: PlaylistSummary }): ReactNode {
  const core = useCore();
  const { coverSize } = useGridLayout();
  const collection = createPlaylistCollection(core, playlist);
  return (
    <CoverCell
      cover={collection.renderArtwork(coverSize, radius.lg)}
      width={coverSize}
      title={playlist.name}
      marks={<DownloadMark collection={collection.keepable} isOnCover />}
      subtitle={collection.subtitle}
      onPress={() => openScreen('Playlist', { playlistId: playlist.id })}
      onLongPress={() => openCollectionMenu(core, collection)}
    />
  );
}

function NoPlaylistsState(): ReactNode {
  const core = useCore();
  const { data: trackCount, isPending } = useCoreQuery({
    key: ['trackCount'],
    topics: ['tracks'],
    load: () => core.library.countTracks(DEFAULT_LIST_QUERY),
  });
  if (isPending) return null;
  if (trackCount === 0) return <NoMusicState />;

  return (
    <EmptyState
      icon={ListMusic}
      title="No playlists yet"
      message="Collect songs for a mood, a trip or a friend, in the order you like."
    >
      <Button
        label="New playlist"
        icon={Plus}
        variant="filled"
        onPress={() => openNewPlaylistDialog([])}
      />
      <Button
        label="Smart playlist"
        icon={Sparkles}
        onPress={() => openScreen('SmartPlaylistForm', { playlist: null })}
      />
      <Button
        label="Import M3U or PLS"
        variant="text"
        onPress={() => startImport(core, pickFileImport)}
      />
    </EmptyState>
  );
}

export function PlaylistsScreen(): ReactNode {
  const { playlists } = useCore();
  const state = useLibraryTab({
    tab: 'playlists',
    topics: PLAYLIST_TOPICS,
    countRows: playlists.countPlaylists,
    loadRows: playlists.listPlaylists,
  });

  return (
    <LibraryTabScreen
      title="Playlists"
      state={state}
      skeleton={<SkeletonGrid />}
      emptyState={<NoPlaylistsState />}
    >
      {(listProps) => (
        <PagedGrid
          {...listProps}
          leadingCell={state.query.searchText === '' && <NewPlaylistCell />}
          renderRow={(playlist) => <PlaylistCell playlist={playlist} />}
        />
      )}
    </LibraryTabScreen>
  );
}
