import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes, encodeLittleEndian, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';

/** "OggS", version, flags, granule position, serial number, page number, checksum, segment count. */
const HEADER_BYTES = 27;
const FLAGS_OFFSET = 5;
const GRANULE_POSITION = { start: 6, end: 14 };
const SERIAL_NUMBER_OFFSET = 14;
const PAGE_NUMBER_OFFSET = 18;
const CONTINUED_FLAG = 1;
/** A packet ends with its first segment that is shorter than this. */
const FULL_SEGMENT_BYTES = 255;
const MAX_SEGMENT_COUNT = 255;
const MAX_BODY_BYTES = MAX_SEGMENT_COUNT * FULL_SEGMENT_BYTES;

export interface OggPage {
  offset: number;
  bodyOffset: number;
  endOffset: number;
  serialNumber: number;
  pageNumber: number;
  /** The body continues a packet of the previous page. */
  isContinued: boolean;
  isAudio: boolean;
  /** The number of bytes of the body that belong to its first packet. */
  firstPacketBytes: number;
  endsFirstPacket: boolean;
}

function sumSizes(sizes: Uint8Array): number {
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Resolves with null unless a page starts at `offset`. */
export async function readOggPage(
  file: ByteSource,
  offset: number,
  readAheadBytes?: number,
): Promise<OggPage | null> {
  const header = await file.readBytes(offset, HEADER_BYTES, readAheadBytes);
  if (header.length < HEADER_BYTES || !readLatin1(header).startsWith('OggS')) return null;

  const segmentSizes = await file.readBytes(offset + HEADER_BYTES, header.at(-1) ?? 0);
  const bodyOffset = offset + HEADER_BYTES + segmentSizes.length;
  const bodySize = sumSizes(segmentSizes);
  const finalIndex = segmentSizes.findIndex((size) => size < FULL_SEGMENT_BYTES);
  const position = header.subarray(GRANULE_POSITION.start, GRANULE_POSITION.end);
  return {
    offset,
    bodyOffset,
    endOffset: bodyOffset + bodySize,
    serialNumber: readLittleEndian(header, SERIAL_NUMBER_OFFSET, 4),
    pageNumber: readLittleEndian(header, PAGE_NUMBER_OFFSET, 4),
    isContinued: ((header[FLAGS_OFFSET] ?? 0) & CONTINUED_FLAG) !== 0,
    // A header page has the granule position 0, or -1 when no packet ends on it.
    isAudio: !position.every((byte) => byte === 0) && !position.every((byte) => byte === 0xff),
    firstPacketBytes:
      finalIndex === -1 ? bodySize : sumSizes(segmentSizes.subarray(0, finalIndex + 1)),
    endsFirstPacket: finalIndex !== -1,
  };
}

/** Omits the page numbers and checksums, which music-metadata does not verify. */
export function encodeOggHeaderPages(packet: Uint8Array, serialNumber: number): Uint8Array {
  const parts: ArrayLike<number>[] = [];
  for (let start = 0; start <= packet.length; start += MAX_BODY_BYTES) {
    const body = packet.subarray(start, start + MAX_BODY_BYTES);
    const fullSegmentCount = Math.floor(body.length / FULL_SEGMENT_BYTES);
    const segmentSizes = Array<number>(fullSegmentCount).fill(FULL_SEGMENT_BYTES);
    if (body.length < MAX_BODY_BYTES) segmentSizes.push(body.length % FULL_SEGMENT_BYTES);

    const header = new Uint8Array(HEADER_BYTES);
    header.set(utf8fromStringLoose('OggS'));
    header[FLAGS_OFFSET] = start === 0 ? 0 : CONTINUED_FLAG;
    header.set(encodeLittleEndian(serialNumber, 4), SERIAL_NUMBER_OFFSET);
    header[HEADER_BYTES - 1] = segmentSizes.length;
    parts.push(header, segmentSizes, body);
  }
  return concatBytes(parts);
}
