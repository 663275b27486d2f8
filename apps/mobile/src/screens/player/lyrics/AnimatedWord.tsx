import type { LyricsWord } from '@linnet/core/lyrics';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../../components/ui/Text';
import { getSungFraction } from './getSungFraction';
import { lyricsStyles } from './lyricsStyles';

/** How far a word rises while it is sung. */
const LIFT_DISTANCE = 2;

export interface WordAnimation {
  lineTimeMs: number;
  positionMs: SharedValue<number>;
  /** From 0 for a dimmed line to 1 for the current one. */
  highlight: DerivedValue<number>;
}

interface AnimatedWordProps extends WordAnimation {
  word: LyricsWord;
  textStyle: StyleProp<TextStyle>;
  isRightToLeft: boolean;
}

/**
 * A bright copy of the word lies over the dimmed one, in a clipping view. The view slides in while
 * the copy slides the opposite way, so the wipe changes only transforms and causes no layout.
 */
export function AnimatedWord({
  word: { text, syllables },
  textStyle,
  isRightToLeft,
  lineTimeMs,
  positionMs,
  highlight,
}: AnimatedWordProps): ReactNode {
  const liftDistance = useReducedMotion() ? 0 : LIFT_DISTANCE;
  const width = useSharedValue(0);
  const direction = isRightToLeft ? -1 : 1;
  // The styles depend on this value, so only those of the word being sung update in a frame.
  const sungFraction = useDerivedValue(() =>
    getSungFraction(syllables, positionMs.get() - lineTimeMs),
  );

  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -liftDistance * sungFraction.get() * highlight.get() }],
  }));
  const clipStyle = useAnimatedStyle(() => ({
    opacity: sungFraction.get() > 0 ? highlight.get() : 0,
    transform: [{ translateX: direction * width.get() * (sungFraction.get() - 1) }],
  }));
  const copyStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction * width.get() * (1 - sungFraction.get()) }],
  }));

  return (
    <Animated.View
      onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      style={liftStyle}
    >
      <Text style={[textStyle, lyricsStyles.dimmed]}>{text}</Text>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={copyStyle}>
          <Text style={textStyle}>{text}</Text>
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
