import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { createTestDirectory } from '../harness/testDirectory';
import { decodeWithFfmpeg, fetchPcm, openLocalAudio, SAMPLE_SECONDS } from './decodedAudio';

const CD_BYTES_PER_SECOND = 176_400;

async function readSample(name: string) {
  return readFile(await generateSample(name, SAMPLE_SECONDS));
}

async function openContent(fileName: string, content: Buffer | string) {
  const directory = await createTestDirectory({ [fileName]: content });
  return openLocalAudio(directory.resolvePath(fileName), SAMPLE_SECONDS * 1000);
}

describe.each([
  'pcm.aiff',
  'alac.m4a',
  'ape.ape',
  'wavpack.wv',
  'tta.tta',
  'musepack.mpc',
  'dsd.dsf',
  'dsd.dff',
  'wma.wma',
  'flac.mka',
])('%s', (name) => {
  it.each([30, 100_000])('fails with decode_failed when truncated to %i bytes', async (size) => {
    const { proxy, sourceUrl } = await openContent(
      name,
      (await readSample(name)).subarray(0, size),
    );

    await expect(fetchPcm(sourceUrl)).rejects.toThrow();

    expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'decode_failed' });
  });

  it('fails with decode_failed on a seek past a truncation', async () => {
    const { proxy, sourceUrl } = await openContent(
      name,
      (await readSample(name)).subarray(0, 150_000),
    );

    await expect(fetchPcm(sourceUrl, 11 * CD_BYTES_PER_SECOND)).rejects.toThrow();

    expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'decode_failed' });
  });
});

it.each(['wavpack.wv', 'flac.flac', 'alac.m4a'])(
  '%s continues at the right position after a damaged packet',
  async (name) => {
    const damagedContent = (await readSample(name)).fill(0xff, 300_000, 300_200);
    const { sourceUrl } = await openContent(name, damagedContent);

    const lastSecond = (await fetchPcm(sourceUrl)).subarray(-CD_BYTES_PER_SECOND);

    const intactPcm = decodeWithFfmpeg(await generateSample(name, SAMPLE_SECONDS));
    expect(lastSecond.equals(intactPcm.subarray(-CD_BYTES_PER_SECOND))).toBe(true);
  },
);

it.each([
  ['an empty file', ''],
  ['an HTML page', '<html><body>Sign in</body></html>'],
])('fails with decode_failed for %s', async (_name, content) => {
  const { proxy, sourceUrl } = await openContent('song.ape', content);

  expect((await fetch(sourceUrl)).status).toBe(502);
  expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'decode_failed' });
});

it('does not open a file that a playlist with an audio extension names', async () => {
  const otherPath = await generateSample('mp3.mp3', SAMPLE_SECONDS);
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:12\n#EXTINF:12,\n${otherPath}\n#EXT-X-ENDLIST\n`;

  const { sourceUrl } = await openContent('song.ape', playlist);

  expect((await fetch(sourceUrl)).status).toBe(502);
});

it('decodes a file whose extension names another format', async () => {
  const { sourceUrl } = await openContent('song.ape', await readSample('wavpack.wv'));

  expect((await fetchPcm(sourceUrl)).length).toBe(SAMPLE_SECONDS * CD_BYTES_PER_SECOND);
});

it('decodes an APE file that starts with an ID3v2 tag', async () => {
  // The size field has 7 bits per byte, so 1 and 0 mean 128.
  const tag = Buffer.concat([
    Buffer.from('ID3'),
    Buffer.of(4, 0, 0, 0, 0, 1, 0),
    Buffer.alloc(128),
  ]);

  const { sourceUrl } = await openContent(
    'song.ape',
    Buffer.concat([tag, await readSample('ape.ape')]),
  );

  expect((await fetchPcm(sourceUrl)).length).toBe(SAMPLE_SECONDS * CD_BYTES_PER_SECOND);
});
