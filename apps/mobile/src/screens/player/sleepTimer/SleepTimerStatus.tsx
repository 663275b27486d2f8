import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useCore } from '../../../stores/useCore';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { useSleepTimerLabel } from './useSleepTimerLabel';

export function SleepTimerStatus(): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const timerLabel = useSleepTimerLabel();
  const isRunning = timerLabel !== null;

  return (
    <View style={[styles.card, isRunning && styles.running]}>
      <IconTile icon={Moon} size={40} isRound />
      <View accessible role="timer" style={styles.labels}>
        <Text variant="hero" color={isRunning ? 'accentText' : 'textPrimary'} isTabular>
          {timerLabel ?? 'Off'}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {isRunning ? 'Timer is on' : 'Choose when playback stops'}
        </Text>
      </View>
      {isRunning && (
        <Button
          label="Cancel"
          accessibilityLabel="Cancel timer"
          size="small"
          onPress={playback.cancelSleepTimer}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: palette.controlBackground,
  },
  running: { backgroundColor: palette.tint },
  labels: { flex: 1 },
}));
