import type { Core } from '@linnet/core/createCore';
import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import type { TrackSummary } from '@linnet/core/model/Track';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { requestDownload, requestDownloadDeletion } from '../downloads/downloadActions';
import type { SheetAction } from '../ui/ActionSheet';
import { requestConfirmation } from '../ui/requestConfirmation';
import { openTrackInfoSheet } from './TrackInfoSheet';

async function requestTrackDeletion({ scanner }: Core, track: TrackSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Delete “${track.title}”?`,
    message:
      'It will also be removed from your favorites and playlists. The file that you imported it from is not changed.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await scanner.deleteTracks([track.id]);
  showToast('Song deleted');
}

/** Returns the menu actions that only a track has. */
export function useTrackActions(item: LibraryItem): SheetAction[] {
  const core = useCore();
  if (item.itemType !== 'track') return [];
  const { track } = item;
  const { albumId, artistKey, isInLibrary } = track;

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
      onPress: () => openScreen('Artist', { artistKey }),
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
    track.sourceType === 'imported' && {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: () => void requestTrackDeletion(core, track).catch(showErrorToast),
    },
  ];
  return actions.filter((action) => action !== false);
}
