// music-metadata reads neither TTA, TAK nor Monkey's Audio before 3.98, and it reads a Musepack
// file to its end. Each of these formats states its properties in its first bytes.
import { readBits, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';

const MAX_HEADER_BYTES = 128;
const TAK_STREAM_INFO_TYPE = 1;
const TAK_MIN_SAMPLE_RATE = 6000;
const TAK_MIN_BIT_DEPTH = 8;
const MUSEPACK_SAMPLE_RATES = [44_100, 48_000, 37_800, 32_000];
const MUSEPACK_FRAME_SAMPLES = 1152;
const MUSEPACK_CHECKSUM_AND_VERSION_BYTES = 5;
const APE_DESCRIPTOR_VERSION = 3980;
const APE_FLAGS = { has8Bits: 1, has24Bits: 8 };
/** Before `APE_DESCRIPTOR_VERSION`, the first row that matches gives the size of a frame. */
const APE_FRAME_SIZES = [
  { minVersion: 3950, minCompressionLevel: 0, sampleCount: 294_912 },
  { minVersion: 3900, minCompressionLevel: 0, sampleCount: 73_728 },
  { minVersion: 3800, minCompressionLevel: 4000, sampleCount: 73_728 },
];
const APE_ORIGINAL_FRAME_SAMPLES = 9216;

export interface StreamHeader {
  sampleRate: number;
  /** Per channel. 0 when unknown. */
  sampleCount: number;
  bitDepth: number | null;
}

export async function readTtaHeader(audio: ByteSource): Promise<StreamHeader> {
  const header = await audio.readBytes(0, MAX_HEADER_BYTES);
  return {
    bitDepth: readLittleEndian(header, 8, 2),
    sampleRate: readLittleEndian(header, 10, 4),
    sampleCount: readLittleEndian(header, 14, 4),
  };
}

export async function readTakHeader(audio: ByteSource): Promise<StreamHeader | null> {
  // The first metadata block has one byte of type and three of size.
  const block = await audio.readBytes('tBaK'.length, MAX_HEADER_BYTES);
  if (block[0] !== TAK_STREAM_INFO_TYPE) return null;
  const streamInfo = block.subarray(4);
  return {
    sampleCount: readBits(streamInfo, 14, 35),
    sampleRate: readBits(streamInfo, 52, 18) + TAK_MIN_SAMPLE_RATE,
    bitDepth: readBits(streamInfo, 70, 5) + TAK_MIN_BIT_DEPTH,
  };
}

/** Each byte holds 7 bits of the value. Its high bit is set when another byte follows. */
function readVariableInteger(bytes: Uint8Array, start: number): { value: number; end: number } {
  let value = 0;
  let end = start;
  for (const byte of bytes.subarray(start)) {
    value = value * 0x80 + (byte & 0x7f);
    end += 1;
    if (byte < 0x80) break;
  }
  return { value, end };
}

function parseMusepack8Header(header: Uint8Array): StreamHeader {
  const packetSize = readVariableInteger(header, 'MPCKSH'.length);
  const total = readVariableInteger(header, packetSize.end + MUSEPACK_CHECKSUM_AND_VERSION_BYTES);
  const leadingSilence = readVariableInteger(header, total.end);
  const sampleRateIndex = readBits(header.subarray(leadingSilence.end), 5, 3);
  return {
    sampleRate: MUSEPACK_SAMPLE_RATES[sampleRateIndex] ?? 0,
    sampleCount: total.value - leadingSilence.value,
    bitDepth: null,
  };
}

export async function readMusepackHeader(audio: ByteSource): Promise<StreamHeader> {
  const header = await audio.readBytes(0, MAX_HEADER_BYTES);
  if (readLatin1(header).startsWith('MPCK')) return parseMusepack8Header(header);
  const frameCount = readLittleEndian(header, 4, 4);
  const sampleRateIndex = readBits(header, 80, 2);
  return {
    sampleRate: MUSEPACK_SAMPLE_RATES[sampleRateIndex] ?? 0,
    sampleCount: frameCount * MUSEPACK_FRAME_SAMPLES,
    bitDepth: null,
  };
}

function getLegacyApeBitDepth(flags: number): number {
  if (flags & APE_FLAGS.has8Bits) return 8;
  return flags & APE_FLAGS.has24Bits ? 24 : 16;
}

function parseLegacyApeHeader(header: Uint8Array, version: number): StreamHeader {
  const compressionLevel = readLittleEndian(header, 6, 2);
  const frameCount = readLittleEndian(header, 24, 4);
  const finalFrameSamples = readLittleEndian(header, 28, 4);
  const frameSamples =
    APE_FRAME_SIZES.find(
      (row) => version >= row.minVersion && compressionLevel >= row.minCompressionLevel,
    )?.sampleCount ?? APE_ORIGINAL_FRAME_SAMPLES;
  return {
    sampleCount: (frameCount - 1) * frameSamples + finalFrameSamples,
    bitDepth: getLegacyApeBitDepth(readLittleEndian(header, 8, 2)),
    sampleRate: readLittleEndian(header, 12, 4),
  };
}

export async function readApeHeader(audio: ByteSource): Promise<StreamHeader> {
  const descriptor = await audio.readBytes(0, MAX_HEADER_BYTES);
  const version = readLittleEndian(descriptor, 4, 2);
  if (version < APE_DESCRIPTOR_VERSION) return parseLegacyApeHeader(descriptor, version);

  const descriptorSize = readLittleEndian(descriptor, 8, 4);
  const header = await audio.readBytes(descriptorSize, MAX_HEADER_BYTES);
  const frameSamples = readLittleEndian(header, 4, 4);
  const finalFrameSamples = readLittleEndian(header, 8, 4);
  const frameCount = readLittleEndian(header, 12, 4);
  return {
    sampleCount: (frameCount - 1) * frameSamples + finalFrameSamples,
    bitDepth: readLittleEndian(header, 16, 2),
    sampleRate: readLittleEndian(header, 20, 4),
  };
}
