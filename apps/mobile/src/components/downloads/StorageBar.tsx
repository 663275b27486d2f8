import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

export interface StorageSegment {
  label: string;
  color: string;
  byteCount: number;
}

/** Divides its width between `segments` by their size. */
export function StorageBar({ segments }: { segments: readonly StorageSegment[] }): ReactNode {
  const styles = useStyles();
  const totalBytes = segments.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ byteCount }) => byteCount > 0)
        .map(({ label, color, byteCount }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: byteCount / totalBytes, backgroundColor: color }]}
          />
        ))}
    </View>
  );
}

export function LegendDot({ color }: { color: string }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: color }]} />;
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.controlBackground,
  },
  segment: { minWidth: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
