import { readLatin1 } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';
import { parseMetadata } from '../parseMetadata';
import { separateAsfPictures } from '../pictures/asfPictures';
import { separateMatroskaPictures } from '../pictures/matroskaPictures';
import { separateMp4Pictures } from '../pictures/mp4Pictures';
import { separateOggPictures } from '../pictures/oggPictures';
import type { ParsedContainer } from './ParsedContainer';

const OGG_CODEC_SIGNATURE_END = 33;
const PICTURE_SEPARATORS = {
  asf: separateAsfPictures,
  matroska: separateMatroskaPictures,
  mp4: separateMp4Pictures,
  ogg: separateOggPictures,
};

/**
 * Locates the pictures of a container, and has music-metadata read everything else. When none is
 * located, music-metadata also reads any that are stored elsewhere, such as in an MP4 image track.
 */
export async function readWithoutPictures(
  type: keyof typeof PICTURE_SEPARATORS,
  audio: ByteSource,
): Promise<ParsedContainer> {
  const { pictures, remainder } = await PICTURE_SEPARATORS[type](audio);
  // With `duration`, it seeks to the last page of Vorbis and Opus, but reads all of Ogg FLAC.
  const head = readLatin1(await audio.readBytes(0, OGG_CODEC_SIGNATURE_END));
  const duration = type === 'ogg' && !head.endsWith('FLAC');
  const metadata = await parseMetadata(remainder, {
    duration,
    includeChapters: type === 'mp4',
    skipCovers: pictures.length > 0,
  });
  const tag = { ...metadata.tag, pictures: [...pictures, ...metadata.tag.pictures] };
  if (metadata.isComplete) return { properties: metadata.format, tags: [tag], remainder };

  // An oversized or damaged cover, or a damaged chapter track, hides everything that follows it.
  const withoutCovers = await parseMetadata(remainder, { duration, skipCovers: true });
  return { properties: withoutCovers.format, tags: [withoutCovers.tag, tag], remainder };
}
