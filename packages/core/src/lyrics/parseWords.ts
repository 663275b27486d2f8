import { getMatchedTimeMs, LRC_TIME } from '../text';

/** Offsets count from the time of the line, so a repeated line shares its words. */
export interface Syllable {
  characterCount: number;
  startOffsetMs: number;
  endOffsetMs: number;
}

/** Text that a line break cannot divide. */
export interface LyricsWord {
  text: string;
  hasSpaceAfter: boolean;
  syllables: Syllable[];
}

/** The text between two word timestamps. */
interface Segment {
  text: string;
  startOffsetMs: number;
  endOffsetMs: number;
}

/** Editors write word timestamps in either kind of bracket. */
export const WORD_TIMESTAMP = new RegExp(String.raw`[<[]${LRC_TIME}[>\]]`, 'g');
/** Applies when no timestamp closes the line. */
const LAST_SEGMENT_DURATION_MS = 600;
/** Thai, Lao, Burmese, Khmer, Chinese and Japanese have no spaces between words. */
const UNSPACED_SCRIPT_START = /^[\u0E01-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u9FFF]/;

function splitSegments(content: string, lineTimeMs: number): Segment[] {
  const segments: Segment[] = [];
  let textStart = 0;
  let startOffsetMs = 0;
  for (const match of content.matchAll(WORD_TIMESTAMP)) {
    const endOffsetMs = Math.max(startOffsetMs, getMatchedTimeMs(match) - lineTimeMs);
    segments.push({ text: content.slice(textStart, match.index), startOffsetMs, endOffsetMs });
    textStart = match.index + match[0].length;
    startOffsetMs = endOffsetMs;
  }
  const endOffsetMs = startOffsetMs + LAST_SEGMENT_DURATION_MS;
  return [...segments, { text: content.slice(textStart), startOffsetMs, endOffsetMs }];
}

/** Appends to `words`. The words of one segment share its time by their lengths. */
function appendSegment(words: LyricsWord[], segment: Segment): void {
  const parts = segment.text.split(/\s+/);
  const msPerCharacter = (segment.endOffsetMs - segment.startOffsetMs) / parts.join('').length;
  let { startOffsetMs } = segment;
  parts.forEach((text, index) => {
    const lastWord = words.at(-1);
    if (lastWord && index > 0) lastWord.hasSpaceAfter = true;
    if (text === '') return;

    const endOffsetMs = startOffsetMs + Math.floor(text.length * msPerCharacter);
    const syllable = { characterCount: text.length, startOffsetMs, endOffsetMs };
    startOffsetMs = endOffsetMs;
    if (lastWord && !lastWord.hasSpaceAfter && !UNSPACED_SCRIPT_START.test(text)) {
      lastWord.text += text;
      lastWord.syllables.push(syllable);
    } else {
      words.push({ text, hasSpaceAfter: false, syllables: [syllable] });
    }
  });
}

/**
 * Parses `content` such as `<00:01.00>Har<00:01.50>bor <00:02.00>lights<00:03.00>`. Returns no
 * words unless text follows a timestamp, because `Harbor lights[00:03.00]` only states an end.
 */
export function parseWords(content: string, lineTimeMs: number): LyricsWord[] {
  const segments = splitSegments(content.trimEnd(), lineTimeMs);
  if (segments.slice(1).every(({ text }) => text.trim() === '')) return [];
  const words: LyricsWord[] = [];
  for (const segment of segments) appendSegment(words, segment);
  return words;
}
