import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { PlaylistSummary } from '@linnet/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { CoverCell } from '../../components/lists/CoverCell';
import { PagedGrid, SkeletonGrid } from '../../components/lists/PagedGrid';
import { useGridLayout } from '../../components/lists/useGridLayout';
import { openNewPlaylistDialog } from '../../components/playlists/PlaylistNameDialog';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { useLibraryTab } from '../../stores/useLibraryTab';
import { PLAYLIST_TOPICS } from '../../stores/usePlaylist';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { LibraryTabScreen } from '../library/LibraryTabScreen';
import { NoMusicState } from '../library/NoMusicState';
import { createPlaylistCollection } from './createPlaylistCollection';

function NewPlaylistCell(): ReactNode {
  const styles = useStyles();
  const { coverSize } = useGridLayout();
  return (
    <CoverCell
      cover={
        <View style={styles.dashedCover}>
          <IconTile icon={Plus} size={sizes.rowArtwork} isRound />
        </View>
      }
      width={coverSize}
      title="New playlist"
      onPress={() => openNewPlaylistDialog([])}
    />
  );
}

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
  const { library } = useCore();
  const { data: trackCount, isPending } = useCoreQuery({
    key: ['trackCount'],
    topics: ['tracks'],
    load: () => library.countTracks(DEFAULT_LIST_QUERY),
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

const useStyles = createThemedStyles((palette) => ({
  dashedCover: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textTertiary,
  },
}));
