import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RAIL_COVER_SIZE } from '../../components/collections/AlbumRail';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { MIX_CARD_ASPECT_RATIO, MIX_CARD_WIDTH } from './mixes/MixCard';

const CELL_COUNT = 4;

function SkeletonRail({ width, aspectRatio }: { width: number; aspectRatio: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.shape, styles.title]} />
      <View style={styles.cells}>
        {Array.from({ length: CELL_COUNT }, (_, index) => (
          <View key={index} style={[styles.shape, { width, aspectRatio }]} />
        ))}
      </View>
    </>
  );
}

export function SkeletonRails(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rails}>
      <SkeletonRail width={MIX_CARD_WIDTH} aspectRatio={MIX_CARD_ASPECT_RATIO} />
      <SkeletonRail width={RAIL_COVER_SIZE} aspectRatio={1} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  rails: { overflow: 'hidden', paddingLeft: spacing.page },
  shape: { borderRadius: radius.lg, backgroundColor: palette.placeholder },
  title: { width: 110, height: 14, marginTop: spacing.xl, marginBottom: spacing.lg },
  cells: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
}));
