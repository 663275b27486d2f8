import type { Core } from '@linnet/core';
import { createPlayableList } from '@linnet/core/items';
import Play from 'lucide-react-native/icons/play';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { openOverlay } from '../../stores/overlayStore';
import {
  countSelectedItems,
  loadSelectedItems,
  summarizeSelection,
  type Selection,
} from '../../stores/Selection';
import { endSelection } from '../../stores/selectionStore';
import { showErrorToast } from '../../stores/toasts';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { createDeleteCommand } from './createDeleteAction';
import { FAVORITE, UNFAVORITE } from './itemCommands';

const PLAY: ItemCommand = {
  icon: Play,
  label: 'Play',
  run: ({ playback }, items) =>
    playback.playList(createPlayableList('Selection', items), { isShuffled: false }),
};

interface SelectionCommands {
  visibleCommands: readonly ItemCommand[];
  overflowCommands: readonly ItemCommand[];
}

/** Opens the commands that do not fit in the selection bar. Dismissing them keeps the selection. */
export async function openSelectionMenu(
  core: Core,
  selection: Selection,
  { visibleCommands, overflowCommands }: SelectionCommands,
): Promise<void> {
  const itemCount = countSelectedItems(selection);
  const { hasNonFavorites, importedCount } = await summarizeSelection(core, selection);
  const canFavorite = hasNonFavorites ?? !visibleCommands.includes(UNFAVORITE);
  const commands = [
    PLAY,
    ...(canFavorite ? [FAVORITE] : []),
    ...overflowCommands,
    ...(importedCount === 0 ? [] : [createDeleteCommand(itemCount, importedCount)]),
  ];
  const actions = commands.map(({ run, ...labels }): SheetAction => ({
    ...labels,
    onPress() {
      loadSelectedItems(selection)
        .then((items) => run(core, items))
        .catch(showErrorToast);
    },
  }));
  openOverlay(
    <ActionSheet
      title={`${formatInteger(itemCount)} selected`}
      actions={actions}
      onAction={endSelection}
    />,
  );
}
