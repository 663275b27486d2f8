import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { useNativeUi } from '../../hooks/useNativeUi';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { sizes } from '../../theme/tokens';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ItemArtwork } from './ItemArtwork';
import { ITEM_COMMANDS } from './itemCommands';
import { getItemSubtitle, getItemTitle } from './itemLabels';
import { useTrackActions } from './useTrackActions';

const FAVORITE_ICONS = {
  track: { add: Heart, remove: HeartOff },
  station: { add: Star, remove: StarOff },
};

interface ItemMenuProps {
  item: LibraryItem;
  extraActions: SheetAction[];
}

function ItemMenu({ item, extraActions }: ItemMenuProps): ReactNode {
  const core = useCore();
  const { triggerHaptic } = useNativeUi();
  const trackActions = useTrackActions(item);
  const { isFavorite } = item.itemType === 'track' ? item.track : item.station;

  async function toggleFavorite(): Promise<void> {
    triggerHaptic();
    await core.library.setFavorite([item], !isFavorite);
    showToast(isFavorite ? 'Removed from Favorites' : 'Added to Favorites');
  }

  const actions: SheetAction[] = [
    ...ITEM_COMMANDS.map(({ icon, label, run }) => ({
      icon,
      label,
      onPress: () => run(core, [item]),
    })),
    {
      icon: FAVORITE_ICONS[item.itemType][isFavorite ? 'remove' : 'add'],
      label: isFavorite ? 'Remove from Favorites' : 'Favorite',
      onPress: () => void toggleFavorite().catch(showErrorToast),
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
