import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useCore } from '../../../stores/useCore';
import { usePlayback } from '../../../stores/usePlayback';

/** Outlasts the interval between two progress updates, so that the position never rests. */
const EXTRAPOLATION_MS = 1000;
/** With reduced motion, the default would jump to the extrapolated position. */
const TIMING = {
  duration: EXTRAPOLATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Returns the playback position, which advances on the UI thread in each frame without a render. */
export function useSmoothPosition(isEnabled: boolean): SharedValue<number> {
  const { progressStore } = useCore().playback;
  const speed = usePlayback((state) => (isEnabled && state.status === 'playing' ? state.speed : 0));
  const smoothPositionMs = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const leadMs = EXTRAPOLATION_MS * speed;

    function followPosition(positionMs: number, isSeek: boolean): void {
      if (isSeek) smoothPositionMs.set(positionMs);
      if (speed > 0) smoothPositionMs.set(withTiming(positionMs + leadMs, TIMING));
    }

    followPosition(progressStore.getState().positionMs, true);
    const unsubscribe = progressStore.subscribe(({ positionMs }, previous) =>
      followPosition(positionMs, Math.abs(positionMs - previous.positionMs) > leadMs),
    );
    return () => {
      unsubscribe();
      cancelAnimation(smoothPositionMs);
    };
  }, [isEnabled, speed, progressStore, smoothPositionMs]);

  return smoothPositionMs;
}
