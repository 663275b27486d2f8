import { readFile } from 'node:fs/promises';
import type { Core } from '@linnet/core';
import { expect } from 'vitest';
import type { DownloadState } from '../../packages/core/src/transfers/downloads/Download';
import { buildFlacFile } from '../builders/buildFlacFile';
import { listTracks } from './testCore';
import type { FileTree } from './testDirectory';
import { createRemoteLibrary, type TestServerOptions } from './testServer';

export const PARTIAL_BYTES = 100_000;
/** The range of a transfer has no end. */
const PROBE_RANGE = /-\d+$/;

/** Builds a file of about 300 kB. Each `fillText` gives other content of the same size. */
export function buildDownloadFile(title: string, fillText = title) {
  return buildFlacFile({ title }, { audio: Buffer.alloc(3 * PARTIAL_BYTES, fillText) });
}

/** A remote library with functions that start and observe transfers. */
export async function createTransferLibrary(files: FileTree, options?: TestServerOptions) {
  const library = await createRemoteLibrary(files, options);
  const { core, database, server, storage } = library;
  const trackIds = (await listTracks(core)).map((track) => track.id);
  /** In the alphabetical order of their states. */
  async function listDownloads() {
    const rows = await database.query<{ id: string; state: DownloadState; error: string | null }>(
      "SELECT id, state, error FROM localCopies WHERE kind = 'download'",
    );
    const progress = core.downloads.progressStore.getState();
    return rows
      .map(({ id, state, error }) => ({ state: progress.has(id) ? 'running' : state, error }))
      .sort((first, second) => first.state.localeCompare(second.state));
  }
  const startDownloads = async () =>
    core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));
  const waitForPartialFile = () =>
    expect
      .poll(() => [...core.downloads.progressStore.getState().values()][0]?.bytesDone)
      .toBe(PARTIAL_BYTES);

  return {
    ...library,
    waitForPartialFile,
    /** Each transfer holds a background task until the next one has started. */
    async waitUntilIdle() {
      // An empty change resolves after the changes that were requested before it.
      await core.downloads.cancelDownloads({ trackIds: [] });
      await expect.poll(library.fakes.backgroundTasks.getActiveTaskNames).not.toContain('download');
    },
    trackIds,
    listDownloads,
    startDownloads,
    /** `states` is in alphabetical order. */
    waitForStates: (...states: DownloadState[]) =>
      expect.poll(async () => (await listDownloads()).map(({ state }) => state)).toEqual(states),
    /** Resolves, with a function that ends the stall, once a download has `PARTIAL_BYTES`. */
    async startStalledDownloads() {
      const resumeReplies = server.stallReplies({ method: 'GET' }, PARTIAL_BYTES);
      await startDownloads();
      await waitForPartialFile();
      return resumeReplies;
    },
    /** Returns the titles of the tracks whose `column` is set. */
    async listTitlesWith(column: 'localCopyPath' | 'cachedCopyPath') {
      const rows = await database.query<{ title: string }>(
        `SELECT title FROM tracks WHERE ${column} IS NOT NULL ORDER BY title`,
      );
      return rows.map(({ title }) => title);
    },
    /** Returns the path of each request for audio bytes, in order. */
    listTransferredPaths: () =>
      server.requests
        .filter(({ method, headers }) => method === 'GET' && !PROBE_RANGE.test(headers.range ?? ''))
        .map(({ path }) => path),
    readLocalCopy: async (owner: Core = core) =>
      readFile(storage.resolvePath((await listTracks(owner))[0].localCopyPath ?? '')),
  };
}

/** Has one file per title, named "<title>.flac". */
export function createDownloadLibrary(titles = ['Tide']) {
  return createTransferLibrary(
    Object.fromEntries(titles.map((title) => [`${title}.flac`, buildDownloadFile(title)])),
  );
}

export async function createLibraryWithDownload() {
  const library = await createDownloadLibrary();
  await library.startDownloads();
  await library.waitForStates('done');
  return library;
}
