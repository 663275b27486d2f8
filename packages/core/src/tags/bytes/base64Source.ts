import { fromBase64 } from '@exodus/bytes/base64.js';
import { yieldToEventLoop } from '../../scheduling';
import { concatBytes, readLatin1 } from './byteArrays';
import type { ByteSource } from './ByteSource';

/** Four characters encode three bytes. */
const GROUP_CHARACTERS = 4;
const GROUP_BYTES = 3;
/** Bounds the copies of the text that are in memory at once. */
const MAX_READ_CHARACTERS = 1024 * 1024;
/** Decoding these takes about 20 ms without a JIT. */
const CHARACTERS_PER_STEP = 128 * 1024;
const ZERO_DIGIT = 'A';

/** Padding and any damaged character count as zero bits. */
function decodeLeniently(characters: Uint8Array): Uint8Array {
  const paddedLength = Math.ceil(characters.length / GROUP_CHARACTERS) * GROUP_CHARACTERS;
  const digits = readLatin1(characters).replace(/[^A-Za-z0-9+/]/g, ZERO_DIGIT);
  return fromBase64(digits.padEnd(paddedLength, ZERO_DIGIT));
}

async function decodeInSteps(characters: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (let start = 0; start < characters.length; start += CHARACTERS_PER_STEP) {
    if (start > 0) await yieldToEventLoop();
    parts.push(decodeLeniently(characters.subarray(start, start + CHARACTERS_PER_STEP)));
  }
  return concatBytes(parts);
}

/** Decodes the parts of `text` that are read. Its size includes up to two bytes of padding. */
export function createBase64Source(text: ByteSource): ByteSource {
  const size = Math.ceil(text.size / GROUP_CHARACTERS) * GROUP_BYTES;
  return {
    size,
    async readBytes(offset, length) {
      const startGroup = Math.floor(offset / GROUP_BYTES);
      const endGroup = Math.ceil(Math.min(offset + length, size) / GROUP_BYTES);
      const bytes = new Uint8Array(Math.max(0, endGroup - startGroup) * GROUP_BYTES);
      const textEnd = endGroup * GROUP_CHARACTERS;
      let decodedLength = 0;
      for (
        let start = startGroup * GROUP_CHARACTERS;
        start < textEnd;
        start += MAX_READ_CHARACTERS
      ) {
        const characterCount = Math.min(MAX_READ_CHARACTERS, textEnd - start);
        const characters = await text.readBytes(start, characterCount);
        const part = await decodeInSteps(characters);
        bytes.set(part, decodedLength);
        decodedLength += part.length;
        if (characters.length < characterCount) break;
      }
      const firstIndex = offset - startGroup * GROUP_BYTES;
      return bytes.subarray(firstIndex, Math.min(firstIndex + length, decodedLength));
    },
  };
}
