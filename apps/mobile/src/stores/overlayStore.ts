import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Overlay {
  id: number;
  content: ReactNode;
  isNowPlaying: boolean;
  /** True for Now Playing, which is always dark, and for every overlay opened above it. */
  isDark: boolean;
  /** True during the closing animation. */
  isClosing: boolean;
  onClose: (() => void) | undefined;
}

/** Sheets, dialogs and Now Playing, from the bottom layer to the top. */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

export function getTopmostOverlay({ overlays }: { overlays: Overlay[] }): Overlay | undefined {
  return overlays.filter((overlay) => !overlay.isClosing).at(-1);
}

let nextOverlayId = 1;

function pushOverlay(
  fields: Pick<Overlay, 'content' | 'isNowPlaying' | 'isDark' | 'onClose'>,
): void {
  Keyboard.dismiss();
  const overlay = { ...fields, id: nextOverlayId++, isClosing: false };
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
}

/** `content` renders a `Sheet`, a `Dialog` or another component that calls `useOverlay`. */
export function openOverlay(content: ReactNode, onClose?: () => void): void {
  const isDark = getTopmostOverlay(useOverlayStore.getState())?.isDark ?? false;
  pushOverlay({ content, isNowPlaying: false, isDark, onClose });
}

export function openNowPlayingOverlay(content: ReactNode): void {
  pushOverlay({ content, isNowPlaying: true, isDark: true, onClose: undefined });
}

export function closeOverlay(overlayId: number): void {
  const { overlays } = useOverlayStore.getState();
  const target = overlays.find((overlay) => overlay.id === overlayId && !overlay.isClosing);
  if (!target) return;
  Keyboard.dismiss();
  useOverlayStore.setState({
    overlays: overlays.map((overlay) =>
      overlay === target ? { ...overlay, isClosing: true } : overlay,
    ),
  });
  target.onClose?.();
}

/** Call this before navigating from an overlay, which would otherwise cover the new screen. */
export function closeAllOverlays(): void {
  for (const overlay of useOverlayStore.getState().overlays) closeOverlay(overlay.id);
}

export function removeOverlay(overlayId: number): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter(({ id }) => id !== overlayId),
  }));
}
