import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { Text } from '../../../components/ui/Text';
import { formatClockTime } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { usePlaybackProgress } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { ChapterMarks } from '../chapters/ChapterMarks';

const THUMB_SIZE = 12;
const MIN_DRAG_DISTANCE = 2;
const ACCESSIBILITY_STEP_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  /** Shown between the elapsed time and the duration. */
  children: ReactNode;
}

export function SeekBar({ children }: SeekBarProps): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const { positionMs, bufferedMs, durationMs } = usePlaybackProgress((progress) => progress);
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState<number | null>(null);

  const getTimeMs = (x: number): number => Math.round(clamp(x / width, 0, 1) * durationMs);
  const getX = (timeMs: number): number =>
    durationMs > 0 ? clamp(timeMs / durationMs, 0, 1) * width : 0;
  const shownPositionMs = dragX === null ? positionMs : getTimeMs(dragX);

  // With `runOnJS` instead, each progress update would register the gestures' worklets again.
  const dragGesture = usePanGesture({
    enabled: durationMs > 0,
    minDistance: MIN_DRAG_DISTANCE,
    disableReanimated: true,
    onUpdate: (event) => setDragX(event.x),
    onDeactivate: (event) => {
      if (!event.canceled) playback.seekTo(getTimeMs(event.x));
      setDragX(null);
    },
  });
  const tapGesture = useTapGesture({
    enabled: durationMs > 0,
    disableReanimated: true,
    onActivate: (event) => playback.seekTo(getTimeMs(event.x)),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  function seekByStep({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepMs = actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
    playback.seekTo(clamp(positionMs + stepMs, 0, durationMs));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // VoiceOver cannot adjust a view whose `role` is "slider".
          accessibilityRole="adjustable"
          aria-label="Position"
          aria-valuetext={`${formatClockTime(shownPositionMs)} of ${formatClockTime(durationMs)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={seekByStep}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={[styles.bar, styles.track]} />
          <View style={[styles.bar, styles.buffered, { width: getX(bufferedMs) }]} />
          <View style={[styles.bar, styles.played, { width: getX(shownPositionMs) }]} />
          <ChapterMarks barWidth={width} durationMs={durationMs} />
          <View
            style={[
              styles.thumb,
              dragX !== null && styles.draggedThumb,
              { left: getX(shownPositionMs) - THUMB_SIZE / 2 },
            ]}
          />
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <Text aria-hidden variant="caption" color="textSecondary" isTabular style={styles.elapsed}>
          {formatClockTime(shownPositionMs)}
        </Text>
        {children}
        <Text aria-hidden variant="caption" color="textSecondary" isTabular style={styles.duration}>
          {formatClockTime(durationMs)}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  bar: { position: 'absolute', height: 4, borderRadius: radius.pill },
  track: { width: '100%', backgroundColor: BACKDROP_COLORS.seekTrack },
  buffered: { backgroundColor: BACKDROP_COLORS.seekBuffered },
  played: { backgroundColor: palette.textPrimary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.textPrimary,
  },
  draggedThumb: { transform: [{ scale: 1.6 }] },
  times: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  elapsed: { flex: 1 },
  duration: { flex: 1, textAlign: 'right' },
}));
