import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** The height of the tab bar, mini player and selection bar, which lie over the screen. */
export const BottomBarsHeightContext = createContext(0);

/** Returns the distance from the bottom of the window to just above the bars. */
export function useBottomBarsInset(): number {
  return use(BottomBarsHeightContext) + useSafeAreaInsets().bottom + spacing.md;
}

/**
 * Returns the padding that keeps the end of a screen's content clear of the bars, and of a toast
 * above them. Without bars, a toast is at the top.
 */
export function useContentBottomPadding(): number {
  const hasBars = use(BottomBarsHeightContext) > 0;
  return useBottomBarsInset() + (hasBars ? sizes.toastClearance : 0);
}
