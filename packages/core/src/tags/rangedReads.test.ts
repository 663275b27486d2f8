import { describe, expect, it } from 'vitest';
import { addWmaCover, buildApeTag, buildWavFile } from '../../../../test/builders/buildAudioFiles';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import {
  buildId3Tag,
  buildLyricsFrame,
  buildPictureFrame,
  buildTextFrame,
  joinBytes,
} from '../../../../test/builders/buildId3Tag';
import { encodeDsfFile } from '../../../../test/builders/dsdContainers';
import {
  buildMp3File,
  createAudioFile,
  generateBytes,
  readCoverBytes,
  readFixture,
  readTagsOf,
} from '../../../../test/fixtures/audioFixtures';
import { LinnetError } from '../errors';
import { readTags } from './readTags';

const LARGE_COVER = generateBytes(500_000);
const AUDIO_PADDING = generateBytes(1_000_000, 1);
const TEXT_FRAMES = ['TIT2', 'TPE1', 'TALB'].map((id) => buildTextFrame(id, 'Tide'));
const TEXT_TAGS = { title: 'Tide', artist: 'Tide', album: 'Tide' };

const buildCoverTag = (cover: Buffer) => buildId3Tag([buildPictureFrame(cover), ...TEXT_FRAMES]);
const FILE_BUILDERS = {
  MP3: (cover: Buffer) =>
    joinBytes(buildCoverTag(cover), readFixture('untagged.mp3'), AUDIO_PADDING),
  FLAC: (cover: Buffer) => buildFlacFile(TEXT_TAGS, { cover, audio: AUDIO_PADDING }),
  WavPack: (cover: Buffer) =>
    joinBytes(
      readFixture('custom-rate.wv'),
      AUDIO_PADDING,
      buildApeTag({ ...TEXT_TAGS, 'Cover Art (Front)': cover }),
    ),
  WAV: (cover: Buffer) => buildWavFile({}, buildCoverTag(cover)),
  DSF: (cover: Buffer) =>
    encodeDsfFile(
      { channelCount: 1, audio: AUDIO_PADDING, id3Tag: buildCoverTag(cover) },
      8 * AUDIO_PADDING.length,
    ),
};

/** Lengthens the cover of the fixture and each atom that contains it. */
function buildMp4File(extraCoverBytes: number) {
  const bytes = readFixture('tagged-aac.m4a');
  const coverOffset = bytes.indexOf(readFixture('cover.jpg'));
  for (const atomType of ['moov', 'udta', 'meta', 'ilst', 'covr', 'data']) {
    const sizeOffset = bytes.lastIndexOf(atomType, coverOffset) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(sizeOffset) + extraCoverBytes, sizeOffset);
  }
  return joinBytes(
    bytes.subarray(0, coverOffset),
    Buffer.alloc(extraCoverBytes),
    bytes.subarray(coverOffset),
  );
}

describe.each(Object.entries(FILE_BUILDERS))('a large cover in %s', (_, buildFile) => {
  it('is not read with the tags', async () => {
    const file = createAudioFile(buildFile(LARGE_COVER));

    await readTags(file);

    expect(file.countReadBytes()).toBeLessThan(LARGE_COVER.length / 5);
  });

  it('is read on demand', async () => {
    const cover = await readCoverBytes(await readTagsOf(buildFile(LARGE_COVER)));

    expect(cover?.equals(LARGE_COVER)).toBe(true);
  });
});

describe('requests', () => {
  it.each(['MP3', 'FLAC'] as const)(
    'reads only the head of %s with a small cover',
    async (name) => {
      const file = createAudioFile(FILE_BUILDERS[name](generateBytes(20_000)));

      await readTags(file);

      expect(file.rangeSizes).toEqual([]);
    },
  );

  it.each(['MP3', 'FLAC'] as const)('skips a large cover in %s with one request', async (name) => {
    const file = createAudioFile(FILE_BUILDERS[name](LARGE_COVER));

    await readTags(file);

    expect(file.rangeSizes).toHaveLength(1);
  });
});

