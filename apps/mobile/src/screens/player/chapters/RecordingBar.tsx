import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/items/itemLabels';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { openOverlay } from '../../../stores/overlayStore';
import { useCore } from '../../../stores/useCore';
import { usePlayback } from '../../../stores/usePlayback';
import { radius, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { ChaptersSheet } from './ChaptersSheet';
import { getChapterTitle, useChapters, useTimeLeftLabel } from './useChapters';

function ChapterButton(): ReactNode {
  const { chapters, currentIndex } = useChapters();
  const timeLeft = useTimeLeftLabel('chapter');
  const chapter = chapters[currentIndex];
  const title = chapter ? getChapterTitle(chapter, currentIndex) : 'Opening';
  const details = joinDetails([
    chapter !== undefined && `${currentIndex + 1} of ${chapters.length}`,
    timeLeft,
  ]);
  return (
    <ScalePressable
      aria-label={`Chapters, ${title}, ${details}`}
      onPress={() => openOverlay(<ChaptersSheet />)}
      style={styles.center}
    >
      <View style={styles.titleRow}>
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronDown} size={14} />
      </View>
      <Text variant="caption" isTabular numberOfLines={1} style={styles.details}>
        {details}
      </Text>
    </ScalePressable>
  );
}

function TimeLeft(): ReactNode {
  const timeLeft = useTimeLeftLabel('track');
  return (
    <View style={styles.center}>
      <Text variant="secondaryStrong" isTabular>
        {timeLeft}
      </Text>
    </View>
  );
}

/** The current chapter, or the time left, between Previous and Next. Absent for an ordinary song. */
export function RecordingBar(): ReactNode {
  const { playback } = useCore();
  const { isLong, chapters } = usePlayback((state) => state.recording);
  if (!isLong && chapters.length === 0) return null;

  const skipProps = { size: 16, isFilled: true };
  return (
    <View style={styles.bar}>
      {isLong && (
        <IconButton
          icon={SkipBack}
          label="Previous"
          onPress={playback.skipToPrevious}
          {...skipProps}
        />
      )}
      {chapters.length > 0 ? <ChapterButton /> : <TimeLeft />}
      {isLong && (
        <IconButton icon={SkipForward} label="Next" onPress={playback.skipToNext} {...skipProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: BACKDROP_COLORS.controlFill,
  },
  center: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  // The secondary text color lacks contrast on this fill over a white cover.
  details: { opacity: 0.8 },
});
