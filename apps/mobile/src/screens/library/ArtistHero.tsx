import type { ArtistProfile } from '@linnet/core/library';
import { useIsFocused } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useNativeUi } from '../../hooks/useNativeUi';
import { useIsScrolledPast } from '../../hooks/useScrollOffset';
import { PICTURE_SCRIM } from '../../theme/palettes';
import { getPlaceholderGradient } from '../../theme/placeholderGradients';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';

/** A longer name is set in a smaller size. */
const MAX_LARGE_NAME_LENGTH = 32;
const PICTURE_TO_SCREEN_RATIO = 0.42;
/** The rounded top edge of the page covers this much of the picture. */
const PAGE_OVERLAP = radius.xl;
/** Eases from clear to `PICTURE_SCRIM`, so that the start of the fade does not show as an edge. */
const FADE_COLORS = ['#00000000', '#0000000f', '#00000033', '#00000066', PICTURE_SCRIM];
const ICON_TO_PICTURE_RATIO = 0.22;
const FADE_TO_PICTURE_RATIO = 0.34;
const LABEL_SCRIM_COLORS = [PICTURE_SCRIM, '#000000c7', '#000000d9'];
const STATUS_BAR_SCRIM_COLORS = ['#00000073', '#00000045', '#00000017', '#00000000'];

/** Returns the picture's height, and the scroll offset at which the title bar starts to cover it. */
export function useArtistHeroLayout(): { height: number; fadeOffset: number } {
  const { width, height: screenHeight } = useSafeAreaFrame();
  const height = Math.round(Math.min(width, screenHeight * PICTURE_TO_SCREEN_RATIO + PAGE_OVERLAP));
  const barHeight = useSafeAreaInsets().top + sizes.header;
  return { height, fadeOffset: Math.max(0, height - barHeight - PAGE_OVERLAP - 2 * sizes.row) };
}

interface ArtistHeroProps {
  artist: ArtistProfile;
  details: string;
  scrollOffset: SharedValue<number>;
}

/** The artist's picture across the top of the screen, with the name over it. */
export function ArtistHero({ artist, details, scrollOffset }: ArtistHeroProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const barHeight = useSafeAreaInsets().top + sizes.header;
  const { height, fadeOffset } = useArtistHeroLayout();
  const isFocused = useIsFocused();
  const isUnderTitleBar = useIsScrolledPast(scrollOffset, fadeOffset + sizes.header / 2);
  // Stretches to fill the space that a pull past the top would leave.
  const stretchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + Math.max(0, -scrollOffset.get()) / height }],
  }));

  return (
    <View style={[styles.hero, { height }]}>
      {isFocused && !isUnderTitleBar && <StatusBar barStyle="light-content" />}
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.picture, stretchStyle]}>
        {artist.artworkPath === null ? (
          <LinearGradient
            colors={[...getPlaceholderGradient(artist.name)]}
            style={[StyleSheet.absoluteFill, styles.placeholder, { paddingTop: barHeight }]}
          >
            <Icon
              icon={UserRound}
              size={Math.round(height * ICON_TO_PICTURE_RATIO)}
              color="buttonText"
            />
          </LinearGradient>
        ) : (
          <Artwork
            artworkPath={artist.artworkPath}
            name={artist.name}
            size={width}
            borderRadius={0}
            placeholderIcon={UserRound}
          />
        )}
        <LinearGradient
          colors={STATUS_BAR_SCRIM_COLORS}
          style={[styles.statusBarScrim, { height: barHeight }]}
        />
      </Animated.View>
      <LinearGradient
        colors={FADE_COLORS}
        style={{ height: Math.round(height * FADE_TO_PICTURE_RATIO) }}
      />
      <LinearGradient colors={LABEL_SCRIM_COLORS} style={styles.labels}>
        <Text
          role="heading"
          variant={artist.name.length > MAX_LARGE_NAME_LENGTH ? 'hero' : 'largeTitle'}
          color="buttonText"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {artist.name}
        </Text>
        <Text variant="secondaryMedium" color="buttonText">
          {details}
        </Text>
      </LinearGradient>
      <View style={styles.pageEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: { justifyContent: 'flex-end' },
  picture: { justifyContent: 'center', overflow: 'hidden', transformOrigin: 'center bottom' },
  // The bottom padding is the height of the labels with a name of two lines.
  placeholder: { alignItems: 'center', justifyContent: 'center', paddingBottom: 124 },
  statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0 },
  labels: {
    gap: 2,
    paddingHorizontal: spacing.page,
    paddingBottom: PAGE_OVERLAP + spacing.lg,
  },
  // It reaches one point past the picture, whose edge would otherwise show as a line.
  pageEdge: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: PAGE_OVERLAP,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.background,
  },
}));
