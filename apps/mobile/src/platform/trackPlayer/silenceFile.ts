import { TEMPORARY_DIRECTORY, type FileStorage } from '@linnet/core/platform';

const SILENCE_PATH = `${TEMPORARY_DIRECTORY}/silence.wav`;
const DURATION_SECONDS = 5;
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const CHANNEL_COUNT = 1;
const PCM_FORMAT_TAG = 1;

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * index)) & 0xff);
}

function encodeName(name: string): number[] {
  return Array.from(name, (letter) => letter.charCodeAt(0));
}

function buildChunk(name: string, content: number[]): number[] {
  return encodeName(name).concat(encodeInteger(content.length, 4), content);
}

function buildSilentWav(): Uint8Array {
  const bytesPerSecond = SAMPLE_RATE * BYTES_PER_SAMPLE;
  const format = buildChunk('fmt ', [
    ...encodeInteger(PCM_FORMAT_TAG, 2),
    ...encodeInteger(CHANNEL_COUNT, 2),
    ...encodeInteger(SAMPLE_RATE, 4),
    ...encodeInteger(bytesPerSecond, 4),
    ...encodeInteger(BYTES_PER_SAMPLE, 2),
    ...encodeInteger(BYTES_PER_SAMPLE * 8, 2),
  ]);
  const samples = buildChunk('data', Array<number>(DURATION_SECONDS * bytesPerSecond).fill(0));
  return new Uint8Array(buildChunk('RIFF', encodeName('WAVE').concat(format, samples)));
}

/** Resolves with the URI of a silent file, which lasts until the next launch. */
export async function writeSilenceFile(fileStorage: FileStorage): Promise<string> {
  await fileStorage.writeFile(SILENCE_PATH, buildSilentWav());
  return fileStorage.getUri(SILENCE_PATH);
}
