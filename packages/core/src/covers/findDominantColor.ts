import { argbFromRgb, hexFromArgb, Score } from '@material/material-color-utilities';
import { decode as decodeJpeg } from 'jpeg-js';

const RGB_CHANNEL_COUNT = 3;
/** A pixel whose channels differ by less than this, of 255, counts as grey. */
const MIN_CHANNEL_RANGE = 20;
/** A sticker or a logo covers less than this part of a cover. */
const MIN_COLORED_FRACTION = 0.03;
const NO_COLOR = 0;

/** Returns the image's most prominent color as "#rrggbb", or null when it has almost none. */
export function findDominantColor(jpegBytes: Uint8Array): string | null {
  const { data, width, height } = decodeJpeg(jpegBytes, { useTArray: true, formatAsRGBA: false });
  const pixelCounts = new Map<number, number>();
  let coloredCount = 0;
  for (let offset = 0; offset < data.length; offset += RGB_CHANNEL_COUNT) {
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + RGB_CHANNEL_COUNT);
    // `Score` would count a grey pixel toward the hue of its rounding error.
    if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHANNEL_RANGE) continue;
    const argb = argbFromRgb(red, green, blue);
    pixelCounts.set(argb, (pixelCounts.get(argb) ?? 0) + 1);
    coloredCount++;
  }
  if (coloredCount < MIN_COLORED_FRACTION * width * height) return null;

  const [argb = NO_COLOR] = Score.score(pixelCounts, { desired: 1, fallbackColorARGB: NO_COLOR });
  return argb === NO_COLOR ? null : hexFromArgb(argb);
}
