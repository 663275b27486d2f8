import type { Core } from '@linnet/core';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { describeItems } from '../../components/items/itemLabels';
import type { ItemCommand } from '../../stores/ItemCommand';
import { showErrorToast, showToast } from '../../stores/toasts';

/** Removes the entries and offers Undo. `description` names them in the toast, as in "2 songs". */
export function removeEntries(
  { playlists }: Core,
  playlistId: string,
  entryIds: readonly number[],
  description: string,
): void {
  playlists
    .removeEntries(playlistId, entryIds)
    .then((removal) =>
      showToast(`${description} removed`, {
        action: {
          label: 'Undo',
          onPress: () => void playlists.restoreEntries(playlistId, removal).catch(showErrorToast),
        },
      }),
    )
    .catch(showErrorToast);
}

export function createRemoveCommand(playlistId: string): ItemCommand {
  return {
    icon: ListMinus,
    label: 'Remove',
    run(core, entries) {
      const entryIds = entries.flatMap((entry) => entry.entryId ?? []);
      removeEntries(core, playlistId, entryIds, describeItems(entries));
    },
  };
}
