import pLimit from 'p-limit';
import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildLyricsFrame, buildPictureFrame } from '../../../../../test/builders/buildId3Tag';
import {
  buildMp3File,
  generateBytes,
  readFixture,
} from '../../../../../test/fixtures/audioFixtures';
import { LinnetError } from '../../errors';
import { NO_IMAGES } from '../../sources';
import { computeContentHash } from '../../tags';
import { createScanResult } from '../jobs/ScanResult';
import { createFileReader } from './fileReader';

const COVER = generateBytes(500_000);
const ALBUM_TAGS = { title: 'Song', artist: 'Ana', album: 'Tide' };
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

describe('createFileReader', () => {
  it('downloads the cover that two concurrent tracks share once', async () => {
    const bytes = buildFlacFile(ALBUM_TAGS, { cover: COVER });
    const reader = createTestReader({ '1.flac': bytes, '2.flac': bytes });

    const tracks = await Promise.all([reader.readTrack('1.flac'), reader.readTrack('2.flac')]);

    expect(tracks[1].artworkPath).toBe(getArtworkPath(COVER));
    expect(reader.countReadBytes()).toBeLessThan(1.25 * COVER.length);
  });

  it('keeps two covers of one length within an album', async () => {
    const otherCover = generateBytes(COVER.length, 1);
    const reader = createTestReader({
      '1.flac': buildFlacFile(ALBUM_TAGS, { cover: COVER }),
      '2.flac': buildFlacFile(ALBUM_TAGS, { cover: otherCover }),
    });

    const tracks = [await reader.readTrack('1.flac'), await reader.readTrack('2.flac')];

    expect(tracks.map((track) => track.artworkPath)).toEqual(
      [COVER, otherCover].map(getArtworkPath),
    );
  });

  it('reports an embedded cover over 20 MB and uses the cover of the directory', async () => {
    const bytes = buildMp3File([buildPictureFrame(Buffer.alloc(20_000_001))]);
    const reader = createTestReader({ '1.mp3': bytes, 'cover.jpg': COVER });

    const track = await reader.readTrack('1.mp3');

    expect(track.artworkPath).toBe(getArtworkPath(COVER));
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
