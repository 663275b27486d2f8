import type { Core } from '@linnet/core';
import { createShuffleSeed, type PlaylistSummary } from '@linnet/core/playlists';
import { getFileName } from '@linnet/core/text';
import Dices from 'lucide-react-native/icons/dices';
import Share from 'lucide-react-native/icons/share';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { Collection } from '../../components/collections/Collection';
import { formatItemCounts, joinDetails } from '../../components/items/itemLabels';
import { exportAsM3u } from '../../components/playlists/exportAsM3u';
import { PlaylistArtwork } from '../../components/playlists/PlaylistArtwork';
import { openRenamePlaylistDialog } from '../../components/playlists/PlaylistNameDialog';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { formatInteger } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { AddTracksSheet } from './AddTracksSheet';

/** Returns the actions that change which songs the playlist has. */
function listContentActions({ playlists }: Core, playlist: PlaylistSummary): SheetAction[] {
  const { id, name, smartRules } = playlist;
  if (!smartRules) {
    return [
      {
        icon: Plus,
        label: 'Add songs',
        onPress: () => openOverlay(<AddTracksSheet playlist={playlist} />),
      },
    ];
  }
  const editAction = {
    icon: Sparkles,
    label: 'Edit rules',
    onPress: () => openScreen('SmartPlaylistForm', { playlist }),
  };
  const reshuffleAction = {
    icon: Dices,
    label: smartRules.limit === null ? 'New random order' : 'Pick other songs',
    onPress: () =>
      void playlists
        .updateSmartPlaylist(id, name, { ...smartRules, shuffleSeed: createShuffleSeed() })
        .catch(showErrorToast),
  };
  return smartRules.order === 'random' ? [editAction, reshuffleAction] : [editAction];
}

export function createPlaylistCollection(
  core: Core,
  playlist: PlaylistSummary,
  onDeleted?: () => void,
): Collection {
  const { playlists } = core;
  const { id, name, itemCount, unresolvedCount, filePath } = playlist;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message:
        filePath === null
          ? 'Its songs stay in your library.'
          : `Its songs stay in your library. The file “${getFileName(filePath)}” stays where it is, but Linnet won’t show it again.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await playlists.deletePlaylist(id);
    onDeleted?.();
    showToast('Playlist deleted');
  }

  const exportAction = {
    icon: Share,
    label: 'Export as M3U8',
    onPress: () => exportAsM3u(core, name, () => playlists.exportPlaylist(id, name)),
  };

  return {
    list: { title: name, itemCount, loadItems: (range) => playlists.listReferences(id, range) },
    keepable: { type: 'playlist', id },
    subtitle: joinDetails([
      formatItemCounts(playlist),
      unresolvedCount > 0 && `${formatInteger(unresolvedCount)} not\u00a0found`,
    ]),
    backdropPath: playlist.artworkPaths[0] ?? null,
    renderArtwork: (size, borderRadius) => (
      <PlaylistArtwork playlist={playlist} size={size} borderRadius={borderRadius} />
    ),
    extraActions: [
      ...listContentActions(core, playlist),
      { icon: Pencil, label: 'Rename', onPress: () => openRenamePlaylistDialog(playlist) },
      ...(itemCount + unresolvedCount > 0 ? [exportAction] : []),
      {
        icon: Trash,
        label: 'Delete playlist',
        isDestructive: true,
        onPress: () => void requestDeletion().catch(showErrorToast),
      },
    ],
  };
}
