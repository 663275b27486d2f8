import { runFfmpeg } from '../../dev/sampleAudio/audioTools';
import { createTestDirectory } from '../harness/testDirectory';

const DEFAULT_TONES = { sampleRate: 44_100, bitDepth: 16, amplitude: 0.04 };
const DURATION_SECONDS = 2;

/** Resolves with the path of a stereo FLAC file that holds one sine at each frequency. */
export async function writeTones(frequenciesHz: number[], options = {}) {
  const { sampleRate, bitDepth, amplitude } = { ...DEFAULT_TONES, ...options };
  const path = (await createTestDirectory()).resolvePath('tones.flac');
  const sum = frequenciesHz.map((frequencyHz) => `sin(2*PI*${frequencyHz}*t)`).join('+');
  await runFfmpeg(
    [
      '-f',
      'lavfi',
      '-i',
      `aevalsrc=${amplitude}*(${sum}):s=${sampleRate}:d=${DURATION_SECONDS}:c=stereo`,
    ],
    ['-sample_fmt', bitDepth === 16 ? 's16' : 's32', path],
  );
  return path;
}

/** Correlates the middle second of the right channel with a sine of a whole `frequencyHz`. */
export function measureToneGainDb(pcm: Buffer, frequencyHz: number, options = {}) {
  const { sampleRate, bitDepth, amplitude } = { ...DEFAULT_TONES, ...options };
  const bytesPerSample = bitDepth / 8;
  let sum = 0;
  for (let index = sampleRate / 2; index < 1.5 * sampleRate; index++) {
    const sample = pcm.readIntLE((2 * index + 1) * bytesPerSample, bytesPerSample);
    sum +=
      (sample / 2 ** (bitDepth - 1)) * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
  }
  return 20 * Math.log10((2 * sum) / sampleRate / amplitude);
}
