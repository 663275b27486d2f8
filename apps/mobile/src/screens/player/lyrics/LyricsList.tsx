import {
  buildCues,
  findCurrentCue,
  findPreviousCue,
  isLineInCue,
  type Lyrics,
  type LyricsLine,
} from '@linnet/core/lyrics';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useCore } from '../../../stores/useCore';
import { usePlaybackProgress } from '../../../stores/usePlayback';
import { LyricsRow } from './LyricsRow';
import { TIMED_ROW_HEIGHT, UNTIMED_ROW_HEIGHT } from './lyricsStyles';
import { useAutoScroll } from './useAutoScroll';
import { useLineLayouts } from './useLineLayouts';
import { useSmoothPosition } from './useSmoothPosition';

/** The center of the current line is held at this fraction of the viewport's height. */
const CURRENT_LINE_POSITION = 0.42;
/** In multiples of the viewport's height. */
const RENDERED_WINDOW_SIZE = 9;

interface LyricsListProps {
  lyrics: Lyrics;
  viewportHeight: number;
  isVisible: boolean;
}

export function LyricsList({
  lyrics: { isTimed, lines },
  viewportHeight,
  isVisible,
}: LyricsListProps): ReactNode {
  const { playback } = useCore();
  const listRef = useRef<FlatList<LyricsLine>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollY = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const { isAutoScrolling, resumeAutoScroll, scrollHandlers } = useAutoScroll();

  const cues = useMemo(() => buildCues(lines), [lines]);
  // The selector returns the same cue until the next one starts, so most updates render nothing.
  const cue = usePlaybackProgress(({ positionMs }) => findCurrentCue(cues, positionMs));
  const previousCue = usePlaybackProgress(({ positionMs }) => findPreviousCue(cues, positionMs));
  const isPreviousCueSung = usePlaybackProgress(
    ({ positionMs }) => positionMs < (previousCue?.endMs ?? 0),
  );
  const hasWordTimes = useMemo(() => lines.some((line) => line.words), [lines]);
  const positionMs = useSmoothPosition(isVisible && hasWordTimes);
  useKeepAwake(isVisible);

  const anchorY = viewportHeight * CURRENT_LINE_POSITION;
  const paddingTop = isTimed ? anchorY - TIMED_ROW_HEIGHT / 2 : UNTIMED_ROW_HEIGHT;
  const paddingBottom = isTimed ? viewportHeight - anchorY : UNTIMED_ROW_HEIGHT;
  const { getLineLayout, recordLineHeight } = useLineLayouts({
    lineCount: lines.length,
    estimatedHeight: isTimed ? TIMED_ROW_HEIGHT : UNTIMED_ROW_HEIGHT,
    paddingTop,
  });
  const currentLine = getLineLayout(cue?.firstLineIndex ?? 0);
  const targetOffset = currentLine.offset + currentLine.length / 2 - anchorY;

  useEffect(() => {
    if (!isTimed || !isAutoScrolling) return;
    const isNear = Math.abs(targetOffset - scrollY.get()) < viewportHeight;
    listRef.current?.scrollToOffset({ offset: targetOffset, animated: isNear && !isMotionReduced });
  }, [isTimed, isAutoScrolling, isMotionReduced, targetOffset, scrollY, viewportHeight]);

  const seekToLine = useCallback(
    (timeMs: number) => {
      playback.seekTo(timeMs);
      resumeAutoScroll();
    },
    [playback, resumeAutoScroll],
  );

  return (
    <Animated.FlatList
      ref={listRef}
      role="region"
      aria-label="Lyrics"
      data={lines}
      getItemLayout={(_, index) => getLineLayout(index)}
      renderItem={({ item: line, index }) => (
        <LyricsRow
          line={line}
          isTimed={isTimed}
          isCurrent={
            isLineInCue(cue, index) || (isPreviousCueSung && isLineInCue(previousCue, index))
          }
          // The previous line stays animated while its highlight fades.
          positionMs={
            isLineInCue(cue, index) || isLineInCue(previousCue, index) ? positionMs : null
          }
          scrollY={scrollY}
          viewportHeight={viewportHeight}
          onHeightChange={recordLineHeight}
          onSeek={seekToLine}
          {...getLineLayout(index)}
        />
      )}
      windowSize={RENDERED_WINDOW_SIZE}
      showsVerticalScrollIndicator={!isTimed}
      contentContainerStyle={{ paddingTop, paddingBottom }}
      onScroll={onScroll}
      {...scrollHandlers}
    />
  );
}
