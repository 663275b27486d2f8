import type { TrackSummary } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeLeft } from '../../messages/formatTimeLeft';
import { formatClockTime } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The duration in a row, or what is left of a long recording that was begun. */
export function TrackDuration({ track: { id, durationMs } }: { track: TrackSummary }): ReactNode {
  const { library } = useCore();
  const positionMs = useCoreQuery({
    key: ['resumePositions'],
    topics: ['history'],
    load: library.getResumePositions,
  }).data?.[id];

  if (positionMs === undefined || positionMs >= durationMs) {
    return (
      <Text variant="caption" color="textTertiary" isTabular>
        {formatClockTime(durationMs)}
      </Text>
    );
  }
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatTimeLeft(durationMs - positionMs)}
      </Text>
      <View aria-hidden>
        <ProgressBar label="Listened" value={positionMs} maxValue={durationMs} height={3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
