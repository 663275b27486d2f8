import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { usePalette } from '../../theme/ThemeContext';
import { BlurredArtwork } from '../BlurredArtwork';

const BLUR_RADIUS = 40;
/** Fractions of the height. The hero's link is always below the second one. */
const OVERLAY_STOPS = [0, 0.42, 0.6, 1];

interface HeroBackdropProps {
  artworkPath: string | null;
  /** Chooses the gradient that replaces missing artwork. */
  name: string;
}

/** Fills its parent with blurred artwork, which fades into the page. */
export function HeroBackdrop({ artworkPath, name }: HeroBackdropProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const { background, heroOverlay, heroOverlayStrong } = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <BlurredArtwork artworkPath={artworkPath} name={name} blurRadius={BLUR_RADIUS} />
      <LinearGradient
        colors={[heroOverlay, heroOverlayStrong, heroOverlayStrong, background]}
        locations={OVERLAY_STOPS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
});
