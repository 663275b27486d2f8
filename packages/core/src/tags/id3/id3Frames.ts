import { concatBytes, readBigEndian, readLatin1 } from '../bytes/byteArrays';
import {
  createMemorySource,
  readAllBytes,
  sliceSource,
  type ByteSource,
} from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';

const TAG_HEADER_BYTES = 10;
const SIZE_FIELD_BYTES = 4;
const TAG_FLAGS = { unsynchronized: 0x80, extendedHeader: 0x40, footer: 0x10 };
const VERSION_3_FRAME_FLAGS = { compressedOrEncrypted: 0xc0, grouped: 0x20 };
const VERSION_4_FRAME_FLAGS = {
  grouped: 0x40,
  compressedOrEncrypted: 0x0c,
  unsynchronized: 0x02,
  dataLength: 0x01,
};
/** A frame header has an id and a size of `fieldBytes` each. Version 3 adds two bytes of flags. */
const VERSION_2_LAYOUT = { fieldBytes: 3, headerBytes: 6 };
const VERSION_3_LAYOUT = { fieldBytes: 4, headerBytes: 10 };

export interface Id3Frame {
  id: string;
  body: ByteSource;
}

/** A syncsafe integer uses 7 bits of each byte. */
function readSyncsafe(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 0x80 + (byte & 0x7f), 0);
}

/** Unsynchronization inserts a zero byte after 0xFF, so that a tag holds no MPEG frame header. */
async function removeUnsynchronization(source: ByteSource): Promise<ByteSource> {
  const bytes = await readAllBytes(source);
  const parts: Uint8Array[] = [];
  let partStart = 0;
  for (let index = bytes.indexOf(0xff); index !== -1; index = bytes.indexOf(0xff, index + 1)) {
    if (bytes[index + 1] !== 0) continue;
    parts.push(bytes.subarray(partStart, index + 1));
    partStart = index + 2;
  }
  return createMemorySource(concatBytes([...parts, bytes.subarray(partStart)]));
}

async function locateFrameList(
  tagBody: ByteSource,
  version: number,
  flags: number,
): Promise<ByteSource> {
  const isUnsynchronized = version < 4 && flags & TAG_FLAGS.unsynchronized;
  const body = isUnsynchronized ? await removeUnsynchronization(tagBody) : tagBody;
  if (!(flags & TAG_FLAGS.extendedHeader)) return body;

  const sizeField = await body.readBytes(0, SIZE_FIELD_BYTES);
  if (version === 4) return sliceSource(body, readSyncsafe(sizeField));
  return sliceSource(body, SIZE_FIELD_BYTES + readBigEndian(sizeField, 0, SIZE_FIELD_BYTES));
}

async function startsWithFrameOrPadding(source: ByteSource): Promise<boolean> {
  const header = await source.readBytes(0, VERSION_3_LAYOUT.headerBytes);
  return /^(?:[A-Z0-9]{4}|\0*$)/.test(readLatin1(header));
}

/** Version 4 sizes are syncsafe, but some releases of iTunes wrote plain integers. */
async function resolveVersion4Size(sizeField: Uint8Array, remainder: ByteSource): Promise<number> {
  const syncsafeSize = readSyncsafe(sizeField);
  const plainSize = readBigEndian(sizeField, 0, SIZE_FIELD_BYTES);
  if (plainSize === syncsafeSize || plainSize > remainder.size) return syncsafeSize;
  const isSyncsafe =
    sizeField.every((byte) => byte < 0x80) &&
    (await startsWithFrameOrPadding(sliceSource(remainder, syncsafeSize)));
  return isSyncsafe ? syncsafeSize : plainSize;
}

/** Resolves with null for an encrypted or compressed frame. Hermes has no decompressor. */
async function decodeFrameBody(
  body: ByteSource,
  version: number,
  flags: number,
): Promise<ByteSource | null> {
  if (version < 4) {
    if (flags & VERSION_3_FRAME_FLAGS.compressedOrEncrypted) return null;
    return flags & VERSION_3_FRAME_FLAGS.grouped ? sliceSource(body, 1) : body;
  }
  if (flags & VERSION_4_FRAME_FLAGS.compressedOrEncrypted) return null;
  const groupIdBytes = flags & VERSION_4_FRAME_FLAGS.grouped ? 1 : 0;
  const dataLengthBytes = flags & VERSION_4_FRAME_FLAGS.dataLength ? SIZE_FIELD_BYTES : 0;
  const content = sliceSource(body, groupIdBytes + dataLengthBytes);
  return flags & VERSION_4_FRAME_FLAGS.unsynchronized ? removeUnsynchronization(content) : content;
}

export async function splitFrames(frameList: ByteSource, version: number): Promise<Id3Frame[]> {
  const { fieldBytes, headerBytes } = version === 2 ? VERSION_2_LAYOUT : VERSION_3_LAYOUT;
  const frames: Id3Frame[] = [];
  let offset = 0;
  for (let frameCount = 0; frameCount < MAX_ENTRY_COUNT; frameCount++) {
    const header = await frameList.readBytes(offset, headerBytes);
    const id = readLatin1(header, 0, fieldBytes);
    if (header.length < headerBytes || !/^[A-Z][A-Z0-9]{2}/.test(id)) break;

    const sizeField = header.subarray(fieldBytes, 2 * fieldBytes);
    const [, formatFlags = 0] = header.subarray(2 * fieldBytes);
    const remainder = sliceSource(frameList, offset + headerBytes);
    const size =
      version === 4
        ? await resolveVersion4Size(sizeField, remainder)
        : readBigEndian(sizeField, 0, fieldBytes);
    if (size > remainder.size) break;

    const body = await decodeFrameBody(sliceSource(remainder, 0, size), version, formatFlags);
    if (body && body.size > 0) frames.push({ id, body });
    offset += headerBytes + size;
  }
  return frames;
}

/** Lists the frames of the ID3v2 tag at the start of `source`, without reading their bodies. */
export async function listId3Frames(
  source: ByteSource,
): Promise<{ frames: Id3Frame[]; version: number; tagSize: number }> {
  // "ID3", version, revision, flags, size.
  const header = await source.readBytes(0, TAG_HEADER_BYTES);
  const [version = 0, , flags = 0] = header.subarray('ID3'.length);
  const bodySize = readSyncsafe(header.subarray(TAG_HEADER_BYTES - SIZE_FIELD_BYTES));
  const footerSize = version === 4 && flags & TAG_FLAGS.footer ? TAG_HEADER_BYTES : 0;
  const body = sliceSource(source, TAG_HEADER_BYTES, bodySize);
  return {
    frames: await splitFrames(await locateFrameList(body, version, flags), version),
    version,
    tagSize: TAG_HEADER_BYTES + bodySize + footerSize,
  };
}
