import { describe, expect, it, vi } from 'vitest';
import { findTrack } from '../../../../../test/harness/testCore';
import {
  buildDownloadFile,
  createDownloadLibrary,
  createLibraryWithDownload,
  PARTIAL_BYTES,
} from '../../../../../test/harness/testDownloads';
import { createTrackReference } from '../../context';

const TIDE = buildDownloadFile('Tide');
const FREE_SPACE_MARGIN_BYTES = 100_000_000;

describe('starting downloads', () => {
  it('stores the whole file as the local copy', async () => {
    const { readLocalCopy } = await createLibraryWithDownload();

    expect((await readLocalCopy()).equals(TIDE)).toBe(true);
  });

  it('runs at most 3 at once', async () => {
    const { startStalledDownloads, listDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
      'D',
    ]);

    await startStalledDownloads();

    await expect
      .poll(async () => (await listDownloads()).map(({ state }) => state))
      .toEqual(['queued', 'running', 'running', 'running']);
  });

  it('completes a queue that is longer than 3', async () => {
    const { core, startDownloads } = await createDownloadLibrary(['A', 'B', 'C', 'D', 'E']);

    await startDownloads();

    await expect.poll(core.downloads.getTotals).toMatchObject({ doneCount: 5 });
  });

  it('plans nothing for a track that is already downloaded', async () => {
    const { core, trackIds } = await createLibraryWithDownload();

    expect(await core.downloads.planDownloads(trackIds)).toMatchObject({ trackCount: 0 });
  });

  it.each([
    [['A'], false],
    [['A', 'B'], true],
  ])(
    'on mobile data, the plan for %j has needsConfirmation %s',
    async (titles, needsConfirmation) => {
      const { core, fakes, trackIds } = await createDownloadLibrary(titles);
      fakes.networkMonitor.store.setState({ isCellular: true });

      expect(await core.downloads.planDownloads(trackIds)).toMatchObject({ needsConfirmation });
    },
  );

  it('plans only the bytes that a partial file still needs', async () => {
    const library = await createDownloadLibrary();
    await library.startStalledDownloads();
    library.fakes.networkMonitor.store.setState({ isCellular: true });
    await library.waitUntilIdle();

    const plan = await library.core.downloads.planDownloads(library.trackIds);

    expect(plan.remainingBytes).toBe(TIDE.length - PARTIAL_BYTES);
  });

  it('requires premium', async () => {
    const { core, startDownloads } = await createDownloadLibrary();
    await core.settings.updateSettings({ premium: false });

    await expect(startDownloads()).rejects.toMatchObject({ code: 'premium_required' });
  });
});

describe('pausing', () => {
  it('stops a running download and keeps its bytes', async () => {
    const { core, startStalledDownloads, waitUntilIdle } = await createDownloadLibrary();
    await startStalledDownloads();

    await core.settings.updateSettings({ areDownloadsPaused: true });

    await waitUntilIdle();
    expect(await core.downloads.summarizeDownloads('active')).toMatchObject({
      remainingBytes: TIDE.length - PARTIAL_BYTES,
    });
  });

  it('ends with Resume', async () => {
    const { core, startDownloads, listDownloads } = await createDownloadLibrary();
    await core.settings.updateSettings({ areDownloadsPaused: true });
    await startDownloads();

    await core.settings.updateSettings({ areDownloadsPaused: false });

    await expect.poll(listDownloads).toMatchObject([{ state: 'done' }]);
  });
});

describe('free space', () => {
  it('fails a download that would leave less than 100 MB', async () => {
    const { fakes, startDownloads, listDownloads } = await createDownloadLibrary();
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(
      FREE_SPACE_MARGIN_BYTES + TIDE.length - 1,
    );

    await startDownloads();

    await expect.poll(listDownloads).toEqual([{ state: 'failed', error: 'storage_full' }]);
  });

  it('counts the bytes that running downloads still need', async () => {
    const { fakes, startStalledDownloads, listDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
    ]);
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(
      FREE_SPACE_MARGIN_BYTES + 1.25 * TIDE.length,
    );

    await startStalledDownloads();

    await expect.poll(listDownloads).toEqual([
      { state: 'failed', error: 'storage_full' },
      { state: 'failed', error: 'storage_full' },
      { state: 'running', error: null },
    ]);
  });
});

describe('cancelDownloads', () => {
  it('sets the state to cancelled', async () => {
    const { core, trackIds, startStalledDownloads, listDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    await core.downloads.cancelDownloads({ trackIds });

    expect(await listDownloads()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('does not wait for a server that sends no headers', async () => {
    const { core, fakes, trackIds, startDownloads, listDownloads } = await createDownloadLibrary();
    const sendRequest = vi
      .spyOn(fakes.mediaProxy, 'sendRequest')
      .mockReturnValue(new Promise(() => undefined));
    await startDownloads();
    await expect.poll(() => sendRequest).toHaveBeenCalled();

    await core.downloads.cancelDownloads({ trackIds });

    expect(await listDownloads()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('deletes the partial files', async () => {
    const { core, storage, trackIds, startStalledDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
      'D',
    ]);
    await startStalledDownloads();

    await core.downloads.cancelDownloads({ trackIds });

    expect(storage.listNames('downloads')).toEqual([]);
  });
});

describe('deleting', () => {
  it('deletes a local copy after a refund', async () => {
    const { core, storage } = await createLibraryWithDownload();
    await core.settings.updateSettings({ premium: false });

    await core.downloads.deleteDownloads('all');

    expect(storage.listNames('downloads')).toEqual([]);
    expect(await findTrack(core, 'Tide')).toMatchObject({ localCopyPath: null, missing: false });
  });

  it('deletes the partial file when the server is removed', async () => {
    const { core, serverId, storage, startStalledDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    await core.roots.removeServer(serverId);

    await expect.poll(() => storage.listNames('downloads')).toEqual([]);
  });

  it('ends the download of a favorite when its server is removed', async () => {
    const library = await createDownloadLibrary();
    await library.core.items.setFavorite(library.trackIds.map(createTrackReference), true);
    await library.startStalledDownloads();

    await library.core.roots.removeServer(library.serverId);

    await expect.poll(library.listDownloads).toEqual([]);
  });

  it('keeps unfinished downloads when the single songs are deleted', async () => {
    const library = await createDownloadLibrary(['A', 'B']);
    library.server.stallReplies({ path: 'B.flac' }, PARTIAL_BYTES);
    await library.startDownloads();
    await library.waitForStates('done', 'running');

    await library.core.downloads.deleteDownloads('single');

    expect(await library.listDownloads()).toMatchObject([{ state: 'running' }]);
  });

  it('restarts no download when an unrelated song is deleted', async () => {
    const library = await createDownloadLibrary();
    const resumeReplies = await library.startStalledDownloads();
    const listFiles = vi.spyOn(library.fakes.fileStorage, 'listFiles');

    library.core.events.emit('itemsDeleted', 'track', new Set(['unrelated']));

    await expect.poll(() => listFiles).toHaveResolved();
    resumeReplies();
    await library.waitForStates('done');
    expect(library.listTransferredPaths()).toEqual(['Tide.flac']);
  });
});
