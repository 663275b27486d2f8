import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';

const detectEncodings = [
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
  return legacyHookDecode(bytes, detect(bytes, { detectEncodings }).encoding ?? undefined);
}
