import { readBigEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { findAtom, getAtomBody, getRootAtomList, listAtoms } from '../containers/mp4Atoms';
import { hideAudioSampleSizes } from '../containers/mp4SampleSizes';
import type { Picture } from '../ParsedTag';
import type { SeparatedPictures } from './SeparatedPictures';

const VERSION_AND_FLAGS_BYTES = 4;
/** A `data` atom has 32 bits each of value type and locale, then the value. */
const VALUE_OFFSET = 8;
/** JPEG and PNG, which are the types that `skipCovers` skips. */
const IMAGE_VALUE_TYPES = [13, 14];

async function locatePictures(file: ByteSource): Promise<Picture[]> {
  const metadata = await findAtom(file, getRootAtomList(file), ['moov', 'udta', 'meta']);
  if (!metadata) return [];
  const children = { ...metadata, bodyOffset: metadata.bodyOffset + VERSION_AND_FLAGS_BYTES };
  const itemList = await findAtom(file, children, ['ilst']);
  const items = itemList ? await listAtoms(file, itemList) : [];

  const pictures: Picture[] = [];
  for (const item of items.filter(({ type }) => type === 'covr')) {
    for (const atom of await listAtoms(file, item)) {
      const body = getAtomBody(file, atom);
      const valueType = readBigEndian(await body.readBytes(0, 4), 0, 4);
      if (atom.type === 'data' && IMAGE_VALUE_TYPES.includes(valueType))
        pictures.push({ role: 'unspecified', image: sliceSource(body, VALUE_OFFSET) });
    }
  }
  return pictures;
}

export async function separateMp4Pictures(file: ByteSource): Promise<SeparatedPictures> {
  return { pictures: await locatePictures(file), remainder: await hideAudioSampleSizes(file) };
}
