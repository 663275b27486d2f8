import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { createTestLibrary, listTracks } from '../../../../../test/harness/testCore';
import type { TestDirectory } from '../../../../../test/harness/testDirectory';

/** The duration identifies a recording, because no change alters it. */
const DURATIONS_MS = [60_000, 120_000, 180_000, 240_000];

interface ModelFile {
  path: string;
  title: string;
  durationMs: number;
  /** False for a copy. */
  isOriginal: boolean;
}

type Change = 'none' | 'rename' | 'move' | 'copy' | 'retag' | 'delete';

const buildFile = ({ title, durationMs }: ModelFile) =>
  buildFlacFile({ title, artist: 'Ana', album: 'Harbor' }, { durationMs });

/** Returns what `file` has become. `uniqueText` makes the new names and titles unique. */
async function applyChange(
  directory: TestDirectory,
  file: ModelFile,
  change: Change,
  uniqueText: string,
): Promise<ModelFile[]> {
  const [directoryName, fileName] = file.path.split('/');
  const path =
    change === 'move' ? `${uniqueText}/${fileName}` : `${directoryName}/${uniqueText}.flac`;
  switch (change) {
    case 'none':
      return [file];
    case 'rename':
    case 'move':
      await directory.movePath(file.path, path);
      return [{ ...file, path }];
    case 'copy':
      await directory.writeFile(path, buildFile(file));
      return [file, { ...file, path, isOriginal: false }];
    case 'retag':
      await directory.writeFile(file.path, buildFile({ ...file, title: uniqueText }));
      return [{ ...file, title: uniqueText }];
    case 'delete':
      await directory.deletePath(file.path);
      return [];
  }
}

/** Links four recordings, then applies one change per file and rescans, once per round. */
async function runRounds(rounds: Change[][]) {
  let files: ModelFile[] = DURATIONS_MS.map((durationMs) => ({
    path: `Album/${durationMs}.flac`,
    title: 'Tide',
    durationMs,
    isOriginal: true,
  }));
  const library = await createTestLibrary(
    Object.fromEntries(files.map((file) => [file.path, buildFile(file)])),
  );
  const tracks = (await listTracks(library.core)).sort(
    (left, right) => left.durationMs - right.durationMs,
  );
  for (const track of tracks) await linkTrack(library, track.id);

  for (const [roundIndex, changes] of rounds.entries()) {
    const changedFiles = files.map((file, index) =>
      applyChange(library.directory, file, changes[index] ?? 'none', `${roundIndex}-${index}`),
    );
    files = (await Promise.all(changedFiles)).flat();
    await library.rescanFolder();
  }
  return { ...library, files };
}

const roundsArbitrary = fc.array(
  fc.array(fc.constantFrom<Change>('none', 'rename', 'move', 'copy', 'retag', 'delete'), {
    minLength: 8,
    maxLength: 8,
  }),
  { minLength: 1, maxLength: 4 },
);

function assertProperty(check: (outcome: Awaited<ReturnType<typeof runRounds>>) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(roundsArbitrary, async (rounds) => check(await runRounds(rounds))),
    { seed: 20_260_101, numRuns: 25 },
  );
}

it('keeps every link on its own recording', async () => {
  await assertProperty(async ({ database }) => {
    expect(await readLinks(database, 'durationMs')).toEqual(buildExpectedLinks(...DURATIONS_MS));
  });
});

it('has exactly one present track per file', async () => {
  await assertProperty(async ({ core, files }) => {
    const presentTracks = (await listTracks(core)).filter((track) => !track.missing);

    expect(presentTracks.map(({ path, title }) => `${path} ${title}`).sort()).toEqual(
      files.map(({ path, title }) => `${path} ${title}`).sort(),
    );
  });
});

it('never reports a favorite as missing while its original file exists', async () => {
  await assertProperty(async ({ core, files }) => {
    const presentFavorites = (await listTracks(core)).filter(
      (track) => track.isFavorite && !track.missing,
    );

    expect(presentFavorites.map((track) => track.durationMs)).toEqual(
      expect.arrayContaining(
        files.filter((file) => file.isOriginal).map((file) => file.durationMs),
      ),
    );
  });
});
