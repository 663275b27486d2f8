import { createBase64Source } from '../bytes/base64Source';
import { concatBytes, encodeLittleEndian, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import { readAllBytes, replaceRange, sliceSource, type ByteSource } from '../bytes/ByteSource';
import { createOggPacketSource } from '../containers/oggPacketSource';
import { encodeOggHeaderPages, readOggPage } from '../containers/oggPages';
import type { Picture } from '../ParsedTag';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import { locateFlacPicture } from './flacPicture';
import type { SeparatedPictures } from './SeparatedPictures';

const COMMENT_SIGNATURES = ['\x03vorbis', 'OpusTags'];
const MAX_SIGNATURE_BYTES = 8;
const FIELD_BYTES = 4;
const PICTURE_PREFIX = 'METADATA_BLOCK_PICTURE=';
/** Base64 with line breaks has no random access. Its first line would end within these bytes. */
const EXAMINED_COMMENT_BYTES = 128;
const PICTURE_COMMENT = new RegExp(`^${PICTURE_PREFIX}[A-Z0-9+/=]+$`, 'i');

async function readField(packet: ByteSource, offset: number): Promise<number> {
  return readLittleEndian(await packet.readBytes(offset, FIELD_BYTES), 0, FIELD_BYTES);
}

/** Resolves with the offset after the signature and the vendor string, or null for other codecs. */
async function locateCommentCount(packet: ByteSource): Promise<number | null> {
  const head = readLatin1(await packet.readBytes(0, MAX_SIGNATURE_BYTES));
  const signature = COMMENT_SIGNATURES.find((candidate) => head.startsWith(candidate));
  if (!signature) return null;
  return signature.length + FIELD_BYTES + (await readField(packet, signature.length));
}

/** Resolves with null for a list that is too long or reaches past the end of `packet`. */
async function listComments(packet: ByteSource, countOffset: number): Promise<ByteSource[] | null> {
  const commentCount = await readField(packet, countOffset);
  if (commentCount > MAX_ENTRY_COUNT) return null;
  const comments: ByteSource[] = [];
  let offset = countOffset + FIELD_BYTES;
  while (comments.length < commentCount) {
    const size = await readField(packet, offset);
    comments.push(sliceSource(packet, offset + FIELD_BYTES, size));
    offset += FIELD_BYTES + size;
  }
  return (await packet.readBytes(offset - 1, 1)).length === 1 ? comments : null;
}

async function locatePicture(comment: ByteSource): Promise<Picture | null> {
  const head = readLatin1(await comment.readBytes(0, EXAMINED_COMMENT_BYTES));
  if (!PICTURE_COMMENT.test(head)) return null;
  return locateFlacPicture(createBase64Source(sliceSource(comment, PICTURE_PREFIX.length)));
}

async function encodeCommentPacket(
  prefix: Uint8Array,
  comments: readonly ByteSource[],
): Promise<Uint8Array> {
  const parts: ArrayLike<number>[] = [prefix, encodeLittleEndian(comments.length, FIELD_BYTES)];
  for (const comment of comments)
    parts.push(encodeLittleEndian(comment.size, FIELD_BYTES), await readAllBytes(comment));
  return concatBytes(parts);
}

/** Replaces the comment packet of Vorbis or Opus, which is the second, with one without pictures. */
export async function separateOggPictures(file: ByteSource): Promise<SeparatedPictures> {
  const unchanged = { pictures: [], remainder: file };
  const identificationPage = await readOggPage(file, 0);
  const firstPage = identificationPage && (await readOggPage(file, identificationPage.endOffset));
  if (!firstPage) return unchanged;

  const packet = createOggPacketSource(file, firstPage);
  const countOffset = await locateCommentCount(packet);
  if (countOffset === null) return unchanged;

  const pictures: Picture[] = [];
  const textComments: ByteSource[] = [];
  for (const comment of (await listComments(packet, countOffset)) ?? []) {
    const picture = await locatePicture(comment);
    if (picture) pictures.push(picture);
    else textComments.push(comment);
  }
  const lastPage = pictures.length > 0 && (await packet.findLastPage());
  if (!lastPage) return unchanged;

  const textPacket = await encodeCommentPacket(
    await packet.readBytes(0, countOffset),
    textComments,
  );
  const pages = encodeOggHeaderPages(textPacket, firstPage.serialNumber);
  return { pictures, remainder: replaceRange(file, firstPage.offset, lastPage.endOffset, pages) };
}
