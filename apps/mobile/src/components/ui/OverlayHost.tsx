import { use, useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { BottomBarsHeightContext } from '../../hooks/useContentBottomPadding';
import {
  closeOverlay,
  getTopmostOverlay,
  removeOverlay,
  useOverlayStore,
  type Overlay,
} from '../../stores/overlayStore';
import { ThemeContext } from '../../theme/ThemeContext';
import { durationsMs } from '../../theme/tokens';
import { PlayerTheme } from '../CoverTheme';
import { OverlayContext } from './useOverlay';

interface OverlayLayerProps {
  overlay: Overlay;
  isTopmost: boolean;
}

function OverlayLayer({
  overlay: { id, content, isNowPlaying, isDark, isClosing },
  isTopmost,
}: OverlayLayerProps): ReactNode {
  const colorScheme = use(ThemeContext);
  const progress = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);
  const handle = useMemo(() => ({ progress, close: () => closeOverlay(id) }), [progress, id]);
  // Now Playing is a whole screen, so it renders in short slices before its animation starts.
  const isRendered = useDeferredValue(true, !isNowPlaying);

  useEffect(() => {
    if (!isRendered) return;
    const openMs = isNowPlaying ? durationsMs.expand : durationsMs.open;
    const closeMs = isNowPlaying ? durationsMs.collapse : durationsMs.close;
    if (!isClosing) {
      progress.set(withTiming(1, { duration: openMs, easing: Easing.out(Easing.cubic) }));
      const openingTimer = setTimeout(() => setIsOpening(false), openMs);
      return () => clearTimeout(openingTimer);
    }
    progress.set(withTiming(0, { duration: closeMs, easing: Easing.inOut(Easing.quad) }));
    const removalTimer = setTimeout(() => removeOverlay(id), closeMs);
    return () => clearTimeout(removalTimer);
  }, [id, isClosing, isNowPlaying, isRendered, progress]);

  return (
    <View
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, styles.layer, (isOpening || isClosing) && styles.animating]}
    >
      <ThemeContext value={isDark ? 'dark' : colorScheme}>
        <OverlayContext value={handle}>
          {isRendered && (isDark ? <PlayerTheme>{content}</PlayerTheme> : content)}
        </OverlayContext>
      </ThemeContext>
    </View>
  );
}

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws overlays above `children`, in the same view tree. On Android, a `Modal` that opens while
 * another one closes receives no touches.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const overlays = useOverlayStore((state) => state.overlays);
  const topmostOverlay = getTopmostOverlay({ overlays });
  return (
    <>
      {/* A collapsable view would reattach every native screen when `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={topmostOverlay !== undefined} style={styles.content}>
        {children}
      </View>
      {/* An overlay covers the bars. */}
      <BottomBarsHeightContext value={0}>
        {overlays.map((overlay) => (
          <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
        ))}
      </BottomBarsHeightContext>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
  // Absorbs the second tap of a double tap, which would press a control that the user has not seen.
  animating: { pointerEvents: 'box-only' },
});
