import {
  hasTimestamps,
  LEADING_TIMESTAMP,
  LRC_TIME,
  parseLeadingTimesMs,
  splitLines,
} from '../text';

export interface LyricsLine {
  /** Null for a line without a timestamp, also within timed lyrics. */
  timeMs: number | null;
  text: string;
}

export interface Lyrics {
  isTimed: boolean;
  /** In display order. */
  lines: LyricsLine[];
}

/** A timed line with the untimed lines below it, which move with it when lines are sorted. */
interface LineGroup {
  timeMs: number;
  lines: LyricsLine[];
}

/** Editors write word timestamps in either kind of bracket. */
const WORD_TIMESTAMP = new RegExp(String.raw`<${LRC_TIME}>|\[${LRC_TIME}\]`, 'g');

/** Only these keys are hidden, because `[Chorus: Ana]` has the same shape and is text. */
const HEADER =
  /^\[(?:al|ar|au|by|encoding|hash|id|kana|la|lang|language|length|lr|offset|qq|re|sign|ti|tool|total|ve|#) ?:.*\]$/i;
const OFFSET_HEADER = /\[offset ?: *([+-]?\d{1,9}) *\]/i;

function removeTimestamps(line: string): string {
  return line
    .replace(LEADING_TIMESTAMP, '')
    .replace(WORD_TIMESTAMP, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** A positive `offsetMs` shows every line earlier. */
function parseTimedLines(sourceLines: string[], offsetMs: number): LyricsLine[] {
  let currentGroup: LineGroup = { timeMs: 0, lines: [] };
  const groups = [currentGroup];

  for (const sourceLine of sourceLines) {
    const text = removeTimestamps(sourceLine);
    const lineGroups = parseLeadingTimesMs(sourceLine)
      .map((timeMs) => Math.max(0, timeMs - offsetMs))
      .map((timeMs) => ({ timeMs, lines: [{ timeMs, text }] }));
    if (lineGroups[0]) currentGroup = lineGroups[0];
    else currentGroup.lines.push({ timeMs: null, text });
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
