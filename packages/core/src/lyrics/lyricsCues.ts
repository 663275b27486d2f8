import type { LyricsLine } from './parseLyrics';

/** The lines that are highlighted together, such as a line and its translation. */
interface LyricsCue {
  timeMs: number;
  firstLineIndex: number;
  lastLineIndex: number;
}

/** Returns one cue per distinct time. An untimed line belongs to the cue above it. */
export function buildCues(lines: readonly LyricsLine[]): LyricsCue[] {
  const cues: LyricsCue[] = [];
  lines.forEach(({ timeMs }, index) => {
    const lastCue = cues.at(-1);
    if (timeMs !== null && timeMs !== lastCue?.timeMs)
      cues.push({ timeMs, firstLineIndex: index, lastLineIndex: index });
    else if (lastCue) lastCue.lastLineIndex = index;
  });
  return cues;
}

/** Finds the last cue that starts at or before `positionMs`, by binary search. */
export function findCurrentCue(cues: readonly LyricsCue[], positionMs: number): LyricsCue | null {
  let lowIndex = 0;
  let highIndex = cues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((cues[middleIndex]?.timeMs ?? Infinity) <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return cues[lowIndex - 1] ?? null;
}
