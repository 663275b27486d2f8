import { blendColors, getContrastRatio } from '../../../../test/ui/colorContrast';
import { BRAND_GRADIENT, PALETTES, type ColorToken } from './palettes';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS: ColorToken[] = ['textPrimary', 'textSecondary', 'textTertiary', 'accentText'];

/** Each pair is a text token and its background layers, from the bottom up. */
const TOKEN_PAIRS: [ColorToken, ColorToken[]][] = [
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
  ['toastText', ['toastBackground']],
  ['toastAction', ['toastBackground']],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  it.each(TOKEN_PAIRS)('has enough contrast for %s on %j', (text, layers) => {
    const background = blendColors(layers.map((layer) => palette[layer]));

    expect(getContrastRatio(blendColors([palette[text]]), background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

it.each(BRAND_GRADIENT)('has enough contrast for white on the brand color %s', (color) => {
  expect(getContrastRatio(blendColors(['#ffffff']), blendColors([color]))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
