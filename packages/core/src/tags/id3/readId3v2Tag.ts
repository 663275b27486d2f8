import type { LegacyTagEncoding } from '../../text';
import { findTextEnd } from '../bytes/byteArrays';
import { readAllBytes, sliceSource, type ByteSource } from '../bytes/ByteSource';
import { getRoleOfPictureType } from '../embeddedCover';
import { isLyricsId } from '../embeddedLyrics';
import type { ParsedTag, Picture } from '../ParsedTag';
import { MAX_LYRICS_BYTES } from '../tagLimits';
import { listId3Frames, type Id3Frame } from './id3Frames';
import { parseTextFrames, TEXT_ENCODINGS, type TextFrame } from './parseTextFrames';
import { readChapterFrames } from './readChapterFrames';

const TEXT_FRAME_ID = /^(?:T[A-Z0-9]+|MVNM|ULT|USLT|SYLT)$/;
const PICTURE_FRAME_ID = /^A?PIC$/;
const MAX_PICTURE_HEADER_BYTES = 2048;
/** Version 2 has a three-letter image format in place of a MIME type. */
const VERSION_2_PICTURE_TYPE_OFFSET = 4;

/** The body holds the text encoding, MIME type, picture type and description, then the image. */
async function locatePicture({ id, body }: Id3Frame): Promise<Picture | null> {
  const header = await body.readBytes(0, MAX_PICTURE_HEADER_BYTES);
  const typeOffset = id === 'PIC' ? VERSION_2_PICTURE_TYPE_OFFSET : findTextEnd(header, 1, false);
  if (typeOffset === null) return null;
  const isUtf16 = header[0] === TEXT_ENCODINGS.utf16 || header[0] === TEXT_ENCODINGS.utf16BigEndian;
  const imageOffset = findTextEnd(header, typeOffset + 1, isUtf16);
  if (imageOffset === null) return null;
  return {
    role: getRoleOfPictureType(header[typeOffset] ?? 0),
    image: sliceSource(body, imageOffset),
  };
}

/** Reads the tag at the start of `source`. music-metadata alone would also read its pictures. */
export async function readId3v2Tag(
  source: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<{ tag: ParsedTag; tagSize: number }> {
  const { frames, version, tagSize } = await listId3Frames(source);
  const textFrames: TextFrame[] = [];
  const pictures: Picture[] = [];
  const exceededLimits: ParsedTag['exceededLimits'] = [];

  for (const { id, body } of frames) {
    if (PICTURE_FRAME_ID.test(id)) {
      const picture = await locatePicture({ id, body });
      if (picture) pictures.push(picture);
    } else if (TEXT_FRAME_ID.test(id) && body.size <= MAX_LYRICS_BYTES) {
      textFrames.push({ id, body: await readAllBytes(body) });
    } else if (isLyricsId(id)) {
      exceededLimits.push('lyrics_too_large');
    }
  }
  const tag = await parseTextFrames(textFrames, encoding);
  const common = { ...tag.common, chapters: await readChapterFrames(frames, version, encoding) };
  return { tag: { ...tag, common, pictures, exceededLimits }, tagSize };
}
