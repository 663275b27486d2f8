import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { findTrack } from '../../../../test/testCore';
import {
  answerPrompts,
  createRemoteLibrary,
  type TestServerOptions,
} from '../../../../test/testServer';
import { ignoreRange, replyWithStatus, startFakeWebDavServer } from '../../../../test/webdav.fake';
import { getErrorCode, LinnetError } from '../errors/LinnetError';
import { getTrackUnavailability } from '../library/availability';
import type { ServerStatus } from '../model/WebDavServer';
import { SOURCE_ROOT } from '../scanner/LibrarySource';
import { createWebDavClient } from './webDavClient';

const DIGITS = { path: 'digits.txt', documentId: null };
const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }), [DIGITS.path]: '0123456789' };

async function connectToServer(options?: TestServerOptions) {
  const library = await createRemoteLibrary(FILES, options);
  const { core, fakes, serverId } = library;
  const source = core.servers.getSource(serverId);
  const track = await findTrack(core, 'Tide');
  return {
    ...library,
    source,
    client: createWebDavClient((request) => fakes.mediaProxy.sendRequest({ ...request, serverId })),
    /** Resolves with the error code, or with 'listed'. */
    browseServer: () => source.listDirectory(SOURCE_ROOT).then(() => 'listed', getErrorCode),
    getUnavailability: () => getTrackUnavailability(track, core.availability.getState()),
    openStream: async () =>
      fakes.mediaProxy.registerSource({
        uri: await source.getPlaybackUri(track),
        serverId,
        extension: 'flac',
        decoding: null,
      }),
    waitForNextStatus: () =>
      new Promise<ServerStatus>((resolve) =>
        core.servers.store.subscribe(({ servers }) => resolve(servers[0].status)),
      ),
  };
}

afterEach(() => vi.useRealTimers());

describe('WebDavClient', () => {
  it('reads a range with an exclusive end', async () => {
    const { source } = await connectToServer();

    expect(Buffer.from(await source.readRange(DIGITS, 2, 5)).toString()).toBe('234');
  });

  it('reads a whole file', async () => {
    const { client, server } = await connectToServer();

    expect(Buffer.from(await client.get(server.url + DIGITS.path)).toString()).toBe('0123456789');
  });

  it('cuts the range from a response with status 200', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ method: 'GET' }, ignoreRange);

    expect(Buffer.from(await source.readRange(DIGITS, 2, 5)).toString()).toBe('234');
  });

  it('does not download a large file to reach a range that the server ignores', async () => {
    const { fakes, server, source } = await connectToServer();
    server.writeFile(DIGITS.path, Buffer.alloc(9_000_000));
    server.addFault({ method: 'GET' }, ignoreRange);
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

    const errorCode = await source.readRange(DIGITS, 8_999_000, 9_000_000).catch(getErrorCode);

    expect([errorCode, sendRequest.mock.settledResults[0].value.body.length]).toEqual([
      'tags_too_large',
      1000,
    ]);
  });

  it.each([
    ['ends after the file', 5, 20],
    ['starts after the file', 15, 20],
  ])('rejects a range that %s', async (_description, start, end) => {
    const { source } = await connectToServer();

    await expect(source.readRange(DIGITS, start, end)).rejects.toMatchObject({
      code: 'file_io_failed',
    });
  });

  it('rejects a response that starts after the requested range', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ method: 'GET' }, () => ({
      status: 206,
      headers: { 'Content-Range': 'bytes 4-6/10' },
      body: '456',
    }));

    await expect(source.readRange(DIGITS, 2, 5)).rejects.toMatchObject({ code: 'file_io_failed' });
  });

  it('limits a listing to 64 MB', async () => {
    const { fakes, browseServer } = await connectToServer();
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

    await browseServer();

    expect(sendRequest.mock.lastCall).toMatchObject([{ maxBodyBytes: 64_000_000 }]);
  });

  it('lists a directory that is redirected within the origin', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ path: 'Alias' }, replyWithStatus(301, { Location: '/music/Tide/' }));

    expect(await source.listDirectory({ path: 'Alias', documentId: null })).toMatchObject([
      { path: 'Alias/01.flac' },
    ]);
  });

  it('follows a GET to another origin with Range and without Authorization', async () => {
    const { server, source } = await connectToServer({ scheme: 'http' });
    const storageServer = await startFakeWebDavServer(FILES, { scheme: 'http' });
    storageServer.allowAnonymousAccess();
    server.addFault(
      { method: 'GET' },
      replyWithStatus(302, { Location: storageServer.url + DIGITS.path }),
    );

    await source.readRange(DIGITS, 2, 5);

    expect(
      storageServer.requests.map(({ headers }) => [headers.range, headers.authorization]),
    ).toEqual([['bytes=2-4', undefined]]);
  });
});

