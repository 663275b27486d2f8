import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

const SEGMENT_WIDTH_PERCENT = 30;
const SEGMENT_TRAVEL_MS = 1100;

/** With reduced motion, Reanimated leaves it at its start. */
function MovingSegment(): ReactNode {
  const styles = useStyles();
  const leftPercent = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  useEffect(() => {
    const travel = withTiming(100 - SEGMENT_WIDTH_PERCENT, { duration: SEGMENT_TRAVEL_MS });
    leftPercent.set(withRepeat(travel, -1, true));
  }, [leftPercent]);

  return (
    <Animated.View style={[styles.fill, { width: `${SEGMENT_WIDTH_PERCENT}%` }, positionStyle]} />
  );
}

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  /** Null makes the bar indeterminate. */
  maxValue: number | null;
  height?: number;
}

export function ProgressBar({ label, value, maxValue, height = 4 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = maxValue ? Math.min(100, (value / maxValue) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={maxValue === null ? undefined : Math.round(percent)}
      style={[styles.track, { height }]}
    >
      {maxValue === null ? (
        <MovingSegment />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.placeholder },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
