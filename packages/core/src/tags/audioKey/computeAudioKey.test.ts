import { describe, expect, it } from 'vitest';
import {
  buildApeTag,
  buildDsfFile,
  buildId3v1Tag,
  buildWavFile,
} from '../../../../../test/builders/buildAudioFiles';
import {
  buildId3Tag,
  buildPictureFrame,
  buildTextFrame,
  joinBytes,
} from '../../../../../test/builders/buildId3Tag';
import { appendOggAudioPage } from '../../../../../test/builders/buildOggFile';
import { buildOggWithCover } from '../../../../../test/fixtures/filesWithCovers';
import { generateBytes, readFixture, readTagsOf } from '../../../../../test/fixtures/audioFixtures';

const NOISE = generateBytes(40_000);
const ID3_TAG = buildId3Tag([
  buildTextFrame('TIT2', 'Corrected'),
  buildPictureFrame(generateBytes(90_000, 9)),
]);
const APE_TAG = buildApeTag({ Title: 'Corrected' });
const ID3V1_TAG = buildId3v1Tag({ title: 'Corrected' });

const readAudioKey = async (bytes: Uint8Array) => (await readTagsOf(bytes)).audioKey;
/** The fixtures are silent, so noise stands in for the rest of their audio. */
function addAllTags(name: string) {
  const original = joinBytes(readFixture(name), NOISE);
  return [name, original, joinBytes(ID3_TAG, original, APE_TAG, ID3V1_TAG)] as const;
}

describe('audioKey', () => {
  it.each([
    ...[
      'no-duration.mp3',
      'untagged.aac',
      'untagged.ape',
      'untagged.mpc',
      'untagged.tta',
      'custom-rate.wv',
      'tagged.flac',
      'no-duration.flac',
    ].map(addAllTags),
    [
      'WAV',
      buildWavFile({}, undefined, NOISE),
      buildWavFile({ INAM: 'Corrected' }, ID3_TAG, NOISE),
    ],
    ...['tagged.ogg', 'tagged.opus'].map((name) => [
      name,
      appendOggAudioPage(readFixture(name), NOISE),
      appendOggAudioPage(buildOggWithCover(name, generateBytes(200_000, 9)), NOISE),
    ]),
  ])('of %s is unchanged by a tag edit', async (_, original, retagged) => {
    const keys = [await readAudioKey(original), await readAudioKey(retagged)];

    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('differs for two WAV files of equal size that start with silence', async () => {
    const buildRecording = (seed: number) =>
      buildWavFile({}, undefined, joinBytes(Buffer.alloc(200_000), generateBytes(40_000, seed)));

    expect(await readAudioKey(buildRecording(1))).not.toBe(await readAudioKey(buildRecording(2)));
  });

  it.each([
    ['PCM', buildWavFile({}, undefined, Buffer.alloc(200_000))],
    ['DSD', buildDsfFile(100)],
    ...['untagged.mp3', 'tagged-aac.m4a', 'tagged-alac.m4a', 'tagged.opus', 'tagged.wv'].map(
      (name) => [name, readFixture(name)],
    ),
  ])('is null for %s silence', async (_, bytes) => {
    expect(await readAudioKey(bytes)).toBeNull();
  });
});
