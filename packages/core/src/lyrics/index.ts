export { buildCues, findCurrentCue, findPreviousCue, isLineInCue } from './lyricsCues';
export { parseLyrics, type Lyrics, type LyricsLine } from './parseLyrics';
export type { LyricsWord, Syllable } from './parseWords';
