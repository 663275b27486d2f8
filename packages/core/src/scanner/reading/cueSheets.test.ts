import { describe, expect, it } from 'vitest';
import {
  buildApeTag,
  buildLegacyApeFile,
  buildTakFile,
} from '../../../../../test/builders/buildAudioFiles';
import {
  buildCueFile,
  buildCueSheet,
  buildFlacCueBlock,
} from '../../../../../test/builders/buildCueSheet';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { encodeText } from '../../../../../test/builders/encodeText';
import {
  CUE_ALBUM,
  CUE_IMAGE,
  CUE_SHEET,
  CUE_TIMES,
  CUE_TITLES,
  listPresentTitles,
} from '../../../../../test/harness/cueAlbum';
import { buildTaggedFiles, importFileTree } from '../../../../../test/harness/taggedLibrary';
import {
  createTestCore,
  createTestLibrary,
  findTrack,
  listTracks,
} from '../../../../../test/harness/testCore';
import type { FileTree } from '../../../../../test/harness/testDirectory';

async function scanTitles(files: FileTree) {
  return listPresentTitles((await createTestLibrary(files)).core);
}

describe('a CUE sheet', () => {
  it('gives tracks that each run to the next INDEX 01', async () => {
    const { core } = await createTestLibrary(CUE_ALBUM);

    const tracks = await listTracks(core);

    expect(tracks).toMatchObject([
      { trackNo: 1, durationMs: 60_000, startSample: 0, endSample: 2_646_000 },
      { trackNo: 2, durationMs: 90_000, startSample: 2_646_000, endSample: 6_615_000 },
      { trackNo: 3, durationMs: 30_000, startSample: 6_615_000, endSample: null },
    ]);
  });

  async function scanTrackOfImage(image: Buffer) {
    const { core } = await createTestLibrary({ ...CUE_ALBUM, 'a.flac': image });
    return core.library.getTrack((await findTrack(core, 'Noon')).id);
  }

  it("wins over the image's tags", async () => {
    const image = buildFlacFile({ title: 'CDImage', artist: 'Nobody', album: 'Untitled' });

    expect(await scanTrackOfImage(image)).toMatchObject({ artist: 'Ana', albumTitle: 'Harbor' });
  });

  it("takes the fields that it lacks from the image's tags", async () => {
    const image = buildFlacFile({ genre: 'Folk', date: 1984 });

    expect(await scanTrackOfImage(image)).toMatchObject({ genre: 'Folk', year: 1984 });
  });

  it("gives its tracks the image's cover", async () => {
    const image = buildFlacFile({}, { cover: await buildImage('red') });

    expect(await scanTrackOfImage(image)).toMatchObject({ artworkPath: expect.any(String) });
  });

  it.each([
    [
      'names a.wav beside a.flac',
      { 'a.flac': CUE_IMAGE, 'x.cue': buildCueSheet('a.wav', CUE_TIMES) },
    ],
    [
      'names a.wav beside A.ape',
      {
        'A.ape': buildLegacyApeFile({ frameCount: 1000 }),
        'x.CUE': buildCueSheet('a.wav', CUE_TIMES),
      },
    ],
    ['is beside the only, renamed image', { 'b.flac': CUE_IMAGE, 'a.cue': CUE_SHEET }],
    ['is one of two for an image', { ...CUE_ALBUM, 'a.flac.cue': CUE_SHEET }],
    [
      'follows one that does not fit',
      { ...CUE_ALBUM, 'a.cue': CUE_SHEET.replace('02:30', '09:30'), 'b.cue': CUE_SHEET },
    ],
    ['is the CUESHEET tag', { 'b.flac': buildFlacFile({ cuesheet: CUE_SHEET }) }],
    [
      'is in an APE tag',
      {
        'b.tak': Buffer.concat([
          buildTakFile({ sampleCount: 8e6 }),
          buildApeTag({ Cuesheet: CUE_SHEET }),
        ]),
      },
    ],
    [
      'is beside an image with another embedded',
      { ...CUE_ALBUM, 'a.flac': buildFlacFile({ cuesheet: CUE_SHEET.replace('Noon', 'Old') }) },
    ],
  ])('gives one set of tracks when it %s', async (_name, files) => {
    expect(await scanTitles(files)).toEqual(CUE_TITLES);
  });

  it('named Album.flac.cue divides only that file', async () => {
    const files = {
      'Album.flac': CUE_IMAGE,
      'Album.flac.cue': CUE_SHEET,
      'Wren.flac': buildFlacFile(),
    };

    expect(await scanTitles(files)).toEqual([...CUE_TITLES, 'Wren']);
  });

  it("in FLAC's block gives numbered tracks", async () => {
    const cueBlock = buildFlacCueBlock([0, 2_646_000], 7_938_000);
    const { core } = await createTestLibrary({ 'a.flac': buildFlacFile({}, { cueBlock }) });

    expect(await listTracks(core)).toMatchObject([
      { title: 'Track 1', durationMs: 60_000 },
      { title: 'Track 2', durationMs: 120_000 },
    ]);
  });

  it('with one FILE per track leaves the files as they are', async () => {
    const sheet =
      buildCueSheet('1.wav', { Dawn: '00:00:00' }) + buildCueFile('2.wav', { Noon: '00:00:00' }, 2);

    expect(
      await scanTitles({ ...buildTaggedFiles({ '1.flac': {}, '2.flac': {} }), 'a.cue': sheet }),
    ).toEqual(['1', '2']);
  });

  it('with two FILE images gives all tracks of one album in order', async () => {
    const sheet = CUE_SHEET + buildCueFile('b.flac', { Vale: '00:00:00', Wren: '01:00:00' }, 4);
    const { core } = await createTestLibrary({
      ...CUE_ALBUM,
      'b.flac': buildFlacFile(),
      'a.cue': sheet,
    });

    const tracks = await listTracks(core);

    expect(tracks).toMatchObject(
      [1, 2, 3, 4, 5].map((trackNo) => ({ trackNo, albumId: tracks[0].albumId })),
    );
  });

  it('is decoded with the language setting', async () => {
    const { core } = await createTestCore();
    await core.settings.updateSettings({ legacyTagEncoding: 'windows-1251' });
    const sheet = encodeText(CUE_SHEET.replace('Tide', 'Я'), 'windows-1251');

    await importFileTree(core, { ...CUE_ALBUM, 'a.cue': sheet });

    expect(await listPresentTitles(core)).toContain('Я');
  });

  it('that is damaged is not reported beside tagged songs', async () => {
    const songs = buildTaggedFiles({ '1.flac': { title: 'Dawn', tracknumber: 1 } });
    const { scanResult } = await createTestLibrary({ ...songs, 'a.cue': '' });

    expect(scanResult.failures).toEqual([]);
  });

  describe.each([
    ['cue_index_past_end', CUE_SHEET.replace('02:30', '03:00')],
    ['cue_index_out_of_order', CUE_SHEET.replace('02:30', '00:30')],
    ['cue_sheet_invalid', CUE_SHEET.replace('02:30:00', '')],
    ['cue_sheet_too_large', CUE_SHEET.padEnd(1_000_001)],
  ])('that fails with %s', (code, sheet) => {
    it('leaves the image one song', async () => {
      expect(await scanTitles({ ...CUE_ALBUM, 'a.cue': sheet })).toEqual(['a']);
    });

    it('is in the scan result', async () => {
      const { scanResult } = await createTestLibrary({ ...CUE_ALBUM, 'a.cue': sheet });

      expect(scanResult.failures).toEqual([{ path: 'a.cue', code }]);
    });
  });
});
