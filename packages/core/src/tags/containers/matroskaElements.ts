import { readBigEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';

export const MATROSKA_IDS = {
  segment: 0x18538067,
  cluster: 0x1f43b675,
  attachments: 0x1941a469,
  fileName: 0x466e,
  fileMediaType: 0x4660,
  fileData: 0x465c,
};
const MAX_ELEMENT_HEADER_BYTES = 12;

export interface MatroskaElement {
  id: number;
  body: ByteSource;
}

/** The position of the first set bit of an EBML integer gives its length in bytes. */
function getEbmlLength(firstByte = 0): number {
  return Math.clz32(firstByte << 24) + 1;
}

/** Lists a segment's children in its place, and stops after the first cluster of audio. */
export async function listMatroskaElements(source: ByteSource): Promise<MatroskaElement[]> {
  const elements: MatroskaElement[] = [];
  let offset = 0;
  while (elements.length < MAX_ENTRY_COUNT && offset < source.size) {
    const header = await source.readBytes(offset, MAX_ELEMENT_HEADER_BYTES);
    const idLength = getEbmlLength(header[0]);
    const id = readBigEndian(header, 0, idLength);
    const sizeLength = getEbmlLength(header[idLength]);
    const sizeBytes = header
      .subarray(idLength)
      .map((byte, index) => (index === 0 ? byte & (0xff >> sizeLength) : byte));
    const size = readBigEndian(sizeBytes, 0, sizeLength);
    const bodyOffset = offset + idLength + sizeLength;
    elements.push({ id, body: sliceSource(source, bodyOffset, size) });
    if (id === MATROSKA_IDS.cluster) break;
    offset = id === MATROSKA_IDS.segment ? bodyOffset : bodyOffset + size;
  }
  return elements;
}

export function findElementBody(
  elements: readonly MatroskaElement[],
  id: number,
): ByteSource | undefined {
  return elements.find((element) => element.id === id)?.body;
}
