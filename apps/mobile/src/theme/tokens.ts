import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, xxxl: 40 };

export const radius = { xs: 6, sm: 8, md: 10, lg: 14, xl: 20, xxl: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  header: 56,
  row: 64,
  rowArtwork: 52,
  tabBar: 64,
  miniPlayer: 64,
  miniPlayerArtwork: 40,
  miniPlayerGap: 6,
  /** Holds a toast of two lines. */
  toastClearance: 64,
};

export const durationsMs = { press: 120, open: 220, close: 160, expand: 320, collapse: 240 };

export const DISABLED_OPACITY = 0.42;

/** Rows have a fixed height, which holds two lines of text up to this scale. */
export const MAX_FONT_SCALE = 1.6;

export const shadows = {
  floating: '0 6px 20px rgba(0, 0, 0, 0.14)',
  cover: '0 12px 32px rgba(0, 0, 0, 0.28)',
};

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  subheading: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  hero: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
