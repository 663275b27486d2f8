// Each function finds the bytes of a container that no tag edit changes.

import { readBigEndian, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { CHUNK_LAYOUTS, listChunks } from '../containers/chunks';
import type { ContainerType } from '../containers/findContent';
import { getFrameSize } from '../containers/mpegFrames';
import { locateFlacFrames } from '../containers/readFlac';
import { removeTrailingTags } from '../readTrailingTags';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import { readFirstOggPackets } from './oggPackets';

const AUDIO_CHUNK_IDS = ['data', 'SSND', 'DSD ', 'DST '];
const DSF_DATA_CHUNK = { offset: 80, idBytes: 4, headerBytes: 12 };
/** An ASF object starts with a GUID and 64 bits of size. */
const ASF_OBJECT = { idBytes: 16, dataHeaderBytes: 50 };
const ATOM_HEADER_BYTES = 8;
const LARGE_ATOM_HEADER_BYTES = 16;
const MATROSKA_IDS = { segment: 0x18538067, cluster: 0x1f43b675 };
const MAX_ELEMENT_HEADER_BYTES = 12;
/** After its name, a Xing header has 32 bits each of flags, frame count and byte count. */
const XING_HEADER = {
  maxEnd: 64,
  pattern: /(?:Xing|Info)\0\0\0/,
  flagsOffset: 7,
  byteCountOffset: 12,
};
const XING_HAS_BOTH_COUNTS = 0b11;

/** A Xing header states the length, which saves the request for the end of the file. */
async function locateMpegFrames(file: ByteSource): Promise<ByteSource> {
  const head = await file.readBytes(0, XING_HEADER.maxEnd);
  const xingOffset = readLatin1(head).search(XING_HEADER.pattern);
  if (xingOffset === -1) return removeTrailingTags(file);

  // The header occupies a frame of its own, which ffmpeg rewrites when it edits tags.
  const headerFrameSize = getFrameSize(head, 0) ?? 0;
  const flags = head[xingOffset + XING_HEADER.flagsOffset] ?? 0;
  const byteCount = readBigEndian(head, xingOffset + XING_HEADER.byteCountOffset, 4);
  const hasByteCount = (flags & XING_HAS_BOTH_COUNTS) === XING_HAS_BOTH_COUNTS && byteCount > 0;
  const frames = hasByteCount ? sliceSource(file, 0, byteCount) : await removeTrailingTags(file);
  return sliceSource(frames, headerFrameSize);
}

async function readSize(file: ByteSource, offset: number): Promise<number> {
  return readLittleEndian(await file.readBytes(offset, 8), 0, 8);
}

async function locateDsfData(file: ByteSource): Promise<ByteSource> {
  const { offset, idBytes, headerBytes } = DSF_DATA_CHUNK;
  const chunk = sliceSource(file, offset, await readSize(file, offset + idBytes));
  return sliceSource(chunk, headerBytes);
}

async function locateAsfPackets(file: ByteSource): Promise<ByteSource> {
  const { idBytes, dataHeaderBytes } = ASF_OBJECT;
  const offset = await readSize(file, idBytes);
  const dataObject = sliceSource(file, offset, await readSize(file, offset + idBytes));
  return sliceSource(dataObject, dataHeaderBytes);
}

async function locateMp4MediaData(file: ByteSource): Promise<ByteSource | null> {
  let offset = 0;
  for (let atomCount = 0; atomCount < MAX_ENTRY_COUNT && offset < file.size; atomCount++) {
    const header = await file.readBytes(offset, LARGE_ATOM_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows, and 0 that the atom ends with the file.
    const isLarge = readBigEndian(header, 0, 4) === 1;
    const statedSize = isLarge ? readBigEndian(header, 8, 8) : readBigEndian(header, 0, 4);
    const atom = sliceSource(file, offset, statedSize || Infinity);
    const body = sliceSource(atom, isLarge ? LARGE_ATOM_HEADER_BYTES : ATOM_HEADER_BYTES);
    if (readLatin1(header, 4, 4) === 'mdat' && body.size > 0) return body;
    offset += atom.size;
  }
  return null;
}

/** The position of the first set bit of an EBML integer gives its length in bytes. */
function getEbmlLength(firstByte = 0): number {
  return Math.clz32(firstByte << 24) + 1;
}

async function locateFirstCluster(file: ByteSource): Promise<ByteSource | null> {
  let offset = 0;
  for (let count = 0; count < MAX_ENTRY_COUNT && offset < file.size; count++) {
    const header = await file.readBytes(offset, MAX_ELEMENT_HEADER_BYTES);
    const idLength = getEbmlLength(header[0]);
    const id = readBigEndian(header, 0, idLength);
    const sizeLength = getEbmlLength(header[idLength]);
    const sizeBytes = header
      .subarray(idLength)
      .map((byte, index) => (index === 0 ? byte & (0xff >> sizeLength) : byte));
    const size = readBigEndian(sizeBytes, 0, sizeLength);
    const bodyOffset = offset + idLength + sizeLength;
    if (id === MATROSKA_IDS.cluster) return sliceSource(file, bodyOffset, size);
    offset = id === MATROSKA_IDS.segment ? bodyOffset : bodyOffset + size;
  }
  return null;
}

/** Resolves with the encoded audio of `file`, or with only its start for Ogg and Matroska. */
export async function locateAudio(
  type: ContainerType,
  file: ByteSource,
): Promise<ByteSource | null> {
  switch (type) {
    case 'mpeg':
      return locateMpegFrames(file);
    case 'flac':
      return removeTrailingTags(await locateFlacFrames(file));
    case 'wav':
    case 'aiff':
    case 'dff': {
      const chunks = await listChunks(file, CHUNK_LAYOUTS[type]);
      return chunks.find(({ id }) => AUDIO_CHUNK_IDS.includes(id))?.body ?? null;
    }
    case 'dsf':
      return locateDsfData(file);
    case 'ape':
    case 'musepack':
    case 'tak':
    case 'tta':
    case 'wavPack':
      return removeTrailingTags(file);
    case 'mp4':
      return locateMp4MediaData(file);
    case 'ogg':
      return readFirstOggPackets(file);
    case 'asf':
      return locateAsfPackets(file);
    case 'matroska':
      return locateFirstCluster(file);
  }
}
