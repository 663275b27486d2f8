import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SelectionBar } from '../components/items/SelectionBar';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { MiniPlayer } from '../screens/player/MiniPlayer';
import { useSelectionStore } from '../stores/selectionStore';
import { durationsMs, sizes, spacing } from '../theme/tokens';

interface FloatingBarsProps {
  isAboveTabBar: boolean;
  hidesMiniPlayer: boolean;
  onHeightChange: (height: number) => void;
}

/** The bars that float above the bottom of every screen. */
export function FloatingBars({
  isAboveTabBar,
  hidesMiniPlayer,
  onHeightChange,
}: FloatingBarsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSelecting = useSelectionStore((state) => state.selectedItems !== null);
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
      {isSelecting && <SelectionBar />}
      {!hidesMiniPlayer && !isKeyboardVisible && <MiniPlayer />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: spacing.md, right: spacing.md },
});
