import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../theme/tokens';
import { useOverlay } from './useOverlay';

const ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

/** Returns a gesture that closes the overlay after a downward drag, and the current drag offset. */
export function useDragToClose(): { gesture: PanGesture; offsetY: SharedValue<number> } {
  const { close } = useOverlay();
  const offsetY = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetX: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY)
        scheduleOnRN(close);
      else offsetY.set(withTiming(0, { duration: durationsMs.close }));
    },
  });
  return { gesture, offsetY };
}
