import { readLatin1 } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';
import {
  findElementBody,
  listMatroskaElements,
  MATROSKA_IDS,
} from '../containers/matroskaElements';
import { getRoleOfAttachment } from '../embeddedCover';
import type { Picture } from '../ParsedTag';
import type { SeparatedPictures } from './SeparatedPictures';

const MAX_TEXT_BYTES = 256;

async function readText(body: ByteSource | undefined): Promise<string> {
  return body ? readLatin1(await body.readBytes(0, MAX_TEXT_BYTES)) : '';
}

/** Finds the attachments that precede the audio, where muxers write them. */
export async function separateMatroskaPictures(file: ByteSource): Promise<SeparatedPictures> {
  const attachments = findElementBody(await listMatroskaElements(file), MATROSKA_IDS.attachments);
  const pictures: Picture[] = [];
  for (const { body } of attachments ? await listMatroskaElements(attachments) : []) {
    const fields = await listMatroskaElements(body);
    const image = findElementBody(fields, MATROSKA_IDS.fileData);
    const mediaType = await readText(findElementBody(fields, MATROSKA_IDS.fileMediaType));
    const fileName = await readText(findElementBody(fields, MATROSKA_IDS.fileName));
    if (image && mediaType.startsWith('image/'))
      pictures.push({ role: getRoleOfAttachment(fileName), image });
  }
  return { pictures, remainder: file };
}
