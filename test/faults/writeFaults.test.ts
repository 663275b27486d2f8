import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { createCore, type Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import { describe, expect, it, vi } from 'vitest';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { openSqlJsDatabase } from '../../dev/node/sqlJsDatabase';
import { buildFlacFile } from '../builders/buildFlacFile';
import { buildImage } from '../builders/buildImage';
import { buildExpectedLinks, linkTrack, readLinks } from '../harness/libraryLinks';
import { createTestCore, createTestLibrary, findTrack, listTitles } from '../harness/testCore';
import { createTestDirectory } from '../harness/testDirectory';
import { createDownloadLibrary } from '../harness/testDownloads';
import { findInconsistencies } from './findInconsistencies';
import { injectWriteFault, type WriteFault } from './injectWriteFault';

/** Prepares a library with a track titled "Tide". `runOperation` must be repeatable. */
type PrepareOperation = () => Promise<
  Awaited<ReturnType<typeof createTestCore>> & {
    runOperation: (core: Core) => Promise<unknown>;
    expectedTitles: string[];
  }
>;

async function buildTrack(title: string, color: string, tags = {}) {
  return buildFlacFile(
    { title, artist: 'Ana', album: title, ...tags },
    { cover: await buildImage(color) },
  );
}

const prepareImport: PrepareOperation = async () => {
  const library = await createTestLibrary({ 'a.flac': await buildTrack('Tide', 'red') });
  const picked = await createTestDirectory({
    'b.flac': await buildTrack('Wren', 'blue'),
    'b.lrc': 'La',
  });
  const runOperation = (core: Core) =>
    core.scanner.importFiles(['b.flac', 'b.lrc'].map(picked.pickFile));
  return { ...library, runOperation, expectedTitles: ['Tide', 'Wren'] };
};

const prepareScan: PrepareOperation = async () => {
  const library = await createTestLibrary({
    'a.flac': await buildTrack('Tide', 'red'),
    'b.flac': await buildTrack('Wren', 'blue'),
  });
  await library.directory.deletePath('a.flac');
  await library.directory.writeFile(
    'Retagged/a.flac',
    await buildTrack('Tide', 'green', { genre: 'Folk' }),
  );
  await library.directory.movePath('b.flac', 'Moved/b.flac');
  return {
    ...library,
    runOperation: (core) => core.roots.rescanFolders(),
    expectedTitles: ['Tide', 'Wren'],
  };
};

const prepareCleanup: PrepareOperation = async () => {
  const library = await createTestLibrary({
    'A/a.flac': await buildTrack('Tide', 'red'),
    'A/b.flac': await buildTrack('Wren', 'blue'),
  });
  await library.directory.deletePath('A');
  async function runOperation({ cleanup }: Core) {
    await cleanup.checkSources();
    await cleanup.removeMissingTracks({ protectOnCleanup: true });
  }
  return { ...library, runOperation, expectedTitles: ['Tide'] };
};

const prepareDownload: PrepareOperation = async () => {
  const library = await createDownloadLibrary();
  async function runOperation({ downloads, events }: Core) {
    const failures: unknown[] = [];
    events.on('backgroundFailure', (error) => failures.push(error));
    await downloads.startDownloads(await downloads.planDownloads(library.trackIds));
    while (failures.length === 0 && (await downloads.getTotals()).activeCount > 0)
      await setTimeout(5);
  }
  return { ...library, runOperation, expectedTitles: ['Tide'] };
};

/** Injects `fault` at each write in turn, relaunches, and collects what is wrong afterwards. */
async function findProblemsAtEachWrite(prepareOperation: PrepareOperation, fault: WriteFault) {
  const problems: string[] = [];
  for (let writeIndex = 0; ; writeIndex++) {
    const library = await prepareOperation();
    const { database, storage, runOperation } = library;
    await linkTrack(library, (await findTrack(library.core, 'Tide')).id);
    const injection = await injectWriteFault(library.fakes, fault, writeIndex);
    await Promise.race([
      Promise.allSettled([createCore(injection.services).then(runOperation)]),
      injection.termination,
    ]);
    if (!injection.hasOccurred()) return { writeCount: writeIndex, problems };

    const core = await library.relaunchCore();
    await expect.poll(core.downloads.getTotals).toMatchObject({ activeCount: 0, failedCount: 0 });
    const newProblems = await findInconsistencies(database, storage);
    if (!isDeepStrictEqual(await readLinks(database, 'title'), buildExpectedLinks('Tide')))
      newProblems.push('lost link');
    await runOperation(core);
    const titles = await listTitles(core);
    if (!isDeepStrictEqual(titles, library.expectedTitles))
      newProblems.push(`repeating gave ${titles.join()}`);
    problems.push(...newProblems.map((problem) => `write ${writeIndex}: ${problem}`));
  }
}

describe.each<WriteFault>(['termination', 'full disk'])('%s at each write', (fault) => {
  it.each([
    ['an import', prepareImport],
    ['a scan', prepareScan],
    ['a cleanup', prepareCleanup],
    ['a download', prepareDownload],
  ])('of %s leaves a consistent library', async (_, prepareOperation) => {
    const { writeCount, problems } = await findProblemsAtEachWrite(prepareOperation, fault);

    expect(writeCount).toBeGreaterThan(3);
    expect(problems).toEqual([]);
  });

  it('of the first migration lets the next launch create the library', async () => {
    const storage = await createTestDirectory();
    const services = createNodeServices(storage.rootPath, await openSqlJsDatabase());
    const injection = await injectWriteFault(services, fault, 0);
    await Promise.race([
      Promise.allSettled([createCore(injection.services)]),
      injection.termination,
    ]);

    const core = await createCore(services);

    expect(injection.hasOccurred()).toBe(true);
    expect(await core.items.getItems([createTrackReference('unknown')])).toEqual([null]);
  });
});

it('opens the library on a full disk although albums remain to be regrouped', async () => {
  const { database, fakes } = await createTestLibrary({
    'a.flac': await buildTrack('Tide', 'red'),
  });
  await database.executeBatch([
    { sql: "INSERT INTO staleKeys SELECT 'album', albumKey FROM tracks" },
  ]);
  const { services } = await injectWriteFault(fakes, 'full disk', 0);

  expect(await listTitles(await createCore(services))).toEqual(['Tide']);
});

describe('a corrupt database file', () => {
  it('fails the launch without being written to', async () => {
    const directory = await createTestDirectory({
      'library.sqlite': await readFile(new URL(import.meta.url)),
    });
    const database = await openSqlJsDatabase(directory.resolvePath('library.sqlite'));
    const executeBatch = vi.spyOn(database, 'executeBatch');

    await expect(
      createCore(createNodeServices(directory.rootPath, database)),
    ).rejects.toMatchObject({ code: 'database_failed' });
    expect(executeBatch).not.toHaveBeenCalled();
  });
});

describe('stored settings that cannot be parsed', () => {
  it('are replaced with the defaults', async () => {
    const { fakes, relaunchCore } = await createTestCore();
    await fakes.keyValueStore.setItem('settings', '{"theme":"da');

    const core = await relaunchCore();

    expect(core.settings.store.getState()).toMatchObject({
      theme: 'system',
      protectOnCleanup: true,
    });
  });
});
