import { describe, expect, it } from 'vitest';
import { selectPrefetchWindow } from './prefetchWindow';

const CACHE_SIZE_BYTES = 2e9;

/** Songs of 4 minutes at 1 Mbit/s, with the file ids 0, 1 and so on. */
function buildFiles(fileCount: number) {
  return Array.from({ length: fileCount }, (_, fileId) => ({
    fileId,
    serverId: 'nas',
    fileSize: 30e6,
    durationMs: 240_000,
    fileDurationMs: 240_000,
  }));
}

describe('selectPrefetchWindow', () => {
  it('holds the current song and the next 60 minutes', () => {
    expect(selectPrefetchWindow(buildFiles(100), CACHE_SIZE_BYTES)).toHaveLength(1 + 15);
  });

  it('allows the current song and the next 15 minutes on mobile data', () => {
    const files = selectPrefetchWindow(buildFiles(100), CACHE_SIZE_BYTES);

    expect(files.filter((file) => file.isWithinCellularWindow)).toHaveLength(1 + 4);
  });

  it.each([
    ['leaves out an image with one queued track', 1, false],
    ['allows an image whose album is queued', 10, true],
  ])('%s on mobile data', (_name, trackCount, isWithinCellularWindow) => {
    const tracks = buildFiles(trackCount).map((file) => ({
      ...file,
      fileId: 0,
      fileDurationMs: 2_400_000,
    }));

    expect(selectPrefetchWindow(tracks, CACHE_SIZE_BYTES)).toMatchObject([
      { isWithinCellularWindow },
    ]);
  });

  it('leaves out an audiobook of 10 hours on mobile data', () => {
    const book = { ...buildFiles(1)[0], durationMs: 36_000_000, fileDurationMs: 36_000_000 };

    expect(selectPrefetchWindow([book], CACHE_SIZE_BYTES)).toMatchObject([
      { isWithinCellularWindow: false },
    ]);
  });

  it('marks the current song and the next one as urgent', () => {
    const files = selectPrefetchWindow(buildFiles(3), CACHE_SIZE_BYTES);

    expect(files.map((file) => file.isUrgent)).toEqual([true, true, false]);
  });

  it('counts the duration of songs that are on the phone', () => {
    const [current, next, last] = buildFiles(3);
    const localHour = { ...next, serverId: null, durationMs: 3_600_000 };

    expect(selectPrefetchWindow([current, localHour, last], CACHE_SIZE_BYTES)).toHaveLength(1);
  });

  it('leaves out a file that does not fit in the cache', () => {
    const [current, next] = buildFiles(2);

    const files = selectPrefetchWindow([{ ...current, fileSize: 3e9 }, next], CACHE_SIZE_BYTES);

    expect(files).toMatchObject([{ fileId: next.fileId }]);
  });

  it('lists a file that holds several upcoming tracks once', () => {
    const [image] = buildFiles(1);

    expect(selectPrefetchWindow([image, image, image], CACHE_SIZE_BYTES)).toHaveLength(1);
  });
});
