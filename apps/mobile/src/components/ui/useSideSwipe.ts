import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useNativeUi } from '../../hooks/useNativeUi';
import { durationsMs, spacing } from '../../theme/tokens';

/** A swipe takes effect when it is released beyond this distance. */
export const SWIPE_DISTANCE = 72;
const ACTIVATION_DISTANCE = 16;
/** A drag that first moves this far vertically belongs to scrolling. */
const FAILURE_DISTANCE = 10;
/** Leaves the screen's edge to the system's swipe that goes back. */
const HIT_SLOP = { left: -spacing.page };

interface SideSwipeOptions {
  isEnabled?: boolean;
  onSwipe: (isLeftward: boolean) => void;
}

interface SideSwipe {
  gesture: PanGesture;
  /** Follows the gesture, and then returns to 0. */
  offsetX: SharedValue<number>;
  /** True until `offsetX` has returned. */
  isSwiping: boolean;
}

export function useSideSwipe({ isEnabled = true, onSwipe }: SideSwipeOptions): SideSwipe {
  const [isSwiping, setIsSwiping] = useState(false);
  const { triggerHaptic } = useNativeUi();
  const offsetX = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    hitSlop: HIT_SLOP,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const wasShort = Math.abs(offsetX.get()) < SWIPE_DISTANCE;
      if (wasShort && Math.abs(translationX) >= SWIPE_DISTANCE) scheduleOnRN(triggerHaptic);
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0);
      offsetX.set(
        withTiming(0, { duration: durationsMs.open }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
  });
  return { gesture, offsetX, isSwiping };
}
