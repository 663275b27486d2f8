import type { Core } from '@linnet/core';
import { createTrackReference, type ItemReference } from '@linnet/core/context';
import type { TrackSummary } from '@linnet/core/library';
import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { showErrorToast, showToast } from '../../stores/toasts';
import type { SheetAction } from '../ui/ActionSheet';
import { requestConfirmation } from '../ui/requestConfirmation';
import { getItemTitle } from './itemLabels';

/** Asks first, and then deletes the imported tracks among `references`. */
async function deleteImportedTracks(
  { items, scanner }: Core,
  references: readonly ItemReference[],
): Promise<void> {
  const { trackIds, haveOtherFiles } = await items.findImportedTracks(references);
  if (trackIds.length === 0) {
    showToast('Only imported songs can be deleted', { tone: 'info' });
    return;
  }
  const [onlyItem] = references.length === 1 ? await items.getItems(references) : [];
  const isConfirmed = await requestConfirmation({
    title: onlyItem
      ? `Delete “${getItemTitle(onlyItem)}”?`
      : `Delete ${formatCount(trackIds.length, 'imported song')}?`,
    message: haveOtherFiles
      ? 'Only the imported copy is deleted. The one in your folder or on your server plays instead.'
      : 'Deleted songs also leave your favorites and playlists. The files that you imported them from are not changed.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await scanner.deleteTrackFiles(trackIds, 'imported');
  showToast(`${formatCount(trackIds.length, 'song')} deleted`);
}

function getDeleteLabel(itemCount: number, importedCount: number | null): string {
  if (itemCount === 1) return 'Delete';
  if (importedCount === null) return 'Delete imported songs';
  return `Delete ${formatCount(importedCount, 'imported song')}`;
}

/** With a null `importedCount`, only the confirmation says how many songs are deleted. */
export function createDeleteCommand(itemCount: number, importedCount: number | null): ItemCommand {
  return {
    icon: Trash,
    label: getDeleteLabel(itemCount, importedCount),
    isDestructive: true,
    run: (core, references) => void deleteImportedTracks(core, references).catch(showErrorToast),
  };
}

/** Returns the action that deletes `track`, or false when it was not imported. */
export function createDeleteAction(core: Core, track: TrackSummary): SheetAction | false {
  if (track.sourceType !== 'imported') return false;
  const { run, ...labels } = createDeleteCommand(1, 1);
  return { ...labels, onPress: () => run(core, [createTrackReference(track.id)]) };
}
