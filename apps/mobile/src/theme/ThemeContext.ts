import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './palettes';

/** Provided at the root, and again by a subtree that is always dark. */
export const ThemeContext = createContext<ColorScheme>('light');

/** Provided by a subtree that takes its color from a cover. */
export const PalettesContext = createContext(PALETTES);

export function usePalette(): Palette {
  return use(PalettesContext)[use(ThemeContext)];
}

/** Returns a hook that selects the style sheet of the current palette, which is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = new WeakMap<Palette, Styles>();

  function getStyleSheet(palette: Palette): Styles {
    const styleSheet = styleSheets.get(palette) ?? StyleSheet.create(buildStyles(palette));
    styleSheets.set(palette, styleSheet);
    return styleSheet;
  }

  return function useThemedStyles() {
    return getStyleSheet(usePalette());
  };
}
