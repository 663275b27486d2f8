import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** The height of the mini player and selection bar, which float above the screen. */
export const FloatingBarsHeightContext = createContext(0);

/** Returns the padding that keeps the end of a screen's content clear of everything above it. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  return use(FloatingBarsHeightContext) + (isAboveTabBar ? 0 : insets.bottom) + spacing.md;
}
