import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';
import type { Collection } from './Collection';
import { CollectionButtons } from './CollectionButtons';
import { HeroBackdrop } from './HeroBackdrop';
import { HeroDetails } from './HeroDetails';
import { SkeletonButtons } from './SkeletonButtons';

const MAX_COVER_SIZE = 148;
const COVER_TO_SCREEN_RATIO = 0.38;
/** A longer title is set in a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 32;

function useCoverSize(): number {
  return Math.min(MAX_COVER_SIZE, Math.round(useSafeAreaFrame().width * COVER_TO_SCREEN_RATIO));
}

interface CollectionHeroProps {
  collection: Collection;
  /** The result of `joinDetails`. */
  details: string;
  link?: { label: string; onPress: () => void };
  coverRadius?: number;
}

/** The head of an album, artist or playlist. It starts at the top edge of the screen. */
export function CollectionHero({
  collection: { list, backdropPath, renderArtwork },
  details,
  link,
  coverRadius = radius.xl,
}: CollectionHeroProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverSize = useCoverSize();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + sizes.header }]}>
      <HeroBackdrop artworkPath={backdropPath} name={list.title} />
      <View style={styles.summary}>
        <View style={[styles.cover, { borderRadius: coverRadius }]}>
          {renderArtwork(coverSize, coverRadius)}
        </View>
        <View style={styles.labels}>
          <Text
            role="heading"
            variant={list.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'hero'}
            numberOfLines={4}
          >
            {list.title}
          </Text>
          {link && (
            <ScalePressable role="link" onPress={link.onPress} style={styles.link}>
              <Text
                variant="bodyStrong"
                color="heroLink"
                numberOfLines={2}
                style={styles.linkLabel}
              >
                {link.label}
              </Text>
              <Icon icon={ChevronRight} size={16} color="heroLink" />
            </ScalePressable>
          )}
          <HeroDetails details={details} />
        </View>
      </View>
      <CollectionButtons list={list} />
    </View>
  );
}

/** Has the layout of a `CollectionHero` below its title bar. */
export function SkeletonHero(): ReactNode {
  const styles = useStyles();
  const coverSize = useCoverSize();
  return (
    <View style={styles.hero}>
      <View style={styles.summary}>
        <View style={[styles.skeleton, { width: coverSize, height: coverSize }]} />
        <View style={styles.labels}>
          <View style={[styles.skeleton, styles.skeletonTitle]} />
          <View style={[styles.skeleton, styles.skeletonDetails]} />
        </View>
      </View>
      <SkeletonButtons />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: { paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.page,
    paddingTop: spacing.sm,
  },
  cover: { boxShadow: shadows.cover },
  labels: { flex: 1, gap: spacing.xs },
  // The negative margin keeps the lines close while the touch target stays 44 high.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    zIndex: 1,
  },
  linkLabel: { flexShrink: 1 },
  skeleton: { borderRadius: radius.xl, backgroundColor: palette.placeholder },
  skeletonTitle: { width: '80%', height: 18, marginBottom: spacing.sm },
  skeletonDetails: { width: '55%', height: 12 },
}));
