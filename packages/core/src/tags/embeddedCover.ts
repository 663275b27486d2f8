import { LinnetError } from '../errors';
import type { EmbeddedCover } from './AudioTags';
import { concatBytes } from './bytes/byteArrays';
import { readAllBytes, type ByteSource } from './bytes/ByteSource';
import { computeContentHash } from './contentHash';
import type { ParsedTag, Picture } from './ParsedTag';
import { MAX_ARTWORK_BYTES } from './tagLimits';

const FINGERPRINT_START_BYTES = 16 * 1024;
const FINGERPRINT_END_BYTES = 4 * 1024;
const ROLES_BY_PICTURE_TYPE: Record<number, Picture['role']> = { 0: 'unspecified', 3: 'front' };

/** ID3v2, FLAC and ASF share their picture type numbers. */
export function getRoleOfPictureType(pictureType: number): Picture['role'] {
  return ROLES_BY_PICTURE_TYPE[pictureType] ?? 'other';
}

/** Matroska states a picture's role in its file name. */
export function getRoleOfAttachment(fileName: string): Picture['role'] {
  return /^cover\./i.test(fileName) ? 'front' : 'unspecified';
}

/**
 * Hashes the size and both ends, which adjoin bytes that the tag reader needs anyway. In a
 * compressed image, a change in the middle also changes the size or the bytes that follow it.
 */
async function computeFingerprint(image: ByteSource): Promise<string> {
  const endOffset = Math.max(FINGERPRINT_START_BYTES, image.size - FINGERPRINT_END_BYTES);
  const startBytes = await image.readBytes(0, FINGERPRINT_START_BYTES);
  const endBytes = await image.readBytes(endOffset, FINGERPRINT_END_BYTES);
  return computeContentHash(concatBytes([startBytes, endBytes]), image.size);
}

async function readImage(image: ByteSource): Promise<Uint8Array> {
  if (image.size > MAX_ARTWORK_BYTES)
    throw new LinnetError(
      'artwork_too_large',
      `image.size ${image.size} exceeds ${MAX_ARTWORK_BYTES}`,
    );
  const bytes = await readAllBytes(image);
  if (bytes.length < image.size)
    throw new LinnetError('tags_too_large', `image.size ${image.size} exceeds the read limit`);
  return bytes;
}

/** Many taggers leave the role of a front cover unspecified. */
export async function selectCover(tags: readonly ParsedTag[]): Promise<EmbeddedCover | null> {
  const pictures = tags.flatMap((tag) => tag.pictures).filter(({ image }) => image.size > 0);
  const cover =
    pictures.find(({ role }) => role === 'front') ??
    pictures.find(({ role }) => role === 'unspecified');
  if (!cover) return null;
  return {
    fingerprint: await computeFingerprint(cover.image),
    readBytes: () => readImage(cover.image),
  };
}
