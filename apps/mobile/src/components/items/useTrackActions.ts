import type { Core } from '@linnet/core';
import type { LibraryItem } from '@linnet/core/items';
import type { TrackSummary } from '@linnet/core/library';
import { isStandaloneTrack, removeStandaloneTrack } from '@linnet/core/transfers';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { requestDownload, requestDownloadDeletion } from '../downloads/downloadActions';
import type { SheetAction } from '../ui/ActionSheet';
import { requestConfirmation } from '../ui/requestConfirmation';
import { createDeleteAction } from './createDeleteAction';
import { openTrackArtist } from './openTrackArtist';
import { openTrackInfoSheet } from './TrackInfoSheet';

async function requestTrackRemoval(core: Core, track: TrackSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Remove “${track.title}” from your library?`,
    message:
      'It will also be removed from your favorites and playlists. Nothing changes on the server.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await removeStandaloneTrack(core, track.id);
  showToast('Song removed');
}

/** Returns the menu actions that only a track has. */
export function useTrackActions(item: LibraryItem): SheetAction[] {
  const core = useCore();
  const { data: isStandalone = false } = useCoreQuery({
    key: ['isStandaloneTrack', item.itemId],
    topics: ['tracks'],
    load: async () => item.itemType === 'track' && isStandaloneTrack(core, item.track),
  });
  if (item.itemType !== 'track') return [];
  const { track } = item;
  const { albumId, isInLibrary } = track;

  const actions: (SheetAction | false)[] = [
    isInLibrary &&
      albumId !== null && {
        icon: Disc3,
        label: 'Go to album',
        onPress: () => openScreen('Album', { albumId }),
      },
    isInLibrary && {
      icon: UserRound,
      label: 'Go to artist',
      onPress: () => void openTrackArtist(core, track).catch(showErrorToast),
    },
    {
      icon: Info,
      label: 'Track info',
      onPress: () => void openTrackInfoSheet(core, track.id).catch(showErrorToast),
    },
    track.sourceType === 'webdav' &&
      track.localCopyPath === null &&
      !track.missing && {
        icon: Download,
        label: 'Download',
        onPress: () => requestDownload(core, [track.id]),
      },
    track.localCopyPath !== null && {
      icon: Trash,
      label: 'Delete download',
      isDestructive: true,
      onPress: () => requestDownloadDeletion(core, track.id),
    },
    // A download is deleted first, because that step warns about an only copy.
    isStandalone &&
      track.localCopyPath === null && {
        icon: Trash,
        label: 'Remove from library',
        isDestructive: true,
        onPress: () => void requestTrackRemoval(core, track).catch(showErrorToast),
      },
    createDeleteAction(core, track),
  ];
  return actions.filter((action) => action !== false);
}
