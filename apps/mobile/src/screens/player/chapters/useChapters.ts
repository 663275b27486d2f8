import { findChapterIndex, getChapterEndMs } from '@linnet/core/library';
import type { Chapter } from '@linnet/core/tags';
import { formatTimeLeft } from '../../../messages/formatTimeLeft';
import { usePlayback, usePlaybackProgress } from '../../../stores/usePlayback';

interface Chapters {
  chapters: readonly Chapter[];
  /** -1 before the first chapter. */
  currentIndex: number;
}

export function useChapters(): Chapters {
  const chapters = usePlayback((state) => state.recording.chapters);
  const currentIndex = usePlaybackProgress(({ positionMs }) =>
    findChapterIndex(chapters, positionMs),
  );
  return { chapters, currentIndex };
}

export function getChapterTitle({ title }: Chapter, index: number): string {
  return title === '' ? `Chapter ${index + 1}` : title;
}

/** Returns how long the rest of the chapter or track takes at the present speed. */
export function useTimeLeftLabel(scope: 'chapter' | 'track'): string {
  const chapters = usePlayback((state) => state.recording.chapters);
  const speed = usePlayback((state) => state.speed);
  return usePlaybackProgress(({ positionMs, durationMs }) => {
    const endMs = scope === 'chapter' ? getChapterEndMs(chapters, positionMs) : durationMs;
    return formatTimeLeft((Math.min(endMs, durationMs) - positionMs) / speed);
  });
}
