import { describe, expect, it } from 'vitest';
import { connectToServer, DIGITS } from '../../../../../../test/harness/testConnection';
import { createMockPrompts } from '../../../../../../test/harness/testServer';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';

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
      async ({ relaunchCore, rootId }) => (await relaunchCore()).roots.rescanRoot(rootId),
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
      createMockPrompts(false),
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
    ).remoteBrowser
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

    await expect.poll(async () => (await fetch(streamUrl)).status).toBe(200);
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
