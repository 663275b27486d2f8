import { hash } from 'node:crypto';
import { encodeUint32, FRONT_COVER } from './buildId3Tag';

const SAMPLE_RATE = 44_100;
const BLOCK_TYPES = { streamInfo: 0, padding: 1, comments: 4, cueSheet: 5, picture: 6 };
const LAST_BLOCK_FLAG = 0x80;

/** An array gives one comment per value. */
export type FlacTags = Record<string, string | number | string[]>;

interface FlacOptions {
  durationMs?: number;
  cover?: Uint8Array;
  cueBlock?: Buffer;
  /** Follows the metadata in place of audio frames. Without it, the file has no `audioKey`. */
  audio?: Uint8Array | string;
}

function encodeBlock(type: number, body: Buffer) {
  return Buffer.concat([Buffer.of(type), encodeUint32(body.length).subarray(1), body]);
}

function encodeStreamInfo(durationMs: number, audio: FlacOptions['audio']) {
  const body = Buffer.alloc(34);
  const sampleCount = BigInt(Math.round((durationMs * SAMPLE_RATE) / 1000));
  body.writeUInt16BE(4096, 0);
  body.writeUInt16BE(4096, 2);
  // 20 bits of sample rate, 3 of channel count - 1, 5 of bit depth - 1 and 36 of sample count.
  body.writeBigUInt64BE(
    (BigInt(SAMPLE_RATE) << 44n) | (1n << 41n) | (15n << 36n) | sampleCount,
    10,
  );
  if (audio !== undefined) hash('md5', audio, 'buffer').copy(body, 18);
  return body;
}

export function encodeComments(tags: FlacTags) {
  const encodeText = (text: string) => [
    encodeUint32(Buffer.byteLength(text)).reverse(),
    Buffer.from(text),
  ];
  const comments = Object.entries(tags).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name.toUpperCase()}=${value}`),
  );
  return Buffer.concat([
    ...encodeText('test'),
    encodeUint32(comments.length).reverse(),
    ...comments.flatMap(encodeText),
  ]);
}

export function encodeFlacPicture(image: Uint8Array) {
  const mimeType = Buffer.from('image/jpeg');
  const emptyDescriptionAndDimensions = Buffer.alloc(20);
  return Buffer.concat([
    encodeUint32(FRONT_COVER),
    encodeUint32(mimeType.length),
    mimeType,
    emptyDescriptionAndDimensions,
    encodeUint32(image.length),
    image,
  ]);
}

/** Builds a FLAC file that has valid metadata but does not play. `tags` are Vorbis comments. */
export function buildFlacFile(
  tags: FlacTags = {},
  { durationMs = 180_000, cover, cueBlock, audio }: FlacOptions = {},
) {
  return Buffer.concat([
    Buffer.from('fLaC'),
    encodeBlock(BLOCK_TYPES.streamInfo, encodeStreamInfo(durationMs, audio)),
    encodeBlock(BLOCK_TYPES.comments, encodeComments(tags)),
    cueBlock ? encodeBlock(BLOCK_TYPES.cueSheet, cueBlock) : Buffer.alloc(0),
    cover ? encodeBlock(BLOCK_TYPES.picture, encodeFlacPicture(cover)) : Buffer.alloc(0),
    encodeBlock(BLOCK_TYPES.padding | LAST_BLOCK_FLAG, Buffer.alloc(16)),
    Buffer.from(audio ?? 'audio'),
  ]);
}
