import CRC32 from 'crc-32';

export const HEAD_BYTES = 64 * 1024;

/** CRC-32 rather than SHA-256, which takes 35 ms per 64 KiB without a JIT. */
export function computeContentHash(bytes: Uint8Array, totalSize: number): string {
  return `${(CRC32.buf(bytes) >>> 0).toString(16).padStart(8, '0')}-${totalSize}`;
}
