import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';

/** Has the layout of `CollectionButtons`. */
export function SkeletonButtons(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.button, styles.playButton]} />
      <View style={[styles.button, styles.shuffleButton]} />
      <View style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: palette.placeholder,
  },
  playButton: { flexGrow: 4 },
  shuffleButton: { flexGrow: 3 },
}));
