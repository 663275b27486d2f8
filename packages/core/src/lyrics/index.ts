export { buildCues, findCurrentCue } from './lyricsCues';
export { parseLyrics, type Lyrics, type LyricsLine } from './parseLyrics';
