import type { StreamInfo } from '../AudioTags';
import type { StreamProperties } from '../parseMetadata';
import type { ContainerType } from './findContent';

/** Without a `format`, a stream is named after its codec. A `codec` is the only one possible. */
const CONTAINERS: Record<ContainerType, { format?: string; codec?: string }> = {
  mpeg: {},
  mp4: {},
  ogg: {},
  wav: { format: 'WAV' },
  aiff: { format: 'AIFF' },
  matroska: { format: 'Matroska' },
  dsf: { format: 'DSF', codec: 'DSD' },
  dff: { format: 'DFF', codec: 'DSD' },
  flac: { codec: 'FLAC' },
  asf: { codec: 'WMA' },
  ape: { codec: 'APE' },
  wavPack: { codec: 'WavPack' },
  musepack: { codec: 'Musepack' },
  tta: { codec: 'TTA' },
  tak: { codec: 'TAK' },
};
/** Each container spells a codec differently: "MPEG 1 Layer 3", "MPEGLAYER3" and "MPEG/L3". */
const CODEC_PATTERNS = Object.entries({
  MP3: /layer ?3|MPEG\/L3/i,
  MP2: /layer ?2|MPEG\/L2/i,
  AAC: /AAC/,
  Vorbis: /vorbis/i,
  Opus: /opus/i,
  Speex: /speex/i,
  // Android plays the float samples of an extensible WAV file as integers, so they are decoded.
  'PCM float': /float/i,
  PCM: /^PCM|not compressed|endian/i,
  WavPack: /wavpack/i,
  TTA: /^TTA/,
});
const LOSSY_CODECS = new Set(['MP3', 'MP2', 'AAC', 'Vorbis', 'Opus']);
/** Opus always decodes at this rate. Its header states the rate of the encoder's input. */
const OPUS_SAMPLE_RATE = 48_000;
/** Values past these bounds come from a damaged header. The highest rate is that of DSD1024. */
const MAX_SAMPLE_RATE = 49_152_000;
const MAX_BIT_DEPTH = 64;
const MAX_DURATION_SECONDS = 30 * 24 * 60 * 60;

function getCodec(type: ContainerType, parsedName: string | undefined): string | null {
  const knownName = CODEC_PATTERNS.find(([, pattern]) => pattern.test(parsedName ?? ''))?.[0];
  return CONTAINERS[type].codec ?? knownName ?? parsedName ?? null;
}

function getFormat(type: ContainerType, codec: string | null): string | null {
  if (type === 'ogg' && codec !== null && codec !== 'Opus') return `Ogg ${codec}`;
  return CONTAINERS[type].format ?? codec;
}

/** Returns 0 for an implausible duration. */
export function convertDurationToMs(seconds: number): number {
  return seconds > 0 && seconds <= MAX_DURATION_SECONDS ? Math.round(seconds * 1000) : 0;
}

/** Returns null when `properties` describe no audio. */
export function describeStream(
  type: ContainerType,
  properties: StreamProperties,
): Omit<StreamInfo, 'audioKey'> | null {
  const { duration = 0, bitsPerSample = 0 } = properties;
  const codec = getCodec(type, properties.codec);
  const sampleRate = codec === 'Opus' ? OPUS_SAMPLE_RATE : Math.round(properties.sampleRate ?? 0);
  const hasSampleRate = sampleRate > 0 && sampleRate <= MAX_SAMPLE_RATE;
  const hasBitDepth = bitsPerSample > 0 && bitsPerSample <= MAX_BIT_DEPTH;
  if (!hasSampleRate) return null;
  return {
    format: getFormat(type, codec),
    codec,
    durationMs: convertDurationToMs(duration),
    sampleRate,
    bitDepth: hasBitDepth && !LOSSY_CODECS.has(codec ?? '') ? bitsPerSample : null,
  };
}
