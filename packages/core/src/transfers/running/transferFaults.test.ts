import { appendFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeMediaProxy } from '../../../../../dev/mediaProxy/mediaProxy.fake';
import {
  buildDownloadFile,
  createDownloadLibrary,
  createTransferLibrary,
  PARTIAL_BYTES,
} from '../../../../../test/harness/testDownloads';
import {
  dropAfterBytes,
  ignoreRange,
  limitFault,
  replyWithHtml,
  replyWithStatus,
  startFakeWebDavServer,
} from '../../../../../test/webdav.fake';
import { LinnetError } from '../../errors';

const TIDE = buildDownloadFile('Tide');

/** Leaves a queued download with a partial file, while the phone is offline. */
async function createInterruptedDownload() {
  const library = await createDownloadLibrary();
  const resumeReplies = await library.startStalledDownloads();
  library.fakes.networkMonitor.store.setState({ isConnected: false });
  await library.waitForStates('queued');
  resumeReplies();

  async function reconnectAndFinish() {
    library.fakes.networkMonitor.store.setState({ isConnected: true });
    await library.waitForStates('done');
    return library.readLocalCopy();
  }
  return { ...library, reconnectAndFinish };
}

describe('resuming', () => {
  it('requests the remaining bytes with If-Range', async () => {
    const { server, reconnectAndFinish } = await createInterruptedDownload();

    await reconnectAndFinish();

    const { headers } = server.requests.filter(({ method }) => method === 'GET').at(-1) ?? {};
    expect(headers).toMatchObject({
      range: `bytes=${PARTIAL_BYTES}-`,
      'if-range': expect.any(String),
    });
  });

  it('joins the parts into the original file', async () => {
    const { reconnectAndFinish } = await createInterruptedDownload();

    expect((await reconnectAndFinish()).equals(TIDE)).toBe(true);
  });

  it('starts again when the file changed in between', async () => {
    const { server, reconnectAndFinish } = await createInterruptedDownload();
    const remaster = buildDownloadFile('Tide', 'remaster');
    server.writeFile('Tide.flac', remaster);

    expect((await reconnectAndFinish()).equals(remaster)).toBe(true);
  });

  it('starts again when the server ignores Range', async () => {
    const { server, reconnectAndFinish } = await createInterruptedDownload();
    server.addFault({ method: 'GET' }, ignoreRange);

    expect((await reconnectAndFinish()).equals(TIDE)).toBe(true);
  });

  it('starts again when the file became shorter than the partial file', async () => {
    const { server, reconnectAndFinish } = await createInterruptedDownload();
    const shortFile = TIDE.subarray(0, PARTIAL_BYTES / 2);
    server.writeFile('Tide.flac', shortFile);

    expect((await reconnectAndFinish()).equals(shortFile)).toBe(true);
  });

  it('starts again after an interrupted 200 was appended to the partial file', async () => {
    const { storage, reconnectAndFinish } = await createInterruptedDownload();
    const [partialName] = storage.listNames('downloads');
    await appendFile(storage.resolvePath(`downloads/${partialName}`), TIDE.subarray(0, 500));

    expect((await reconnectAndFinish()).equals(TIDE)).toBe(true);
  });

  it('finishes although every connection drops', async () => {
    const { server, startDownloads, waitForStates, readLocalCopy } = await createDownloadLibrary();
    server.addFault({ method: 'GET' }, dropAfterBytes(1.2 * PARTIAL_BYTES));

    await startDownloads();

    await waitForStates('done');
    expect((await readLocalCopy()).equals(TIDE)).toBe(true);
  });

  it('continues in the foreground after iOS suspended the app', async () => {
    const { fakes, startStalledDownloads, waitForStates, listDownloads } =
      await createDownloadLibrary();
    const resumeReplies = await startStalledDownloads();
    fakes.backgroundTasks.expireTasks();
    await waitForStates('queued');
    resumeReplies();

    fakes.appLifecycle.setForeground(true);

    await expect.poll(listDownloads).toMatchObject([{ state: 'done' }]);
  });
});

