import {
  DSD_SAMPLE_RATE,
  DSF_BLOCK_BYTES,
  encodeDffFile,
  encodeDsfFile,
} from '../../test/builders/dsdContainers';

const CHANNEL_COUNT = 2;
const BITS_PER_BYTE = 8;
const START_FREQUENCIES_HZ = [220, 330];
const SWEEP_HZ_PER_SECOND = 10;
const AMPLITUDE = 0.25;

/** A rising tone through a first-order sigma-delta modulator. */
function modulateSweep(startFrequencyHz: number, byteCount: number, isLsbFirst: boolean): Buffer {
  const bytes = Buffer.alloc(byteCount);
  let integrator = 0;
  for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
    const seconds = (byteIndex * BITS_PER_BYTE) / DSD_SAMPLE_RATE;
    const cycleCount = (startFrequencyHz + SWEEP_HZ_PER_SECOND * seconds) * seconds;
    const level = AMPLITUDE * Math.sin(2 * Math.PI * cycleCount);
    let byte = 0;
    for (let bitIndex = 0; bitIndex < BITS_PER_BYTE; bitIndex++) {
      const isHigh = integrator >= 0;
      integrator += level - (isHigh ? 1 : -1);
      if (isHigh) byte |= 1 << (isLsbFirst ? bitIndex : BITS_PER_BYTE - 1 - bitIndex);
    }
    bytes[byteIndex] = byte;
  }
  return bytes;
}

/** Interleaves the channels in blocks of `blockBytes`, and fills the last block. */
function buildSampleData(durationSeconds: number, blockBytes: number, isLsbFirst: boolean): Buffer {
  const blockCount = Math.ceil((durationSeconds * DSD_SAMPLE_RATE) / BITS_PER_BYTE / blockBytes);
  const data = Buffer.alloc(blockCount * blockBytes * CHANNEL_COUNT);
  START_FREQUENCIES_HZ.forEach((frequencyHz, channelIndex) => {
    modulateSweep(frequencyHz, blockCount * blockBytes, isLsbFirst).forEach((byte, index) => {
      const blockIndex = Math.floor(index / blockBytes) * CHANNEL_COUNT + channelIndex;
      data[blockIndex * blockBytes + (index % blockBytes)] = byte;
    });
  });
  return data;
}

export function synthesizeDsfFile(durationSeconds: number): Buffer {
  const audio = buildSampleData(durationSeconds, DSF_BLOCK_BYTES, true);
  return encodeDsfFile({ channelCount: CHANNEL_COUNT, audio }, durationSeconds * DSD_SAMPLE_RATE);
}

export function synthesizeDffFile(durationSeconds: number): Buffer {
  const audio = buildSampleData(durationSeconds, 1, false);
  return encodeDffFile({ channelCount: CHANNEL_COUNT, audio });
}
