import { describe, expect, it } from 'vitest';
import { buildId3v1Tag, buildWavFile } from '../../../../../test/builders/buildAudioFiles';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  BACK_COVER,
  buildId3Tag,
  buildLyricsFrame,
  buildPictureFrame,
  buildTextFrame,
  encodeId3Frame,
  encodeSyncsafe,
  encodeUint32,
  FRONT_COVER,
  joinBytes,
} from '../../../../../test/builders/buildId3Tag';
import {
  buildMp3File,
  generateBytes,
  readCoverBytes,
  readFixture,
  readTagsOf,
} from '../../../../../test/fixtures/audioFixtures';

const COVER = joinBytes([0xff, 0xd8, 0xff, 0x00, 0xff, 0xe0], generateBytes(300));
const TITLE_FRAME = buildTextFrame('TIT2', 'Tide');
const CYRILLIC_BYTES = [0xc7, 0xe8, 0xec, 0xe0];
const CYRILLIC_OPTIONS = { legacyTagEncoding: 'windows-1251' } as const;

function unsynchronize(bytes: Uint8Array) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replaceAll('\xff', '\xff\0'), 'latin1');
}

function buildSyncedLyricsFrame(
  entries: [text: string | number[], timestamp: number][],
  { timestampFormat = 2, contentType = 1 } = {},
) {
  const encodedEntries = entries.map(([text, time]) => joinBytes(text, [0], encodeUint32(time)));
  return {
    id: 'SYLT',
    body: joinBytes([0], 'eng', [timestampFormat, contentType, 0], ...encodedEntries),
  };
}

function buildId3v1File(fields: Parameters<typeof buildId3v1Tag>[0]) {
  return joinBytes(readFixture('untagged.mp3'), buildId3v1Tag(fields));
}

describe('text', () => {
  it('keeps the version 3 artist On/Off whole', async () => {
    const bytes = buildMp3File([buildTextFrame('TPE1', Buffer.from('On/Off'))], { version: 3 });

    expect(await readTagsOf(bytes)).toMatchObject({ artist: 'On/Off' });
  });

  it('joins the artists of a version 4 frame', async () => {
    const bytes = buildMp3File([buildTextFrame('TPE1', 'Ana\0Bo\0')]);

    expect(await readTagsOf(bytes)).toMatchObject({ artist: 'Ana, Bo' });
  });

  it('reads the track number and genre of ID3v1.1', async () => {
    const bytes = buildId3v1File({ year: '1984', trackNo: 7, genreIndex: 8 });

    expect(await readTagsOf(bytes)).toMatchObject({ year: 1984, trackNo: 7, genres: ['Jazz'] });
  });

  it('reads the empty fields of ID3v1 as absent', async () => {
    expect(await readTagsOf(buildId3v1File({}))).toMatchObject({
      title: null,
      year: null,
      trackNo: null,
      genres: [],
    });
  });
});

describe('legacyTagEncoding', () => {
  it.each(['Björk', 'Nº 5'])('keeps the Latin-1 title %s by default', async (title) => {
    const bytes = buildMp3File([buildTextFrame('TIT2', Buffer.from(title, 'latin1'))]);

    expect(await readTagsOf(bytes)).toMatchObject({ title });
  });

  it.each([
    ['windows-1252', '49749273', 'It’s'],
    ['windows-1251', 'c7e8ece0', 'Зима'],
    ['gbk', 'b4baccec', '春天'],
    ['big5', 'ac4ba4d1', '春天'],
    ['shift_jis', '82b382a0', 'さあ'],
    ['euc-kr', 'babd', '봄'],
  ] as const)(
    'decodes text declared as Latin-1 with %s',
    async (legacyTagEncoding, hex, artist) => {
      const bytes = buildMp3File([buildTextFrame('TPE1', Buffer.from(hex, 'hex'))]);

      expect(await readTagsOf(bytes, { legacyTagEncoding })).toMatchObject({ artist });
    },
  );

  it.each([
    ['ID3v1', buildId3v1File({ title: CYRILLIC_BYTES })],
    ['ID3v2.2', buildMp3File([buildTextFrame('TT2', CYRILLIC_BYTES)], { version: 2 })],
    ['RIFF INFO', buildWavFile({ INAM: CYRILLIC_BYTES })],
    ['ID3v2 in WAV', buildWavFile({}, buildId3Tag([buildTextFrame('TIT2', CYRILLIC_BYTES)]))],
  ])('applies to %s', async (_, bytes) => {
    expect(await readTagsOf(bytes, CYRILLIC_OPTIONS)).toMatchObject({ title: 'Зима' });
  });

  it.each([
    ['USLT', buildLyricsFrame(CYRILLIC_BYTES), 'Зима'],
    ['SYLT', buildSyncedLyricsFrame([[CYRILLIC_BYTES, 200]]), '[00:00.200]Зима'],
  ])('applies to lyrics in %s', async (_, frame, lyricsText) => {
    expect(await readTagsOf(buildMp3File([frame]), CYRILLIC_OPTIONS)).toMatchObject({ lyricsText });
  });

  it.each([
    ['a UTF-8 frame', buildMp3File([buildTextFrame('TIT2', 'Björk')])],
    [
      'a UTF-16 frame',
      buildMp3File([{ id: 'TIT2', body: joinBytes([1], Buffer.from('\ufeffBjörk', 'utf16le')) }]),
    ],
    ['UTF-8 in RIFF INFO', buildWavFile({ INAM: 'Björk' })],
    ['a Vorbis comment', buildFlacFile({ title: 'Björk' })],
  ])('does not apply to %s', async (_, bytes) => {
    expect(await readTagsOf(bytes, CYRILLIC_OPTIONS)).toMatchObject({ title: 'Björk' });
  });

  it('drops a character that the end of an ID3v1 field splits', async () => {
    const bytes = buildId3v1File({ title: [0xb4, 0xba, 0xcc] });

    expect(await readTagsOf(bytes, { legacyTagEncoding: 'gbk' })).toMatchObject({ title: '春' });
  });
});

