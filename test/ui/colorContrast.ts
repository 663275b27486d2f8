/** Red, green and blue, from 0 to 1. */
type Channels = number[];

/** Paints "#rrggbb" or "#rrggbbaa" `colors` over each other, from the bottom up. */
export function blendColors(colors: string[]): Channels {
  return colors.reduce(
    (below: Channels, color) => {
      const [red, green, blue, alpha = 1] = [...Buffer.from(color.slice(1), 'hex')].map(
        (byte) => byte / 255,
      );
      return [red, green, blue].map(
        (channel, index) => channel * alpha + below[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

// The constants below are those of WCAG 2's relative luminance and contrast ratio.

function getLuminance(channels: Channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first: Channels, second: Channels) {
  const luminances = [first, second].map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
