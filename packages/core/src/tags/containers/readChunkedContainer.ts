import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { LegacyTagEncoding } from '../../text';
import { readLatin1, readLittleEndian, truncateAtZero } from '../bytes/byteArrays';
import { overwriteBytes, sliceSource, type ByteSource } from '../bytes/ByteSource';
import { encodeId3Tag } from '../id3/parseTextFrames';
import { readId3v2Tag } from '../id3/readId3v2Tag';
import type { ParsedTag } from '../ParsedTag';
import { parseMetadata } from '../parseMetadata';
import { addAiffSampleRate } from './aiffSampleRate';
import { CHUNK_LAYOUTS, listChunks, type Chunk } from './chunks';
import type { ParsedContainer } from './ParsedContainer';

const DSF_TAG_POINTER = { offset: 20, length: 8 };
const MAX_CHUNK_TEXT_BYTES = 1024;

async function readDsfTagOffset(audio: ByteSource): Promise<number> {
  const { offset, length } = DSF_TAG_POINTER;
  return readLittleEndian(await audio.readBytes(offset, length), 0, length);
}

/** Replaces the tag at `tagOffset` with an empty one, so that music-metadata skips its pictures. */
function hideId3Tag(audio: ByteSource, tagOffset: number): ByteSource {
  return overwriteBytes(audio, tagOffset, encodeId3Tag([]));
}

async function readTextBytes({ body }: Chunk): Promise<Uint8Array> {
  return truncateAtZero(await body.readBytes(0, MAX_CHUNK_TEXT_BYTES));
}

/** music-metadata clears the high bit of each byte in these chunks, where ffmpeg writes UTF-8. */
async function decodeAiffText(tag: ParsedTag, chunks: readonly Chunk[]): Promise<ParsedTag> {
  const common = { ...tag.common };
  for (const chunk of chunks) {
    if (chunk.id === 'NAME') common.title = utf8toStringLoose(await readTextBytes(chunk));
    if (chunk.id === 'AUTH') common.artist = utf8toStringLoose(await readTextBytes(chunk));
  }
  return { ...tag, common };
}

/** Decodes again each RIFF INFO text that music-metadata decoded as Latin-1 and not as UTF-8. */
async function decodeRiffInfo(
  tag: ParsedTag,
  chunks: readonly Chunk[],
  encoding: LegacyTagEncoding,
): Promise<ParsedTag> {
  const textsByLatin1Text = new Map<string, string>();
  for (const list of chunks.filter(({ id }) => id === 'LIST')) {
    for (const chunk of await listChunks(list.body, CHUNK_LAYOUTS.wavList)) {
      const bytes = await readTextBytes(chunk);
      textsByLatin1Text.set(readLatin1(bytes).trim(), legacyHookDecode(bytes, encoding));
    }
  }
  const convertText = (text = ''): string => textsByLatin1Text.get(text.trim()) ?? text;
  const { title, artist, album, genres } = tag.common;
  const common = {
    ...tag.common,
    title: convertText(title),
    artist: convertText(artist),
    album: convertText(album),
    genres: genres?.map(convertText),
  };
  return { ...tag, common };
}

/** Reads a container that can hold an ID3v2 tag, which takes precedence over its own tag. */
export async function readChunkedContainer(
  type: 'wav' | 'aiff' | 'dff' | 'dsf',
  audio: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedContainer> {
  const chunks = type === 'dsf' ? [] : await listChunks(audio, CHUNK_LAYOUTS[type]);
  const id3Chunk = chunks.find(({ id }) => id.toUpperCase() === 'ID3 ');
  const tagOffset = type === 'dsf' ? await readDsfTagOffset(audio) : id3Chunk?.bodyOffset;
  const hasId3Tag =
    tagOffset !== undefined && readLatin1(await audio.readBytes(tagOffset, 'ID3'.length)) === 'ID3';

  const id3 = hasId3Tag ? await readId3v2Tag(sliceSource(audio, tagOffset), encoding) : null;
  const { format, tag } = await parseMetadata(hasId3Tag ? hideId3Tag(audio, tagOffset) : audio);
  const containerTag =
    type === 'aiff'
      ? await decodeAiffText(tag, chunks)
      : await decodeRiffInfo(tag, chunks, encoding);
  const properties = type === 'aiff' ? await addAiffSampleRate(format, chunks) : format;
  return { properties, tags: id3 ? [id3.tag, containerTag] : [containerTag] };
}
