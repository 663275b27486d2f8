import type { LegacyTagEncoding } from '../text';
import { readLatin1 } from './bytes/byteArrays';
import { sliceSource, type ByteSource } from './bytes/ByteSource';
import { ID3V1_TAG_BYTES, parseId3v1Tag } from './id3/parseId3v1Tag';
import type { ParsedTag } from './ParsedTag';
import { readApeTag } from './readApeTag';

/** A file can end with an APE tag, an ID3v1 tag, or both in that order. */
export async function readTrailingTags(
  source: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedTag[]> {
  const finalApeTag = await readApeTag(source);
  if (finalApeTag) return [finalApeTag];

  const id3v1Start = source.size - ID3V1_TAG_BYTES;
  if (id3v1Start < 0) return [];
  const id3v1Bytes = await source.readBytes(id3v1Start, ID3V1_TAG_BYTES);
  if (!readLatin1(id3v1Bytes).startsWith('TAG')) return [];

  const apeTag = await readApeTag(sliceSource(source, 0, id3v1Start));
  const id3v1Tag = await parseId3v1Tag(id3v1Bytes, encoding);
  return apeTag ? [apeTag, id3v1Tag] : [id3v1Tag];
}
