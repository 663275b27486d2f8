import type { Core } from '@linnet/core';
import { createPlayableList, isFavoriteItem } from '@linnet/core/items';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand, SelectableItem } from '../../stores/ItemCommand';
import { openOverlay } from '../../stores/overlayStore';
import { endSelection } from '../../stores/selectionStore';
import { showErrorToast } from '../../stores/toasts';
import { ActionSheet } from '../ui/ActionSheet';
import { createDeleteAction } from './createDeleteAction';
import { FAVORITE } from './itemCommands';

async function openSelectionMenu(
  core: Core,
  references: readonly SelectableItem[],
  overflowCommands: readonly ItemCommand[],
): Promise<void> {
  const items = await core.items.getItems(references);
  const tracks = items.flatMap((item) => (item?.itemType === 'track' ? item.track : []));
  const list = createPlayableList('Selection', references);
  const canFavorite = items.some((item) => item && !isFavoriteItem(item));
  const commands = canFavorite ? [FAVORITE, ...overflowCommands] : overflowCommands;
  const actions = [
    {
      icon: Play,
      label: 'Play',
      onPress: () => core.playback.playList(list, { isShuffled: false }),
    },
    ...commands.map(({ icon, label, run }) => ({
      icon,
      label,
      onPress: () => run(core, references),
    })),
    createDeleteAction(core, tracks),
  ].filter((action) => action !== false);
  openOverlay(
    <ActionSheet
      title={`${formatInteger(references.length)} selected`}
      actions={actions}
      onAction={endSelection}
    />,
  );
}

/** Opens the commands that do not fit in the selection bar. Dismissing them keeps the selection. */
export function createMoreCommand(overflowCommands: readonly ItemCommand[]): ItemCommand {
  return {
    icon: Ellipsis,
    label: 'More actions',
    shortLabel: 'More',
    run: (core, items) =>
      void openSelectionMenu(core, items, overflowCommands).catch(showErrorToast),
  };
}
