import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { useCoverGradient } from '../../stores/useCoverColor';

/** Two hues meet only where both are dark, because a blend of lighter ones looks muddy. */
const COLOR_STOPS = [0, 0.72, 1];

interface CoverGradientProps {
  artworkPath: string | null;
  /** Colors the bottom right corner. Defaults to `artworkPath`. */
  endArtworkPath?: string | null;
  /** Chooses the hue for a cover that is absent or has no color. */
  name: string;
}

/** Fills its parent with a cover's color, dark enough for white text. */
export function CoverGradient({
  artworkPath,
  endArtworkPath = artworkPath,
  name,
}: CoverGradientProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const [lightColor, darkColor] = useCoverGradient(artworkPath, name);
  const [, endColor] = useCoverGradient(endArtworkPath, name);

  return (
    <LinearGradient
      colors={[lightColor, darkColor, endColor]}
      locations={COLOR_STOPS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
