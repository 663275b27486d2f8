import pLimit from 'p-limit';
import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildLyricsFrame, buildPictureFrame } from '../../../../../test/builders/buildId3Tag';
import {
  buildMp3File,
  generateBytes,
  readFixture,
} from '../../../../../test/fixtures/audioFixtures';
import { ALBUM_TAGS, COVER_FILE_BUILDERS } from '../../../../../test/fixtures/filesWithCovers';
import { LinnetError } from '../../errors';
import { NO_IMAGES } from '../../sources';
import { computeContentHash } from '../../tags';
import { createScanResult } from '../jobs/ScanResult';
import { createFileReader } from './fileReader';

const COVER = generateBytes(500_000);
const getArtworkPath = (bytes: Uint8Array) => computeContentHash(bytes, bytes.length);

function createTestReader(files: Record<string, Uint8Array>) {
  const result = createScanResult();
  const readRange = vi.fn(async ({ path }, start, end) => files[path].subarray(start, end));
  const saveArtwork = vi.fn(async (bytes) => getArtworkPath(bytes));
  const readTrackFiles = createFileReader({
    limitRequests: pLimit(1),
    source: { sourceType: 'folder', sourceId: 'folder', readRange },
    artworkStorage: { saveArtwork },
    legacyTagEncoding: 'windows-1252',
    result,
  });
  const findEntry = (name: string) =>
    name in files ? { name, path: name, size: files[name].length, modifiedAt: '2026' } : null;
  return {
    result,
    saveArtwork,
    readTrack: (name: string) =>
      readTrackFiles({
        directoryPath: '',
        audio: findEntry(name),
        images: { ...NO_IMAGES, coverGroups: [[findEntry('cover.jpg')].filter(Boolean)] },
        lyrics: null,
      }).then(([file]) => file),
    countReadBytes: () =>
      readRange.mock.calls.reduce((total, [, start, end]) => total + end - start, 0),
  };
}

describe.each(Object.entries(COVER_FILE_BUILDERS))('an album in %s', (_, buildFile) => {
  it('gives a shared cover to each of two concurrent tracks', async () => {
    const reader = createTestReader({ first: buildFile(COVER), second: buildFile(COVER) });

    const tracks = await Promise.all([reader.readTrack('first'), reader.readTrack('second')]);

    expect(tracks.map((track) => track.artworkPath)).toEqual([COVER, COVER].map(getArtworkPath));
  });

  it('keeps two covers of one length', async () => {
    const otherCover = generateBytes(COVER.length, 1);
    const reader = createTestReader({ first: buildFile(COVER), second: buildFile(otherCover) });

    const tracks = [await reader.readTrack('first'), await reader.readTrack('second')];

    expect(tracks.map((track) => track.artworkPath)).toEqual(
      [COVER, otherCover].map(getArtworkPath),
    );
  });
});

describe('12 tracks that each embed one cover of 15 MB', () => {
  const cover = generateBytes(15_000_000);
  const names = Array.from({ length: 12 }, (_, index) => String(index));

  // Ogg stores a cover as base64, which has 20 MB.
  it.each([
    ['MP3', 16_500_000],
    ['FLAC', 16_000_000],
    ['M4A', 16_000_000],
    ['Vorbis', 21_500_000],
  ] as const)('in %s transfer less than %i bytes', async (format, maxBytes) => {
    const bytes = COVER_FILE_BUILDERS[format](cover);
    const reader = createTestReader(Object.fromEntries(names.map((name) => [name, bytes])));

    await Promise.all(names.map(reader.readTrack));

    expect(reader.countReadBytes()).toBeLessThan(maxBytes);
  });
});

describe('createFileReader', () => {
  it('holds at most six covers at once', async () => {
    const files = Array.from(
      { length: 12 },
      (_, seed) =>
        [`${seed}.flac`, buildFlacFile(ALBUM_TAGS, { cover: generateBytes(1000, seed) })] as const,
    );
    const reader = createTestReader(Object.fromEntries(files));
    reader.saveArtwork.mockReturnValue(new Promise(() => undefined));

    void Promise.all(files.map(([name]) => reader.readTrack(name)));
    await vi.waitUntil(() => reader.saveArtwork.mock.calls.length >= 6);

    expect(reader.saveArtwork).toHaveBeenCalledTimes(6);
  });

  it('uses the cover of the directory in place of an embedded one over 20 MB', async () => {
    const bytes = buildMp3File([buildPictureFrame(Buffer.alloc(20_000_001))]);
    const reader = createTestReader({ '1.mp3': bytes, 'cover.jpg': COVER });

    expect(await reader.readTrack('1.mp3')).toMatchObject({ artworkPath: getArtworkPath(COVER) });
  });

  it('reports an embedded cover over 20 MB', async () => {
    const bytes = buildMp3File([buildPictureFrame(Buffer.alloc(20_000_001))]);
    const reader = createTestReader({ '1.mp3': bytes });

    await reader.readTrack('1.mp3');

    expect(reader.result.failures).toEqual([{ path: '1.mp3', code: 'artwork_too_large' }]);
  });

  it('reports embedded lyrics over 1 MB', async () => {
    const reader = createTestReader({
      '1.mp3': buildMp3File([buildLyricsFrame('a'.repeat(1_000_001))]),
    });

    await reader.readTrack('1.mp3');

    expect(reader.result.failures).toEqual([{ path: '1.mp3', code: 'lyrics_too_large' }]);
  });

  it('marks a track for a reread after a transient cover failure', async () => {
    const reader = createTestReader({ '1.flac': buildFlacFile(ALBUM_TAGS, { cover: COVER }) });
    reader.saveArtwork.mockRejectedValueOnce(new LinnetError('file_io_failed', 'write failed'));

    expect(await reader.readTrack('1.flac')).toMatchObject({
      artworkPath: null,
      sidecarSignature: null,
    });
  });

  it.each([
    ['song.m4a', 'tagged-alac.m4a', 'ALAC'],
    ['song.ogg', 'tagged.opus', 'Opus'],
    ['song.ogg', 'tagged-flac.oga', 'Ogg FLAC'],
    ['song.mp3', 'tagged.aiff', 'AIFF'],
  ])('names the format of %s with the content of %s as %s', async (name, fixtureName, format) => {
    const reader = createTestReader({ [name]: readFixture(fixtureName) });

    expect(await reader.readTrack(name)).toMatchObject({ stream: { format } });
  });
});
