import type { Core } from '@linnet/core';
import type { TrackSummary } from '@linnet/core/library';
import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../messages/formatValues';
import { showErrorToast, showToast } from '../../stores/toasts';
import type { SheetAction } from '../ui/ActionSheet';
import { requestConfirmation } from '../ui/requestConfirmation';

/** Returns the action that deletes the imported ones of `tracks`, or false when there are none. */
export function createDeleteAction({ scanner }: Core, tracks: TrackSummary[]): SheetAction | false {
  const importedTracks = tracks.filter((track) => track.sourceType === 'imported');
  const [firstTrack] = importedTracks;
  if (!firstTrack) return false;
  const isSingle = tracks.length === 1;
  const label = isSingle
    ? 'Delete'
    : `Delete ${formatCount(importedTracks.length, 'imported song')}`;

  async function deleteTracks(title: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: importedTracks.every(({ alternateSourceIds }) => alternateSourceIds.length > 0)
        ? 'Only the imported copy is deleted. The one in your folder or on your server plays instead.'
        : 'Deleted songs also leave your favorites and playlists. The files that you imported them from are not changed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await scanner.deleteTrackFiles(
      importedTracks.map((track) => track.id),
      'imported',
    );
    showToast(`${formatCount(importedTracks.length, 'song')} deleted`);
  }

  const title = isSingle ? `Delete “${firstTrack.title}”?` : `${label}?`;
  return {
    icon: Trash,
    label,
    isDestructive: true,
    onPress: () => void deleteTracks(title).catch(showErrorToast),
  };
}
