import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { runFfmpeg } from '../../dev/sampleAudio/audioTools';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { readTagsOf } from '../fixtures/audioFixtures';
import { createTestDirectory } from '../harness/testDirectory';

const LONG_TAG_OPTIONS = ['title', 'artist', 'album'].flatMap((name) => [
  '-metadata',
  `${name}=${'x'.repeat(25_000)}`,
]);

const readAudioKey = async (path: string) => (await readTagsOf(await readFile(path))).audioKey;

describe.each([
  'mp3.mp3',
  'aac.m4a',
  'alac.m4a',
  'flac.flac',
  'vorbis.ogg',
  'opus.opus',
  'pcm.wav',
  'pcm.aiff',
  'wavpack.wv',
  'tta.tta',
  'wma.wma',
  'flac.mka',
] as const)('the audioKey of %s', (name) => {
  it('is unchanged after ffmpeg rewrites the file with long tags', async () => {
    const originalPath = await generateSample(name, 5);
    const retaggedPath = (await createTestDirectory()).resolvePath(name);

    await runFfmpeg('-i', originalPath, '-c', 'copy', LONG_TAG_OPTIONS, retaggedPath);

    const keys = [await readAudioKey(originalPath), await readAudioKey(retaggedPath)];
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('differs for a longer recording with the same start', async () => {
    expect(await readAudioKey(await generateSample(name, 6))).not.toBe(
      await readAudioKey(await generateSample(name, 5)),
    );
  });
});
