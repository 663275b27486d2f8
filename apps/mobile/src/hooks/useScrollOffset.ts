import { useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface ScrollTracking {
  scrollOffset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
}

/** Follows a list on the UI thread, so that a header moves in the same frame as the rows. */
export function useScrollOffset(): ScrollTracking {
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  return { scrollOffset, onScroll };
}

export function useIsScrolledPast(scrollOffset: SharedValue<number>, threshold: number): boolean {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > threshold,
    (isPast, wasPast) => {
      if (isPast !== wasPast) scheduleOnRN(setIsScrolledPast, isPast);
    },
  );
  return isScrolledPast;
}
