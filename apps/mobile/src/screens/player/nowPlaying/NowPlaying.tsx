import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToClose } from '../../../components/ui/useDragToClose';
import { useOverlay } from '../../../components/ui/useOverlay';
import { useBackButton } from '../../../hooks/useBackButton';
import { usePlayback } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { useCloseOnEmptyQueue } from '../useCloseOnEmptyQueue';
import { Backdrop } from './Backdrop';
import { CoverLyricsPager } from './CoverLyricsPager';
import { ItemDetails } from './ItemDetails';
import { NowPlayingHeader } from './NowPlayingHeader';
import { NowPlayingToolbar } from './NowPlayingToolbar';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';
import { useLyricsPager } from './useLyricsPager';

/** Below this window height, the controls have no gaps, which leaves more room for the cover. */
const MIN_REGULAR_HEIGHT = 700;

/** The content of a full-screen overlay that `openDarkOverlay` opens. */
export function NowPlaying(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const item = usePlayback((state) => state.currentItem);
  const pager = useLyricsPager();
  const { progress, close } = useOverlay();
  // One gesture around the whole screen would compete with scrolling the lyrics.
  const { gesture: headerGesture, offsetY: headerOffsetY } = useDragToClose();
  const { gesture: coverGesture, offsetY: coverOffsetY } = useDragToClose();
  const slideStyle = useAnimatedStyle(() => {
    const dragOffsetY = headerOffsetY.get() + coverOffsetY.get();
    return { transform: [{ translateY: dragOffsetY + (1 - progress.get()) * windowHeight }] };
  });
  useBackButton(close);
  useCloseOnEmptyQueue();

  return (
    <Animated.View
      role="dialog"
      aria-label="Now Playing"
      onAccessibilityEscape={close}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm) },
        slideStyle,
      ]}
    >
      <StatusBar barStyle="light-content" />
      {item && (
        <>
          <Backdrop item={item} isBehindLyrics={pager.isLyricsVisible} />
          <GestureDetector gesture={headerGesture}>
            <View>
              <NowPlayingHeader item={item} />
            </View>
          </GestureDetector>
          <CoverLyricsPager item={item} coverGesture={coverGesture} {...pager} />
          <View style={[styles.controls, windowHeight >= MIN_REGULAR_HEIGHT && styles.spaced]}>
            <View>
              <ItemDetails item={item} />
              <Timeline item={item} />
            </View>
            <TransportControls />
            <NowPlayingToolbar
              isLyricsVisible={pager.isLyricsVisible}
              onToggleLyrics={pager.toggleLyrics}
            />
          </View>
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
  controls: { paddingHorizontal: spacing.page },
  spaced: { gap: spacing.page, paddingTop: spacing.md },
}));
