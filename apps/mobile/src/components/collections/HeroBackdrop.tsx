import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { usePalette } from '../../theme/ThemeContext';
import { BlurredArtwork } from '../BlurredArtwork';

const BLUR_RADIUS = 40;
/**
 * The page color at 60% opacity. Over a black or white cover, `textPrimary` then still has a
 * contrast of 4.5:1 in both appearances. No other text color does.
 */
const OVERLAY_ALPHA_HEX = '99';
/** Fractions of the height: the overlay is constant, then fades into the page. */
const OVERLAY_STOPS = [0, 0.4, 1];

interface HeroBackdropProps {
  artworkPath: string | null;
  /** Chooses the gradient that replaces missing artwork. */
  name: string;
}

/** Fills its parent with blurred artwork. */
export function HeroBackdrop({ artworkPath, name }: HeroBackdropProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const { background } = usePalette();
  const overlayColor = `${background}${OVERLAY_ALPHA_HEX}`;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <BlurredArtwork artworkPath={artworkPath} name={name} blurRadius={BLUR_RADIUS} />
      <LinearGradient
        colors={[overlayColor, overlayColor, background]}
        locations={OVERLAY_STOPS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
});
