import type { Core } from '@linnet/core';
import { loadAllItems, type PlayableList } from '@linnet/core/items';
import type { ReactNode } from 'react';
import type { ItemCommand } from '../../stores/ItemCommand';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { radius, sizes } from '../../theme/tokens';
import { useKeepAction } from '../downloads/KeepButton';
import { FAVORITE, ITEM_COMMANDS, UNFAVORITE } from '../items/itemCommands';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import type { Collection, CollectionFavorite } from './Collection';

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

function createFavoriteAction({ isFavorite, setFavorite }: CollectionFavorite): ListAction {
  const { icon, label } = isFavorite ? UNFAVORITE : FAVORITE;
  const message = isFavorite ? 'Removed from Favorites' : 'Added to Favorites';
  return {
    icon,
    label,
    onPress: () => void setFavorite(!isFavorite).then(() => showToast(message), showErrorToast),
  };
}

function CollectionMenu({ core, collection }: { core: Core; collection: Collection }): ReactNode {
  const { list, keepable, subtitle, renderArtwork, favorite, extraActions } = collection;
  const commands = list.itemCount > 0 ? ITEM_COMMANDS : [];
  const keepAction = useKeepAction(keepable, list.title);
  return (
    <ActionSheet
      title={list.title}
      subtitle={subtitle}
      artwork={renderArtwork(sizes.rowArtwork, radius.sm)}
      actions={[
        ...commands.map((command) => createListAction(core, list, command)),
        ...(favorite ? [createFavoriteAction(favorite)] : []),
        ...(keepAction ? [keepAction] : []),
        ...extraActions,
      ]}
    />
  );
}

export function openCollectionMenu(core: Core, collection: Collection): void {
  openOverlay(<CollectionMenu core={core} collection={collection} />);
}
