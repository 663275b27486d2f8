import type { LibraryItem } from '@linnet/core/items';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { getItemSubtitle, getItemTitle } from '../../components/items/itemLabels';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { openDarkOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { usePlayback, usePlaybackProgress } from '../../stores/usePlayback';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { NowPlaying } from './nowPlaying/NowPlaying';
import { PlayPauseButton } from './PlayPauseButton';
import { useLoadingLabel } from './useLoadingLabel';

const SWIPE_DISTANCE = 20;

function openNowPlaying(): void {
  openDarkOverlay(<NowPlaying />);
}

function ProgressLine(): ReactNode {
  const { positionMs, durationMs } = usePlaybackProgress((progress) => progress);
  return <ProgressBar label="Song progress" value={positionMs} maxValue={durationMs} height={2} />;
}

function Subtitle({ item }: { item: LibraryItem }): ReactNode {
  const hasFailed = usePlayback((state) => state.status === 'failed');
  const streamTitle = usePlayback((state) => state.streamTitle);
  const subtitle = useLoadingLabel() ?? streamTitle ?? getItemSubtitle(item);
  return (
    <Text variant="caption" color={hasFailed ? 'errorText' : 'textSecondary'} numberOfLines={1}>
      {hasFailed ? 'Couldn’t play. Tap for details' : subtitle}
    </Text>
  );
}

export function MiniPlayer(): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const item = usePlayback((state) => state.currentItem);
  const swipeUpGesture = usePanGesture({
    activeOffsetY: -SWIPE_DISTANCE,
    runOnJS: true,
    onActivate: () => openNowPlaying(),
  });
  if (!item) return null;

  return (
    <GestureDetector gesture={swipeUpGesture}>
      <View role="region" aria-label="Mini player" style={styles.card}>
        <ScalePressable
          accessibilityHint="Opens Now Playing"
          onPress={openNowPlaying}
          style={styles.summary}
        >
          <ItemArtwork item={item} size={40} borderRadius={radius.md} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {getItemTitle(item)}
            </Text>
            <Subtitle item={item} />
          </View>
        </ScalePressable>
        <PlayPauseButton size={34} discColor="buttonBackground" iconColor="buttonText" />
        <IconButton
          icon={SkipForward}
          size={20}
          isFilled
          label="Next"
          onPress={playback.skipToNext}
        />
        {item.itemType === 'track' && (
          <View style={styles.progress}>
            <ProgressLine />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    height: sizes.miniPlayer,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: sizes.miniPlayerGap,
    paddingRight: spacing.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  labels: { flex: 1 },
  progress: { position: 'absolute', right: spacing.lg, bottom: spacing.xs, left: spacing.lg },
}));
