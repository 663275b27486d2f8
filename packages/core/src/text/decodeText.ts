import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

const includeEncodings = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'windows-1252',
  'windows-1251',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
];

/** Decodes a text file. Never use it for tags: detection corrupts short valid text. */
export function decodeText(bytes: Uint8Array): string {
  // By default only the first 200 kB are examined, which can all be ASCII in a long station list.
  const { encoding } = chardet.detect(bytes, {
    includeEncodings,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  return legacyHookDecode(bytes, encoding ?? undefined);
}
