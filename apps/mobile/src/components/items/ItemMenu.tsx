import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import type { ReactNode } from 'react';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { sizes } from '../../theme/tokens';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ItemArtwork } from './ItemArtwork';
import { getItemSubtitle, getItemTitle } from './itemLabels';

interface ItemMenuProps {
  item: LibraryItem;
  extraActions: SheetAction[];
}

function ItemMenu({ item, extraActions }: ItemMenuProps): ReactNode {
  const { playback } = useCore();
  return (
    <ActionSheet
      title={getItemTitle(item)}
      subtitle={getItemSubtitle(item)}
      artwork={<ItemArtwork item={item} size={sizes.rowArtwork} />}
      actions={[
        { icon: ListStart, label: 'Play next', onPress: () => playback.playNext([item]) },
        { icon: ListEnd, label: 'Add to queue', onPress: () => playback.addToQueue([item]) },
        ...extraActions,
      ]}
    />
  );
}

/** `extraActions` belong to the calling screen, and are listed last. */
export function openItemMenu(item: LibraryItem, extraActions: SheetAction[] = []): void {
  openOverlay(<ItemMenu item={item} extraActions={extraActions} />);
}
