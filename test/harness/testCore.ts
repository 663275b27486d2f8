import { createCore, type Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { PlatformServices, SqlDatabase } from '@linnet/core/platform';
import { onTestFinished } from 'vitest';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { openMigratedDatabase } from './migratedDatabase';
import { createTestDirectory, type FileTree } from './testDirectory';

export interface TestCoreOptions {
  isPremium?: boolean;
  services?: Partial<PlatformServices>;
}

/** Runs the real core on SQLite 3.28 and a temporary directory, with fakes for the rest. */
export async function createTestCore({
  isPremium = false,
  services: overrides,
}: TestCoreOptions = {}) {
  const storage = await createTestDirectory();
  const database = await openMigratedDatabase();
  const fakes = createNodeServices(storage.rootPath, database);
  onTestFinished(async () => {
    // Online, the core would probe its closed server forever, also on a later test's fake clock.
    fakes.networkMonitor.store.setState({ isConnected: false });
    await fakes.mediaProxy.close();
    database.close();
  });
  const services = { ...fakes, ...overrides };
  const core = await createCore(services);
  if (isPremium) await core.settings.updateSettings(await fakes.billing.buy());

  /** Starts a second core on the same stored data, and waits for its launch tasks. */
  async function relaunchCore(relaunchOverrides: Partial<PlatformServices> = {}) {
    const relaunchedCore = await createCore({ ...services, ...relaunchOverrides });
    await relaunchedCore.runLaunchTasks();
    return relaunchedCore;
  }

  return { core, fakes, database, storage, relaunchCore };
}

/** Like `createTestCore`, with `files` mounted as a folder and scanned. */
export async function createTestLibrary(files: FileTree, options?: TestCoreOptions) {
  const testCore = await createTestCore(options);
  const directory = await createTestDirectory(files);
  const scanResult = await testCore.core.roots.addFolder(directory);
  const folderId = testCore.core.folders.store.getState().folders[0].id;
  return {
    ...testCore,
    directory,
    folderId,
    scanResult,
    rescanFolder: () => testCore.core.roots.rescanRoot(folderId),
  };
}

/** Returns every listed track in title order. */
export async function listTracks({ library }: Core) {
  const limit = await library.countTracks(DEFAULT_LIST_QUERY);
  const summaries = await library.listTracks(DEFAULT_LIST_QUERY, { offset: 0, limit });
  const tracks = await Promise.all(summaries.map(({ id }) => library.getTrack(id)));
  return tracks.filter((track) => track !== null);
}

export async function listTitles(core: Core) {
  return (await listTracks(core)).map(({ title }) => title);
}

export async function listMissingPaths({ database }: { database: SqlDatabase }) {
  const rows = await database.query<{ path: string }>(
    'SELECT path FROM tracks JOIN files ON files.id = fileId WHERE missing = 1 ORDER BY path',
  );
  return rows.map(({ path }) => path);
}

export async function findTrack(core: Core, title: string) {
  const track = (await listTracks(core)).find((candidate) => candidate.title === title);
  if (!track) throw new Error(`no track has title ${title}`);
  return track;
}
