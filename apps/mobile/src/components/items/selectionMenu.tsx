import type { Core } from '@linnet/core';
import type { ItemReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast } from '../../stores/toasts';
import { ActionSheet } from '../ui/ActionSheet';
import { createDeleteAction } from './createDeleteAction';
import { FAVORITE } from './itemCommands';

async function openSelectionMenu(core: Core, references: readonly ItemReference[]): Promise<void> {
  const items = await core.items.getItems(references);
  const tracks = items.flatMap((item) => (item?.itemType === 'track' ? item.track : []));
  const list = createPlayableList('Selection', references);
  const actions = [
    {
      icon: Play,
      label: 'Play',
      onPress: () => core.playback.playList(list, { isShuffled: false }),
    },
    { icon: FAVORITE.icon, label: FAVORITE.label, onPress: () => FAVORITE.run(core, references) },
    createDeleteAction(core, tracks),
  ].filter((action) => action !== false);
  openOverlay(
    <ActionSheet title={`${formatInteger(references.length)} selected`} actions={actions} />,
  );
}

/** Opens the commands that do not fit in the selection bar. */
export const MORE_COMMANDS: ItemCommand = {
  icon: Ellipsis,
  label: 'More actions',
  shortLabel: 'More',
  run: (core, items) => void openSelectionMenu(core, items).catch(showErrorToast),
};
