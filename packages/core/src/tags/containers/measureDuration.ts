import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { parseMetadata } from '../parseMetadata';
import { MAX_TAG_BYTES } from '../tagLimits';

/** No raw AAC file states its duration, so its sample is small: about 30 s at 128 kbit/s. */
const AAC_SAMPLE_BYTES = 512 * 1024;
/** The formats whose duration can be measured, and the most bytes to parse for it. */
const SAMPLE_BYTES_BY_FORMAT: Record<string, number> = {
  AAC: AAC_SAMPLE_BYTES,
  FLAC: MAX_TAG_BYTES / 2,
  'Ogg FLAC': MAX_TAG_BYTES / 2,
  Matroska: MAX_TAG_BYTES / 2,
  // music-metadata takes its own samples from across the file.
  MP3: Infinity,
  MP2: Infinity,
};

/** Counts the frames of a stream that states no duration, extrapolating from its start if long. */
export async function measureDurationSeconds(
  audio: ByteSource,
  format: string | null,
): Promise<number> {
  const sampleBytes = SAMPLE_BYTES_BY_FORMAT[format ?? ''];
  if (sampleBytes === undefined) return 0;
  // music-metadata reports no duration for a part of a Matroska file.
  if (format === 'Matroska' && audio.size > sampleBytes) return 0;

  const sample = sliceSource(audio, 0, sampleBytes);
  const metadata = await parseMetadata(sample, {
    duration: true,
    estimateDuration: true,
    skipCovers: true,
  });
  return ((metadata.format.duration ?? 0) * audio.size) / sample.size;
}
