import type { ErrorCode } from '@linnet/core/errors';
import type { LibraryItem } from '@linnet/core/items';
import { getCurrentEntry } from '@linnet/core/playback';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useInlineError } from '../../../hooks/useInlineError';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import { getRecoveryAction } from '../../../navigation/screenActions';
import { useCore } from '../../../stores/useCore';
import { usePlayback, useQueue } from '../../../stores/usePlayback';
import { useUnavailability } from '../../../stores/useUnavailability';
import { radius, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { RecordingBar } from '../chapters/RecordingBar';
import { useLoadingLabel } from '../useLoadingLabel';
import { useTrack } from '../useTrack';
import { formatAudioFormat } from './formatAudioFormat';
import { SeekBar } from './SeekBar';
import { WaitNotice } from './WaitNotice';

function FormatChip({ trackId }: { trackId: string }): ReactNode {
  const track = useTrack(trackId).data;
  const loadingLabel = useLoadingLabel();
  if (!track) return null;
  return (
    <View style={styles.chip}>
      <Text variant="label">{loadingLabel ?? formatAudioFormat(track)}</Text>
    </View>
  );
}

function LiveStatus(): ReactNode {
  const streamTitle = usePlayback((state) => state.streamTitle);
  const label = useLoadingLabel() ?? streamTitle;
  useAnnouncement(label);
  return (
    <View style={styles.live}>
      <View style={styles.liveRow}>
        <View style={styles.liveLine} />
        <Badge label="LIVE" tone="accent" icon={Radio} />
        <View style={styles.liveLine} />
      </View>
      <Text variant="bodyMedium" isCentered numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

function PlaybackError({ item, errorCode }: TimelineProps & { errorCode: ErrorCode }): ReactNode {
  const { playback } = useCore();
  const action = getRecoveryAction(useUnavailability(item)) ?? {
    label: 'Retry',
    onPress: playback.play,
  };
  useAnnouncement(getErrorMessage(errorCode));
  useInlineError(errorCode);
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={18} />
      <Text variant="secondary" style={styles.errorMessage}>
        {getErrorMessage(errorCode)}
      </Text>
      <Button variant="text" {...action} />
    </View>
  );
}

interface TimelineProps {
  item: LibraryItem;
}

/** The seek bar, or what replaces it at the same height for a station, a wait or a failure. */
export function Timeline({ item }: TimelineProps): ReactNode {
  const errorCode = usePlayback((state) => state.errorCode);
  const waitLabel = usePlayback((state) => state.waitLabel);
  const entryId = useQueue((queue) => getCurrentEntry(queue)?.entryId);

  function renderContent(): ReactNode {
    if (errorCode) return <PlaybackError item={item} errorCode={errorCode} />;
    if (item.itemType === 'station') return <LiveStatus />;
    if (waitLabel) return <WaitNotice label={waitLabel} />;
    // The key ends a drag at a track change, so that it cannot seek in the next song.
    return (
      <SeekBar key={entryId}>
        <FormatChip trackId={item.itemId} />
      </SeekBar>
    );
  }
  return (
    <>
      <RecordingBar />
      <View style={styles.timeline}>{renderContent()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { minHeight: 64 },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.xs,
    backgroundColor: BACKDROP_COLORS.controlFill,
  },
  live: { gap: spacing.sm, paddingTop: spacing.md },
  liveRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  liveLine: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: BACKDROP_COLORS.seekTrack,
  },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: BACKDROP_COLORS.errorFill,
  },
  errorMessage: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm },
});
