import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { formatClockTime } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { showToast } from '../../stores/toasts';
import { usePlayback } from '../../stores/usePlayback';
import { useUnavailability } from '../../stores/useUnavailability';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ItemArtwork } from './ItemArtwork';
import { getItemSubtitle, getItemTitle } from './itemLabels';
import { openItemMenu } from './ItemMenu';

interface ItemRowProps {
  item: LibraryItem;
  /** Not called while the item is unavailable: the row then explains why. */
  onPlay: () => void;
}

/** The row of a track or station. */
export function ItemRow({ item, onPlay }: ItemRowProps): ReactNode {
  const isCurrent = usePlayback((state) => state.currentItem?.itemId === item.itemId);
  const unavailability = useUnavailability(item);
  const title = getItemTitle(item);
  const track = item.itemType === 'track' ? item.track : null;

  return (
    <ListRow
      title={title}
      subtitle={track ? `${track.artist} · ${track.albumTitle}` : getItemSubtitle(item)}
      leading={<ItemArtwork item={item} size={sizes.rowArtwork} />}
      trailing={
        <>
          {isCurrent && <Icon icon={AudioLines} size={16} color="accentText" />}
          {track && (
            <Text variant="caption" color="textTertiary" isTabular>
              {formatClockTime(track.durationMs)}
            </Text>
          )}
        </>
      }
      buttons={
        <IconButton
          icon={EllipsisVertical}
          size={18}
          color="textTertiary"
          label={`Options for ${title}`}
          onPress={() => openItemMenu(item)}
        />
      }
      isHighlighted={isCurrent}
      isDimmed={unavailability !== null}
      onPress={
        unavailability ? () => showToast(getErrorMessage(unavailability), { tone: 'info' }) : onPlay
      }
    />
  );
}
