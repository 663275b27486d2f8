import type { KeepableCollection } from '@linnet/core/transfers';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import type { SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { requestKeep } from './keepActions';
import { KeepSheet } from './KeepSheet';
import { useCollectionStatus } from './useCollectionStatus';

type KeepAction = Required<Pick<SheetAction, 'icon' | 'label' | 'onPress'>>;

/**
 * Returns an action that keeps `collection`, or opens its download options once it has downloads.
 * Returns null when the collection has no server song.
 */
export function useKeepAction(collection: KeepableCollection, name: string): KeepAction | null {
  const core = useCore();
  const status = useCollectionStatus(collection);
  if (!status) return null;
  const openSheet = (): void => openOverlay(<KeepSheet collection={collection} name={name} />);
  if (status.downloadedCount === status.trackCount)
    return { icon: CircleCheck, label: 'Manage downloads', onPress: openSheet };
  if (status.isKept)
    return { icon: CircleArrowDown, label: 'Manage downloads', onPress: openSheet };
  const onPress =
    status.downloadedCount > 0 ? openSheet : (): void => requestKeep(core, [collection]);
  return { icon: Download, label: 'Keep on this phone', onPress };
}

interface KeepButtonProps {
  collection: KeepableCollection;
  name: string;
}

/** The keep action as a button for a screen's header. */
export function KeepButton({ collection, name }: KeepButtonProps): ReactNode {
  const action = useKeepAction(collection, name);
  return (
    action && (
      <IconButton {...action} color={action.icon === Download ? 'textPrimary' : 'accentText'} />
    )
  );
}
