import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** The height of the tab bar, mini player and selection bar, which lie over the screen. */
export const BottomBarsHeightContext = createContext(0);

/** Returns the padding that keeps the end of a screen's content clear of everything above it. */
export function useContentBottomPadding(): number {
  return use(BottomBarsHeightContext) + useSafeAreaInsets().bottom + spacing.md;
}
