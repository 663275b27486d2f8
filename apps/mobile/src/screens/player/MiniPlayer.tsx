import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { getItemTitle, splitRowTitle } from '../../components/items/itemLabels';
import { IconButton } from '../../components/ui/IconButton';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { SWIPE_DISTANCE, useSideSwipe } from '../../components/ui/useSideSwipe';
import { openNowPlayingOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { usePlayback } from '../../stores/usePlayback';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { MiniPlayerStatus } from './MiniPlayerStatus';
import { NowPlaying } from './nowPlaying/NowPlaying';
import { PlayPauseButton } from './PlayPauseButton';
import { TrackProgressBar } from './TrackProgressBar';

const OPEN_SWIPE_DISTANCE = 20;
const SKIP_ACTIONS = [
  { name: 'previous', label: 'Previous' },
  { name: 'next', label: 'Next' },
];

function openNowPlaying(): void {
  openNowPlayingOverlay(<NowPlaying />);
}

/** A swipe up opens Now Playing, and a swipe to the left or right skips forward or back. */
export function MiniPlayer(): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const item = usePlayback((state) => state.currentItem);

  function skipItem(isForward: boolean): void {
    if (isForward) {
      playback.skipToNext();
      return;
    }
    // Later in a track, Previous would only restart it.
    playback.seekTo(0);
    playback.skipToPrevious();
  }

  const swipeUpGesture = usePanGesture({
    activeOffsetY: -OPEN_SWIPE_DISTANCE,
    runOnJS: true,
    onActivate: () => openNowPlaying(),
  });
  const { gesture: skipGesture, offsetX, isSwiping } = useSideSwipe({ onSwipe: skipItem });
  const gesture = useCompetingGestures(swipeUpGesture, skipGesture);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / (2 * SWIPE_DISTANCE)),
    transform: [{ translateX: offsetX.get() }],
  }));
  if (!item) return null;

  return (
    <GestureDetector gesture={gesture}>
      <View role="region" aria-label="Mini player" style={styles.card}>
        <ScalePressable
          accessibilityHint="Opens Now Playing"
          accessibilityActions={SKIP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => skipItem(nativeEvent.actionName === 'next')}
          onPress={isSwiping ? undefined : openNowPlaying}
          style={styles.summaryFrame}
        >
          <Animated.View style={[styles.summary, slideStyle]}>
            <ItemArtwork item={item} size={sizes.miniPlayerArtwork} borderRadius={radius.md} />
            <View style={styles.labels}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {splitRowTitle(getItemTitle(item)).shortTitle}
              </Text>
              <MiniPlayerStatus item={item} />
            </View>
          </Animated.View>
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
            <TrackProgressBar />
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
    borderColor: palette.playerOutline,
    backgroundColor: palette.playerSurface,
    boxShadow: shadows.floating,
  },
  summaryFrame: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderBottomLeftRadius: radius.xl,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  labels: { flex: 1 },
  progress: { position: 'absolute', right: spacing.lg, bottom: spacing.xs, left: spacing.lg },
}));
