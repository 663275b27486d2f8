import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

/** `encoding` is the WHATWG name of a Windows code page or an East Asian encoding. */
export function encodeText(text: string, encoding: string): Uint8Array {
  const createEncoder = encoding.startsWith('windows-')
    ? createSinglebyteEncoder
    : createMultibyteEncoder;
  return createEncoder(encoding)(text);
}
