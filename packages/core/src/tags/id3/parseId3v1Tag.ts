import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { LegacyTagEncoding } from '../../text';
import { concatBytes, truncateAtZero } from '../bytes/byteArrays';
import type { ParsedTag } from '../ParsedTag';
import { parseTextFrames, TEXT_ENCODINGS, type TextFrame } from './parseTextFrames';

export const ID3V1_TAG_BYTES = 128;
const TEXT_FIELDS = [
  { frameId: 'TIT2', start: 3, end: 33 },
  { frameId: 'TPE1', start: 33, end: 63 },
  { frameId: 'TALB', start: 63, end: 93 },
  { frameId: 'TYER', start: 93, end: 97 },
];

function createFrame(id: string, field: Uint8Array): TextFrame {
  return { id, body: concatBytes([[TEXT_ENCODINGS.latin1], truncateAtZero(field)]) };
}

/** Converts the fields to ID3v2 frames, which share their text encoding and genre numbers. */
export function parseId3v1Tag(bytes: Uint8Array, encoding: LegacyTagEncoding): Promise<ParsedTag> {
  const frames = TEXT_FIELDS.map(({ frameId, start, end }) =>
    createFrame(frameId, bytes.subarray(start, end)),
  );
  // Version 1.1 ends the comment early to hold a track number.
  const [commentTerminator, trackNo = 0, genreIndex = 0] = bytes.subarray(-3);
  if (commentTerminator === 0) frames.push(createFrame('TRCK', utf8fromStringLoose(`${trackNo}`)));
  frames.push(createFrame('TCON', utf8fromStringLoose(`(${genreIndex})`)));
  return parseTextFrames(frames, encoding);
}
