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
import { getRoleOfPictureType } from '../embeddedCover';
import type { ParsedTag, Picture } from '../ParsedTag';
import { parseMetadata } from '../parseMetadata';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import type { ParsedContainer } from './ParsedContainer';

const SIGNATURE = 'fLaC';
/** One byte of type and three of size. */
const BLOCK_HEADER_BYTES = 4;
const LAST_BLOCK_FLAG = 0x80;
const BLOCK_TYPES = { streamInfo: 0, padding: 1, comments: 4, cueSheet: 5, picture: 6 };
const EMPTY_LAST_BLOCK = [BLOCK_TYPES.padding | LAST_BLOCK_FLAG, 0, 0, 0];
const FIELD_BYTES = 4;
/** Width, height, color depth and color count. */
const DIMENSIONS_BYTES = 4 * FIELD_BYTES;

interface Block {
  type: number;
  body: ByteSource;
}

async function listBlocks(audio: ByteSource): Promise<Block[]> {
  const blocks: Block[] = [];
  let offset = SIGNATURE.length;
  while (blocks.length < MAX_ENTRY_COUNT) {
    const header = await audio.readBytes(offset, BLOCK_HEADER_BYTES);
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

/** The body holds the picture type, MIME type, description, dimensions and image. */
async function locatePicture(body: ByteSource): Promise<Picture> {
  const readField = async (offset: number): Promise<number> =>
    readBigEndian(await body.readBytes(offset, FIELD_BYTES), 0, FIELD_BYTES);
  const skipText = async (offset: number): Promise<number> =>
    offset + FIELD_BYTES + (await readField(offset));

  const descriptionOffset = await skipText(FIELD_BYTES);
  const imageSizeOffset = (await skipText(descriptionOffset)) + DIMENSIONS_BYTES;
  return {
    role: getRoleOfPictureType(await readField(0)),
    image: sliceSource(body, imageSizeOffset + FIELD_BYTES, await readField(imageSizeOffset)),
  };
}

/** Locates the pictures without reading them, and has music-metadata interpret the other blocks. */
export async function readFlac(audio: ByteSource): Promise<ParsedContainer> {
  const parts: ArrayLike<number>[] = [utf8fromStringLoose(SIGNATURE)];
  const pictures: Picture[] = [];
  const sheetEntries: ParsedTag['entries'] = [];
  for (const { type, body } of await listBlocks(audio)) {
    if (type === BLOCK_TYPES.picture) pictures.push(await locatePicture(body));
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
