import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';

const ROW_COUNT = 12;

export function SkeletonRow(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.artwork} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={styles.line} />
      </View>
    </View>
  );
}

export function SkeletonRows(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flex: 1, overflow: 'hidden' },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  artwork: {
    width: sizes.rowArtwork,
    height: sizes.rowArtwork,
    borderRadius: radius.sm,
    backgroundColor: palette.placeholder,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '38%', height: 10, borderRadius: radius.xs, backgroundColor: palette.placeholder },
  titleLine: { width: '62%', height: 12 },
}));
