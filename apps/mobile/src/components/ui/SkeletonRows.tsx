import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';

const ROW_COUNT = 12;

interface SkeletonProps {
  /** For a list of people, whose pictures are round. */
  isRound?: boolean;
}

export function SkeletonRow({ isRound }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.artwork, isRound && styles.roundArtwork]} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={styles.line} />
      </View>
    </View>
  );
}

export function SkeletonRows({ isRound }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index} isRound={isRound} />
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
  roundArtwork: { borderRadius: radius.pill },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '38%', height: 10, borderRadius: radius.xs, backgroundColor: palette.placeholder },
  titleLine: { width: '62%', height: 12 },
}));
