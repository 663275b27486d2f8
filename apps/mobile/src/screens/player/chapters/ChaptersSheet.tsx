import type { Chapter } from '@linnet/core/tags';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/items/itemLabels';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useOverlay } from '../../../components/ui/useOverlay';
import { formatClockTime, formatCount } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { usePlaybackProgress } from '../../../stores/usePlayback';
import { sizes } from '../../../theme/tokens';
import { getChapterTitle, useChapters, useTimeLeftLabel } from './useChapters';

/** A longer list gets a tall sheet, which opens at the current chapter. */
const MAX_SHORT_LIST_LENGTH = 6;
const VISIBLE_EARLIER_ROW_COUNT = 2;

function ChaptersHeader({ chapterCount }: { chapterCount: number }): ReactNode {
  const timeLeft = useTimeLeftLabel('track');
  return (
    <View>
      <Text role="heading" variant="title">
        Chapters
      </Text>
      <Text variant="secondary" color="textSecondary" isTabular>
        {joinDetails([formatCount(chapterCount, 'chapter'), timeLeft])}
      </Text>
    </View>
  );
}

export function ChaptersSheet(): ReactNode {
  const { playback } = useCore();
  const { close } = useOverlay();
  const { chapters, currentIndex } = useChapters();
  const durationMs = usePlaybackProgress((progress) => progress.durationMs);
  const [initialIndex] = useState(Math.max(0, currentIndex - VISIBLE_EARLIER_ROW_COUNT));
  const isTall = chapters.length > MAX_SHORT_LIST_LENGTH;

  // The queue can advance to a song while the sheet is open.
  useEffect(() => {
    if (chapters.length === 0) close();
  }, [chapters.length, close]);

  function playChapter({ startMs }: Chapter): void {
    playback.seekTo(startMs);
    playback.play();
    close();
  }

  function renderChapter(chapter: Chapter, index: number): ReactElement {
    const endMs = chapters[index + 1]?.startMs ?? durationMs;
    const isCurrent = index === currentIndex;
    return (
      <ListRow
        key={chapter.startMs}
        title={getChapterTitle(chapter, index)}
        subtitle={`Starts at ${formatClockTime(chapter.startMs)}`}
        leading={
          <View style={styles.number}>
            {isCurrent ? (
              <Icon icon={AudioLines} size={18} color="accentText" />
            ) : (
              <Text variant="secondaryMedium" color="textTertiary" isTabular>
                {index + 1}
              </Text>
            )}
          </View>
        }
        trailing={
          <Text variant="caption" color="textTertiary" isTabular>
            {formatClockTime(endMs - chapter.startMs)}
          </Text>
        }
        aria-selected={isCurrent}
        isHighlighted={isCurrent}
        onPress={() => playChapter(chapter)}
      />
    );
  }

  return (
    <Sheet
      title="Chapters"
      header={<ChaptersHeader chapterCount={chapters.length} />}
      isTall={isTall}
    >
      {isTall ? (
        <FlatList
          data={chapters}
          renderItem={({ item, index }) => renderChapter(item, index)}
          getItemLayout={(_, index) => ({ index, offset: index * sizes.row, length: sizes.row })}
          initialScrollIndex={initialIndex < chapters.length ? initialIndex : 0}
        />
      ) : (
        chapters.map(renderChapter)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 28, alignItems: 'center' },
});
