import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './palettes';

/** Provided at the root, and again by a subtree that is always dark. */
export const ThemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(ThemeContext)];
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return styleSheets[use(ThemeContext)];
  };
}
