import type { LyricsLine } from '@linnet/core/lyrics';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { spacing } from '../../../theme/tokens';
import { DIMMED_OPACITY, lyricsStyles, TIMED_ROW_HEIGHT, UNTIMED_ROW_HEIGHT } from './lyricsStyles';
import { TimedWords } from './TimedWords';
import type { LineLayout } from './useLineLayouts';

const DUET_MARGIN = 56;

interface LyricsRowProps extends LineLayout {
  line: LyricsLine;
  /** Whether the lyrics are timed, which `line` itself may not be. */
  isTimed: boolean;
  isCurrent: boolean;
  /** Null for a line whose words need no animation now. */
  positionMs: SharedValue<number> | null;
  scrollY: SharedValue<number>;
  viewportHeight: number;
  onHeightChange: (index: number, height: number) => void;
  onSeek: (timeMs: number) => void;
}

/** A line that fades out as it leaves the viewport. */
export const LyricsRow = memo(function LyricsRow({
  line: { timeMs, text, words, voice, isBackground },
  isTimed,
  isCurrent,
  positionMs,
  index,
  offset,
  length,
  scrollY,
  viewportHeight,
  onHeightChange,
  onSeek,
}: LyricsRowProps): ReactNode {
  const rowHeight = isTimed ? TIMED_ROW_HEIGHT : UNTIMED_ROW_HEIGHT;
  const highlight = useDerivedValue<number>(() => withTiming(isCurrent ? 1 : 0));
  // Timed words dim themselves.
  const idleOpacity = isTimed && !words ? DIMMED_OPACITY : 1;
  const fadeStyle = useAnimatedStyle(() => {
    const top = offset - scrollY.get();
    const distanceToExit = Math.min(top + length, viewportHeight - top);
    const maxOpacity = interpolate(highlight.get(), [0, 1], [idleOpacity, 1]);
    const fadeRange = [rowHeight / 2, rowHeight * 2];
    return {
      opacity: interpolate(distanceToExit, fadeRange, [0, maxOpacity], Extrapolation.CLAMP),
    };
  });
  const isSecondVoice = voice === 2;
  const textStyle = isTimed
    ? [lyricsStyles.timed, isBackground && lyricsStyles.background]
    : lyricsStyles.untimed;
  const lineStyle = [
    styles.line,
    isTimed && styles.timed,
    voice === 1 && styles.firstVoice,
    isSecondVoice && styles.secondVoice,
  ];
  const label = words ? (
    <View style={lineStyle}>
      <TimedWords
        words={words}
        isRightAligned={isSecondVoice}
        textStyle={textStyle}
        animation={positionMs && { positionMs, highlight, lineTimeMs: timeMs ?? 0 }}
      />
    </View>
  ) : (
    // An empty `Text` has no height.
    <Text style={[lineStyle, textStyle, isSecondVoice && styles.rightAligned]}>
      {text || '\u00A0'}
    </Text>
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
        <RowPressable
          aria-label={words && text}
          aria-selected={isCurrent}
          onPress={() => onSeek(timeMs)}
        >
          {label}
        </RowPressable>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  line: { width: '100%', paddingHorizontal: spacing.page },
  timed: { paddingVertical: spacing.sm },
  // The margins tell the voices apart on lines that would fill the width.
  firstVoice: { paddingRight: DUET_MARGIN },
  secondVoice: { paddingLeft: DUET_MARGIN },
  rightAligned: { textAlign: 'right' },
});
