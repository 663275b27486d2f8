import { readBigEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { getRoleOfPictureType } from '../embeddedCover';
import type { Picture } from '../ParsedTag';

const FIELD_BYTES = 4;
/** Width, height, color depth and color count. */
const DIMENSIONS_BYTES = 4 * FIELD_BYTES;

/** The block holds the picture type, MIME type, description, dimensions and image. */
export async function locateFlacPicture(block: ByteSource): Promise<Picture> {
  const readField = async (offset: number): Promise<number> =>
    readBigEndian(await block.readBytes(offset, FIELD_BYTES), 0, FIELD_BYTES);
  const skipText = async (offset: number): Promise<number> =>
    offset + FIELD_BYTES + (await readField(offset));

  const descriptionOffset = await skipText(FIELD_BYTES);
  const imageSizeOffset = (await skipText(descriptionOffset)) + DIMENSIONS_BYTES;
  return {
    role: getRoleOfPictureType(await readField(0)),
    image: sliceSource(block, imageSizeOffset + FIELD_BYTES, await readField(imageSizeOffset)),
  };
}
