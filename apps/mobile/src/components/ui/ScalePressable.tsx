import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DISABLED_OPACITY, durationsMs } from '../../theme/tokens';

const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.25;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, chip or grid cell that shrinks and dims while pressed. */
export function ScalePressable({ style, disabled, ...props }: ScalePressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[StyleSheet.flatten(style), pressStyle]}
      {...props}
    />
  );
}
