import type { LegacyTagEncoding } from '../text';
import { readLatin1 } from './bytes/byteArrays';
import { sliceSource, type ByteSource } from './bytes/ByteSource';
import { ID3V1_TAG_BYTES, parseId3v1Tag } from './id3/parseId3v1Tag';
import type { ParsedTag } from './ParsedTag';
import { locateApeTag, readApeTag } from './readApeTag';

async function readId3v1Bytes(source: ByteSource): Promise<Uint8Array | null> {
  if (source.size < ID3V1_TAG_BYTES) return null;
  const bytes = await source.readBytes(source.size - ID3V1_TAG_BYTES, ID3V1_TAG_BYTES);
  return readLatin1(bytes).startsWith('TAG') ? bytes : null;
}

export async function removeTrailingTags(source: ByteSource): Promise<ByteSource> {
  const hasId3v1Tag = !(await locateApeTag(source)) && (await readId3v1Bytes(source)) !== null;
  const remainder = hasId3v1Tag ? sliceSource(source, 0, source.size - ID3V1_TAG_BYTES) : source;
  return sliceSource(remainder, 0, (await locateApeTag(remainder))?.offset);
}

/** A file can end with an APE tag, an ID3v1 tag, or both in that order. */
export async function readTrailingTags(
  source: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedTag[]> {
  const finalApeTag = await readApeTag(source);
  if (finalApeTag) return [finalApeTag];

  const id3v1Bytes = await readId3v1Bytes(source);
  if (!id3v1Bytes) return [];

  const apeTag = await readApeTag(sliceSource(source, 0, source.size - ID3V1_TAG_BYTES));
  const id3v1Tag = await parseId3v1Tag(id3v1Bytes, encoding);
  return apeTag ? [apeTag, id3v1Tag] : [id3v1Tag];
}
