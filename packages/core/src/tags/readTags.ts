import { LinnetError } from '../errors';
import type { LegacyTagEncoding } from '../text';
import { UNKNOWN_STREAM, type AudioFile, type AudioTags } from './AudioTags';
import { sliceSource, type ByteSource } from './bytes/ByteSource';
import { createCachedSource, type CachedSource } from './bytes/cachedSource';
import { selectChapters } from './chapters';
import { findContent } from './containers/findContent';
import { readContainer } from './containers/readContainer';
import { selectEmbeddedSheets } from './cue/embeddedSheets';
import { selectCover } from './embeddedCover';
import { selectLyrics } from './embeddedLyrics';
import { readId3v2Tag } from './id3/readId3v2Tag';
import { mergeTagFields } from './mergeTagFields';
import type { ParsedAudio, ParsedTag } from './ParsedTag';
import { readTrailingTags } from './readTrailingTags';

/** Some taggers prepend a new ID3v2 tag instead of replacing the old one. */
const MAX_LEADING_TAG_COUNT = 8;

export interface TagOptions {
  legacyTagEncoding: LegacyTagEncoding;
}

/** Reads the ID3v2 tags that can precede any format, then the container. */
async function readFromStart(
  source: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedAudio> {
  const leadingTags: ParsedTag[] = [];
  let remainder = source;
  while (leadingTags.length <= MAX_LEADING_TAG_COUNT) {
    const content = await findContent(remainder);
    if (!content) break;
    remainder = sliceSource(remainder, content.offset);
    if (content.type !== 'id3v2') {
      const { stream, tags } = await readContainer(content.type, remainder, encoding);
      return { stream, tags: [...tags, ...leadingTags] };
    }
    const { tag, tagSize } = await readId3v2Tag(remainder, encoding);
    leadingTags.push(tag);
    remainder = sliceSource(remainder, tagSize);
  }
  return { stream: null, tags: leadingTags };
}

/** The end of the file costs a request, so it is read only when a main field is still absent. */
async function readAudio(source: ByteSource, encoding: LegacyTagEncoding): Promise<ParsedAudio> {
  const { stream, tags } = await readFromStart(source, encoding);
  const { title, artist, albumTitle } = mergeTagFields(tags);
  if (!stream || (title && artist && albumTitle)) return { stream, tags };
  return { stream, tags: [...tags, ...(await readTrailingTags(source, encoding))] };
}

/** Resolves with null when `source` holds no audio. */
async function parseAudioTags(
  source: CachedSource,
  encoding: LegacyTagEncoding,
): Promise<AudioTags | null> {
  const { stream, tags } = await readAudio(source, encoding);
  if (!stream && !source.isLimitExceeded()) return null;

  const cover = await selectCover(tags);
  const lyrics = selectLyrics(tags, stream?.sampleRate ?? null);
  const exceededLimits = new Set([lyrics, ...tags].flatMap((part) => part.exceededLimits));
  if (source.isLimitExceeded()) exceededLimits.add('tags_too_large');
  return {
    ...(stream ?? UNKNOWN_STREAM),
    ...mergeTagFields(tags),
    cover,
    embeddedSheets: selectEmbeddedSheets(tags, stream?.sampleRate ?? null),
    chapters: selectChapters(tags, stream?.durationMs ?? 0),
    lyricsText: lyrics.lyricsText,
    exceededLimits: [...exceededLimits],
  };
}

/**
 * Rejects with `audio_unreadable`, with the error of `file.readRange`, or with `file_io_failed`
 * when the file is shorter than `file.size`.
 */
export async function readTags(file: AudioFile & TagOptions): Promise<AudioTags> {
  const source = createCachedSource(file);
  const tags = await parseAudioTags(source, file.legacyTagEncoding).catch((cause: unknown) => {
    source.throwIfReadFailed();
    throw new LinnetError('audio_unreadable', `the tags of ${file.name} are malformed`, { cause });
  });
  source.throwIfReadFailed();
  if (!tags) throw new LinnetError('audio_unreadable', `${file.name} has no audio stream`);
  return tags;
}
