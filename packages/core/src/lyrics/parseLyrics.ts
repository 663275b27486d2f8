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

/** CR CR LF is the result of converting a file to CRLF twice. */
const LINE_BREAK = /\r{0,2}\n|[\r\u2028\u2029]/;

/** Matches `1:02`, `01:02.5`, `01:02,500`, `01:02:50` (hundredths) and `1:02:03.45` (hours). */
const TIME = String.raw`(?:(\d{1,2}):(?=\d{1,2}:\d{1,2}[.,]))?(\d{1,4}):(\d{1,2})(?:[.,:](\d{1,9}))?`;
const LEADING_TIMESTAMP = new RegExp(String.raw`\s*\[ ?${TIME} ?\]`, 'gy');
/** Editors write word timestamps in either kind of bracket. */
const WORD_TIMESTAMP = new RegExp(String.raw`<${TIME}>|\[${TIME}\]`, 'g');

/** Only these keys are hidden, because `[Chorus: Ana]` has the same shape and is text. */
const HEADER =
  /^\[(?:al|ar|au|by|encoding|hash|id|kana|la|lang|language|length|lr|offset|qq|re|sign|ti|tool|total|ve|#) ?:.*\]$/i;
const OFFSET_HEADER = /\[offset ?: *([+-]?\d{1,9}) *\]/i;

/** A line break at the end of `text` ends the last line and does not start another. */
function splitLines(text: string): string[] {
  // Text exported from a tag can end in NUL. Text from a web page has spaces that never wrap.
  const lines = text.replaceAll('\0', '').replaceAll('\u00A0', ' ').split(LINE_BREAK);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

function parseLeadingTimesMs(line: string): number[] {
  return Array.from(
    line.matchAll(LEADING_TIMESTAMP),
    ([, hours = '0', minutes, seconds, fraction = '0']) => {
      const wholeSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
      return Math.round(Number(`${wholeSeconds}.${fraction}`) * 1000);
    },
  );
}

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

export function hasTimestamps(lyricsText: string): boolean {
  return splitLines(lyricsText).some((line) => parseLeadingTimesMs(line).length > 0);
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
