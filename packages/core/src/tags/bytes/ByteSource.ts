import { concatBytes } from './byteArrays';

/** Bytes that are read on demand: a file, a part of one, or an array. */
export interface ByteSource {
  size: number;
  /**
   * Resolves with fewer than `length` bytes at the end. The caller must not modify the result.
   * `readAheadBytes` is a hint from a caller that knows how many of the following bytes it needs.
   */
  readBytes: (offset: number, length: number, readAheadBytes?: number) => Promise<Uint8Array>;
}

export function readAllBytes(source: ByteSource): Promise<Uint8Array> {
  return source.readBytes(0, source.size);
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** Reads nothing. The slice ends with `source` when `maxSize` reaches past it. */
export function sliceSource(source: ByteSource, start: number, maxSize = Infinity): ByteSource {
  const size = Math.max(0, Math.min(maxSize, source.size - start));
  return {
    size,
    readBytes: (offset, length, readAheadBytes) =>
      source.readBytes(
        start + offset,
        Math.max(0, Math.min(length, size - offset)),
        readAheadBytes,
      ),
  };
}

export function concatSources(first: ByteSource, second: ByteSource): ByteSource {
  return {
    size: first.size + second.size,
    async readBytes(offset, length) {
      if (offset >= first.size) return second.readBytes(offset - first.size, length);
      const firstBytes = await first.readBytes(offset, length);
      const remainingLength = offset + length - first.size;
      if (remainingLength <= 0) return firstBytes;
      return concatBytes([firstBytes, await second.readBytes(0, remainingLength)]);
    },
  };
}

/** Reads nothing, and leaves `source` unchanged. `end` is exclusive. */
export function replaceRange(
  source: ByteSource,
  start: number,
  end: number,
  bytes: Uint8Array,
): ByteSource {
  const suffix = concatSources(createMemorySource(bytes), sliceSource(source, end));
  return concatSources(sliceSource(source, 0, start), suffix);
}

export function overwriteBytes(source: ByteSource, offset: number, bytes: Uint8Array): ByteSource {
  return replaceRange(source, offset, offset + bytes.length, bytes);
}
