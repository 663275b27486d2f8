import { fromBase64 } from '@exodus/bytes/base64.js';
import { readLatin1 } from './byteArrays';
import type { ByteSource } from './ByteSource';

/** Four characters encode three bytes. */
const GROUP_CHARACTERS = 4;
const GROUP_BYTES = 3;
/** Bounds the copies that are in memory at once: 1 MiB of text. */
const MAX_GROUPS_PER_READ = 256 * 1024;
const ZERO_DIGIT = 'A';

/** Decodes `text` on demand. Its padding and any damaged character count as zero bits. */
export function createBase64Source(text: ByteSource): ByteSource {
  async function decodeGroups(startIndex: number, groupCount: number): Promise<Uint8Array> {
    const characters = readLatin1(
      await text.readBytes(startIndex * GROUP_CHARACTERS, groupCount * GROUP_CHARACTERS),
    );
    const paddedLength = Math.ceil(characters.length / GROUP_CHARACTERS) * GROUP_CHARACTERS;
    return fromBase64(
      characters.replace(/[^A-Za-z0-9+/]/g, ZERO_DIGIT).padEnd(paddedLength, ZERO_DIGIT),
    );
  }

  const size = Math.ceil(text.size / GROUP_CHARACTERS) * GROUP_BYTES;
  return {
    size,
    async readBytes(offset, length) {
      const startIndex = Math.floor(offset / GROUP_BYTES);
      const endIndex = Math.ceil(Math.min(offset + length, size) / GROUP_BYTES);
      const bytes = new Uint8Array(Math.max(0, endIndex - startIndex) * GROUP_BYTES);
      let decodedLength = 0;
      for (let index = startIndex; index < endIndex; index += MAX_GROUPS_PER_READ) {
        const groupCount = Math.min(MAX_GROUPS_PER_READ, endIndex - index);
        const part = await decodeGroups(index, groupCount);
        bytes.set(part, decodedLength);
        decodedLength += part.length;
        if (part.length < groupCount * GROUP_BYTES) break;
      }
      const start = offset - startIndex * GROUP_BYTES;
      return bytes.subarray(start, Math.min(start + length, decodedLength));
    },
  };
}
