import { readBigEndian, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';

const ID_BYTES = 4;

interface ChunkLayout {
  firstChunkOffset: number;
  sizeBytes: number;
  readSize: typeof readBigEndian;
}

/** WAV, AIFF and DFF are lists of chunks: an id, a size, and a body padded to an even length. */
export const CHUNK_LAYOUTS = {
  wav: { firstChunkOffset: 12, sizeBytes: 4, readSize: readLittleEndian },
  wavList: { firstChunkOffset: 4, sizeBytes: 4, readSize: readLittleEndian },
  aiff: { firstChunkOffset: 12, sizeBytes: 4, readSize: readBigEndian },
  dff: { firstChunkOffset: 16, sizeBytes: 8, readSize: readBigEndian },
} satisfies Record<string, ChunkLayout>;

export interface Chunk {
  id: string;
  bodyOffset: number;
  body: ByteSource;
}

export async function listChunks(
  source: ByteSource,
  { firstChunkOffset, sizeBytes, readSize }: ChunkLayout,
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let offset = firstChunkOffset;
  while (chunks.length < MAX_ENTRY_COUNT) {
    const header = await source.readBytes(offset, ID_BYTES + sizeBytes);
    const id = readLatin1(header, 0, ID_BYTES);
    if (!/^[ -~]{4}$/.test(id)) break;
    const bodyOffset = offset + header.length;
    const size = readSize(header, ID_BYTES, sizeBytes);
    chunks.push({ id, bodyOffset, body: sliceSource(source, bodyOffset, size) });
    offset = bodyOffset + size + (size % 2);
  }
  return chunks;
}
