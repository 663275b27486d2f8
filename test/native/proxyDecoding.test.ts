import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import {
  decodeWithFfmpeg,
  fetchPcm,
  fetchWavFormat,
  getMaxSampleDifference,
  openLocalAudio,
  openRemoteAudio,
  readAfterSeeks,
  SAMPLE_SECONDS,
} from './decodedAudio';

const SEEK_POSITIONS_SECONDS = [9.3, 2.71, 11.5, 0.1, 6.007, 4.5, 0.7, 7.77];
const PUBLIC_SAMPLE_DIRECTORY = process.env.LINNET_SAMPLE_DIRECTORY;

describe.each([
  ['a local file', openLocalAudio],
  ['a remote file', openRemoteAudio],
])('%s', (_name, openAudio) => {
  async function decodeBothWays(path: string, durationMs = 0) {
    const { sourceUrl } = await openAudio(path, durationMs);
    const format = await fetchWavFormat(sourceUrl);
    const [actual, expected] = [await fetchPcm(sourceUrl), decodeWithFfmpeg(path, format)];
    const bytesPerMs = (format.sampleRate * format.blockAlign) / 1000;
    return {
      maxSampleDifference: getMaxSampleDifference(actual, expected),
      lengthDifferenceMs: Math.abs(actual.length - expected.length) / bytesPerMs,
    };
  }

  async function seekInSample(name: string) {
    const path = await generateSample(name, SAMPLE_SECONDS);
    const { sourceUrl } = await openAudio(path, SAMPLE_SECONDS * 1000);
    return readAfterSeeks(sourceUrl, path, SEEK_POSITIONS_SECONDS);
  }

  describe.each([
    'pcm.wav',
    'pcm.aiff',
    'flac.flac',
    'alac.m4a',
    'ape.ape',
    'wavpack.wv',
    '24-bit-96k.wv',
    '384k.wv',
    'surround.wv',
    'tta.tta',
    'dsd.dsf',
    'dsd.dff',
  ])('%s', (name) => {
    it("equals ffmpeg's output", async () => {
      const wrongTagDurationMs = 5000;

      const comparison = await decodeBothWays(
        await generateSample(name, SAMPLE_SECONDS),
        wrongTagDurationMs,
      );

      expect(comparison).toEqual({ maxSampleDifference: 0, lengthDifferenceMs: 0 });
    });

    it('seeks to the exact sample', async () => {
      expect(await seekInSample(name)).toMatchObject({ maxErrorMs: 0 });
    });
  });

  it.each([
    'mp3.mp3',
    'aac.m4a',
    'vorbis.ogg',
    'opus.opus',
    'musepack.mpc',
    'wma.wma',
    'flac.mka',
    'opus.mka',
  ])("%s equals ffmpeg's output, apart from the codec's padding", async (name) => {
    const comparison = await decodeBothWays(
      await generateSample(name, SAMPLE_SECONDS),
      SAMPLE_SECONDS * 1000,
    );

    expect(comparison.maxSampleDifference).toBe(0);
    expect(comparison.lengthDifferenceMs).toBeLessThan(100);
  });

  // A lossy decoder's state after a seek differs slightly. An error of one sample differs by 1,000.
  it.each(['vorbis.ogg', 'opus.opus', 'musepack.mpc'])(
    '%s seeks to the exact sample',
    async (name) => {
      expect((await seekInSample(name)).maxSampleDifference).toBeLessThan(10);
    },
  );

  it.each([
    ['flac.mka', 1],
    ['live.mka', 1],
    ['wma.wma', 100],
  ])('%s seeks within %i ms', async (name, toleranceMs) => {
    expect((await seekInSample(name)).maxErrorMs).toBeLessThanOrEqual(toleranceMs);
  });

  it('measures a file whose container and tags state no duration', async () => {
    const comparison = await decodeBothWays(await generateSample('live.mka', SAMPLE_SECONDS));

    expect(comparison).toEqual({ maxSampleDifference: 0, lengthDifferenceMs: 0 });
  });

  describe.skipIf(!PUBLIC_SAMPLE_DIRECTORY)('from LINNET_SAMPLE_DIRECTORY', () => {
    it.each([
      'mutagen/silence-44-s.tak',
      'mutagen/silence-1.wma',
      'lofty/full_test.ape',
      'lofty/full_test.wv',
      'lofty/full_test.dsf',
      'lofty/full_test.dff',
      'lofty/mpc_sv7.mpc',
      'lofty/mpc_sv8.mpc',
    ])("%s equals ffmpeg's output", async (name) => {
      const comparison = await decodeBothWays(join(PUBLIC_SAMPLE_DIRECTORY, name));

      expect(comparison.maxSampleDifference).toBe(0);
      expect(comparison.lengthDifferenceMs).toBeLessThan(100);
    });

    it('TAK seeks to the exact sample', async () => {
      const path = join(PUBLIC_SAMPLE_DIRECTORY, 'mutagen/silence-44-s.tak');
      const { sourceUrl } = await openAudio(path);

      expect(await readAfterSeeks(sourceUrl, path, [3.3, 0.4, 2.5, 1.2])).toMatchObject({
        maxErrorMs: 0,
      });
    });
  });
});

it.each(['dsd.dsf', 'dsd.dff', 'wavpack.wv'])(
  'a remote seek in %s transfers less than half of the file',
  async (name) => {
    const path = await generateSample(name, 30);
    const { origin, sourceUrl } = await openRemoteAudio(path);
    const { sampleRate, blockAlign } = await fetchWavFormat(sourceUrl);

    await fetchPcm(sourceUrl, 28 * sampleRate * blockAlign, blockAlign);

    expect(origin.countSentBytes()).toBeLessThan(statSync(path).size / 2);
  },
);

describe('the WAV format', () => {
  it.each([
    ['wavpack.wv', { sampleRate: 44_100, bitDepth: 16, channelCount: 2 }],
    ['24-bit-96k.wv', { sampleRate: 96_000, bitDepth: 24 }],
    ['384k.wv', { sampleRate: 192_000 }],
    ['dsd.dsf', { sampleRate: 88_200, bitDepth: 24 }],
    ['opus.opus', { sampleRate: 48_000, bitDepth: 16 }],
    ['mono.wv', { channelCount: 1 }],
    ['surround.wv', { channelCount: 2 }],
  ])('of %s is %j', async (name, expectedFormat) => {
    const { sourceUrl } = await openLocalAudio(await generateSample(name, SAMPLE_SECONDS));

    expect(await fetchWavFormat(sourceUrl)).toMatchObject(expectedFormat);
  });

  it('has half the sample rate when ten hours would exceed 4 GiB', async () => {
    const tenHoursMs = 10 * 3600 * 1000;
    const { sourceUrl } = await openLocalAudio(
      await generateSample('live.mka', SAMPLE_SECONDS),
      tenHoursMs,
    );

    expect(await fetchWavFormat(sourceUrl)).toMatchObject({ sampleRate: 22_050 });
  });
});