describe('cover fingerprint', () => {
  const readFingerprint = async (bytes: Buffer) => (await readTagsOf(bytes)).cover?.fingerprint;

  it('is equal for one cover in two formats', async () => {
    const mp3Fingerprint = await readFingerprint(FILE_BUILDERS.MP3(LARGE_COVER));

    expect(await readFingerprint(addWmaCover(readFixture('tagged.wma'), LARGE_COVER))).toBe(
      mp3Fingerprint,
    );
  });

  it.each([
    ['start', Buffer.from(LARGE_COVER).fill(0, 5000, 5010)],
    ['end', Buffer.from(LARGE_COVER).fill(0, LARGE_COVER.length - 10)],
  ])('differs for covers of one length that differ near the %s', async (_, otherCover) => {
    const fingerprint = await readFingerprint(FILE_BUILDERS.FLAC(LARGE_COVER));

    expect(await readFingerprint(FILE_BUILDERS.FLAC(otherCover))).not.toBe(fingerprint);
  });
});

describe('limits', () => {
  const longLyrics = 'я'.repeat(500_001);

  it('refuses a cover over 20 MB without reading it', async () => {
    const file = createAudioFile(FILE_BUILDERS.MP3(Buffer.alloc(20_000_001)));
    const tags = await readTags(file);

    await expect(readCoverBytes(tags)).rejects.toMatchObject({ code: 'artwork_too_large' });
    expect(file.countReadBytes()).toBeLessThan(100_000);
  });

  it.each([
    ['ID3v2', buildMp3File([buildLyricsFrame(longLyrics), ...TEXT_FRAMES])],
    [
      'an APE tag',
      joinBytes(readFixture('untagged.ape'), buildApeTag({ Lyrics: longLyrics, ...TEXT_TAGS })),
    ],
    ['a Vorbis comment', buildFlacFile({ lyrics: longLyrics, ...TEXT_TAGS })],
  ])('omits and reports lyrics over 1 MB in %s', async (_, bytes) => {
    expect(await readTagsOf(bytes)).toMatchObject({
      title: 'Tide',
      lyricsText: null,
      exceededLimits: ['lyrics_too_large'],
    });
  });

  it('keeps the stream and text of an MP4 file whose cover is over 32 MB', async () => {
    expect(await readTagsOf(buildMp4File(33_000_000))).toMatchObject({
      artist: 'Ana',
      codec: 'AAC',
      cover: null,
      exceededLimits: ['tags_too_large'],
    });
  });

  it('stops at 32 MB and keeps what it has read', async () => {
    const fillerFrame = { id: 'PRIV', body: Buffer.alloc(9_000_000), formatFlags: 0x02 };
    const file = createAudioFile(buildMp3File([...TEXT_FRAMES, ...Array(4).fill(fillerFrame)]));

    const tags = await readTags(file);

    expect(tags).toMatchObject({ title: 'Tide', codec: 'MP3', exceededLimits: ['tags_too_large'] });
    expect(file.countReadBytes()).toBeLessThan(32_000_000);
  });

  it('keeps what it has read when the source reports its own limit', async () => {
    const readRange = () =>
      Promise.reject(new LinnetError('tags_too_large', 'end exceeds the limit'));

    const tags = await readTagsOf(FILE_BUILDERS.WavPack(LARGE_COVER), { readRange });

    expect(tags).toMatchObject({ durationMs: 1000, exceededLimits: ['tags_too_large'] });
  });
});

describe.each([
  ...Object.entries(FILE_BUILDERS).map(
    ([name, buildFile]) => [name, buildFile(LARGE_COVER)] as const,
  ),
  ['MP4', buildMp4File(500_000)] as const,
  ['WMA', addWmaCover(readFixture('tagged.wma'), LARGE_COVER)] as const,
])('a failed read of %s', (_, bytes) => {
  it('rejects with the error of the source', async () => {
    const error = new LinnetError('cancelled', 'signal was aborted');

    await expect(readTagsOf(bytes, { readRange: () => Promise.reject(error) })).rejects.toBe(error);
  });

  it('rejects when the file has shrunk', async () => {
    const reading = readTagsOf(bytes.subarray(0, 100_000), { size: bytes.length });

    await expect(reading).rejects.toMatchObject({ code: 'file_io_failed' });
  });
});
