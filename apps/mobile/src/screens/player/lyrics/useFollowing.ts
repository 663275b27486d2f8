import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const RESUME_DELAY_MS = 3000;

interface Following {
  /** False while the user scrolls, and for `RESUME_DELAY_MS` afterwards. */
  isFollowing: boolean;
  resumeFollowing: () => void;
  scrollHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onTouchMove'>;
}

/** Decides whether the lyrics scroll to the current line. */
export function useFollowing(): Following {
  const [isFollowing, setIsFollowing] = useState(true);
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const resumeFollowing = useCallback(() => setIsFollowing(true), []);
  useEffect(() => () => clearTimeout(resumeTimer.current), []);

  function suspendFollowing(): void {
    clearTimeout(resumeTimer.current);
    setIsFollowing(false);
  }

  function restartResumeDelay(): void {
    suspendFollowing();
    resumeTimer.current = setTimeout(resumeFollowing, RESUME_DELAY_MS);
  }

  return {
    isFollowing,
    resumeFollowing,
    scrollHandlers: {
      onScrollBeginDrag: suspendFollowing,
      onScrollEndDrag: restartResumeDelay,
      onTouchMove: restartResumeDelay,
    },
  };
}
