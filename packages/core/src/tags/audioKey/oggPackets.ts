import { concatBytes, readLatin1 } from '../bytes/byteArrays';
import { createMemorySource, type ByteSource } from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';

const PAGE_HEADER_BYTES = 27;
const GRANULE_POSITION = { start: 6, end: 14 };
const PACKET_BYTES = 16 * 1024;

/** A header page has the granule position 0, or -1 when no packet ends on it. */
function isAudioPage(header: Uint8Array): boolean {
  const position = header.subarray(GRANULE_POSITION.start, GRANULE_POSITION.end);
  return !position.every((byte) => byte === 0) && !position.every((byte) => byte === 0xff);
}

/** Omits the page headers, whose sequence numbers and checksums change when the tags grow. */
export async function readFirstOggPackets(file: ByteSource): Promise<ByteSource> {
  let packets: Uint8Array = new Uint8Array();
  let offset = 0;
  for (let count = 0; count < MAX_ENTRY_COUNT && packets.length < PACKET_BYTES; count++) {
    const header = await file.readBytes(offset, PAGE_HEADER_BYTES);
    if (!readLatin1(header).startsWith('OggS')) break;
    const segmentSizes = await file.readBytes(offset + PAGE_HEADER_BYTES, header.at(-1) ?? 0);
    const bodyOffset = offset + PAGE_HEADER_BYTES + segmentSizes.length;
    const bodySize = segmentSizes.reduce((sum, size) => sum + size, 0);
    if (isAudioPage(header)) {
      const length = Math.min(bodySize, PACKET_BYTES - packets.length);
      packets = concatBytes([packets, await file.readBytes(bodyOffset, length)]);
    }
    offset = bodyOffset + bodySize;
  }
  return createMemorySource(packets);
}
