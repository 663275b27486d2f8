import { isFavoriteItem, type LibraryItem } from '@linnet/core/items';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { useNativeUi } from '../../hooks/useNativeUi';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { sizes } from '../../theme/tokens';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ItemArtwork } from './ItemArtwork';
import { FAVORITE, ITEM_COMMANDS, UNFAVORITE } from './itemCommands';
import { getItemSubtitle, getItemTitle } from './itemLabels';
import { useTrackActions } from './useTrackActions';

interface ItemMenuProps {
  item: LibraryItem;
  extraActions: SheetAction[];
}

function ItemMenu({ item, extraActions }: ItemMenuProps): ReactNode {
  const core = useCore();
  const { triggerHaptic } = useNativeUi();
  const trackActions = useTrackActions(item);
  const isFavorite = isFavoriteItem(item);
  const favoriteCommand = isFavorite ? UNFAVORITE : FAVORITE;
  const stationIcon = isFavorite ? StarOff : Star;

  function toggleFavorite(): void {
    triggerHaptic();
    favoriteCommand.run(core, [item]);
  }

  const actions: SheetAction[] = [
    ...ITEM_COMMANDS.map(({ icon, label, run }) => ({
      icon,
      label,
      onPress: () => run(core, [item]),
    })),
    {
      icon: item.itemType === 'station' ? stationIcon : favoriteCommand.icon,
      label: favoriteCommand.label,
      onPress: toggleFavorite,
    },
    ...trackActions.filter((action) => !action.isDestructive),
    ...extraActions,
    ...trackActions.filter((action) => action.isDestructive),
  ];

  return (
    <ActionSheet
      title={getItemTitle(item)}
      subtitle={getItemSubtitle(item)}
      artwork={<ItemArtwork item={item} size={sizes.rowArtwork} />}
      actions={actions}
    />
  );
}

/** `extraActions` belong to the calling screen. Only a track's deletion is listed after them. */
export function openItemMenu(item: LibraryItem, extraActions: SheetAction[] = []): void {
  openOverlay(<ItemMenu item={item} extraActions={extraActions} />);
}
