import { blendColors, getContrastRatio } from '../../../../test/ui/colorContrast';
import { createCoverGradient, createCoverPalettes } from './coverColors';
import { BRAND_GRADIENT, PALETTES, PICTURE_SCRIM, type ColorToken, type Palette } from './palettes';

const MIN_CONTRAST = 4.5;
const EXTREME_COVERS = ['#ffffff', '#000000', '#808080', '#ffff00', '#0000ff'];
const TEXT_TOKENS: ColorToken[] = ['textPrimary', 'textSecondary', 'textTertiary', 'accentText'];

/** Each pair is a text token and its background layers, from the bottom up. */
const TOKEN_PAIRS: [ColorToken, string[]][] = [
  ...(['background', 'surface'] as const).flatMap((base): [ColorToken, ColorToken[]][] => [
    ...TEXT_TOKENS.flatMap((text): [ColorToken, ColorToken[]][] => [
      [text, [base]],
      [text, [base, 'tint']],
    ]),
    ['errorText', [base]],
    ['errorText', [base, 'errorBackground']],
    ['textPrimary', [base, 'errorBackground']],
  ]),
  ...TEXT_TOKENS.map((text): [ColorToken, ColorToken[]] => [text, ['controlBackground']]),
  ['buttonText', ['buttonBackground']],
  ['textSecondary', ['playerSurface']],
  ['errorText', ['playerSurface']],
  ...EXTREME_COVERS.flatMap((cover): [ColorToken, string[]][] => [
    ['textPrimary', [cover, 'heroOverlay']],
    ['heroLink', [cover, 'heroOverlayStrong']],
    ['buttonText', [cover, PICTURE_SCRIM]],
  ]),
  ['toastText', ['toastBackground']],
  ['toastAction', ['toastBackground']],
];

function getTokenContrast(palette: Palette, text: ColorToken, layers: string[]) {
  const background = blendColors(layers.map((layer) => palette[layer] ?? layer));
  return getContrastRatio(blendColors([palette[text]]), background);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  it.each(TOKEN_PAIRS)('has enough contrast for %s on %j', (text, layers) => {
    expect(getTokenContrast(palette, text, layers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(BRAND_GRADIENT)('has enough contrast for white on the brand color %s', (color) => {
  expect(getContrastRatio(blendColors(['#ffffff']), blendColors([color]))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

const COVER_COLORS = [
  '#ffffff',
  '#000000',
  '#808080',
  '#ff0000',
  '#ffff00',
  '#00ff00',
  '#00ffff',
  '#0000ff',
  '#ff00ff',
  '#ff8800',
  '#f5deb3',
  '#100028',
];

describe.each(COVER_COLORS)('the cover color %s', (coverColor) => {
  it.each(['light', 'dark'])('gives a %s palette without a pair of low contrast', (scheme) => {
    const palette = createCoverPalettes(coverColor)[scheme];

    const failingPairs = TOKEN_PAIRS.filter(
      ([text, layers]) => getTokenContrast(palette, text, layers) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(createCoverGradient(coverColor))('has enough contrast for white on %s', (color) => {
    const contrast = getContrastRatio(blendColors(['#ffffff']), blendColors([color]));

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
