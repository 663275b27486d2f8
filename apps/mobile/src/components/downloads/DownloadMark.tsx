import { getCollectionKey, type KeepableCollection } from '@linnet/core/transfers';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useCore } from '../../stores/useCore';
import { createThemedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, shadows, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { useDownloadQuery } from './useDownloadQuery';

const MARK_SIZE = 22;
const CENTER = MARK_SIZE / 2;
const RING_RADIUS = 8.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: 2, fill: 'none' };

function ProgressRing({ fraction }: { fraction: number }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().ring]}>
      <Svg width={MARK_SIZE} height={MARK_SIZE}>
        <Circle {...RING_PROPS} stroke={palette.outline} />
        <Circle
          {...RING_PROPS}
          stroke={palette.accent}
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

interface DownloadMarkProps {
  collection: KeepableCollection;
  /** Places the mark in the bottom right corner of its parent. */
  isOnCover?: boolean;
}

/** A ring for a partly downloaded collection, a filled disc for a complete one, else nothing. */
export function DownloadMark({ collection, isOnCover }: DownloadMarkProps): ReactNode {
  const styles = useStyles();
  // All marks share one query.
  const { data: fractions } = useDownloadQuery({
    key: ['downloadedFractions'],
    topics: ['downloads'],
    load: useCore().keepRules.getDownloadedFractions,
  });
  const fraction = fractions?.get(getCollectionKey(collection));
  if (fraction === undefined) return null;
  const isComplete = fraction === 1;
  return (
    <View
      role="img"
      aria-label={isComplete ? 'On this phone' : `${Math.floor(fraction * 100)}% on this phone`}
      style={[styles.disc, isComplete && styles.complete, isOnCover && styles.onCover]}
    >
      {!isComplete && <ProgressRing fraction={fraction} />}
      <Icon
        icon={ArrowDown}
        size={isComplete ? 14 : 11}
        color={isComplete ? 'buttonText' : 'accentText'}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disc: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  complete: { backgroundColor: palette.buttonBackground },
  onCover: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    boxShadow: shadows.floating,
  },
  // A circle's stroke starts at its right edge.
  ring: { transform: [{ rotate: '-90deg' }] },
}));
