import type { ParsedTag } from './ParsedTag';

/** A chapter ends where the next one starts. */
export interface Chapter {
  /** Empty when the file names none. */
  title: string;
  startMs: number;
}

const MS_PER_SECOND = 1000;

/** Returns the chapters in order, or none if fewer than two. `durationMs` is 0 when unknown. */
export function selectChapters(tags: readonly ParsedTag[], durationMs: number): Chapter[] {
  const entries = tags.find(({ common }) => common.chapters?.length)?.common.chapters ?? [];
  const chapters = entries
    .map(({ title, start, timeScale = 1 }) => ({
      title: title.replaceAll('\0', ' ').trim(),
      startMs: Math.round((start * MS_PER_SECOND) / timeScale),
    }))
    .filter(({ startMs }) => startMs >= 0 && startMs < (durationMs || Infinity))
    .sort((left, right) => left.startMs - right.startMs)
    .filter(({ startMs }, index, sorted) => startMs !== sorted[index - 1]?.startMs);
  return chapters.length > 1 ? chapters : [];
}
