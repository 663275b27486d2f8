import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { DISABLED_OPACITY, durationsMs, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { SWIPE_DISTANCE, useSideSwipe } from './useSideSwipe';

interface SwipeActionsProps {
  icon: LucideIcon;
  offsetX: SharedValue<number>;
}

/** A panel on each side of the row. They are pale until a release would take effect. */
function SwipeActions({ icon, offsetX }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const armedStyle = useAnimatedStyle(() => {
    const opacity = Math.abs(offsetX.get()) >= SWIPE_DISTANCE ? 1 : DISABLED_OPACITY;
    return { opacity: withTiming(opacity, { duration: durationsMs.press }) };
  });
  return [styles.leftAction, styles.rightAction].map((sideStyle, index) => (
    <Animated.View key={index} aria-hidden style={[styles.action, sideStyle, armedStyle]}>
      <Icon icon={icon} size={22} color="buttonText" />
    </Animated.View>
  ));
}

interface SwipeableRowProps {
  icon: LucideIcon;
  isEnabled: boolean;
  /** `children` must offer the same action to screen readers. */
  onSwipe: () => void;
  children: ReactNode;
}

/** Runs one action after a swipe to either side. */
export function SwipeableRow({ icon, isEnabled, onSwipe, children }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const { gesture, offsetX, isSwiping } = useSideSwipe({ isEnabled, onSwipe });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[isSwiping && styles.swiping, slideStyle]}>
        {isSwiping && <SwipeActions icon={icon} offsetX={offsetX} />}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The end of a swipe must not count as a press.
  swiping: { pointerEvents: 'box-only' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: palette.buttonBackground,
  },
  leftAction: { right: '100%', alignItems: 'flex-end' },
  rightAction: { left: '100%' },
}));
