import { LinnetError, throwIfAborted, type ErrorCode } from '../errors';
import { processInChunks } from '../scheduling';
import { getExtension } from '../text';
import { MAX_LIST_ENTRY_COUNT, type LineParser, type ListFile } from './ListFile';
import { createM3uParser } from './m3uParser';
import { createPlsParser } from './plsParser';

const LIST_EXTENSIONS = new Set(['m3u', 'm3u8', 'pls']);
const LINES_PER_CHUNK = 1000;
/** The format is decided from this many characters at the start of the text. */
const HEADER_LENGTH = 8192;

/** A path can start with a brace, as in "{2004} Tide/01.flac". */
const MARKUP = /^\s*(?:<|\{\s*["}])/;
/** NUL characters that only pad the end of a line or of the file are not binary data. */
// eslint-disable-next-line no-control-regex -- Control characters are what it detects.
const BINARY_DATA = /[\x01-\x08]|^\0|\0[^\0\r\n]/;
/** Text that was copied from a terminal or a web page keeps color codes and zero-width spaces. */
// eslint-disable-next-line no-control-regex -- A color code starts with the escape character.
const INVISIBLE_FORMATTING = /\x1b\[[\d;]*[mK]|^[\u200b-\u200f\u202a-\u202e\u2060]+/gm;
/** Lists of stations can contain other `#EXT-X-` tags, such as `#EXT-X-VERSION`. */
const HLS_TAG = /^[ \t]*#EXT-X-(?:TARGETDURATION|MEDIA|STREAM-INF)/m;
const PLS_LINE = /^[ \t]*(?:\[playlist\][ \t]*$|(?:file|title)\d+[ \t]*=)/im;

/** The code for each rejection, because users are told about a station list or about a playlist. */
export interface ListErrorCodes {
  isHls: ErrorCode;
  unsupported: ErrorCode;
  tooLong: ErrorCode;
}

export function isListFileName(name: string): boolean {
  return LIST_EXTENSIONS.has(getExtension(name));
}

export function detectListFormat(text: string): 'm3u' | 'pls' | 'hls' | 'unsupported' {
  const header = text.slice(0, HEADER_LENGTH).replace(INVISIBLE_FORMATTING, '');
  if (MARKUP.test(header) || BINARY_DATA.test(header)) return 'unsupported';
  if (HLS_TAG.test(header)) return 'hls';
  return PLS_LINE.test(header) ? 'pls' : 'm3u';
}

function createLineParser(text: string, errorCodes: ListErrorCodes): LineParser {
  switch (detectListFormat(text)) {
    case 'm3u':
      return createM3uParser();
    case 'pls':
      return createPlsParser();
    case 'hls':
      throw new LinnetError(errorCodes.isHls, 'the file is an HLS playlist of one stream');
    case 'unsupported':
      throw new LinnetError(
        errorCodes.unsupported,
        'the file is markup or binary data, not M3U or PLS',
      );
  }
}

/** Parses an M3U, M3U8 or PLS list. Entries keep their order, and their locations are not validated. */
export async function parseListFile(
  text: string,
  errorCodes: ListErrorCodes,
  signal?: AbortSignal,
): Promise<ListFile> {
  const parser = createLineParser(text, errorCodes);
  await processInChunks(
    text.matchAll(/[^\s\0][^\r\n\0]*/g),
    (lineMatches) => {
      throwIfAborted(signal);
      for (const [rawLine] of lineMatches) {
        const line = rawLine.replace(INVISIBLE_FORMATTING, '').trim();
        if (line !== '') parser.readLine(line);
      }
      if (parser.getEntryCount() > MAX_LIST_ENTRY_COUNT) {
        throw new LinnetError(
          errorCodes.tooLong,
          `the list has more than ${MAX_LIST_ENTRY_COUNT} entries`,
        );
      }
    },
    { chunkSize: LINES_PER_CHUNK },
  );
  return parser.getResult();
}
