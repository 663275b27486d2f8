import { describe, expect, it } from 'vitest';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import {
  decodeWithFfmpeg,
  fetchPcm,
  fetchWavFormat,
  getMaxSampleDifference,
  openLocalAudio,
  openRemoteAudio,
  SAMPLE_SECONDS,
} from './decodedAudio';

/** In CD frames of 1/75 s. No boundary is that of a packet, and one track is shorter than any. */
const START_FRAMES = [0, 31, 307, 308, 701];
const BYTES_PER_SAMPLE = 4;

function listRanges(sampleRate: number) {
  const starts = START_FRAMES.map((frame) => (frame * sampleRate) / 75);
  return starts.map((start, index) => ({ start, end: starts.at(index + 1) ?? null, sampleRate }));
}

describe.each([
  ['a local image', openLocalAudio],
  ['a remote image', openRemoteAudio],
])('the tracks of %s', (_name, openAudio) => {
  it.each([
    ['flac.flac', 44_100],
    ['ape.ape', 44_100],
    ['wavpack.wv', 44_100],
    ['tta.tta', 44_100],
    ['pcm.wav', 44_100],
    ['24-bit-96k.wv', 96_000],
    ['dsd.dsf', 2_822_400],
  ])('in %s, joined, equal the image sample for sample', async (name, sampleRate) => {
    const path = await generateSample(name, SAMPLE_SECONDS);
    const tracks = await Promise.all(
      listRanges(sampleRate).map((range) => openAudio(path, 0, range)),
    );

    const samples = await Promise.all(tracks.map(({ sourceUrl }) => fetchPcm(sourceUrl)));

    const image = decodeWithFfmpeg(path, await fetchWavFormat(tracks[0].sourceUrl));
    expect(Buffer.concat(samples).equals(image)).toBe(true);
  });

  it.each(['mp3.mp3', 'variable-rate.mp3'])('in %s start at their exact sample', async (name) => {
    const path = await generateSample(name, SAMPLE_SECONDS);
    const { sourceUrl } = await openAudio(path, 0, {
      start: 300_000,
      end: 400_000,
      sampleRate: 44_100,
    });

    const expected = decodeWithFfmpeg(path).subarray(300_000 * BYTES_PER_SAMPLE);

    expect(getMaxSampleDifference(await fetchPcm(sourceUrl), expected)).toBeLessThanOrEqual(1);
  });

  it('seek relative to their own start', async () => {
    const path = await generateSample('flac.flac', SAMPLE_SECONDS);
    const range = { start: 100_000, end: 400_000, sampleRate: 44_100 };
    const { sourceUrl } = await openAudio(path, 0, range);

    const excerpt = await fetchPcm(sourceUrl, 200_000 * BYTES_PER_SAMPLE, 4096);

    expect(decodeWithFfmpeg(path).indexOf(excerpt)).toBe(300_000 * BYTES_PER_SAMPLE);
  });
});

it.each([
  ['starts after the end of the file', { start: 9_000_000, end: null, sampleRate: 44_100 }],
  ['ends before its start', { start: 2000, end: 1000, sampleRate: 44_100 }],
  ['has no sample rate', { start: 0, end: 1000, sampleRate: 0 }],
])('reports a range that %s', async (_name, range) => {
  const path = await generateSample('flac.flac', SAMPLE_SECONDS);
  const { proxy, sourceUrl } = await openLocalAudio(path, 0, range);

  await fetch(sourceUrl);

  expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'decode_failed' });
});
