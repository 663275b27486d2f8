// Each function finds the bytes of a container that no tag edit changes.

import { readBigEndian, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { CHUNK_LAYOUTS, listChunks } from '../containers/chunks';
import type { ContainerType } from '../containers/findContent';
import {
  findElementBody,
  listMatroskaElements,
  MATROSKA_IDS,
} from '../containers/matroskaElements';
import { findAtom, getAtomBody, getRootAtomList } from '../containers/mp4Atoms';
import { getFrameSize } from '../containers/mpegFrames';
import { locateFlacFrames } from '../containers/readFlac';
import { removeTrailingTags } from '../readTrailingTags';
import { readFirstOggPackets } from './oggPackets';

const AUDIO_CHUNK_IDS = ['data', 'SSND', 'DSD ', 'DST '];
const DSF_DATA_CHUNK = { offset: 80, idBytes: 4, headerBytes: 12 };
/** An ASF object starts with a GUID and 64 bits of size. */
const ASF_OBJECT = { idBytes: 16, dataHeaderBytes: 50 };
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
  const atom = await findAtom(file, getRootAtomList(file), ['mdat']);
  return atom && getAtomBody(file, atom);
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
      return findElementBody(await listMatroskaElements(file), MATROSKA_IDS.cluster) ?? null;
  }
}
