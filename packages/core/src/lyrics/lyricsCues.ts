import type { LyricsLine } from './parseLyrics';

/** The lines that are highlighted together, such as a line and its translation. */
interface LyricsCue {
  timeMs: number;
  /** The end of the last timed word, or `timeMs` without one. */
  endMs: number;
  firstLineIndex: number;
  lastLineIndex: number;
}

/** Returns one cue per distinct time. An untimed line belongs to the cue above it. */
export function buildCues(lines: readonly LyricsLine[]): LyricsCue[] {
  const cues: LyricsCue[] = [];
  lines.forEach(({ timeMs, words }, index) => {
    const endMs = (timeMs ?? 0) + (words?.at(-1)?.syllables.at(-1)?.endOffsetMs ?? 0);
    const lastCue = cues.at(-1);
    if (timeMs !== null && timeMs !== lastCue?.timeMs) {
      cues.push({ timeMs, endMs, firstLineIndex: index, lastLineIndex: index });
    } else if (lastCue) {
      lastCue.lastLineIndex = index;
      lastCue.endMs = Math.max(lastCue.endMs, endMs);
    }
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

/** Finds the cue before the current one. In a duet, its words can last into the current cue. */
export function findPreviousCue(cues: readonly LyricsCue[], positionMs: number): LyricsCue | null {
  const cue = findCurrentCue(cues, positionMs);
  return cue && findCurrentCue(cues, cue.timeMs - 1);
}

export function isLineInCue(cue: LyricsCue | null, lineIndex: number): boolean {
  return cue !== null && lineIndex >= cue.firstLineIndex && lineIndex <= cue.lastLineIndex;
}
