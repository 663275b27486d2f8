import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface LyricsPager {
  scrollRef: RefObject<ScrollView | null>;
  /** Follows the scroll position, so a swipe and the Lyrics button cannot disagree. */
  isLyricsVisible: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  toggleLyrics: () => void;
}

export function useLyricsPager(): LyricsPager {
  const scrollRef = useRef<ScrollView>(null);
  const [isLyricsVisible, setIsLyricsVisible] = useState(false);
  const animated = !useReducedMotion();

  return {
    scrollRef,
    isLyricsVisible,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      setIsLyricsVisible(contentOffset.x > layoutMeasurement.width / 2);
    },
    toggleLyrics() {
      if (isLyricsVisible) scrollRef.current?.scrollTo({ x: 0, animated });
      else scrollRef.current?.scrollToEnd({ animated });
    },
  };
}
