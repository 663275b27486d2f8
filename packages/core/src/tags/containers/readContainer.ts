import type { LegacyTagEncoding } from '../../text';
import { computeAudioKey } from '../audioKey/computeAudioKey';
import { readLatin1 } from '../bytes/byteArrays';
import { concatSources, createMemorySource, type ByteSource } from '../bytes/ByteSource';
import { encodeId3Tag, TEXT_ENCODINGS } from '../id3/parseTextFrames';
import type { ParsedAudio } from '../ParsedTag';
import { parseMetadata } from '../parseMetadata';
import { readTrailingTags } from '../readTrailingTags';
import { convertDurationToMs, describeStream } from './describeStream';
import type { ContainerType } from './findContent';
import { measureDurationSeconds } from './measureDuration';
import type { ParsedContainer } from './ParsedContainer';
import { readChunkedContainer } from './readChunkedContainer';
import { readFlac } from './readFlac';
import { readApeHeader, readMusepackHeader, readTakHeader, readTtaHeader } from './streamHeaders';
import { readWavPackHeader } from './wavPackHeader';

const OGG_CODEC_SIGNATURE_END = 33;
const HEADER_READERS = {
  ape: readApeHeader,
  musepack: readMusepackHeader,
  tak: readTakHeader,
  tta: readTtaHeader,
  wavPack: readWavPackHeader,
};

/** Reads a format that consists of a stream header, the audio and trailing tags. */
async function readBareStream(
  type: keyof typeof HEADER_READERS,
  audio: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedContainer> {
  const header = await HEADER_READERS[type](audio);
  if (!header) return { properties: {}, tags: [] };
  const { sampleRate, sampleCount, bitDepth } = header;
  return {
    properties: {
      sampleRate,
      duration: sampleCount / sampleRate,
      bitsPerSample: bitDepth ?? undefined,
    },
    tags: await readTrailingTags(audio, encoding),
  };
}

async function readMpeg(audio: ByteSource): Promise<ParsedContainer> {
  // `skipPostHeaders` saves the request for the end of the file only when a tag precedes the audio.
  const blankTag = encodeId3Tag([{ id: 'TSSE', body: Uint8Array.of(TEXT_ENCODINGS.latin1) }]);
  const taggedAudio = concatSources(createMemorySource(blankTag), audio);
  const { format } = await parseMetadata(taggedAudio, { skipPostHeaders: true });
  return { properties: format, tags: [] };
}

/** music-metadata alone reads these containers, so their covers are read with their tags. */
async function readWithCovers(type: ContainerType, audio: ByteSource): Promise<ParsedContainer> {
  // With `duration`, it seeks to the last page of Vorbis and Opus, but reads all of Ogg FLAC.
  const head = readLatin1(await audio.readBytes(0, OGG_CODEC_SIGNATURE_END));
  const options = { duration: type === 'ogg' && !head.endsWith('FLAC') };
  const metadata = await parseMetadata(audio, { ...options, includeChapters: type === 'mp4' });
  if (metadata.isComplete) return { properties: metadata.format, tags: [metadata.tag] };

  // An oversized or damaged cover, or a damaged chapter track, hides everything that follows it.
  const withoutCovers = await parseMetadata(audio, { ...options, skipCovers: true });
  return { properties: withoutCovers.format, tags: [withoutCovers.tag, metadata.tag] };
}

function parseContainer(
  type: ContainerType,
  audio: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedContainer> {
  switch (type) {
    case 'mpeg':
      return readMpeg(audio);
    case 'flac':
      return readFlac(audio);
    case 'wav':
    case 'aiff':
    case 'dff':
    case 'dsf':
      return readChunkedContainer(type, audio, encoding);
    case 'ape':
    case 'musepack':
    case 'tak':
    case 'tta':
    case 'wavPack':
      return readBareStream(type, audio, encoding);
    case 'mp4':
    case 'ogg':
    case 'asf':
    case 'matroska':
      return readWithCovers(type, audio);
  }
}

/** `audio` starts with the signature of the container. */
export async function readContainer(
  type: ContainerType,
  audio: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedAudio> {
  const { properties, tags } = await parseContainer(type, audio, encoding);
  const stream = describeStream(type, properties);
  if (!stream) return { stream, tags };

  const durationMs =
    stream.durationMs || convertDurationToMs(await measureDurationSeconds(audio, stream.format));
  const audioKey = await computeAudioKey(type, audio, durationMs);
  return { stream: { ...stream, durationMs, audioKey }, tags };
}
