import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../theme/ThemeContext';
import { useOverlay } from './useOverlay';

interface ScrimProps {
  onPress: (() => void) | undefined;
}

export function Scrim({ onPress }: ScrimProps): ReactNode {
  const palette = usePalette();
  const { progress } = useOverlay();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, fadeStyle]}>
      {onPress && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}
