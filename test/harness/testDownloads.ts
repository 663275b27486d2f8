import { readFile } from 'node:fs/promises';
import type { Core } from '@linnet/core';
import type { DownloadState } from '@linnet/core/transfers';
import { expect } from 'vitest';
import { buildFlacFile } from '../builders/buildFlacFile';
import { findTrack, listTracks } from './testCore';
import { createRemoteLibrary } from './testServer';

export const PARTIAL_BYTES = 100_000;

/** Builds a file of about 300 kB. Each `fillText` gives other content of the same size. */
export function buildDownloadFile(title: string, fillText = title) {
  return buildFlacFile({ title }, { audio: Buffer.alloc(3 * PARTIAL_BYTES, fillText) });
}

/** A remote library with one file per title, named "<title>.flac". */
export async function createDownloadLibrary(titles = ['Tide']) {
  const library = await createRemoteLibrary(
    Object.fromEntries(titles.map((title) => [`${title}.flac`, buildDownloadFile(title)])),
  );
  const { core, database, server, storage } = library;
  const trackIds = (await listTracks(core)).map((track) => track.id);
  const listDownloads = () =>
    database.query<{ state: DownloadState; error: string | null }>(
      'SELECT state, error FROM localCopies ORDER BY state',
    );
  const startDownloads = async () =>
    core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));

  return {
    ...library,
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
      await expect
        .poll(() => [...core.downloads.progressStore.getState().values()][0]?.bytesDone)
        .toBe(PARTIAL_BYTES);
      return resumeReplies;
    },
    readLocalCopy: async (owner: Core = core) =>
      readFile(storage.resolvePath((await findTrack(owner, titles[0])).localCopyPath ?? '')),
  };
}

export async function createLibraryWithDownload() {
  const library = await createDownloadLibrary();
  await library.startDownloads();
  await library.waitForStates('done');
  return library;
}
