import { concatBytes } from '../bytes/byteArrays';
import { createMemorySource, type ByteSource } from '../bytes/ByteSource';
import { readOggPage } from '../containers/oggPages';
import { MAX_ENTRY_COUNT } from '../tagLimits';

const PACKET_BYTES = 16 * 1024;

/** Omits the page headers, whose sequence numbers and checksums change when the tags grow. */
export async function readFirstOggPackets(file: ByteSource): Promise<ByteSource> {
  let packets: Uint8Array = new Uint8Array();
  let offset = 0;
  for (let count = 0; count < MAX_ENTRY_COUNT && packets.length < PACKET_BYTES; count++) {
    const page = await readOggPage(file, offset);
    if (!page) break;
    if (page.isAudio) {
      const length = Math.min(page.endOffset - page.bodyOffset, PACKET_BYTES - packets.length);
      packets = concatBytes([packets, await file.readBytes(page.bodyOffset, length)]);
    }
    offset = page.endOffset;
  }
  return createMemorySource(packets);
}
