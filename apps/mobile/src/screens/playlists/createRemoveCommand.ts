import type { Core } from '@linnet/core';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { describeItems } from '../../components/items/itemLabels';
import type { ItemCommand, SelectableItem } from '../../stores/ItemCommand';
import { showErrorToast, showToast } from '../../stores/toasts';

/** Returns the command that removes entries from the playlist, and offers Undo. */
export function createRemoveCommand(playlistId: string): ItemCommand {
  async function removeEntries(
    { playlists }: Core,
    entries: readonly SelectableItem[],
  ): Promise<void> {
    const entryIds = entries.flatMap((entry) => entry.entryId ?? []);
    const removedItems = await playlists.removeEntries(playlistId, entryIds);
    showToast(`${describeItems(removedItems)} removed`, {
      action: {
        label: 'Undo',
        onPress: () =>
          void playlists.restoreEntries(playlistId, removedItems).catch(showErrorToast),
      },
    });
  }

  return {
    icon: ListMinus,
    label: 'Remove',
    run: (core, entries) => void removeEntries(core, entries).catch(showErrorToast),
  };
}
