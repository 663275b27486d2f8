import sharp from 'sharp';

/** Builds a square JPEG of one CSS `color`. */
export function buildImage(color: string, sizePx = 16) {
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
