import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities';
import { PALETTES, type Palettes } from './palettes';

/** Strengthens a pale cover's color, and `MAX_CHROMA` limits a saturated one. */
const CHROMA_FACTOR = 1.4;
const MAX_CHROMA = 60;

/**
 * Returns a function that gives `coverColor` another tone. A tone is CIE lightness from 0 to 100,
 * and alone decides a color's contrast, so the tones below hold for every cover.
 */
function createToneScale(coverColor: string): (tone: number, maxChroma?: number) => string {
  const { hue, chroma } = Hct.fromInt(argbFromHex(coverColor));
  return (tone, maxChroma = MAX_CHROMA) =>
    hexFromArgb(Hct.from(hue, Math.min(chroma * CHROMA_FACTOR, maxChroma), tone).toInt());
}

/** Returns the app's palettes with `coverColor` in the place of green. */
export function createCoverPalettes(coverColor: string): Palettes {
  const getTone = createToneScale(coverColor);
  const accent = getTone(58);
  const buttonBackground = getTone(45);
  const brightAccent = getTone(82);
  const lightTint = getTone(90, 26);
  const darkTint = getTone(10, 28);
  return {
    light: {
      ...PALETTES.light,
      accent,
      accentText: getTone(38),
      tint: `${accent}14`,
      tintStrong: `${accent}26`,
      buttonBackground,
      heroOverlay: `${lightTint}a6`,
      heroOverlayStrong: `${lightTint}d1`,
      heroLink: getTone(29),
      playerSurface: getTone(98, 4),
      playerOutline: getTone(89, 7),
      outline: getTone(90, 4),
      placeholder: getTone(88, 5),
    },
    dark: {
      ...PALETTES.dark,
      accent: getTone(70),
      accentText: brightAccent,
      tint: `${brightAccent}14`,
      tintStrong: `${brightAccent}26`,
      buttonBackground,
      heroOverlay: `${darkTint}b3`,
      heroOverlayStrong: `${darkTint}cc`,
      heroLink: brightAccent,
      playerSurface: getTone(11, 9),
      playerOutline: getTone(21, 10),
      surface: getTone(8, 4),
      controlBackground: getTone(12, 6),
      outline: getTone(20, 8),
      placeholder: getTone(20, 8),
      textSecondary: getTone(73, 5),
      textTertiary: getTone(62, 4),
    },
  };
}

/** Returns two shades of `coverColor`, on both of which white text has a contrast of 4.5:1. */
export function createCoverGradient(coverColor: string): [string, string] {
  const getTone = createToneScale(coverColor);
  return [getTone(47), getTone(26)];
}
