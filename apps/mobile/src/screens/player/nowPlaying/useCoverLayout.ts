import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayback } from '../../../stores/usePlayback';
import { sizes, spacing } from '../../../theme/tokens';

export const DOTS_HEIGHT = 24;
const PAUSED_COVER_SCALE = 0.92;

/** Where the cover rests in Now Playing. */
export interface CoverLayout {
  size: number;
  scale: number;
  centerY: number;
  /** The height of the pager above its dots. It is 0 until the pager has been laid out. */
  contentHeight: number;
  setPagerHeight: (height: number) => void;
}

export function useCoverLayout(): CoverLayout {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isPaused = usePlayback((state) => state.status === 'paused');
  const [pagerHeight, setPagerHeight] = useState(0);
  const contentHeight = Math.max(0, pagerHeight - DOTS_HEIGHT);
  return {
    size: Math.min(width - 2 * spacing.page, contentHeight),
    scale: isPaused ? PAUSED_COVER_SCALE : 1,
    centerY: insets.top + sizes.header + contentHeight / 2,
    contentHeight,
    setPagerHeight,
  };
}
