import type { Chapter } from '../../tags';

const MAX_SHORT_TRACK_DURATION_MS = 20 * 60_000;

/** What sets an audiobook, a podcast or a long mix apart from a song. */
export interface Recording {
  /** Also true for a podcast. */
  isAudiobook: boolean;
  /** A long recording has a resume position and jump buttons. */
  isLong: boolean;
  chapters: readonly Chapter[];
}

export const DEFAULT_RECORDING: Recording = { isAudiobook: false, isLong: false, chapters: [] };

export function createRecording(
  isAudiobook: boolean,
  durationMs: number,
  chapters: readonly Chapter[],
): Recording {
  return { isAudiobook, isLong: isAudiobook || durationMs > MAX_SHORT_TRACK_DURATION_MS, chapters };
}

/** Returns -1 before the first chapter. */
export function findChapterIndex(chapters: readonly Chapter[], positionMs: number): number {
  const nextIndex = chapters.findIndex(({ startMs }) => startMs > positionMs);
  return (nextIndex === -1 ? chapters.length : nextIndex) - 1;
}

/** Returns Infinity within the last chapter, which ends with its track. */
export function getChapterEndMs(chapters: readonly Chapter[], positionMs: number): number {
  return chapters[findChapterIndex(chapters, positionMs) + 1]?.startMs ?? Infinity;
}
