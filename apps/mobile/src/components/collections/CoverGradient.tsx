import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useNativeUi } from '../../hooks/useNativeUi';
import { useCoverColor } from '../../stores/useCoverColor';
import { createCoverGradient } from '../../theme/coverColors';
import { getPlaceholderGradient } from '../../theme/placeholderGradients';
import { durationsMs } from '../../theme/tokens';

function GradientFill({ color }: { color: string }): ReactNode {
  const { LinearGradient } = useNativeUi();
  const colors = useMemo(() => createCoverGradient(color), [color]);
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface CoverGradientProps {
  artworkPath: string | null;
  /** Chooses the hue until the cover's color fades in, and for a cover without one. */
  name: string;
}

/** Fills its parent with a cover's color, dark enough for white text. */
export function CoverGradient({ artworkPath, name }: CoverGradientProps): ReactNode {
  const [nameColor] = getPlaceholderGradient(name);
  const color = useCoverColor(artworkPath);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(color ? 1 : 0, { duration: durationsMs.open }),
  }));

  return (
    <>
      <GradientFill color={nameColor} />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        {color && <GradientFill color={color} />}
      </Animated.View>
    </>
  );
}
