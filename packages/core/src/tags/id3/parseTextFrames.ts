import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { LegacyTagEncoding } from '../../text';
import { concatBytes, encodeBigEndian } from '../bytes/byteArrays';
import { createMemorySource } from '../bytes/ByteSource';
import type { ParsedTag } from '../ParsedTag';
import { parseMetadata } from '../parseMetadata';

export const TEXT_ENCODINGS = { latin1: 0, utf16: 1, utf16BigEndian: 2, utf8: 3 };
/** Encoding and language. */
const USLT_HEADER_BYTES = 4;
/** Encoding, language, timestamp format and content type. */
const SYLT_HEADER_BYTES = 6;
const TIMESTAMP_BYTES = 4;
const SYNCSAFE_SHIFTS = [21, 14, 7, 0];

export interface TextFrame {
  id: string;
  /** Starts with one of `TEXT_ENCODINGS`. */
  body: Uint8Array;
}

function convertToUtf8(bytes: Uint8Array, encoding: LegacyTagEncoding): Uint8Array {
  // A fixed-size field can end within a character.
  return utf8fromStringLoose(legacyHookDecode(bytes, encoding).replace(/\uFFFD$/, ''));
}

/** `content` is a description, then pairs of a text and a timestamp. A zero byte ends each text. */
function convertSyncedLyrics(content: Uint8Array, encoding: LegacyTagEncoding): Uint8Array {
  const parts: Uint8Array[] = [];
  let start = 0;
  for (let end = content.indexOf(0); end !== -1; end = content.indexOf(0, start)) {
    const nextStart = end + 1 + (start === 0 ? 0 : TIMESTAMP_BYTES);
    parts.push(
      convertToUtf8(content.subarray(start, end), encoding),
      content.subarray(end, nextStart),
    );
    start = nextStart;
  }
  return concatBytes(parts);
}

function getHeaderBytes(frameId: string): number {
  if (frameId === 'SYLT') return SYLT_HEADER_BYTES;
  return frameId === 'USLT' || frameId === 'ULT' ? USLT_HEADER_BYTES : 1;
}

/** music-metadata does not report which values were declared as Latin-1, so they change first. */
function applyLegacyEncoding({ id, body }: TextFrame, encoding: LegacyTagEncoding): TextFrame {
  if (body[0] !== TEXT_ENCODINGS.latin1) return { id, body };
  const headerBytes = getHeaderBytes(id);
  const convertContent = id === 'SYLT' ? convertSyncedLyrics : convertToUtf8;
  const content = convertContent(body.subarray(headerBytes), encoding);
  return { id, body: concatBytes([[TEXT_ENCODINGS.utf8], body.subarray(1, headerBytes), content]) };
}

export function encodeId3Tag(frames: readonly TextFrame[]): Uint8Array {
  // Only version 2 has ids of three letters. music-metadata reads version 4 ids in version 3.
  const version = frames[0]?.id.length === 3 ? 2 : 3;
  const frameFlags = version === 2 ? [] : [0, 0];
  const frameList = concatBytes(
    frames.flatMap(({ id, body }) => [
      utf8fromStringLoose(id),
      encodeBigEndian(body.length, id.length),
      frameFlags,
      body,
    ]),
  );
  const size = SYNCSAFE_SHIFTS.map((shift) => (frameList.length >> shift) & 0x7f);
  return concatBytes([utf8fromStringLoose('ID3'), [version, 0, 0], size, frameList]);
}

/** Has music-metadata interpret `frames`, as a tag that holds nothing else. */
export async function parseTextFrames(
  frames: readonly TextFrame[],
  encoding: LegacyTagEncoding,
): Promise<ParsedTag> {
  const convertedFrames = frames
    .filter(({ id, body }) => body.length > getHeaderBytes(id))
    .map((frame) => applyLegacyEncoding(frame, encoding));
  const { tag } = await parseMetadata(createMemorySource(encodeId3Tag(convertedFrames)));
  return tag;
}
