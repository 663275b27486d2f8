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
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { sizes } from '../../../theme/tokens';
import { useQueueItem } from './useQueueItem';

interface UpcomingRowProps {
  entry: QueueEntry;
  upcomingEntries: readonly QueueEntry[];
  index: number;
}

export function UpcomingRow({ entry, upcomingEntries, index }: UpcomingRowProps): ReactNode {
  const { playback } = useCore();
  const item = useQueueItem(upcomingEntries, index);
  if (item === undefined) return <SkeletonRow />;

  const title = item ? getItemTitle(item) : 'No longer available';
  function removeEntry(): void {
    const undoRemoval = playback.removeEntry(entry.entryId);
    showToast(`Removed “${title}”`, { action: { label: 'Undo', onPress: undoRemoval } });
  }
  const removeButton = (
    <IconButton
      icon={X}
      size={18}
      color="textTertiary"
      label={`Remove ${title}`}
      onPress={removeEntry}
    />
  );

  if (item === null) {
    const placeholder = <Artwork artworkPath={null} name={title} size={sizes.rowArtwork} />;
    return <ListRow title={title} leading={placeholder} buttons={removeButton} isDimmed disabled />;
  }
  return (
    <ItemRow
      item={item}
      isCurrent={false}
      hidesMenu
      extraButton={removeButton}
      dragHandle={<DragHandle title={title} />}
      onPlay={() => playback.playEntry(entry.entryId)}
    />
  );
}
