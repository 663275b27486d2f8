import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkeletonButtons } from '../../components/collections/SkeletonButtons';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useArtistHeroLayout } from './ArtistHero';

/** Takes the height of an `ArtistHero` below the header, so that the buttons load in position. */
export function SkeletonArtistHero(): ReactNode {
  const styles = useStyles();
  const barHeight = useSafeAreaInsets().top + sizes.header;
  const height = useArtistHeroLayout().height - barHeight - spacing.page;
  return (
    <View style={styles.hero}>
      <View style={[styles.picture, { height }]} />
      <SkeletonButtons />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: { paddingBottom: spacing.sm },
  picture: {
    marginHorizontal: spacing.page,
    marginBottom: spacing.page,
    borderRadius: radius.xl,
    backgroundColor: palette.placeholder,
  },
}));
