import { getBaseName, getExtension } from '@linnet/core/text';

/** Characters that FAT and Windows forbid, and a leading dot, which hides a file. */
const FORBIDDEN_CHARACTERS = /^\.|["*/:<>?\\|\p{Cc}]/gu;
/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_CODE_POINTS = 60;

/** `name` must have an extension. */
export function sanitizeFileName(name: string): string {
  const codePoints = Array.from(getBaseName(name.replace(FORBIDDEN_CHARACTERS, '_')));
  return `${codePoints.slice(0, MAX_BASE_NAME_CODE_POINTS).join('')}.${getExtension(name)}`;
}