describe('synchronized lyrics', () => {
  it('converts one entry per line to LRC', async () => {
    const frame = buildSyncedLyricsFrame([
      ['One', 1001],
      ['', 9000],
      ['Two', 62_500],
    ]);

    const { lyricsText } = await readTagsOf(buildMp3File([frame]));

    expect(lyricsText).toBe('[00:01.001]One\n[00:09.000]\n[01:02.500]Two');
  });

  it('joins syllables into lines, with their times', async () => {
    const frame = buildSyncedLyricsFrame([
      ['Har', 1000],
      ['bor', 1500],
      ['\n\nLights', 3000],
    ]);

    const { lyricsText } = await readTagsOf(buildMp3File([frame]));

    expect(lyricsText).toBe('[00:01.000]Har<00:01.500>bor\n\n[00:03.000]Lights');
  });

  it('converts timestamps that count MPEG frames', async () => {
    const frame = buildSyncedLyricsFrame([['One', 1225]], { timestampFormat: 1 });

    expect(await readTagsOf(buildMp3File([frame]))).toMatchObject({ lyricsText: '[00:32.000]One' });
  });

  it('ignores chords', async () => {
    const frame = buildSyncedLyricsFrame([['Am', 0]], { contentType: 5 });

    expect(await readTagsOf(buildMp3File([frame]))).toMatchObject({ lyricsText: null });
  });

  it('prefers them to plain lyrics', async () => {
    const bytes = buildMp3File([buildLyricsFrame('One'), buildSyncedLyricsFrame([['One', 0]])]);

    expect(await readTagsOf(bytes)).toMatchObject({ lyricsText: '[00:00.000]One' });
  });
});

describe('pictures', () => {
  const { body } = buildPictureFrame(COVER);
  const utf16Description = Buffer.from('\ufeffA一\0', 'utf16le');

  it.each([
    [
      'after a back cover',
      [buildPictureFrame(generateBytes(99), BACK_COVER), buildPictureFrame(COVER)],
      {},
    ],
    ['of the unspecified type', [buildPictureFrame(COVER, 0)], {}],
    [
      'with a UTF-16 description',
      [
        {
          id: 'APIC',
          body: joinBytes([1], 'image/jpeg\0', [FRONT_COVER], utf16Description, COVER),
        },
      ],
      {},
    ],
    [
      'in version 2',
      [{ id: 'PIC', body: joinBytes([0], 'JPG', [FRONT_COVER, 0], COVER) }],
      { version: 2 },
    ],
    [
      'in an unsynchronized tag',
      [unsynchronize(encodeId3Frame({ id: 'APIC', body }, 3))],
      { version: 3, flags: 0x80 },
    ],
    [
      'in an unsynchronized frame',
      [
        {
          id: 'APIC',
          body: joinBytes(encodeSyncsafe(body.length), unsynchronize(body)),
          formatFlags: 0x03,
        },
      ],
      {},
    ],
  ])('reads a cover %s', async (_, frames, options) => {
    const tags = await readTagsOf(buildMp3File(frames, options));

    expect(await readCoverBytes(tags)).toEqual(COVER);
  });

  it('does not use a back cover', async () => {
    const bytes = buildMp3File([buildPictureFrame(COVER, BACK_COVER)]);

    expect(await readTagsOf(bytes)).toMatchObject({ cover: null });
  });
});

describe('tag structure', () => {
  it.each([
    [
      'a version 3 extended header',
      joinBytes(encodeUint32(6), Buffer.alloc(6)),
      { version: 3, flags: 0x40 },
    ],
    ['a version 4 extended header', joinBytes(encodeSyncsafe(6), [1, 0]), { flags: 0x40 }],
    ['a version 4 frame with a plain size', encodeId3Frame(buildPictureFrame(COVER), 3), {}],
    ['an empty frame', { id: 'TPE1', body: Buffer.alloc(0) }, {}],
    ['an encrypted frame', { id: 'TPE1', body: generateBytes(20), formatFlags: 0x04 }, {}],
    ['a truncated lyrics frame', { id: 'USLT', body: Buffer.of(3) }, {}],
  ])('reads the frame after %s', async (_, precedingContent, options) => {
    const bytes = buildMp3File([precedingContent, TITLE_FRAME], options);

    expect(await readTagsOf(bytes)).toMatchObject({ title: 'Tide', artist: null });
  });

  it('keeps the frames before one whose size exceeds the tag', async () => {
    const bytes = buildMp3File([
      TITLE_FRAME,
      joinBytes('TPE1', encodeSyncsafe(9999), [0, 0, 3], 'Ana'),
    ]);

    expect(await readTagsOf(bytes)).toMatchObject({ title: 'Tide', artist: null });
  });
});
