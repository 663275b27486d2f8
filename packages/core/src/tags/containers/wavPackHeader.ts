// music-metadata visits every block of a WavPack file, although the first one describes the stream.
import { readBits, readLatin1, readLittleEndian } from '../bytes/byteArrays';
import { sliceSource, type ByteSource } from '../bytes/ByteSource';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import type { StreamHeader } from './streamHeaders';

const SIGNATURE = 'wvpk';
const BLOCK_HEADER_BYTES = 32;
/** The size field of a block counts neither the signature nor itself. */
const UNCOUNTED_BYTES = 8;
const MAX_BLOCK_BYTES = 1024 * 1024;
const UNKNOWN_SAMPLE_COUNT = 0xffff_ffff;
const SUB_BLOCK_IDS = { dsdAudio: 0x0e, sampleRate: 0x27 };
const SUB_BLOCK_ID_MASK = 0x3f;
const LARGE_SUB_BLOCK_FLAG = 0x80;
/** For DSD, counts and rates are in bytes of 8 one-bit samples. */
const DSD_SAMPLES_PER_BYTE = 8;
const SAMPLE_RATES = [
  6000, 8000, 9600, 11_025, 12_000, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000, 64_000, 88_200,
  96_000, 192_000,
];

interface Block {
  totalSampleCount: number;
  firstSampleIndex: number;
  sampleCount: number;
  bitDepth: number;
  sampleRateIndex: number;
  isDsd: boolean;
  body: ByteSource;
}

async function readBlock(audio: ByteSource, offset: number): Promise<Block | null> {
  const header = await audio.readBytes(offset, BLOCK_HEADER_BYTES);
  if (!readLatin1(header).startsWith(SIGNATURE)) return null;
  const blockSize = readLittleEndian(header, 4, 4) + UNCOUNTED_BYTES;
  const flags = header.subarray(24);
  const bytesPerSample = readBits(flags, 0, 2) + 1;
  return {
    totalSampleCount: readLittleEndian(header, 12, 4),
    firstSampleIndex: readLittleEndian(header, 16, 4),
    sampleCount: readLittleEndian(header, 20, 4),
    bitDepth: bytesPerSample * 8,
    sampleRateIndex: readBits(flags, 23, 4),
    isDsd: readBits(flags, 31, 1) === 1,
    body: sliceSource(audio, offset + BLOCK_HEADER_BYTES, blockSize - BLOCK_HEADER_BYTES),
  };
}

/** Blocks without samples, which hold the header of the original file, can come first. */
async function findFirstAudioBlock(audio: ByteSource): Promise<Block | null> {
  let offset = 0;
  for (let blockCount = 0; blockCount < MAX_ENTRY_COUNT; blockCount++) {
    const block = await readBlock(audio, offset);
    if (!block || block.sampleCount > 0) return block;
    offset += BLOCK_HEADER_BYTES + block.body.size;
  }
  return null;
}

/** Resolves with the first `valueBytes` of sub-block `id` as an integer, or 0 without one. */
async function readSubBlockValue({ body }: Block, id: number, valueBytes: number): Promise<number> {
  let offset = 0;
  for (let count = 0; count < MAX_ENTRY_COUNT && offset < body.size; count++) {
    const header = await body.readBytes(offset, 4);
    const [idAndFlags = 0] = header;
    const sizeBytes = idAndFlags & LARGE_SUB_BLOCK_FLAG ? 3 : 1;
    const wordCount = readLittleEndian(header, 1, sizeBytes);
    const valueOffset = offset + 1 + sizeBytes;
    if ((idAndFlags & SUB_BLOCK_ID_MASK) === id)
      return readLittleEndian(await body.readBytes(valueOffset, valueBytes), 0, valueBytes);
    offset = valueOffset + 2 * wordCount;
  }
  return 0;
}

/** An encoder that wrote to a pipe could not state the total, but the last block implies it. */
async function countSamples(audio: ByteSource): Promise<number> {
  const totalSampleCount = (await readBlock(audio, 0))?.totalSampleCount ?? 0;
  if (totalSampleCount > 0 && totalSampleCount !== UNKNOWN_SAMPLE_COUNT) return totalSampleCount;

  const tail = sliceSource(audio, Math.max(0, audio.size - MAX_BLOCK_BYTES));
  const lastOffset = readLatin1(await tail.readBytes(0, tail.size)).lastIndexOf(SIGNATURE);
  const lastBlock = lastOffset === -1 ? null : await readBlock(tail, lastOffset);
  return lastBlock ? lastBlock.firstSampleIndex + lastBlock.sampleCount : 0;
}

export async function readWavPackHeader(audio: ByteSource): Promise<StreamHeader | null> {
  const block = await findFirstAudioBlock(audio);
  if (!block) return null;
  const sampleCount = await countSamples(audio);
  const sampleRate =
    SAMPLE_RATES[block.sampleRateIndex] ??
    (await readSubBlockValue(block, SUB_BLOCK_IDS.sampleRate, 3));
  if (!block.isDsd) return { sampleRate, sampleCount, bitDepth: block.bitDepth };

  const rateExponent = await readSubBlockValue(block, SUB_BLOCK_IDS.dsdAudio, 1);
  return {
    sampleRate: sampleRate * 2 ** rateExponent * DSD_SAMPLES_PER_BYTE,
    sampleCount: sampleCount * DSD_SAMPLES_PER_BYTE,
    bitDepth: 1,
  };
}
