import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import {
  buildChapterFrame,
  buildPictureFrame,
  buildTextFrame,
  encodeUint32,
  joinBytes,
} from '../../../../test/builders/buildId3Tag';
import {
  buildMp3File,
  createAudioFile,
  generateBytes,
  readFixture,
  readTagsOf,
} from '../../../../test/fixtures/audioFixtures';
import { readTags } from './readTags';

const EXPECTED_CHAPTERS = [
  { title: 'Ebb', startMs: 0 },
  { title: '春天', startMs: 400 },
];

async function readStartsMs(file: Uint8Array) {
  return (await readTagsOf(file)).chapters.map(({ startMs }) => startMs);
}

describe('chapters', () => {
  it.each(['chapters.m4b', 'chapter-track.m4b', 'chapters.mp3', 'chapters.opus'])(
    'are read from %s',
    async (name) => {
      expect((await readTagsOf(readFixture(name))).chapters).toEqual(EXPECTED_CHAPTERS);
    },
  );

  it('are read from an MP4 file that has only a Nero list', async () => {
    const file = readFixture('chapters.m4b');
    file.write('free', file.indexOf('tref'));

    expect((await readTagsOf(file)).chapters).toEqual(EXPECTED_CHAPTERS);
  });

  it('are read from the Vorbis comments of a FLAC file', async () => {
    const file = buildFlacFile({
      CHAPTER001: '00:00:00.000',
      CHAPTER001NAME: 'Ebb',
      chapter002: '00:00:00.400',
      chapter002name: '春天',
    });

    expect((await readTagsOf(file)).chapters).toEqual(EXPECTED_CHAPTERS);
  });

  it.each([
    ['are sorted', [500, 0, 200], [0, 200, 500]],
    ['omit a repeated start', [0, 200, 200], [0, 200]],
    ['omit a start past the end', [0, 200, 9000], [0, 200]],
    ['are absent when one covers the file', [0], []],
  ])('%s', async (_, startsMs, expected) => {
    const file = buildMp3File(startsMs.map((startMs) => buildChapterFrame(startMs)));

    expect(await readStartsMs(file)).toEqual(expected);
  });

  it('omit a truncated ID3 frame', async () => {
    const truncatedFrame = { id: 'CHAP', body: joinBytes('ch\0', [0, 1]) };
    const file = buildMp3File([buildChapterFrame(0), truncatedFrame, buildChapterFrame(200)]);

    expect(await readStartsMs(file)).toEqual([0, 200]);
  });

  it('follow the language of older tags', async () => {
    const title = buildTextFrame('TIT2', [0xc7, 0xe8, 0xec, 0xe0]);
    const file = buildMp3File([buildChapterFrame(0, title), buildChapterFrame(200)]);

    const { chapters } = await readTagsOf(file, { legacyTagEncoding: 'windows-1251' });

    expect(chapters[0].title).toBe('Зима');
  });

  it('are read without their pictures', async () => {
    const picture = buildPictureFrame(generateBytes(500_000));
    const file = createAudioFile(
      buildMp3File([buildChapterFrame(0, picture), buildChapterFrame(200, picture)]),
    );

    await readTags(file);

    expect(file.countReadBytes()).toBeLessThan(100_000);
  });

  it('leave a file readable when their MP4 track is damaged', async () => {
    const file = readFixture('chapter-track.m4b');
    const firstChunkOffset = file.lastIndexOf('stco') + 12;
    file.writeUInt32BE(0x7fffffff, firstChunkOffset);

    expect(await readTagsOf(file)).toMatchObject({ chapters: [], sampleRate: 44_100 });
  });

  it('cost an MP4 song no request', async () => {
    const padding = joinBytes(encodeUint32(1_000_008), 'mdat', generateBytes(1_000_000));
    const file = createAudioFile(joinBytes(readFixture('tagged-aac.m4a'), padding));

    await readTags(file);

    expect(file.rangeSizes).toEqual([]);
  });
});
