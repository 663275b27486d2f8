export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#f3f3ef',
  surface: '#ffffff',
  controlBackground: '#ebebe4',
  placeholder: '#e0e0d6',
  outline: '#e3e3d9',
  textPrimary: '#161a16',
  textSecondary: '#5b615a',
  textTertiary: '#646863',
  /** For progress only: its contrast is too low for text. */
  accent: '#17a34a',
  accentText: '#0b703c',
  tint: '#0d7a4214',
  tintStrong: '#0d7a4226',
  pressed: '#161a160f',
  artworkEdge: '#161a161a',
  buttonBackground: '#0d7a42',
  buttonText: '#ffffff',
  errorText: '#ba3535',
  errorBackground: '#ef44441a',
  /** Over a hero's blurred cover. Only `textPrimary` has enough contrast on it. */
  heroOverlay: '#f3f3ef99',
  /** The part of that overlay on which `heroLink` has enough contrast too. */
  heroOverlayStrong: '#f3f3efcc',
  heroLink: '#07542c',
  /** Of the mini player, which a cover tints. */
  playerSurface: '#ffffff',
  playerOutline: '#e3e3d9',
  toastBackground: '#1b2018',
  toastText: '#f4f7f3',
  toastAction: '#6fe7ac',
  scrim: '#00000073',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0b0f0d',
  surface: '#121815',
  controlBackground: '#19211d',
  placeholder: '#222c27',
  outline: '#26312c',
  textPrimary: '#f1f5f2',
  textSecondary: '#a7b3ae',
  textTertiary: '#8a958d',
  accent: '#17a34a',
  accentText: '#6fe7ac',
  tint: '#6fe7ac14',
  tintStrong: '#6fe7ac26',
  pressed: '#f1f5f214',
  artworkEdge: '#f1f5f226',
  buttonBackground: '#0d7a42',
  buttonText: '#ffffff',
  errorText: '#f05353',
  errorBackground: '#ef44441a',
  heroOverlay: '#0b0f0d99',
  heroOverlayStrong: '#0b0f0dcc',
  heroLink: '#6fe7ac',
  playerSurface: '#121815',
  playerOutline: '#26312c',
  toastBackground: '#e8eee8',
  toastText: '#111a15',
  toastAction: '#0d7a42',
  scrim: '#00000073',
};

export type Palettes = Record<ColorScheme, Palette>;

export const PALETTES: Palettes = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Behind the white app mark, in both color schemes. */
export const BRAND_GRADIENT = ['#0f8548', '#08492b'];

export const CHART_COLORS = {
  green: '#17a34a',
  blue: '#3b8fd9',
  amber: '#d9962b',
  violet: '#9a76e0',
};

/** Behind white text on a picture, in both color schemes. */
export const PICTURE_SCRIM = '#00000094';
