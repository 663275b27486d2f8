import type { LibraryItem } from '@linnet/core/items';
import type { TrackSummary } from '@linnet/core/library';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Heart from 'lucide-react-native/icons/heart';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Icon, type IconProps } from '../ui/Icon';
import { TrackDuration } from './TrackDuration';

export function Mark({ label, ...iconProps }: IconProps & { label: string }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon size={14} color="textTertiary" {...iconProps} />
    </View>
  );
}

function LocationMark({ track }: { track: TrackSummary }): ReactNode {
  if (track.localCopyPath !== null)
    return <Mark label="Downloaded" icon={CircleArrowDown} color="accentText" />;
  if (track.missing) return <Mark label="File missing" icon={TriangleAlert} />;
  if (track.cachedCopyPath !== null)
    return <Mark label="On a server, cached" icon={CloudCheck} color="accentText" />;
  return track.sourceType === 'webdav' && <Mark label="On a server" icon={Cloud} />;
}

interface ItemMarksProps {
  item: LibraryItem;
  isCurrent: boolean;
  showsDuration: boolean;
  showsLiveBadge: boolean;
}

/** The status icons at the end of a row, followed by the duration or a LIVE badge. */
export function ItemMarks({
  item,
  isCurrent,
  showsDuration,
  showsLiveBadge,
}: ItemMarksProps): ReactNode {
  return (
    <>
      {isCurrent && <Mark label="Playing" icon={AudioLines} size={16} color="accentText" />}
      {item.itemType === 'station' && showsLiveBadge && <Badge label="LIVE" />}
      {item.itemType === 'track' && item.track.isFavorite && (
        <Mark label="Favorite" icon={Heart} size={12} color="accentText" isFilled />
      )}
      {item.itemType === 'track' && <LocationMark track={item.track} />}
      {item.itemType === 'track' && item.track.durationMs > 0 && showsDuration && (
        <TrackDuration track={item.track} />
      )}
    </>
  );
}
