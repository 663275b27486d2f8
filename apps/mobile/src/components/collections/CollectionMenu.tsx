import type { Core } from '@linnet/core';
import { loadAllItems, type PlayableList } from '@linnet/core/items';
import type { ItemCommand } from '../../stores/ItemCommand';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast } from '../../stores/toasts';
import { radius, sizes } from '../../theme/tokens';
import { ITEM_COMMANDS } from '../items/itemCommands';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import type { Collection } from './Collection';

export type ListAction = Required<Pick<SheetAction, 'icon' | 'label' | 'onPress'>>;

/** Returns an action that runs `command` on every item of `list`. */
export function createListAction(
  core: Core,
  list: PlayableList,
  { icon, label, run }: ItemCommand,
): ListAction {
  function runOnAllItems(): void {
    loadAllItems(list)
      .then((items) => run(core, items))
      .catch(showErrorToast);
  }
  return { icon, label, onPress: runOnAllItems };
}

export function openCollectionMenu(
  core: Core,
  { list, subtitle, renderArtwork, extraActions }: Collection,
): void {
  const commands = list.itemCount > 0 ? ITEM_COMMANDS : [];
  openOverlay(
    <ActionSheet
      title={list.title}
      subtitle={subtitle}
      artwork={renderArtwork(sizes.rowArtwork, radius.sm)}
      actions={[
        ...commands.map((command) => createListAction(core, list, command)),
        ...extraActions,
      ]}
    />,
  );
}
