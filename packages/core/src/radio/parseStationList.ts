import { LinnetError, throwIfAborted } from '../errors';
import { processInChunks } from '../scheduling';
import type { StationInput } from './stationDraft';

const MAX_ENTRY_COUNT = 100_000;
const LINES_PER_CHUNK = 2000;
/** The format is decided from this many characters at the start of the text. */
const HEADER_LENGTH = 8192;

const MARKUP_OR_BINARY = /^\s*(?:<|\{)|\0/;
/** Lists of stations can contain other `#EXT-X-` tags, such as `#EXT-X-VERSION`. */
const HLS_TAG = /#EXT-X-(?:TARGETDURATION|MEDIA|STREAM-INF)/;
const PLS_LINE = /^[ \t]*(?:\[playlist\]|(?:file|title)\d+[ \t]*=)/im;
const PLS_PROPERTY = /^(file|title)(\d+)\s*=(.*)/is;
const EXTINF_PREFIX = /^#\s*EXTINF/i;
const QUOTED_ATTRIBUTE_OR_COMMA = /="[^"]*"|,/g;

/** Receives each trimmed, non-blank line. An entry's `url` can be any text. */
interface ListParser {
  readLine: (line: string) => void;
  getEntryCount: () => number;
  getEntries: () => StationInput[];
}

export function detectListFormat(text: string): 'm3u' | 'pls' | 'hls' | 'unsupported' {
  const header = text.slice(0, HEADER_LENGTH);
  if (MARKUP_OR_BINARY.test(header)) return 'unsupported';
  if (HLS_TAG.test(header)) return 'hls';
  return PLS_LINE.test(header) ? 'pls' : 'm3u';
}

function removeQuotes(value: string): string {
  return value.startsWith('"') && value.endsWith('"') ? value.slice(1, -1) : value;
}

/** `#EXTINF:-1 group-title="Jazz, Soul",Night, FM` gives "Night, FM". */
function parseExtinfName(line: string): string {
  for (const match of line.matchAll(QUOTED_ATTRIBUTE_OR_COMMA)) {
    if (match[0] === ',') return line.slice(match.index + 1);
  }
  return '';
}

function createM3uParser(): ListParser {
  const entries: StationInput[] = [];
  let pendingName = '';
  return {
    readLine(line) {
      if (EXTINF_PREFIX.test(line)) {
        pendingName = parseExtinfName(line);
      } else if (!line.startsWith('#')) {
        entries.push({ name: pendingName, url: removeQuotes(line) });
        pendingName = '';
      }
    },
    getEntryCount: () => entries.length,
    getEntries: () => entries,
  };
}

function createPlsParser(): ListParser {
  const entries: StationInput[] = [];
  const sectionEntries = new Map<number, StationInput>();

  function closeSection(): void {
    const indexes = [...sectionEntries.keys()].sort((first, second) => first - second);
    for (const index of indexes) {
      const entry = sectionEntries.get(index);
      if (entry?.url) entries.push(entry);
    }
    sectionEntries.clear();
  }

  return {
    readLine(line) {
      // The indexes start again where two files were joined, with or without a second header.
      if (line.toLowerCase() === '[playlist]') closeSection();
      const [, key, indexText, value = ''] = PLS_PROPERTY.exec(line) ?? [];
      if (key === undefined) return;
      const field = key.toLowerCase() === 'file' ? 'url' : 'name';
      const index = Number(indexText);
      if (sectionEntries.get(index)?.[field]) closeSection();
      const entry = sectionEntries.get(index) ?? { name: '', url: '' };
      entry[field] = field === 'url' ? removeQuotes(value.trim()) : value;
      sectionEntries.set(index, entry);
    },
    getEntryCount: () => entries.length + sectionEntries.size,
    getEntries() {
      closeSection();
      return entries;
    },
  };
}

function createListParser(text: string): ListParser {
  switch (detectListFormat(text)) {
    case 'm3u':
      return createM3uParser();
    case 'pls':
      return createPlsParser();
    case 'hls':
      throw new LinnetError('station_list_is_hls', 'the file is an HLS playlist of one stream');
    case 'unsupported':
      throw new LinnetError(
        'station_list_unsupported',
        'the file is markup or binary data, not M3U or PLS',
      );
  }
}

/** Resolves with the entries of an M3U or PLS list, in order. Their URLs are not validated. */
export async function parseStationList(
  text: string,
  signal?: AbortSignal,
): Promise<StationInput[]> {
  const parser = createListParser(text);
  await processInChunks(
    text.matchAll(/\S[^\r\n]*/g),
    (lineMatches) => {
      throwIfAborted(signal);
      for (const [line] of lineMatches) parser.readLine(line.trimEnd());
      if (parser.getEntryCount() > MAX_ENTRY_COUNT) {
        throw new LinnetError(
          'station_list_too_long',
          `the list has more than ${MAX_ENTRY_COUNT} entries`,
        );
      }
    },
    { chunkSize: LINES_PER_CHUNK },
  );
  return parser.getEntries();
}
