export const FRONT_COVER = 3;
export const BACK_COVER = 4;
const LATIN1 = 0;
const UTF8 = 3;

export interface Id3Frame {
  id: string;
  body: Uint8Array;
  formatFlags?: number;
}

interface Id3Options {
  version?: 2 | 3 | 4;
  flags?: number;
  paddingBytes?: number;
}

/** Concatenates bytes and UTF-8 text. */
export function joinBytes(...parts: (string | ArrayLike<number>)[]): Buffer {
  return Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : new Uint8Array(part))),
  );
}

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function encodeLittleEndian(value: number | bigint, length = 4) {
  return Buffer.from(value.toString(16).padStart(2 * length, '0'), 'hex').reverse();
}

export function encodeSyncsafe(value: number): number[] {
  return [21, 14, 7, 0].map((shift) => (value >> shift) & 0x7f);
}

/** A string is declared as UTF-8, and bytes are declared as Latin-1. */
export function buildTextFrame(id: string, text: string | ArrayLike<number>): Id3Frame {
  return { id, body: joinBytes([typeof text === 'string' ? UTF8 : LATIN1], text) };
}

export function buildPictureFrame(image: Uint8Array, pictureType = FRONT_COVER): Id3Frame {
  return { id: 'APIC', body: joinBytes([LATIN1], 'image/jpeg\0', [pictureType, 0], image) };
}

export function buildLyricsFrame(text: string | ArrayLike<number>): Id3Frame {
  return { id: 'USLT', body: joinBytes([typeof text === 'string' ? UTF8 : LATIN1], 'eng\0', text) };
}

export function encodeId3Frame({ id, body, formatFlags = 0 }: Id3Frame, version: number): Buffer {
  if (version === 2) return joinBytes(id, encodeUint32(body.length).subarray(1), body);
  const size = version === 3 ? encodeUint32(body.length) : encodeSyncsafe(body.length);
  return joinBytes(id, size, [0, formatFlags], body);
}

/** For a version 4 tag. */
export function buildChapterFrame(startMs: number, ...frames: Id3Frame[]): Id3Frame {
  const fields = joinBytes(encodeUint32(startMs), Buffer.alloc(12, 0xff));
  const encodedFrames = frames.map((frame) => encodeId3Frame(frame, 4));
  return { id: 'CHAP', body: joinBytes(`ch${startMs}\0`, fields, ...encodedFrames) };
}

/** Builds an ID3v2 tag. Bytes among `frames` are written as they are. */
export function buildId3Tag(
  frames: (Id3Frame | Uint8Array)[],
  { version = 4, flags = 0, paddingBytes = 0 }: Id3Options = {},
): Buffer {
  const body = joinBytes(
    ...frames.map((frame) => ('id' in frame ? encodeId3Frame(frame, version) : frame)),
    Buffer.alloc(paddingBytes),
  );
  return joinBytes('ID3', [version, 0, flags], encodeSyncsafe(body.length), body);
}
