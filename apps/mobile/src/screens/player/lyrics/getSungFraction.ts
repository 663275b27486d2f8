import type { Syllable } from '@linnet/core/lyrics';

/** Returns how much of a word's text, from 0 to 1, has been sung at `offsetMs` into its line. */
export function getSungFraction(syllables: readonly Syllable[], offsetMs: number): number {
  'worklet';
  let sungCount = 0;
  let totalCount = 0;
  for (const { characterCount, startOffsetMs, endOffsetMs } of syllables) {
    const fraction = (offsetMs - startOffsetMs) / Math.max(1, endOffsetMs - startOffsetMs);
    sungCount += characterCount * Math.min(Math.max(0, fraction), 1);
    totalCount += characterCount;
  }
  return sungCount / totalCount;
}
