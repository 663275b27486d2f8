import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

/** The WHATWG label of the encoding for tag text that is declared as Latin-1. */
export type LegacyTagEncoding =
  'windows-1252' | 'windows-1251' | 'gbk' | 'big5' | 'shift_jis' | 'euc-kr';

const CANDIDATE_ENCODINGS = [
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

/** Covers any lyrics file. Examining a whole 4 MB station list blocks the UI for half a second. */
const MAX_EXAMINED_BYTES = 1_000_000;

/** Decodes a text file. Never use it for tags: detection corrupts short valid text. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: CANDIDATE_ENCODINGS,
    maxBytes: MAX_EXAMINED_BYTES,
  });
  return legacyHookDecode(bytes, encoding ?? undefined);
}
