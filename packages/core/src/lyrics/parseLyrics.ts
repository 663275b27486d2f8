import { hasTimestamps, LEADING_TIMESTAMP, parseLeadingTimesMs, splitLines } from '../text';
import { parseWords, WORD_TIMESTAMP, type LyricsWord } from './parseWords';

export interface LyricsLine {
  /** Null for a line without a timestamp, also within timed lyrics. */
  timeMs: number | null;
  text: string;
  /** Set when the file times the words of the line. */
  words?: LyricsWord[];
  /** The number of the singer in a duet. */
  voice?: number;
  /** True for backing vocals, which are written `[bg: ...]` below their line. */
  isBackground?: boolean;
}

export interface Lyrics {
  isTimed: boolean;
  /** In display order. */
  lines: LyricsLine[];
}

/** A timed line with the untimed lines below it, which move with it when lines are sorted. */
interface LineGroup {
  timeMs: number;
  /** The time before the file's offset is applied. */
  sourceTimeMs: number;
  lines: LyricsLine[];
}

/** Only these keys are hidden, because `[Chorus: Ana]` has the same shape and is text. */
const HEADER =
  /^\[(?:al|ar|au|by|encoding|hash|id|kana|la|lang|language|length|lr|offset|qq|re|sign|ti|tool|total|ve|#) ?:.*\]$/i;
const OFFSET_HEADER = /\[offset ?: *([+-]?\d{1,9}) *\]/i;

/** Matches `v1:` or `v2:`. An uppercase label can number a verse, unless word times follow it. */
const VOICE_LABEL = /^\s*(?:v|V(?=\d+:\s*<))(\d+):/;
const BACKGROUND_LINE = /^\s*\[bg:(.*)\]\s*$/i;

/** `content` is a line without its leading timestamps. */
function parseContent(content: string, lineTimeMs: number): Omit<LyricsLine, 'timeMs'> {
  const voice = VOICE_LABEL.exec(content)?.[1];
  const sungContent = content.replace(VOICE_LABEL, '');
  const words = parseWords(sungContent, lineTimeMs);
  return {
    text: sungContent.replace(WORD_TIMESTAMP, '').replace(/ {2,}/g, ' ').trim(),
    ...(words.length > 0 && { words }),
    ...(voice !== undefined && { voice: Number(voice) }),
  };
}

/** A line with word times but no timestamp of its own takes that of the timed line above it. */
function parseDependentLine(sourceLine: string, group: LineGroup): LyricsLine {
  const backgroundContent = BACKGROUND_LINE.exec(sourceLine)?.[1];
  const content = parseContent(backgroundContent ?? sourceLine, group.sourceTimeMs);
  const line = { timeMs: content.words ? group.timeMs : null, ...content };
  if (backgroundContent === undefined) return line;
  return { voice: group.lines[0]?.voice, ...line, isBackground: true };
}

/** A positive `offsetMs` shows every line earlier. */
function parseTimedLines(sourceLines: string[], offsetMs: number): LyricsLine[] {
  let currentGroup: LineGroup = { timeMs: 0, sourceTimeMs: offsetMs, lines: [] };
  const groups = [currentGroup];

  for (const sourceLine of sourceLines) {
    const sourceTimesMs = parseLeadingTimesMs(sourceLine);
    if (sourceTimesMs.length === 0) {
      currentGroup.lines.push(parseDependentLine(sourceLine, currentGroup));
      continue;
    }
    const earliestTimeMs = sourceTimesMs.reduce((left, right) => Math.min(left, right));
    const content = parseContent(sourceLine.replace(LEADING_TIMESTAMP, ''), earliestTimeMs);
    const lineGroups = sourceTimesMs.map((sourceTimeMs) => {
      const timeMs = Math.max(0, sourceTimeMs - offsetMs);
      return { timeMs, sourceTimeMs, lines: [{ timeMs, ...content }] };
    });
    currentGroup = lineGroups[0] ?? currentGroup;
    for (const group of lineGroups) groups.push(group);
  }

  return groups.sort((left, right) => left.timeMs - right.timeMs).flatMap((group) => group.lines);
}

/** Parses LRC or plain text. Blank lines are kept. */
export function parseLyrics(lyricsText: string): Lyrics {
  const sourceLines = splitLines(lyricsText).filter((line) => !HEADER.test(line.trim()));
  if (!hasTimestamps(lyricsText)) {
    const lines = sourceLines.map((line) => ({ timeMs: null, text: line.trimEnd() }));
    return { isTimed: false, lines };
  }
  const offsetMs = Number(OFFSET_HEADER.exec(lyricsText)?.[1] ?? 0);
  return { isTimed: true, lines: parseTimedLines(sourceLines, offsetMs) };
}
