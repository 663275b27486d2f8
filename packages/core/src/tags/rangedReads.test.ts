import { describe, expect, it } from 'vitest';
import { buildApeTag, spliceMp4Atom } from '../../../../test/builders/buildAudioFiles';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { buildLyricsFrame, joinBytes } from '../../../../test/builders/buildId3Tag';
import {
  buildMp3File,
  createAudioFile,
  generateBytes,
  readCoverBytes,
  readFixture,
  readTagsOf,
} from '../../../../test/fixtures/audioFixtures';
import {
  ALBUM_FRAMES,
  ALBUM_TAGS,
  COVER_FILE_BUILDERS,
} from '../../../../test/fixtures/filesWithCovers';
import { LinnetError } from '../errors';
import { readTags } from './readTags';

const LARGE_COVER = generateBytes(500_000);

const readFingerprint = async (bytes: Buffer) => (await readTagsOf(bytes)).cover?.fingerprint;

describe.each(Object.entries(COVER_FILE_BUILDERS))('a large cover in %s', (_, buildFile) => {
  it('is not read with the tags', async () => {
    const file = createAudioFile(buildFile(LARGE_COVER));

    await readTags(file);

    expect(file.countReadBytes()).toBeLessThan(LARGE_COVER.length / 5);
  });

  it('is read on demand', async () => {
    const cover = await readCoverBytes(await readTagsOf(buildFile(LARGE_COVER)));

    expect(cover?.equals(LARGE_COVER)).toBe(true);
  });

  it('hides no text', async () => {
    expect(await readTagsOf(buildFile(LARGE_COVER))).toMatchObject({
      artist: 'Ana',
      albumTitle: 'Tide',
    });
  });

  it('has the fingerprint that it has in MP3', async () => {
    const mp3Fingerprint = await readFingerprint(COVER_FILE_BUILDERS.MP3(LARGE_COVER));

    expect(await readFingerprint(buildFile(LARGE_COVER))).toBe(mp3Fingerprint);
  });

  it.each([
    ['start', Buffer.from(LARGE_COVER).fill(0, 5000, 5010)],
    ['end', Buffer.from(LARGE_COVER).fill(0, LARGE_COVER.length - 10)],
  ])(
    'has another fingerprint than one of its length that differs near the %s',
    async (_, otherCover) => {
      const fingerprint = await readFingerprint(buildFile(LARGE_COVER));

      expect(await readFingerprint(buildFile(otherCover))).not.toBe(fingerprint);
    },
  );
});

describe('requests', () => {
  it('skips the sample sizes of a long M4A file', async () => {
    const fixture = readFixture('tagged-aac.m4a');
    const atomPath = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsz'];
    const sampleSizes = Buffer.alloc(1_000_000);
    const bodyOffset = fixture.indexOf('stsz') + 4;
    const file = createAudioFile(spliceMp4Atom(fixture, atomPath, bodyOffset, 0, sampleSizes));

    await readTags(file);

    expect(file.countReadBytes()).toBeLessThan(sampleSizes.length / 10);
  });

  it.each(['MP3', 'FLAC'] as const)(
    'reads only the head of %s with a small cover',
    async (name) => {
      const file = createAudioFile(COVER_FILE_BUILDERS[name](generateBytes(20_000)));

      await readTags(file);

      expect(file.rangeSizes).toEqual([]);
    },
  );

  it.each(['MP3', 'FLAC'] as const)('skips a large cover in %s with one request', async (name) => {
    const file = createAudioFile(COVER_FILE_BUILDERS[name](LARGE_COVER));

    await readTags(file);

    expect(file.rangeSizes).toHaveLength(1);
  });
});

describe('limits', () => {
  const longLyrics = 'я'.repeat(500_001);

  describe.each(['MP3', 'M4A'] as const)('a cover over 20 MB in %s', (name) => {
    const bytes = COVER_FILE_BUILDERS[name](Buffer.alloc(20_000_001));

    it('is refused', async () => {
      const tags = await readTagsOf(bytes);

      await expect(readCoverBytes(tags)).rejects.toMatchObject({ code: 'artwork_too_large' });
    });

    it('is not read on demand', async () => {
      const file = createAudioFile(bytes);

      await Promise.allSettled([readCoverBytes(await readTags(file))]);

      expect(file.countReadBytes()).toBeLessThan(100_000);
    });
  });

  describe.each([
    ['ID3v2', buildMp3File([buildLyricsFrame(longLyrics), ...ALBUM_FRAMES])],
    [
      'an APE tag',
      joinBytes(readFixture('untagged.ape'), buildApeTag({ Lyrics: longLyrics, ...ALBUM_TAGS })),
    ],
    ['a Vorbis comment', buildFlacFile({ lyrics: longLyrics, ...ALBUM_TAGS })],
  ])('lyrics over 1 MB in %s', (_, bytes) => {
    it('are omitted from the tags', async () => {
      expect(await readTagsOf(bytes)).toMatchObject({ title: 'Tide', lyricsText: null });
    });

    it('are reported', async () => {
      expect(await readTagsOf(bytes)).toMatchObject({ exceededLimits: ['lyrics_too_large'] });
    });
  });

  it('keeps the stream and text of an MP4 file whose cover is over 32 MB', async () => {
    const bytes = COVER_FILE_BUILDERS.M4A(Buffer.alloc(33_000_000));

    expect(await readTagsOf(bytes)).toMatchObject({ artist: 'Ana', codec: 'AAC' });
  });

  describe('tags over 32 MB', () => {
    const fillerFrame = { id: 'PRIV', body: Buffer.alloc(9_000_000), formatFlags: 0x02 };
    const bytes = buildMp3File([...ALBUM_FRAMES, ...Array(4).fill(fillerFrame)]);

    it('are read up to the limit', async () => {
      const file = createAudioFile(bytes);

      await readTags(file);

      expect(file.countReadBytes()).toBeLessThan(32_000_000);
    });

    it('keep what was read', async () => {
      expect(await readTagsOf(bytes)).toMatchObject({ title: 'Tide', codec: 'MP3' });
    });

    it('are reported', async () => {
      expect(await readTagsOf(bytes)).toMatchObject({ exceededLimits: ['tags_too_large'] });
    });
  });

  it('keeps what it has read when the source reports its own limit', async () => {
    const readRange = () =>
      Promise.reject(new LinnetError('tags_too_large', 'end exceeds the limit'));

    const tags = await readTagsOf(COVER_FILE_BUILDERS.WavPack(LARGE_COVER), { readRange });

    expect(tags).toMatchObject({ durationMs: 1000, exceededLimits: ['tags_too_large'] });
  });
});

describe.each(Object.entries(COVER_FILE_BUILDERS))('a failed read of %s', (_, buildFile) => {
  const bytes = buildFile(LARGE_COVER);

  it('rejects with the error of the source', async () => {
    const error = new LinnetError('cancelled', 'signal was aborted');

    await expect(readTagsOf(bytes, { readRange: () => Promise.reject(error) })).rejects.toBe(error);
  });

  it('rejects when the file has shrunk', async () => {
    const reading = readTagsOf(bytes.subarray(0, 100_000), { size: bytes.length });

    await expect(reading).rejects.toMatchObject({ code: 'file_io_failed' });
  });
});
