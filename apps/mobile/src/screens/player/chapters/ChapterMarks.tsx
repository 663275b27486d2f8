import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayback } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';

const MARK_WIDTH = 2;
/** Closer marks would hide the bar. */
const MIN_MARK_DISTANCE = 6;

interface ChapterMarksProps {
  barWidth: number;
  durationMs: number;
}

/** A notch in the seek bar at the start of each chapter. */
export const ChapterMarks = memo(function ChapterMarks({
  barWidth,
  durationMs,
}: ChapterMarksProps): ReactNode {
  const styles = useStyles();
  const chapters = usePlayback((state) => state.recording.chapters);
  const offsets: number[] = [];
  for (const { startMs } of chapters) {
    const offset = Math.round((startMs / durationMs) * barWidth);
    if (offset < barWidth && offset - (offsets.at(-1) ?? 0) >= MIN_MARK_DISTANCE)
      offsets.push(offset);
  }
  return offsets.map((offset) => (
    <View
      key={offset}
      testID="chapter-mark"
      style={[styles.mark, { left: offset - MARK_WIDTH / 2 }]}
    />
  ));
});

const useStyles = createThemedStyles((palette) => ({
  mark: { position: 'absolute', width: MARK_WIDTH, height: 4, backgroundColor: palette.background },
}));
