import type { LibraryItem } from '@linnet/core/items';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemSubtitle } from '../../components/items/itemLabels';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { usePlayback } from '../../stores/usePlayback';
import { spacing } from '../../theme/tokens';
import { useSleepTimerLabel } from './sleepTimer/useSleepTimerLabel';
import { useLoadingLabel } from './useLoadingLabel';

function SleepTimerMark(): ReactNode {
  const label = useSleepTimerLabel();
  // A wait or a failure needs the whole line.
  const showsTime = usePlayback(({ status }) => status !== 'waiting' && status !== 'failed');
  if (label === null) return null;
  return (
    <View aria-label={`Sleep timer: ${label}`} style={styles.timer}>
      <Icon icon={Moon} size={12} color="accentText" isFilled />
      {showsTime && (
        <Text variant="caption" color="accentText" isTabular numberOfLines={1}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** The mini player's second line: the artist or what playback is doing, and a running sleep timer. */
export function MiniPlayerStatus({ item }: { item: LibraryItem }): ReactNode {
  const hasFailed = usePlayback((state) => state.status === 'failed');
  const playbackLabel = usePlayback((state) => state.waitLabel ?? state.streamTitle);
  const subtitle = useLoadingLabel() ?? playbackLabel ?? getItemSubtitle(item);
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        color={hasFailed ? 'errorText' : 'textSecondary'}
        numberOfLines={1}
        style={styles.subtitle}
      >
        {hasFailed ? 'Couldn’t play' : subtitle}
      </Text>
      <SleepTimerMark />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