describe('the status after a request', () => {
  it.each([
    ['auth_failed', 'auth_failed', (server) => (server.account.password = 'renewed')],
    ['unreachable', 'server_unreachable', (server) => server.setReachable(false)],
    ['cert_changed', 'certificate_changed', (server) => server.replaceCertificate()],
  ])('is %s when the request fails with %s', async (expectedStatus, expectedCode, changeServer) => {
    const { server, browseServer, getServerStatus } = await connectToServer();
    await changeServer(server);

    expect([await browseServer(), getServerStatus()]).toEqual([expectedCode, expectedStatus]);
  });

  it.each([403, 404, 500])('stays ok when one file gives %i', async (status) => {
    const { server, source, getServerStatus } = await connectToServer();
    server.addFault({ method: 'GET' }, replyWithStatus(status));

    await source.readRange(DIGITS, 0, 1).catch(getErrorCode);

    expect(getServerStatus()).toBe('ok');
  });

  it('stays ok when the target of a redirect gives 401', async () => {
    const { server, source, getServerStatus } = await connectToServer({ scheme: 'http' });
    const storageServer = await startFakeWebDavServer(FILES, { scheme: 'http' });
    server.addFault(
      { method: 'GET' },
      replyWithStatus(302, { Location: storageServer.url + DIGITS.path }),
    );

    const errorCode = await source.readRange(DIGITS, 0, 1).catch(getErrorCode);

    expect([errorCode, getServerStatus()]).toEqual(['access_denied', 'ok']);
  });

  it('stays ok when the loopback proxy fails', async () => {
    const { fakes, browseServer, getServerStatus } = await connectToServer();
    vi.spyOn(fakes.mediaProxy, 'sendRequest').mockRejectedValue(
      new LinnetError('proxy_unavailable', 'the listener is closed'),
    );

    expect([await browseServer(), getServerStatus()]).toEqual(['proxy_unavailable', 'ok']);
  });

  it('returns to ok when an unreachable server answers', async () => {
    const { server, browseServer, getServerStatus } = await connectToServer();
    server.setReachable(false);
    await browseServer();
    server.setReachable(true);

    expect([await browseServer(), getServerStatus()]).toEqual(['listed', 'ok']);
  });
});

describe('the status after a failed stream', () => {
  it.each([
    ['auth_failed', 'auth_failed'],
    ['cert_changed', 'certificate_changed'],
    ['cert_changed', 'certificate_untrusted'],
    ['ok', 'file_not_found'],
    ['ok', 'access_denied'],
    ['ok', 'decode_failed'],
  ] as const)('is %s for %s', async (expectedStatus, code) => {
    const { core, serverId, getServerStatus } = await connectToServer();

    await core.servers.reportFailure(serverId, { code, fingerprint: null });

    expect(getServerStatus()).toBe(expectedStatus);
  });

  it.each([
    ['ok', true],
    ['unreachable', false],
  ])(
    'is %s for a dropped connection when isReachable is %s',
    async (expectedStatus, isReachable) => {
      const { core, server, serverId, getServerStatus } = await connectToServer();
      server.setReachable(isReachable);

      await core.servers.reportFailure(serverId, { code: 'server_unreachable', fingerprint: null });

      expect(getServerStatus()).toBe(expectedStatus);
    },
  );
});

