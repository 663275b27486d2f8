import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ItemArtwork } from '../../../components/items/ItemArtwork';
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
import { useCoverLayout } from './useCoverLayout';
import { MOVING_COVER_SIZE, useExpansion } from './useExpansion';
import { useLyricsPager } from './useLyricsPager';

/** Below this window height, the controls have small gaps, which leaves more room for the cover. */
const MIN_REGULAR_HEIGHT = 700;

/** The content of a full-screen overlay that `openNowPlayingOverlay` opens. */
export function NowPlaying(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const item = usePlayback((state) => state.currentItem);
  const pager = useLyricsPager();
  const { close } = useOverlay();
  // One gesture around the whole screen would compete with scrolling the lyrics.
  const { gesture: headerGesture, offsetY: headerOffsetY } = useDragToClose();
  const { gesture: coverGesture, offsetY: coverOffsetY } = useDragToClose();
  const dragOffsetY = useDerivedValue(() => headerOffsetY.get() + coverOffsetY.get());
  const coverLayout = useCoverLayout();
  const { screenStyle, idleCoverStyle, movingCoverStyle } = useExpansion(coverLayout, dragOffsetY);
  useBackButton(close);
  useCloseOnEmptyQueue();

  return (
    <>
      <Animated.View
        role="dialog"
        aria-label="Now Playing"
        onAccessibilityEscape={close}
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm) },
          screenStyle,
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
            <CoverLyricsPager
              item={item}
              layout={coverLayout}
              coverStyle={idleCoverStyle}
              coverGesture={coverGesture}
              {...pager}
            />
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
      {item && !pager.isLyricsVisible && (
        <Animated.View testID="moving-cover" style={[styles.movingCover, movingCoverStyle]}>
          <ItemArtwork item={item} size={MOVING_COVER_SIZE} borderRadius={0} />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
  movingCover: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  controls: { gap: 6, paddingHorizontal: spacing.page },
  spaced: { gap: spacing.page, paddingTop: spacing.md },
}));
