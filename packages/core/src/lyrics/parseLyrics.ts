const TIMED_LINE = /^\s*\[\d+:\d{1,2}(?:[.:]\d+)?\]/m;

export function hasTimestamps(lyricsText: string): boolean {
  return TIMED_LINE.test(lyricsText);
}
