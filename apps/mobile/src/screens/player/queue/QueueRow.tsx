import type { QueueEntry } from '@linnet/core/playback';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Artwork } from '../../../components/Artwork';
import { getItemTitle } from '../../../components/items/itemLabels';
import { ItemRow } from '../../../components/items/ItemRow';
import { DragHandle } from '../../../components/lists/DragHandle';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { SkeletonRow } from '../../../components/ui/SkeletonRows';
import { useCore } from '../../../stores/useCore';
import { sizes } from '../../../theme/tokens';
import type { RemoveEntry } from './useEntryRemoval';
import { useQueueItem } from './useQueueItem';

interface QueueRowProps {
  entry: QueueEntry;
  entries: readonly QueueEntry[];
  /** The index of `entry` in `entries`. */
  index: number;
  isCurrent: boolean;
  onRemove: RemoveEntry;
}

export function QueueRow({ entry, entries, index, isCurrent, onRemove }: QueueRowProps): ReactNode {
  const { playback } = useCore();
  const item = useQueueItem(entries, index);
  if (item === undefined) return <SkeletonRow />;

  const title = item ? getItemTitle(item) : 'No longer available';
  const removeButton = (
    <IconButton
      icon={X}
      size={18}
      color="textTertiary"
      label={`Remove ${title}`}
      onPress={() => onRemove(entry.entryId, title)}
    />
  );

  if (item === null) {
    const placeholder = <Artwork artworkPath={null} name={title} size={sizes.rowArtwork} />;
    return <ListRow title={title} leading={placeholder} buttons={removeButton} isDimmed disabled />;
  }
  return (
    <ItemRow
      item={item}
      isCurrent={isCurrent}
      hidesMenu
      extraButton={removeButton}
      dragHandle={<DragHandle title={title} />}
      onPlay={isCurrent ? playback.play : () => playback.playEntry(entry.entryId)}
    />
  );
}
