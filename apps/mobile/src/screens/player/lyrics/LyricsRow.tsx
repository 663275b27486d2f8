import type { LyricsLine } from '@linnet/core/lyrics';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { fonts, spacing } from '../../../theme/tokens';
import type { LineLayout } from './useLineLayouts';

const TIMED_LINE_HEIGHT = 28;
export const TIMED_ROW_HEIGHT = TIMED_LINE_HEIGHT + 2 * spacing.sm;
export const UNTIMED_ROW_HEIGHT = 26;

/** The lowest opacity that keeps a contrast of 4.5:1 on the backdrop of a white cover. */
const DIMMED_OPACITY = 0.54;

interface LyricsRowProps extends LineLayout {
  line: LyricsLine;
  /** Whether the lyrics are timed, which `line` itself may not be. */
  isTimed: boolean;
  isCurrent: boolean;
  scrollY: SharedValue<number>;
  viewportHeight: number;
  onHeightChange: (index: number, height: number) => void;
  onSeek: (timeMs: number) => void;
}

/** A line that fades out as it leaves the viewport. */
export const LyricsRow = memo(function LyricsRow({
  line: { timeMs, text },
  isTimed,
  isCurrent,
  index,
  offset,
  length,
  scrollY,
  viewportHeight,
  onHeightChange,
  onSeek,
}: LyricsRowProps): ReactNode {
  const rowHeight = isTimed ? TIMED_ROW_HEIGHT : UNTIMED_ROW_HEIGHT;
  const maxOpacity = useDerivedValue(() => withTiming(isTimed && !isCurrent ? DIMMED_OPACITY : 1));
  const fadeStyle = useAnimatedStyle(() => {
    const top = offset - scrollY.get();
    const distanceToExit = Math.min(top + length, viewportHeight - top);
    const fadeRange = [rowHeight / 2, rowHeight * 2];
    return {
      opacity: interpolate(distanceToExit, fadeRange, [0, maxOpacity.get()], Extrapolation.CLAMP),
    };
  });
  // An empty `Text` has no height.
  const label = (
    <Text style={[styles.text, isTimed ? styles.timed : styles.untimed]}>{text || ' '}</Text>
  );

  return (
    <Animated.View
      aria-hidden={text === ''}
      onLayout={(event) => onHeightChange(index, event.nativeEvent.layout.height)}
      style={fadeStyle}
    >
      {timeMs === null ? (
        label
      ) : (
        <RowPressable aria-selected={isCurrent} onPress={() => onSeek(timeMs)}>
          {label}
        </RowPressable>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  text: { width: '100%', paddingHorizontal: spacing.page, color: 'white' },
  timed: {
    paddingVertical: spacing.sm,
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: TIMED_LINE_HEIGHT,
    letterSpacing: -0.4,
  },
  untimed: { fontFamily: fonts.medium, fontSize: 17, lineHeight: UNTIMED_ROW_HEIGHT },
});
