import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_MUSIC_DIRECTORY } from './demoAlbums';

const LYRICS_PATH = 'Vera Okafor/Velvet Room/02 Two for the Last Tram.lrc';
const SECONDS_PER_LINE = 4;
const SECONDS_PER_SYLLABLE = 0.4;
const LAST_SYLLABLE_SECONDS = 1;
/** The voices alternate. A hyphen separates syllables. */
const LINES = [
  'The band is pack-ing up to go',
  'The rain is com-ing down',
  'I hear the last tram, soft and slow',
  'It’s leav-ing for up-town',
  'One tick-et, please',
  'No, make it two',
  'I’ll take the win-dow seat',
  'And I’ll sit next to you',
];

function formatTime(seconds: number): string {
  return `00:${seconds.toFixed(2).padStart('ss.xx'.length, '0')}`;
}

function formatLine(line: string, lineIndex: number): string {
  const getSeconds = (index: number): number =>
    1 + lineIndex * SECONDS_PER_LINE + index * SECONDS_PER_SYLLABLE;
  const syllables = line
    .split(/-|(?<= )/)
    .map((text, index) => `<${formatTime(getSeconds(index))}>${text}`);
  const endTime = formatTime(getSeconds(syllables.length - 1) + LAST_SYLLABLE_SECONDS);
  return `[${formatTime(getSeconds(0))}]v${(lineIndex % 2) + 1}:${syllables.join('')}<${endTime}>\n`;
}

/** Writes lyrics with word times and two voices beside the demo's duet. */
export function writeDuetLyrics(): Promise<void> {
  return writeFile(join(DEMO_MUSIC_DIRECTORY, LYRICS_PATH), LINES.map(formatLine).join(''));
}
