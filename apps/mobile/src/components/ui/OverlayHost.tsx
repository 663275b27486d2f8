import { use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  closeOverlay,
  removeOverlay,
  useOverlayStore,
  type Overlay,
} from '../../stores/overlayStore';
import { ThemeContext } from '../../theme/ThemeContext';
import { durationsMs } from '../../theme/tokens';
import { OverlayContext } from './useOverlay';

interface OverlayLayerProps {
  overlay: Overlay;
  isTopmost: boolean;
}

function OverlayLayer({
  overlay: { id, content, isDark, isClosing },
  isTopmost,
}: OverlayLayerProps): ReactNode {
  const colorScheme = use(ThemeContext);
  const progress = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);
  const handle = useMemo(() => ({ progress, close: () => closeOverlay(id) }), [progress, id]);

  useEffect(() => {
    if (!isClosing) {
      progress.set(withTiming(1, { duration: durationsMs.open, easing: Easing.out(Easing.cubic) }));
      const openingTimer = setTimeout(() => setIsOpening(false), durationsMs.open);
      return () => clearTimeout(openingTimer);
    }
    progress.set(withTiming(0, { duration: durationsMs.close, easing: Easing.in(Easing.quad) }));
    const removalTimer = setTimeout(() => removeOverlay(id), durationsMs.close);
    return () => clearTimeout(removalTimer);
  }, [id, isClosing, progress]);

  return (
    <View
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, styles.layer, (isOpening || isClosing) && styles.animating]}
    >
      <ThemeContext value={isDark ? 'dark' : colorScheme}>
        <OverlayContext value={handle}>{content}</OverlayContext>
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
  const topmostOverlay = overlays.filter((overlay) => !overlay.isClosing).at(-1);
  return (
    <>
      {/* A collapsable view would reattach every native screen when `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={topmostOverlay !== undefined} style={styles.content}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
  // Absorbs the second tap of a double tap, which would press a control that the user has not seen.
  animating: { pointerEvents: 'box-only' },
});
