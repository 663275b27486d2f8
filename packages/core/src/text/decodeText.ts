import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

/** Every language also reads these. */
const UNICODE_ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16'];

/**
 * The choices of "Language of older files". A key is the WHATWG label for tag text that is declared
 * as Latin-1, and its value lists the legacy encodings that a text file can have. Tags are never
 * detected, so Automatic and Western European are two labels of one encoding.
 */
const TEXT_FILE_ENCODINGS = {
  'windows-1252': [
    'windows-1252',
    'windows-1250',
    'windows-1251',
    'windows-1253',
    'windows-1254',
    'windows-1255',
    'gb18030',
    'big5',
    'shift_jis',
    'euc-kr',
  ],
  latin1: ['windows-1252'],
  'windows-1250': ['windows-1250'],
  'windows-1251': ['windows-1251'],
  'windows-1253': ['windows-1253'],
  'windows-1254': ['windows-1254'],
  'windows-1255': ['windows-1255'],
  gbk: ['gb18030'],
  big5: ['big5'],
  shift_jis: ['shift_jis'],
  'euc-kr': ['euc-kr'],
} as const;

export type LegacyTagEncoding = keyof typeof TEXT_FILE_ENCODINGS;

export const AUTOMATIC_ENCODING: LegacyTagEncoding = 'windows-1252';
export const LEGACY_ENCODINGS = Object.keys(TEXT_FILE_ENCODINGS) as LegacyTagEncoding[];

/** jschardet scores no more than this. Our patch takes it from the lines that are not ASCII. */
const MAX_EXAMINED_BYTES = 16 * 1024;

/** Decodes a text file. Never use it for tags: detection corrupts short valid text. */
export function decodeText(
  bytes: Uint8Array,
  legacyEncoding: LegacyTagEncoding = AUTOMATIC_ENCODING,
): string {
  const candidates = TEXT_FILE_ENCODINGS[legacyEncoding];
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...UNICODE_ENCODINGS, ...candidates],
    noMatchEncoding: candidates[0],
    maxBytes: MAX_EXAMINED_BYTES,
  });
  return legacyHookDecode(bytes, encoding ?? undefined);
}
