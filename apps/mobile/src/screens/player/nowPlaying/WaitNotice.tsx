import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatClockTime } from '../../../messages/formatValues';
import { usePlaybackProgress } from '../../../stores/usePlayback';
import { usePalette } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';

interface WaitNoticeProps {
  /** Names the network or the server. */
  label: string;
}

export function WaitNotice({ label }: WaitNoticeProps): ReactNode {
  const palette = usePalette();
  const positionMs = usePlaybackProgress((progress) => progress.positionMs);
  useAnnouncement(label);
  return (
    <View style={styles.notice}>
      <ActivityIndicator aria-hidden color={palette.textPrimary} />
      <View style={styles.labels}>
        <Text variant="secondaryStrong" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {positionMs > 0
            ? `Continues by itself from ${formatClockTime(positionMs)}`
            : 'Starts by itself once connected'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: BACKDROP_COLORS.controlFill,
  },
  labels: { flex: 1 },
});
