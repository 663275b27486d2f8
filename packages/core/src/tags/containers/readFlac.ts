import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes, encodeBigEndian, readBigEndian } from '../bytes/byteArrays';
import {
  createMemorySource,
  readAllBytes,
  sliceSource,
  type ByteSource,
} from '../bytes/ByteSource';
import { MAX_CUE_SHEET_BYTES } from '../cue/CueSheet';
import { FLAC_SHEET_ID } from '../cue/embeddedSheets';
import type { ParsedTag, Picture } from '../ParsedTag';
import { parseMetadata } from '../parseMetadata';
import { locateFlacPicture } from '../pictures/flacPicture';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import type { ParsedContainer } from './ParsedContainer';

const SIGNATURE = 'fLaC';
/** One byte of type and three of size. */
const BLOCK_HEADER_BYTES = 4;
/** Enough for comments that follow a picture. The audio is not needed, since FLAC states its MD5. */
const BLOCK_READ_AHEAD_BYTES = 1024;
const LAST_BLOCK_FLAG = 0x80;
const BLOCK_TYPES = { streamInfo: 0, padding: 1, comments: 4, cueSheet: 5, picture: 6 };
const EMPTY_LAST_BLOCK = [BLOCK_TYPES.padding | LAST_BLOCK_FLAG, 0, 0, 0];

interface Block {
  type: number;
  body: ByteSource;
}

async function listBlocks(audio: ByteSource): Promise<Block[]> {
  const blocks: Block[] = [];
  let offset = SIGNATURE.length;
  while (blocks.length < MAX_ENTRY_COUNT) {
    const header = await audio.readBytes(offset, BLOCK_HEADER_BYTES, BLOCK_READ_AHEAD_BYTES);
    const [typeAndFlag] = header;
    const bodyStart = offset + BLOCK_HEADER_BYTES;
    const size = readBigEndian(header, 1, 3);
    if (typeAndFlag === undefined || bodyStart + size > audio.size) break;
    blocks.push({
      type: typeAndFlag & ~LAST_BLOCK_FLAG,
      body: sliceSource(audio, bodyStart, size),
    });
    if (typeAndFlag & LAST_BLOCK_FLAG) break;
    offset = bodyStart + size;
  }
  return blocks;
}

export async function locateFlacFrames(audio: ByteSource): Promise<ByteSource> {
  const blocks = await listBlocks(audio);
  const offset = blocks.reduce(
    (sum, { body }) => sum + BLOCK_HEADER_BYTES + body.size,
    SIGNATURE.length,
  );
  return sliceSource(audio, offset);
}

/** Locates the pictures without reading them, and has music-metadata interpret the other blocks. */
export async function readFlac(audio: ByteSource): Promise<ParsedContainer> {
  const parts: ArrayLike<number>[] = [utf8fromStringLoose(SIGNATURE)];
  const pictures: Picture[] = [];
  const sheetEntries: ParsedTag['entries'] = [];
  for (const { type, body } of await listBlocks(audio)) {
    if (type === BLOCK_TYPES.picture) pictures.push(await locateFlacPicture(body));
    if (type === BLOCK_TYPES.cueSheet && body.size <= MAX_CUE_SHEET_BYTES)
      sheetEntries.push({ id: FLAC_SHEET_ID, value: await readAllBytes(body) });
    if (type === BLOCK_TYPES.streamInfo || type === BLOCK_TYPES.comments)
      parts.push([type], encodeBigEndian(body.size, 3), await readAllBytes(body));
  }
  const { format, tag } = await parseMetadata(
    createMemorySource(concatBytes([...parts, EMPTY_LAST_BLOCK])),
  );
  const entries = [...tag.entries, ...sheetEntries];
  return {
    properties: format,
    tags: [{ ...tag, entries, pictures: [...pictures, ...tag.pictures] }],
  };
}
