import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getErrorCode } from '../../errors';
import { parseCueSheet } from './parseCueSheet';

const SEED = 17;
const SHEET = `REM GENRE "Chamber Folk"
REM DATE 1984/05/21
REM DISCNUMBER 2
REM REPLAYGAIN_ALBUM_GAIN -7.50 dB
PERFORMER "Ana"
TITLE "Harbor"
FILE "Low Tide.wav" WAVE
  TRACK 01 AUDIO
    TITLE "Low Tide"
    INDEX 01 00:00:00
  TRACK 02 AUDIO
    TITLE "Wren"
    PERFORMER "Bo"
    SONGWRITER "Cy"
    REM REPLAYGAIN_TRACK_PEAK 0.98
    INDEX 00 03:58:00
    INDEX 01 04:00:15
`;

const listTrackNumbers = (text: string) =>
  parseCueSheet(text).files.map(({ tracks }) => tracks.map(({ trackNo }) => trackNo));

describe('parseCueSheet', () => {
  it('reads the fields of the album', () => {
    expect(parseCueSheet(SHEET)).toMatchObject({
      title: 'Harbor',
      performer: 'Ana',
      genre: 'Chamber Folk',
      year: 1984,
      discNo: 2,
      gainDb: -7.5,
    });
  });

  it('reads the fields of a track, which starts at its INDEX 01', () => {
    expect(parseCueSheet(SHEET).files[0].tracks[1]).toMatchObject({
      trackNo: 2,
      title: 'Wren',
      performer: 'Bo',
      composer: 'Cy',
      peak: 0.98,
      startSeconds: 240.2,
    });
  });

  it.each([
    ['no quotes', SHEET.replaceAll('"', '')],
    ['no closing quotes', SHEET.replace(/"$/gm, '')],
    ['lowercase commands', SHEET.replace(/\b[A-Z_]{3,}\b/g, (word) => word.toLowerCase())],
    ['a Windows path', SHEET.replace('FILE "', 'FILE "D:\\Rips\\')],
    ['no file type', SHEET.replace(' WAVE', '')],
    ['its FILE repeated', SHEET.replace('TRACK 02', 'FILE "Low Tide.wav" WAVE\nTRACK 02')],
    ['unpadded numbers', SHEET.replace('INDEX 01 04:00:15', 'INDEX 1 4:0:15')],
    ['decimal commas', SHEET.replace('7.50', '7,50')],
    ['a DOS end-of-file mark', `${SHEET.trim()}\x1a`],
    ['unknown commands', `CATALOG 123\nREM TITLE x\n${SHEET}FLAGS DCP\nINDEX 02 05:00:00`],
    ['a data track', `${SHEET}TRACK 03 MODE1/2352\nINDEX 01 60:00:00`],
  ])('gives the same result for a sheet with %s', (_name, text) => {
    expect(parseCueSheet(text)).toEqual(parseCueSheet(SHEET));
  });

  it('gives a track whose pregap ends the previous file to the next file', () => {
    const text = SHEET.replace('INDEX 01 04:00:15', 'FILE "Wren.wav" WAVE\nINDEX 01 00:00:00');

    expect(listTrackNumbers(text)).toEqual([[1], [2]]);
  });

  it.each([
    ['no text', ''],
    ['a web page', '<html><title>Sign in</title></html>'],
    ['a track without INDEX 01', SHEET.replace('INDEX 01 04:00:15', '')],
    ['a time without frames', SHEET.replace('04:00:15', '04:00')],
  ])('rejects %s', (_name, text) => {
    expect(() => parseCueSheet(text)).toThrow(
      expect.objectContaining({ code: 'cue_sheet_invalid' }),
    );
  });

  it('rejects 1,000 tracks as too large', () => {
    expect(() => parseCueSheet('TRACK 01 AUDIO\nINDEX 01 00:00:00\n'.repeat(1000))).toThrow(
      expect.objectContaining({ code: 'cue_sheet_too_large' }),
    );
  });

  it('reads back any titles and times, in any layout', () => {
    const title = fc.string({ unit: 'grapheme' }).map((text) => `"${text}" 7"`);
    const tracks = fc.array(fc.record({ title, frame: fc.nat(75 * 60 * 600) }), { minLength: 1 });
    const formatTime = (frame: number) =>
      [Math.floor(frame / 4500), Math.floor(frame / 75) % 60, frame % 75].join(':');
    const layouts = [
      fc.constantFrom('\n', '\r\n', '\r', ' \n\n\t'),
      fc.constantFrom(' ', '\t', '  '),
    ] as const;

    fc.assert(
      fc.property(tracks, ...layouts, (expected, lineBreak, space) => {
        const lines = expected.flatMap((track, index) => [
          ['TRACK', index + 1, 'AUDIO'],
          ['TITLE', `"${track.title}"`],
          ['INDEX', '01', formatTime(track.frame)],
        ]);

        const { files } = parseCueSheet(lines.map((words) => words.join(space)).join(lineBreak));

        expect(
          files[0].tracks.map((track) => ({
            title: track.title,
            frame: Math.round(track.startSeconds * 75),
          })),
        ).toEqual(expected);
      }),
      { seed: SEED },
    );
  });

  it('gives valid tracks or cue_sheet_invalid for any shuffled and damaged lines', async () => {
    const line = fc.oneof(
      { arbitrary: fc.constantFrom(...SHEET.split('\n')), weight: 9 },
      fc.string(),
    );
    const classifySheet = async (lines: string[]) => {
      const { files } = parseCueSheet(lines.join('\n'));
      return files.every(({ tracks }) => tracks[0].startSeconds >= 0) ? 'valid' : 'negative start';
    };
    const sheets = fc.sample(fc.array(line, { maxLength: 30 }), { seed: SEED, numRuns: 500 });

    const outcomes = await Promise.all(
      sheets.map((lines) => classifySheet(lines).catch(getErrorCode)),
    );

    expect(new Set(outcomes)).toEqual(new Set(['valid', 'cue_sheet_invalid']));
  });
});
