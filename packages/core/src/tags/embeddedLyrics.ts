import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { LyricsContentType, TimestampFormat, type ILyricsTag, type ITag } from 'music-metadata';
import { hasTimestamps } from '../text';
import type { AudioTags } from './AudioTags';
import { getMp3FrameSampleCount } from './containers/mpegFrames';
import type { ParsedTag } from './ParsedTag';
import { MAX_LYRICS_BYTES } from './tagLimits';

/** Also matches a prefix or a language, as in "TXXX:lyrics-eng" and "track:LYRICS". */
const LYRICS_ID =
  /(?:^|:)(?:ULT|USLT|SYLT|©lyr|WM\/Lyrics(?:_Synchronised)?|(?:(?:un)?synced[ _]?)?lyrics)(?:[-:].*)?$/i;
const DEFAULT_SAMPLE_RATE = 44_100;

export function isLyricsId(id: string): boolean {
  return LYRICS_ID.test(id);
}

function getMpegFrameMs(sampleRate: number): number {
  return (getMp3FrameSampleCount(sampleRate) * 1000) / sampleRate;
}

function formatLrcTime(timeMs: number): string {
  const minutes = String(Math.floor(timeMs / 60_000));
  const seconds = ((timeMs % 60_000) / 1000).toFixed(3);
  return `${minutes.padStart('mm'.length, '0')}:${seconds.padStart('ss.xxx'.length, '0')}`;
}

/** A SYLT entry is a line, unless entries contain line breaks: then each one is a syllable. */
function convertToLrc(entries: ILyricsTag['syncText'], timeUnitMs: number): string {
  const hasLineBreaks = entries.some(({ text }) => /[\r\n]/.test(text));
  const lines: string[] = [];
  for (const { text, timestamp = 0 } of entries) {
    const time = formatLrcTime(Math.round(timestamp * timeUnitMs));
    const [firstPart = '', ...laterParts] = text.split(/\r\n?|\n/);
    const startLine = (part: string): string => (part === '' ? '' : `[${time}]${part}`);
    if (hasLineBreaks) {
      const openLine = lines.pop();
      const syllable = firstPart === '' ? '' : `<${time}>${firstPart}`;
      lines.push(
        openLine ? openLine + syllable : startLine(firstPart),
        ...laterParts.map(startLine),
      );
    } else {
      lines.push(`[${time}]${text}`);
    }
  }
  return lines.join('\n').trim();
}

/** Uses the file's own entry, because `common.lyrics` drops blank lines. */
function getLyricsText({ value }: ITag, sampleRate: number): string {
  if (typeof value === 'string') return value;
  const {
    text = '',
    syncText,
    contentType,
    timeStampFormat,
  } = (value ?? {}) as Partial<ILyricsTag>;
  if (!syncText) return text;
  // The later content types are chords, events and trivia.
  if (contentType !== undefined && contentType > LyricsContentType.text) return '';
  const isFrameBased = timeStampFormat === TimestampFormat.mpegFrameNumber;
  return convertToLrc(syncText, isFrameBased ? getMpegFrameMs(sampleRate) : 1);
}

/** Prefers timed lyrics to plain ones. */
export function selectLyrics(
  tags: readonly ParsedTag[],
  sampleRate: number | null,
): Pick<AudioTags, 'lyricsText' | 'exceededLimits'> {
  const texts = tags
    .flatMap((tag) => tag.entries)
    .filter((entry) => isLyricsId(entry.id))
    .map((entry) => getLyricsText(entry, sampleRate ?? DEFAULT_SAMPLE_RATE))
    .filter((text) => text.trim() !== '');
  const allowedTexts = texts.filter((text) => utf8fromStringLoose(text).length <= MAX_LYRICS_BYTES);
  return {
    lyricsText: allowedTexts.find(hasTimestamps) ?? allowedTexts[0] ?? null,
    exceededLimits: allowedTexts.length < texts.length ? ['lyrics_too_large'] : [],
  };
}
