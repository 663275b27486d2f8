const DSD64_SAMPLE_RATE = 2_822_400;
const CHANNEL_COUNT = 2;
const DSF_BLOCK_BYTES = 4096;
const BITS_PER_BYTE = 8;
const START_FREQUENCIES_HZ = [220, 330];
const SWEEP_HZ_PER_SECOND = 10;
const AMPLITUDE = 0.25;

/** A rising tone through a first-order sigma-delta modulator. */
function modulateSweep(startFrequencyHz: number, byteCount: number, isLsbFirst: boolean): Buffer {
  const bytes = Buffer.alloc(byteCount);
  let integrator = 0;
  for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
    const seconds = (byteIndex * BITS_PER_BYTE) / DSD64_SAMPLE_RATE;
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
  const blockCount = Math.ceil((durationSeconds * DSD64_SAMPLE_RATE) / BITS_PER_BYTE / blockBytes);
  const data = Buffer.alloc(blockCount * blockBytes * CHANNEL_COUNT);
  START_FREQUENCIES_HZ.forEach((frequencyHz, channelIndex) => {
    modulateSweep(frequencyHz, blockCount * blockBytes, isLsbFirst).forEach((byte, index) => {
      const blockIndex = Math.floor(index / blockBytes) * CHANNEL_COUNT + channelIndex;
      data[blockIndex * blockBytes + (index % blockBytes)] = byte;
    });
  });
  return data;
}

const joinParts = (...parts: (string | Buffer)[]): Buffer =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));
const encodeUint32 = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
const encodeUint64 = (...values: number[]): Buffer =>
  Buffer.from(BigUint64Array.from(values, BigInt).buffer);

export function buildDsfFile(durationSeconds: number): Buffer {
  const [dsdChunkBytes, formatChunkBytes, chunkHeaderBytes] = [28, 52, 12];
  const [version, rawFormatId, stereoChannelType, lsbFirst, absent] = [1, 0, 2, 1, 0];
  const data = buildSampleData(durationSeconds, DSF_BLOCK_BYTES, true);
  const fileBytes = dsdChunkBytes + formatChunkBytes + chunkHeaderBytes + data.length;
  return joinParts(
    'DSD ',
    encodeUint64(dsdChunkBytes, fileBytes, absent),
    'fmt ',
    encodeUint64(formatChunkBytes),
    encodeUint32(
      version,
      rawFormatId,
      stereoChannelType,
      CHANNEL_COUNT,
      DSD64_SAMPLE_RATE,
      lsbFirst,
    ),
    encodeUint64(durationSeconds * DSD64_SAMPLE_RATE),
    encodeUint32(DSF_BLOCK_BYTES, absent),
    'data',
    encodeUint64(chunkHeaderBytes + data.length),
    data,
  );
}

function buildDffChunk(id: string, ...parts: (string | Buffer)[]): Buffer {
  const body = joinParts(...parts);
  return joinParts(id, encodeUint64(body.length).reverse(), body);
}

export function buildDffFile(durationSeconds: number): Buffer {
  const version = Buffer.of(1, 5, 0, 0);
  return buildDffChunk(
    'FRM8',
    'DSD ',
    buildDffChunk('FVER', version),
    buildDffChunk(
      'PROP',
      'SND ',
      buildDffChunk('FS  ', encodeUint32(DSD64_SAMPLE_RATE).reverse()),
      buildDffChunk('CHNL', Buffer.of(0, CHANNEL_COUNT), 'SLFTSRGT'),
      buildDffChunk('CMPR', 'DSD \x0enot compressed\0'),
    ),
    buildDffChunk('DSD ', buildSampleData(durationSeconds, 1, false)),
  );
}
