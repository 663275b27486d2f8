/** CR CR LF is the result of converting a file to CRLF twice. */
const LINE_BREAK = /\r{0,2}\n|[\r\u2028\u2029]/;

/** Matches `1:02`, `01:02.5`, `01:02,500`, `01:02:50` (hundredths) and `1:02:03.45` (hours). */
export const LRC_TIME = String.raw`(?:(\d{1,2}):(?=\d{1,2}:\d{1,2}[.,]))?(\d{1,4}):(\d{1,2})(?:[.,:](\d{1,9}))?`;
export const LEADING_TIMESTAMP = new RegExp(String.raw`\s*\[ ?${LRC_TIME} ?\]`, 'gy');

/** A line break at the end of `text` ends the last line and does not start another. */
export function splitLines(text: string): string[] {
  // Text exported from a tag can end in NUL. Text from a web page has spaces that never wrap.
  const lines = text.replaceAll('\0', '').replaceAll('\u00A0', ' ').split(LINE_BREAK);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

/** `match` has the groups of `LRC_TIME`. */
export function getMatchedTimeMs(match: RegExpMatchArray): number {
  const [, hours = '0', minutes, seconds, fraction = '0'] = match;
  const wholeSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return Math.round(Number(`${wholeSeconds}.${fraction}`) * 1000);
}

export function parseLeadingTimesMs(line: string): number[] {
  return Array.from(line.matchAll(LEADING_TIMESTAMP), getMatchedTimeMs);
}

export function hasTimestamps(lyricsText: string): boolean {
  return splitLines(lyricsText).some((line) => parseLeadingTimesMs(line).length > 0);
}
