import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlbumSelectionBar } from '../components/collections/AlbumSelectionBar';
import { PlayerTheme } from '../components/CoverTheme';
import { SelectionBar } from '../components/items/SelectionBar';
import { useNativeUi } from '../hooks/useNativeUi';
import { MiniPlayer } from '../screens/player/MiniPlayer';
import { useAlbumSelectionStore } from '../stores/albumSelectionStore';
import { useSelectionStore } from '../stores/selectionStore';
import { usePlayback } from '../stores/usePlayback';
import { usePalette } from '../theme/ThemeContext';
import { durationsMs, sizes, spacing } from '../theme/tokens';

const FADE_HEIGHT = 56;

/** Fades the screen out behind the bars, so that no cut-off row shows in the gaps around them. */
function BarsBackdrop({ bottom }: { bottom: number }): ReactNode {
  const { LinearGradient } = useNativeUi();
  const { background } = usePalette();
  return (
    <View aria-hidden style={[styles.backdrop, { bottom }]}>
      <View style={styles.fade}>
        <LinearGradient colors={[`${background}00`, background]} style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.fill, { backgroundColor: background }]} />
    </View>
  );
}

interface FloatingBarsProps {
  /** The mini player is shown only together with the tab bar. */
  isAboveTabBar: boolean;
  onHeightChange: (height: number) => void;
}

/** The bars that float above the bottom of every screen. */
export function FloatingBars({ isAboveTabBar, onHeightChange }: FloatingBarsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isSelecting = useSelectionStore((state) => state.selectedItems !== null);
  const isSelectingAlbums = useAlbumSelectionStore((state) => state.albumIds.size > 0);
  const hasCurrentItem = usePlayback((state) => state.currentItem !== null);
  const showsMiniPlayer = hasCurrentItem && isAboveTabBar;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isAboveTabBar ? -sizes.tabBar : 0, { duration: durationsMs.open }) },
    ],
  }));

  return (
    <Animated.View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bars, { bottom: insets.bottom }, offsetStyle]}
    >
      {(isSelecting || isSelectingAlbums || showsMiniPlayer) && (
        <BarsBackdrop bottom={isAboveTabBar ? 0 : -insets.bottom} />
      )}
      {isSelecting && <SelectionBar />}
      {isSelectingAlbums && <AlbumSelectionBar />}
      {showsMiniPlayer && (
        <PlayerTheme>
          <MiniPlayer />
        </PlayerTheme>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: spacing.md, right: spacing.md },
  backdrop: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.md,
    left: -spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { height: FADE_HEIGHT, pointerEvents: 'none' },
  fill: { flex: 1 },
});
