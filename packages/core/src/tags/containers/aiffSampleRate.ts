import { readBigEndian } from '../bytes/byteArrays';
import type { StreamProperties } from '../parseMetadata';
import type { Chunk } from './chunks';

/** The sample rate in the COMM chunk is an 80-bit float. Its leading 32 significant bits suffice. */
const EXPONENT = { offset: 8, length: 2, bias: 16_383 };
const SIGNIFICAND = { offset: 10, length: 4, fractionBitCount: 31 };

/**
 * music-metadata finds no AIFF sample rate on Hermes, where `Number(bigint)` is negative for a value
 * from 2^63 to 2^64, which is the range of every significand.
 */
export async function addAiffSampleRate(
  properties: StreamProperties,
  chunks: readonly Chunk[],
): Promise<StreamProperties> {
  const commonChunk = chunks.find(({ id }) => id === 'COMM');
  if (!commonChunk) return properties;
  const bytes = await commonChunk.body.readBytes(0, SIGNIFICAND.offset + SIGNIFICAND.length);
  const exponent = readBigEndian(bytes, EXPONENT.offset, EXPONENT.length) - EXPONENT.bias;
  const significand = readBigEndian(bytes, SIGNIFICAND.offset, SIGNIFICAND.length);
  const sampleRate = significand * 2 ** (exponent - SIGNIFICAND.fractionBitCount);
  return { ...properties, sampleRate, duration: (properties.numberOfSamples ?? 0) / sampleRate };
}
