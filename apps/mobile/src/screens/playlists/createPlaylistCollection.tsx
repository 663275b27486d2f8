import type { Core } from '@linnet/core';
import type { PlaylistSummary } from '@linnet/core/playlists';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { Collection } from '../../components/collections/Collection';
import { formatItemCounts } from '../../components/items/itemLabels';
import { PlaylistArtwork } from '../../components/playlists/PlaylistArtwork';
import { openRenamePlaylistDialog } from '../../components/playlists/PlaylistNameDialog';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { AddSongsSheet } from './AddSongsSheet';

export function createPlaylistCollection(
  { playlists }: Core,
  playlist: PlaylistSummary,
  onDeleted?: () => void,
): Collection {
  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${playlist.name}”?`,
      message: 'Its songs stay in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await playlists.deletePlaylist(playlist.id);
    onDeleted?.();
    showToast('Playlist deleted');
  }

  return {
    list: {
      title: playlist.name,
      itemCount: playlist.itemCount,
      loadItems: (range) => playlists.listReferences(playlist.id, range),
    },
    subtitle: formatItemCounts(playlist),
    keepable: { type: 'playlist', id: playlist.id },
    backdropPath: playlist.artworkPaths[0] ?? null,
    renderArtwork: (size, borderRadius) => (
      <PlaylistArtwork playlist={playlist} size={size} borderRadius={borderRadius} />
    ),
    extraActions: [
      {
        icon: Plus,
        label: 'Add songs',
        onPress: () => openOverlay(<AddSongsSheet playlist={playlist} />),
      },
      { icon: Pencil, label: 'Rename', onPress: () => openRenamePlaylistDialog(playlist) },
      {
        icon: Trash,
        label: 'Delete playlist',
        isDestructive: true,
        onPress: () => void requestDeletion().catch(showErrorToast),
      },
    ],
  };
}
