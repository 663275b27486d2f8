import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  maxValue: number;
  height?: number;
}

export function ProgressBar({ label, value, maxValue, height = 4 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = maxValue > 0 ? Math.min(100, (value / maxValue) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.placeholder },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
