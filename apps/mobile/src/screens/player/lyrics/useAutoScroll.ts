import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const RESUME_DELAY_MS = 3000;

interface AutoScroll {
  /** False while the user scrolls, and for `RESUME_DELAY_MS` afterwards. */
  isAutoScrolling: boolean;
  resumeAutoScroll: () => void;
  scrollHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onTouchMove'>;
}

/** Decides whether the lyrics scroll to the current line. */
export function useAutoScroll(): AutoScroll {
  const [isAutoScrolling, setIsAutoScrolling] = useState(true);
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const resumeAutoScroll = useCallback(() => setIsAutoScrolling(true), []);
  useEffect(() => () => clearTimeout(resumeTimer.current), []);

  function suspendAutoScroll(): void {
    clearTimeout(resumeTimer.current);
    setIsAutoScrolling(false);
  }

  function restartResumeDelay(): void {
    suspendAutoScroll();
    resumeTimer.current = setTimeout(resumeAutoScroll, RESUME_DELAY_MS);
  }

  return {
    isAutoScrolling,
    resumeAutoScroll,
    scrollHandlers: {
      onScrollBeginDrag: suspendAutoScroll,
      onScrollEndDrag: restartResumeDelay,
      onTouchMove: restartResumeDelay,
    },
  };
}
