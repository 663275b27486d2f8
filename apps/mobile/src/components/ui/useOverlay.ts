import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

interface OverlayHandle {
  /** Animates from 0 to 1 while the overlay opens, and back to 0 while it closes. */
  progress: SharedValue<number>;
  close: () => void;
}

export const OverlayContext = createContext<OverlayHandle | null>(null);

/** Returns the overlay that contains the calling component. */
export function useOverlay(): OverlayHandle {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay requires a component that was passed to openOverlay');
  return overlay;
}
