import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useCoverColor } from '../stores/useCoverColor';
import { usePlayback } from '../stores/usePlayback';
import { createCoverPalettes } from '../theme/coverColors';
import { PALETTES } from '../theme/palettes';
import { PalettesContext } from '../theme/ThemeContext';

/** Grey, so that a screen does not flash green before its color has loaded. */
const PENDING_COLOR = '#777777';

interface CoverThemeProps {
  artworkPath: string | null;
  children: ReactNode;
}

/** Gives the accents of `children` the cover's color. They stay green for a cover without one. */
export function CoverTheme({ artworkPath, children }: CoverThemeProps): ReactNode {
  // A new palette renders every descendant.
  const color = useDeferredValue(useCoverColor(artworkPath));
  const palettes = useMemo(
    () => (color === null ? PALETTES : createCoverPalettes(color ?? PENDING_COLOR)),
    [color],
  );
  return <PalettesContext value={palettes}>{children}</PalettesContext>;
}

/** The `CoverTheme` of the current track. */
export function PlayerTheme({ children }: { children: ReactNode }): ReactNode {
  const artworkPath = usePlayback(({ currentItem }) =>
    currentItem?.itemType === 'track' ? currentItem.track.artworkPath : null,
  );
  return <CoverTheme artworkPath={artworkPath}>{children}</CoverTheme>;
}
