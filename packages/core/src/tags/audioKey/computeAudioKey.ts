import { toHex } from '@exodus/bytes/hex.js';
import type { ByteSource } from '../bytes/ByteSource';
import type { ContainerType } from '../containers/findContent';
import { computeContentHash } from '../contentHash';
import { locateAudio } from './locateAudio';

const FLAC_MD5 = { offset: 26, length: 16 };
const SAMPLE_BYTES = 4096;
const MIN_SAMPLE_BYTES = 256;
/** The tag reader has usually fetched the audio up to here, so the sample costs no request. */
const LEADING_SAMPLE_END = 16 * 1024;
/** Where a sample is taken after a silent one, as fractions of the audio's length. */
const LATER_SAMPLE_POSITIONS = [0.5, 0.25, 0.75, 1];
const SILENCE_SHARE = 0.75;
/** The smallest sample of compressed sound has about 160 distinct byte values. */
const MIN_COMPRESSED_BYTE_VALUES = 80;
/** Their leading sample would hold less than the first tenth of a second. */
const UNCOMPRESSED_TYPES: ContainerType[] = ['wav', 'aiff', 'dsf', 'dff'];

/** Silence is mostly one or two byte values. Compressed, it can also be a repeated frame header. */
function isSilence(type: ContainerType, sample: Uint8Array): boolean {
  const counts = new Uint16Array(256);
  for (const byte of sample) counts[byte] = (counts[byte] ?? 0) + 1;
  const [secondCount = 0, firstCount = 0] = counts.sort().subarray(-2);
  if (firstCount + secondCount > SILENCE_SHARE * sample.length) return true;
  return (
    !UNCOMPRESSED_TYPES.includes(type) && counts.filter(Boolean).length < MIN_COMPRESSED_BYTE_VALUES
  );
}

async function findAudibleSample(
  type: ContainerType,
  audio: ByteSource,
): Promise<Uint8Array | null> {
  const sampleEnds = LATER_SAMPLE_POSITIONS.map((position) => Math.floor(position * audio.size));
  if (!UNCOMPRESSED_TYPES.includes(type))
    sampleEnds.unshift(Math.min(LEADING_SAMPLE_END, audio.size));

  for (const end of sampleEnds) {
    const sample = await audio.readBytes(Math.max(0, end - SAMPLE_BYTES), SAMPLE_BYTES);
    if (sample.length >= MIN_SAMPLE_BYTES && !isSilence(type, sample)) return sample;
  }
  return null;
}

/**
 * Resolves with a key of the audio alone, which no tag edit changes, or with null when every sample
 * is silent. Stored keys are compared with new ones, so a format's key must never change.
 */
export async function computeAudioKey(
  type: ContainerType,
  file: ByteSource,
  durationMs: number,
): Promise<string | null> {
  if (type === 'flac') {
    const md5 = await file.readBytes(FLAC_MD5.offset, FLAC_MD5.length);
    if (md5.some((byte) => byte !== 0)) return toHex(md5);
  }
  const audio = await locateAudio(type, file);
  const sample = audio && (await findAudibleSample(type, audio));
  if (!sample) return null;
  // Rewriting a Matroska file can change its stated duration by a millisecond.
  if (type === 'matroska') return computeContentHash(sample, Math.round(durationMs / 1000));
  return computeContentHash(sample, type === 'ogg' ? durationMs : audio.size);
}
