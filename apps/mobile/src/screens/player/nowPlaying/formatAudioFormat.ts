import type { Track } from '@linnet/core/library';

const PCM_LOSSLESS_FORMATS = new Set([
  'AIFF',
  'ALAC',
  'APE',
  'FLAC',
  'TAK',
  'TTA',
  'WAV',
  'WavPack',
]);
const DSD_BASE_RATE = 44_100;

/** Returns "FLAC 24/96", "DSD64" or, for a lossy format, where bit depth means nothing, "MP3". */
export function formatAudioFormat({
  format,
  sampleRate,
  bitDepth,
}: Pick<Track, 'format' | 'sampleRate' | 'bitDepth'>): string {
  if (sampleRate === null || bitDepth === null) return format;
  if (bitDepth === 1) return `DSD${Math.round(sampleRate / DSD_BASE_RATE)}`;
  return PCM_LOSSLESS_FORMATS.has(format) ? `${format} ${bitDepth}/${sampleRate / 1000}` : format;
}
