import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { openOverlay } from '../../../stores/overlayStore';
import { usePlayback } from '../../../stores/usePlayback';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { SpeedSheet } from './SpeedSheet';
import { formatSpeed } from './useSpeedSetting';

/** Shown for a long recording, and for a song whose speed was changed. */
export function SpeedButton(): ReactNode {
  const speed = usePlayback((state) => state.speed);
  const isLong = usePlayback((state) => state.recording.isLong);
  if (!isLong && speed === 1) return null;
  return (
    <ScalePressable
      aria-label={`Speed, ${formatSpeed(speed)}`}
      onPress={() => openOverlay(<SpeedSheet />)}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <Text variant="secondaryStrong" isCentered isTabular>
          {formatSpeed(speed)}
        </Text>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: BACKDROP_COLORS.controlFill,
  },
});
