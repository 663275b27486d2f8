import { describe, expect, it } from 'vitest';
import {
  encodePictureComment,
  replaceOggComments,
} from '../../../../../test/builders/buildOggFile';
import {
  createAudioFile,
  generateBytes,
  readCoverBytes,
  readFixture,
  readTagsOf,
} from '../../../../../test/fixtures/audioFixtures';
import { ALBUM_TAGS, buildOggWithCover } from '../../../../../test/fixtures/filesWithCovers';
import { readTags } from '../readTags';

const COVER = generateBytes(300_000);
const PICTURE_COMMENT = encodePictureComment(COVER);
const PAGE_LAYOUTS = [
  ['65 kB, as ffmpeg writes', [255]],
  ['4 kB, as mutagen writes', [16]],
  ['varying sizes', [16, 200, 3, 40]],
] as const;

const buildOpusFile = (tags) => replaceOggComments(readFixture('tagged.opus'), tags);

describe.each(['tagged.ogg', 'tagged.opus'])('%s', (fixtureName) => {
  describe.each(PAGE_LAYOUTS)('with a cover in pages of %s', (_, segmentCounts) => {
    const bytes = buildOggWithCover(fixtureName, COVER, [...segmentCounts]);

    it('has that cover', async () => {
      expect((await readCoverBytes(await readTagsOf(bytes)))?.equals(COVER)).toBe(true);
    });

    it('has the comments that follow it', async () => {
      expect(await readTagsOf(bytes)).toMatchObject({ artist: 'Ana', albumTitle: 'Tide' });
    });

    it('keeps its duration', async () => {
      const { durationMs } = await readTagsOf(readFixture(fixtureName));

      expect(await readTagsOf(bytes)).toMatchObject({ durationMs });
    });
  });
});

it('skips a cover in pages of 4 kB', async () => {
  const file = createAudioFile(buildOggWithCover('tagged.opus', COVER, [16]));

  await readTags(file);

  expect(file.countReadBytes()).toBeLessThan(COVER.length / 5);
});

it.each([0, 1, 2])(
  'reads a cover whose length has the remainder %i modulo 3',
  async (remainder) => {
    const cover = generateBytes(300 + remainder);

    const tags = await readTagsOf(buildOggWithCover('tagged.opus', cover));

    expect(await readCoverBytes(tags)).toEqual(cover);
  },
);

it('reads a cover whose base64 has line breaks', async () => {
  const bytes = buildOpusFile({
    METADATA_BLOCK_PICTURE: PICTURE_COMMENT.replace(/.{76}/g, '$&\n'),
  });

  expect((await readCoverBytes(await readTagsOf(bytes)))?.equals(COVER)).toBe(true);
});

it('reads lyrics that fill several pages beside a cover', async () => {
  const lyrics = 'a'.repeat(150_000);

  const tags = await readTagsOf(buildOpusFile({ METADATA_BLOCK_PICTURE: PICTURE_COMMENT, lyrics }));

  expect(tags.lyricsText === lyrics).toBe(true);
});

it('keeps the comments when the base64 of the cover is damaged', async () => {
  const damagedComment = `${PICTURE_COMMENT.slice(0, 1000)}!?${PICTURE_COMMENT.slice(1002)}`;

  const bytes = buildOpusFile({ METADATA_BLOCK_PICTURE: damagedComment, ...ALBUM_TAGS });

  expect(await readTagsOf(bytes)).toMatchObject({ artist: 'Ana' });
});
