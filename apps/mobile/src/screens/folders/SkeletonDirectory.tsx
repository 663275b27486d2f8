import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonButtons } from '../../components/collections/SkeletonButtons';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function SkeletonDirectory(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.breadcrumb} />
        <SkeletonButtons />
      </View>
      <SkeletonRows />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { paddingBottom: spacing.sm },
  breadcrumb: {
    width: '45%',
    height: 12,
    marginHorizontal: spacing.page,
    marginVertical: spacing.lg,
    borderRadius: radius.xs,
    backgroundColor: palette.placeholder,
  },
}));