describe('the status probe', () => {
  it('sends no credentials, and takes a 401 as reachable', async () => {
    const { core, server, serverId } = await connectToServer();

    const status = await core.servers.checkStatus(serverId);

    expect([status, server.requests.length, server.countCredentialRequests()]).toEqual([
      'ok',
      1,
      0,
    ]);
  });

  it('runs at launch', async () => {
    const { server, relaunchCore } = await connectToServer();
    server.setReachable(false);

    const { servers } = await relaunchCore();

    expect(servers.store.getState().servers).toMatchObject([{ status: 'unreachable' }]);
  });

  it.each([
    ['foreground', (fakes) => fakes.appLifecycle.setForeground(true)],
    ['a network change', (fakes) => fakes.networkMonitor.store.setState({ isCellular: true })],
  ])('runs on %s', async (_description, triggerProbe) => {
    const { fakes, server, waitForNextStatus } = await connectToServer();
    server.setReachable(false);

    triggerProbe(fakes);

    expect(await waitForNextStatus()).toBe('unreachable');
  });

  it('is repeated 10 s after a server became unreachable', async () => {
    const { core, server, serverId, waitForNextStatus } = await connectToServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    server.setReachable(false);
    await core.servers.checkStatus(serverId);
    server.setReachable(true);

    vi.advanceTimersByTime(10_000);

    expect(await waitForNextStatus()).toBe('ok');
  });

  it('is not repeated in the background', async () => {
    const { core, fakes, server, serverId } = await connectToServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    server.setReachable(false);
    await core.servers.checkStatus(serverId);
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

    fakes.appLifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(600_000);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('clears cert_changed when the trusted certificate returns', async () => {
    const { core, server, serverId } = await connectToServer();
    await server.replaceCertificate();
    await core.servers.checkStatus(serverId);

    server.restoreCertificate();

    expect(await core.servers.checkStatus(serverId)).toBe('ok');
  });

  it('is ignored when it fails after the network has changed', async () => {
    const { core, fakes, serverId, waitForNextStatus } = await connectToServer();
    let rejectProbe: (error: Error) => void;
    const stalledProbe = new Promise<never>((_resolve, reject) => (rejectProbe = reject));
    vi.spyOn(fakes.mediaProxy, 'sendRequest').mockReturnValueOnce(stalledProbe);
    const statusCheck = core.servers.checkStatus(serverId);
    fakes.networkMonitor.store.setState({ isCellular: true });
    await waitForNextStatus();

    rejectProbe(new LinnetError('server_unreachable', 'the connection timed out'));

    expect(await statusCheck).toBe('ok');
  });
});

describe('a rejected password', () => {
  async function createServerWithRejectedPassword() {
    const connection = await connectToServer();
    const streamUrl = await connection.openStream();
    connection.server.account.password = 'renewed';
    await connection.browseServer();
    connection.server.requests.length = 0;
    return { ...connection, streamUrl };
  }

  it.each([
    ['a listing', ({ browseServer }) => browseServer()],
    ['a scan', ({ rescanRoot }) => rescanRoot()],
    ['a new stream', ({ openStream }) => openStream().catch(getErrorCode)],
    ['an open stream', ({ streamUrl }) => fetch(streamUrl)],
    [
      'a probe and then a listing',
      ({ core, serverId, browseServer }) => core.servers.checkStatus(serverId).then(browseServer),
    ],
    [
      'a scan after a relaunch',
      async ({ relaunchCore, rootId }) =>
        (await relaunchCore()).servers.scanRoots.rescanRoot(rootId),
    ],
  ])('stops the requests of %s', async (_description, useServer) => {
    const connection = await createServerWithRejectedPassword();

    await useServer(connection);

    expect(connection.server.requests).toEqual([]);
  });

  it('is sent once when several requests start together', async () => {
    const { server, serverId, relaunchCore } = await connectToServer();
    server.account.password = 'renewed';
    const source = (await relaunchCore()).servers.getSource(serverId);

    await Promise.allSettled([
      source.listDirectory(SOURCE_ROOT),
      source.readRange(DIGITS, 0, 1),
      source.getPlaybackUri(DIGITS),
    ]);

    expect(server.countCredentialRequests()).toBe(1);
  });

  it('is replaced by signing in again', async () => {
    const { core, serverId, draft, browseServer, getServerStatus } =
      await createServerWithRejectedPassword();

    await core.servers.editServer(
      serverId,
      { ...draft, password: 'renewed' },
      answerPrompts(false),
    );

    expect([await browseServer(), getServerStatus()]).toEqual(['listed', 'ok']);
  });
});

describe('credentials over http', () => {
  it.each([
    ['another realm', (server) => (server.account.realm = 'Router')],
    ['no realm', (server) => server.allowAnonymousAccess()],
  ])('are not sent after a relaunch to a device with %s', async (_description, changeServer) => {
    const { server, serverId, relaunchCore } = await connectToServer({ scheme: 'http' });
    changeServer(server);

    const errorCode = await (
      await relaunchCore()
    ).servers
      .listDirectory(serverId, SOURCE_ROOT)
      .catch(getErrorCode);

    expect([errorCode, server.countCredentialRequests()]).toEqual(['server_unreachable', 0]);
  });

  it('are not sent by an open stream to a device on another network', async () => {
    const { fakes, server, openStream } = await connectToServer({ scheme: 'http' });
    const streamUrl = await openStream();
    server.account.realm = 'Router';

    fakes.networkMonitor.store.setState({ isConnected: true });
    await fetch(streamUrl);

    expect(server.countCredentialRequests()).toBe(0);
  });

  it('return to an open stream when the realm matches after a network change', async () => {
    const { fakes, openStream } = await connectToServer({ scheme: 'http' });
    const streamUrl = await openStream();

    fakes.networkMonitor.store.setState({ isConnected: true });

    await expect.poll(async () => (await fetch(streamUrl)).status, { timeout: 30_000 }).toBe(200);
  });
});

describe('a remote track', () => {
  it('is unavailable without a network', async () => {
    const { fakes, getUnavailability } = await connectToServer();

    fakes.networkMonitor.store.setState({ isConnected: false });

    expect(getUnavailability()).toBe('offline');
  });

  it('is unavailable while its server is unreachable', async () => {
    const { core, server, serverId, getUnavailability } = await connectToServer();
    server.setReachable(false);

    await core.servers.checkStatus(serverId);

    expect(getUnavailability()).toBe('server_unreachable');
  });

  it('stops streaming when the certificate changes', async () => {
    const { core, serverId, openStream } = await connectToServer();
    const streamUrl = await openStream();

    await core.servers.reportFailure(serverId, { code: 'certificate_changed', fingerprint: null });

    expect((await fetch(streamUrl)).status).toBe(502);
  });

  it('causes no request after a refund', async () => {
    const { core, server, serverId, openStream } = await connectToServer();
    await core.settings.updateSettings({ premium: false });

    await core.servers.checkStatus(serverId);

    expect([await openStream().catch(getErrorCode), server.requests]).toEqual([
      'premium_required',
      [],
    ]);
  });
});