describe('waiting', () => {
  it('queues a download when the phone moves to unapproved mobile data', async () => {
    const { fakes, startStalledDownloads, listDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    fakes.networkMonitor.store.setState({ isCellular: true });

    await expect.poll(listDownloads).toMatchObject([{ state: 'queued' }]);
  });

  it('queues a download when the server becomes unreachable', async () => {
    const { server, getServerStatus, startStalledDownloads, listDownloads } =
      await createDownloadLibrary();
    await startStalledDownloads();

    server.setReachable(false);

    await expect.poll(getServerStatus).toBe('unreachable');
    await expect.poll(listDownloads).toMatchObject([{ state: 'queued' }]);
  });

  it('queues a download when the server stalls until the timeout', async () => {
    const { server, trackIds, relaunchCore, listDownloads } = await createDownloadLibrary();
    const mediaProxy = createFakeMediaProxy({ timeoutMs: 200 });
    onTestFinished(mediaProxy.close);
    const { downloads, servers } = await relaunchCore({ mediaProxy });
    server.addFault({}, () => new Promise(() => undefined));

    await downloads.startDownloads(await downloads.planDownloads(trackIds));

    await expect.poll(() => servers.store.getState().servers[0].status).toBe('unreachable');
    await expect.poll(listDownloads).toMatchObject([{ state: 'queued' }]);
  });

  it('queues a download when the password is rejected', async () => {
    const { server, getServerStatus, startDownloads, listDownloads } =
      await createDownloadLibrary();
    server.account.password = 'changed';

    await startDownloads();

    await expect.poll(getServerStatus).toBe('auth_failed');
    await expect.poll(listDownloads).toMatchObject([{ state: 'queued' }]);
  });
});

describe('a transient failure', () => {
  it.each([408, 429, 502, 503, 504])('with status %i keeps the partial file', async (status) => {
    const { server, reconnectAndFinish } = await createInterruptedDownload();
    const removeFault = server.addFault({ method: 'GET' }, () => {
      removeFault();
      return { status };
    });

    await reconnectAndFinish();

    expect(server.requests.at(-1)?.headers.range).toBe(`bytes=${PARTIAL_BYTES}-`);
  });

  it('is waited out in the background, without a network event', async () => {
    const library = await createDownloadLibrary();
    const resumeReplies = await library.startStalledDownloads();
    library.fakes.appLifecycle.setForeground(false);
    library.server.setReachable(false);
    await expect.poll(library.getServerStatus).toBe('unreachable');
    resumeReplies();

    library.server.setReachable(true);

    await expect.poll(library.listDownloads).toMatchObject([{ state: 'done' }]);
  });

  it('before a completed download does not count toward an outage', async () => {
    const library = await createDownloadLibrary();
    library.server.addFault({ method: 'GET' }, limitFault(1, replyWithStatus(429)));
    await library.startDownloads();
    await library.waitForStates('done');
    vi.setSystemTime(Date.now() + 15_000);
    onTestFinished(() => void vi.useRealTimers());

    await library.core.servers.reportFailure(library.serverId, {
      code: 'server_busy',
      fingerprint: null,
    });

    expect(library.getServerStatus()).toBe('ok');
  });

  it('of the loopback connection leaves the server status unchanged', async () => {
    const { core, fakes, startDownloads, waitForStates } = await createDownloadLibrary();
    const onServerChange = vi.fn();
    core.servers.store.subscribe(onServerChange);
    vi.spyOn(fakes.fileDownloader, 'downloadFile').mockRejectedValueOnce(
      new LinnetError('transfer_interrupted', 'the listener is closed'),
    );

    await startDownloads();

    await waitForStates('done');
    expect(onServerChange).not.toHaveBeenCalled();
  });
});

describe('a stream that needs the link', () => {
  it('stops a running download', async () => {
    const { core, serverId, startStalledDownloads, listDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    core.servers.openStream(serverId);

    await expect.poll(listDownloads).toMatchObject([{ state: 'queued' }]);
  });

  it('lets the download continue from its partial file once it has buffered', async () => {
    const library = await createDownloadLibrary();
    const resumeReplies = await library.startStalledDownloads();
    const stream = library.core.servers.openStream(library.serverId);
    await library.waitForStates('queued');
    resumeReplies();

    stream.setStarved(false);

    await library.waitForStates('done');
    expect(library.server.requests.at(-1)?.headers.range).toBe(`bytes=${PARTIAL_BYTES}-`);
  });
});

describe('failing', () => {
  it.each([
    ['403', replyWithStatus(403), 'access_denied'],
    ['404', replyWithStatus(404), 'file_not_found'],
    ['500', replyWithStatus(500), 'server_error'],
    ['an HTML page', replyWithHtml, 'server_error'],
  ])('gives the cause when the server answers with %s', async (_, fault, error) => {
    const { server, startDownloads, listDownloads } = await createDownloadLibrary();
    server.addFault({ method: 'GET' }, fault);

    await startDownloads();

    await expect.poll(listDownloads).toEqual([{ state: 'failed', error }]);
  });

  it('does not blame the password when the target of a redirect gives 401', async () => {
    const { server, startDownloads, listDownloads } = await createTransferLibrary(
      { 'Tide.flac': TIDE },
      { scheme: 'http' },
    );
    const storageServer = await startFakeWebDavServer({}, { scheme: 'http' });
    server.addFault({ method: 'GET' }, replyWithStatus(302, { Location: storageServer.url }));

    await startDownloads();

    await expect.poll(listDownloads).toEqual([{ state: 'failed', error: 'access_denied' }]);
  });

  it('keeps no file when the downloader silently wrote too few bytes', async () => {
    const { fakes, storage, startDownloads, waitForStates } = await createDownloadLibrary();
    vi.spyOn(fakes.fileDownloader, 'downloadFile').mockImplementation(async ({ path }) => {
      await storage.writeFile(path, 'short');
      return { status: 200, headers: {} };
    });

    await startDownloads();

    await waitForStates('failed');
    expect(storage.listNames('downloads')).toEqual([]);
  });

  it('deletes the partial file when the disk fills up during the transfer', async () => {
    const { fakes, storage, startDownloads, listDownloads } = await createDownloadLibrary();
    vi.spyOn(fakes.fileDownloader, 'downloadFile').mockImplementation(async ({ path }) => {
      await storage.writeFile(path, 'partial');
      throw new LinnetError('storage_full', 'the write failed with ENOSPC');
    });

    await startDownloads();

    await expect.poll(listDownloads).toEqual([{ state: 'failed', error: 'storage_full' }]);
    expect(storage.listNames('downloads')).toEqual([]);
  });

  it('completes on retry', async () => {
    const { core, server, startDownloads, waitForStates, listDownloads } =
      await createDownloadLibrary();
    const removeFault = server.addFault({ method: 'GET' }, replyWithStatus(500));
    await startDownloads();
    await waitForStates('failed');
    removeFault();

    await core.downloads.restartDownloads('failed');

    await expect.poll(listDownloads).toEqual([{ state: 'done', error: null }]);
  });
});
