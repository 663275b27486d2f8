import type { LegacyTagEncoding } from '../../text';
import { computeAudioKey } from '../audioKey/computeAudioKey';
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
import { readWithoutPictures } from './readWithoutPictures';
import { readApeHeader, readMusepackHeader, readTakHeader, readTtaHeader } from './streamHeaders';
import { readWavPackHeader } from './wavPackHeader';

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
      return readWithoutPictures(type, audio);
  }
}

/** `audio` starts with the signature of the container. */
export async function readContainer(
  type: ContainerType,
  audio: ByteSource,
  encoding: LegacyTagEncoding,
): Promise<ParsedAudio> {
  const { properties, tags, remainder = audio } = await parseContainer(type, audio, encoding);
  const stream = describeStream(type, properties);
  if (!stream) return { stream, tags };

  const durationMs =
    stream.durationMs || convertDurationToMs(await measureDurationSeconds(audio, stream.format));
  const audioKey = await computeAudioKey(type, remainder, durationMs);
  return { stream: { ...stream, durationMs, audioKey }, tags };
}
