import { getEqualizerPreampDb, getResponseDb } from '@linnet/core/playback';
import { describe, expect, it } from 'vitest';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import type { SampleRange } from '../../packages/core/src/platform/MediaProxy';
import { addEqualizerPreamp } from '../../packages/core/src/playback/sound/equalizerCurve';
import { fetchBytes, registerFile } from '../mediaProxy/proxyActions';
import {
  decodeWithFfmpeg,
  fetchPcm,
  fetchWavFormat,
  getMaxSampleDifference,
  SAMPLE_SECONDS,
} from './decodedAudio';
import { startNativeProxy } from './startNativeProxy';
import { measureToneGainDb, writeTones } from './testTones';

const CURVES = {
  flat: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  alternating: [-12, 12, -12, 12, -12, 12, -12, 12, -12, 12],
  smooth: [6, 5, 2.5, 0, -3, -1, 1, 2.5, 7, 8],
};
/** Each band, a frequency between each pair, and one beyond each end. */
const TONES_HZ = [
  20, 31, 44, 62, 88, 125, 177, 250, 354, 500, 707, 1000, 1414, 2000, 2828, 4000, 5657, 8000,
  11_314, 16_000, 20_000,
];

function openEqualized(path: string, gainsDb: number[], sampleRange?: SampleRange) {
  const equalizerGainsDb = addEqualizerPreamp(gainsDb);
  return registerFile(startNativeProxy(), path, { durationMs: 0, equalizerGainsDb, sampleRange });
}

describe('the response', () => {
  it.each([
    ['alternating', 44_100, 16],
    ['alternating', 96_000, 24],
    ['alternating', 192_000, 24],
    ['smooth', 44_100, 16],
    ['smooth', 96_000, 24],
  ] as const)(
    'is within 0.5 dB of the drawn %s curve at %i Hz',
    async (name, sampleRate, bitDepth) => {
      const gainsDb = CURVES[name];
      const path = await writeTones(TONES_HZ, { sampleRate, bitDepth });

      const pcm = await fetchPcm(await openEqualized(path, gainsDb));

      const errorsDb = TONES_HZ.map((frequencyHz) => {
        const expectedDb = getResponseDb(gainsDb, frequencyHz) + getEqualizerPreampDb(gainsDb);
        return Math.abs(measureToneGainDb(pcm, frequencyHz, { sampleRate, bitDepth }) - expectedDb);
      });
      expect(Math.max(...errorsDb)).toBeLessThan(0.5);
    },
  );

  it('leaves a full-scale tone in a boosted band unclipped', async () => {
    const path = await writeTones([1000], { amplitude: 0.999 });

    const pcm = await fetchPcm(await openEqualized(path, CURVES.alternating));

    expect(measureToneGainDb(pcm, 1000, { amplitude: 0.999 })).toBeCloseTo(0, 2);
  });
});

it.each(['flac.flac', '24-bit-96k.wv'] as const)(
  'leaves the samples of %s unchanged when flat',
  async (name) => {
    const path = await generateSample(name, SAMPLE_SECONDS);

    const sourceUrl = await openEqualized(path, CURVES.flat);

    const expectedPcm = decodeWithFfmpeg(path, await fetchWavFormat(sourceUrl));
    expect((await fetchPcm(sourceUrl)).equals(expectedPcm)).toBe(true);
  },
);

it.each(['mp3.mp3', 'mono.wv', 'dsd.dsf'] as const)('keeps the size of %s', async (name) => {
  const path = await generateSample(name, SAMPLE_SECONDS);
  const plainBytes = await fetchBytes(await openEqualized(path, CURVES.flat));

  const equalizedBytes = await fetchBytes(await openEqualized(path, CURVES.smooth));

  expect(equalizedBytes.length).toBe(plainBytes.length);
});

describe('a byte range', () => {
  it.each([
    ['flac.flac', 8],
    ['flac.flac', 1_000_002],
    ['mp3.mp3', 1_000_000],
    ['pcm.wav', 1_500_000],
  ] as const)('of %s from offset %i has the samples of a whole read', async (name, offset) => {
    const sourceUrl = await openEqualized(
      await generateSample(name, SAMPLE_SECONDS),
      CURVES.smooth,
    );
    const wholePcm = await fetchPcm(sourceUrl);
    await fetchPcm(sourceUrl, 500_000, 100);

    const excerpt = await fetchPcm(sourceUrl, offset, 100_000);

    expect(getMaxSampleDifference(excerpt, wholePcm.subarray(offset))).toBeLessThanOrEqual(1);
  });
});

it('joins consecutive sample ranges without a click', async () => {
  const path = await generateSample('flac.flac', SAMPLE_SECONDS);
  const fetchRange = async (start: number, end: number | null) =>
    fetchPcm(await openEqualized(path, CURVES.smooth, { start, end, sampleRate: 44_100 }));

  const joinedPcm = Buffer.concat([await fetchRange(0, 200_001), await fetchRange(200_001, null)]);

  expect(getMaxSampleDifference(joinedPcm, await fetchRange(0, null))).toBeLessThanOrEqual(1);
});

it('refuses fewer than ten gains', async () => {
  await expect(openEqualized('song.flac', [1, 2])).rejects.toMatchObject({
    code: 'proxy_unavailable',
  });
});
