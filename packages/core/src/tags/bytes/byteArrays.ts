import { isomorphicDecode } from '@exodus/bytes/encoding.js';

/** Maps each byte to one character, so that signatures can be matched as strings. */
export function readLatin1(bytes: Uint8Array, offset = 0, length = bytes.length): string {
  return isomorphicDecode(bytes.subarray(offset, offset + length));
}

export function readBigEndian(bytes: Uint8Array, offset: number, length: number): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

export function readLittleEndian(bytes: Uint8Array, offset: number, length: number): number {
  return bytes
    .subarray(offset, offset + length)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** `bitOffset` counts from the least significant bit of the first byte. */
export function readBits(bytes: Uint8Array, bitOffset: number, bitCount: number): number {
  const shift = bitOffset % 8;
  const value = readLittleEndian(bytes, (bitOffset - shift) / 8, Math.ceil((shift + bitCount) / 8));
  return Math.floor(value / 2 ** shift) % 2 ** bitCount;
}

/** Returns the bytes before the first zero byte, or all of them. */
export function truncateAtZero(bytes: Uint8Array): Uint8Array {
  const zeroIndex = bytes.indexOf(0);
  return zeroIndex === -1 ? bytes : bytes.subarray(0, zeroIndex);
}

/** Returns the offset after the terminator of the text at `start`, or null without one. */
export function findTextEnd(bytes: Uint8Array, start: number, isUtf16: boolean): number | null {
  const unitBytes = isUtf16 ? 2 : 1;
  for (let offset = start; offset < bytes.length; offset += unitBytes) {
    if (bytes[offset] === 0 && bytes[offset + unitBytes - 1] === 0) return offset + unitBytes;
  }
  return null;
}

export function encodeLittleEndian(value: number, length: number): number[] {
  return Array.from({ length }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export function encodeBigEndian(value: number, length: number): number[] {
  return encodeLittleEndian(value, length).reverse();
}

export function concatBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
