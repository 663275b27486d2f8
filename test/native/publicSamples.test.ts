// Checks files from the test suites of other tag libraries, which are not in this repository.
// LINNET_SAMPLE_DIRECTORY names a directory with the files and an `expected.json` of `Sample[]`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Track } from '@linnet/core/library';
import { beforeAll, describe, expect, it } from 'vitest';
import { runCommand as inspectLibrary } from '../../dev/inspect/commands/library';

interface Sample {
  path: string;
  title: string;
  acceptedArtists: string[];
  durationMs: number;
}

const DURATION_TOLERANCE_MS = 100;
const sampleDirectory = process.env.LINNET_SAMPLE_DIRECTORY ?? '';
const samples: Sample[] = sampleDirectory
  ? JSON.parse(readFileSync(join(sampleDirectory, 'expected.json'), 'utf8'))
  : [];

describe.skipIf(!sampleDirectory)('inspect library on LINNET_SAMPLE_DIRECTORY', () => {
  let tracksByPath: Record<string, Track>;

  beforeAll(async () => {
    const { tracks } = await inspectLibrary([sampleDirectory]);
    tracksByPath = Object.fromEntries(tracks.map((track) => [track.path, track]));
  });

  it('adds one track for each sample', () => {
    expect(Object.keys(tracksByPath).sort()).toEqual(samples.map(({ path }) => path).sort());
  });

  it.each(samples)('reads the tags of $path', ({ path, title, acceptedArtists }) => {
    expect(tracksByPath[path]).toMatchObject({ title, artist: expect.toBeOneOf(acceptedArtists) });
  });

  it.each(samples)('reads the duration of $path', ({ path, durationMs }) => {
    const errorMs = Math.abs(tracksByPath[path].durationMs - durationMs);

    expect(errorMs).toBeLessThanOrEqual(DURATION_TOLERANCE_MS);
  });
});
