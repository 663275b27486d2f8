export { buildCues, findCurrentCue } from './lyricsCues';
export { hasTimestamps, parseLyrics, type Lyrics, type LyricsLine } from './parseLyrics';
