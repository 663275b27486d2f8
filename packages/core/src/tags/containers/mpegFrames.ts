import { readBigEndian } from '../bytes/byteArrays';

/** Random data holds a valid frame header every few kilobytes, but not three in a row. */
const REQUIRED_FRAME_COUNT = 3;
const ADTS_HEADER_BYTES = 7;
const MPEG1_VERSION_ID = 3;
const LAYER_IDS = { layer3: 1, layer2: 2 };
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** By version id: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const SAMPLE_RATE_DIVISORS = [4, undefined, 2, 1];
const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG1_LAYER3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_MIN_SAMPLE_RATE = 32_000;
const FULL_FRAME_SAMPLES = 1152;

export function getMp3FrameSampleCount(sampleRate: number): number {
  return sampleRate < MPEG1_MIN_SAMPLE_RATE ? FULL_FRAME_SAMPLES / 2 : FULL_FRAME_SAMPLES;
}

/** `bitOffset` counts from the most significant of the header's first 48 bits. */
function readField(header: number, bitOffset: number, bitCount: number): number {
  return Math.floor(header / 2 ** (48 - bitOffset - bitCount)) % 2 ** bitCount;
}

function getAdtsFrameSize(header: number): number | null {
  const syncWord = readField(header, 0, 12);
  const layerId = readField(header, 13, 2);
  const frameSize = readField(header, 30, 13);
  return syncWord === 0xfff && layerId === 0 && frameSize > ADTS_HEADER_BYTES ? frameSize : null;
}

function getMpegFrameSize(header: number): number | null {
  const syncWord = readField(header, 0, 11);
  const versionId = readField(header, 11, 2);
  const layerId = readField(header, 13, 2);
  const bitrateIndex = readField(header, 16, 4);
  const sampleRateIndex = readField(header, 20, 2);
  const paddingBytes = readField(header, 22, 1);
  const isLayer3 = layerId === LAYER_IDS.layer3;
  if (syncWord !== 0x7ff || (!isLayer3 && layerId !== LAYER_IDS.layer2)) return null;

  const mpeg1Bitrates = isLayer3 ? MPEG1_LAYER3_KBPS : MPEG1_LAYER2_KBPS;
  const kbps = (versionId === MPEG1_VERSION_ID ? mpeg1Bitrates : MPEG2_KBPS)[bitrateIndex];
  const mpeg1SampleRate = MPEG1_SAMPLE_RATES[sampleRateIndex];
  const divisor = SAMPLE_RATE_DIVISORS[versionId];
  if (!kbps || !mpeg1SampleRate || !divisor) return null;

  const sampleRate = mpeg1SampleRate / divisor;
  const sampleCount = isLayer3 ? getMp3FrameSampleCount(sampleRate) : FULL_FRAME_SAMPLES;
  const bytesPerSecond = (kbps * 1000) / 8;
  return Math.floor((sampleCount * bytesPerSecond) / sampleRate) + paddingBytes;
}

/** Returns null unless an MP3, MP2 or AAC frame starts at `offset`. */
export function getFrameSize(bytes: Uint8Array, offset: number): number | null {
  const header = readBigEndian(bytes, offset, 6);
  return getAdtsFrameSize(header) ?? getMpegFrameSize(header);
}

function startsFrameSequence(bytes: Uint8Array, start: number): boolean {
  let offset = start;
  for (let frameCount = 0; frameCount < REQUIRED_FRAME_COUNT; frameCount++) {
    const frameSize = getFrameSize(bytes, offset);
    if (frameSize === null) return false;
    offset += frameSize;
  }
  return true;
}

/**
 * Returns the offset of the first MP3, MP2 or AAC frame, or null. music-metadata accepts isolated
 * frame headers, so it would report random bytes as audio.
 */
export function findMpegFrames(bytes: Uint8Array): number | null {
  for (let offset = bytes.indexOf(0xff); offset !== -1; offset = bytes.indexOf(0xff, offset + 1)) {
    // Erased flash memory reads as a run of 0xFF, in which no header starts.
    if (bytes[offset + 1] !== 0xff && startsFrameSequence(bytes, offset)) return offset;
  }
  return null;
}
