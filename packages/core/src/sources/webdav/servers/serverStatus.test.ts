import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  connectToServer,
  DIGITS,
  SERVED_FILES,
} from '../../../../../../test/harness/testConnection';
import {
  dropAfterBytes,
  limitFault,
  replyWithStatus,
  startFakeWebDavServer,
} from '../../../../../../test/webdav.fake';
import { getErrorCode, LinnetError } from '../../../errors';

afterEach(() => vi.useRealTimers());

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
    const storageServer = await startFakeWebDavServer(SERVED_FILES, { scheme: 'http' });
    server.addFault(
      { method: 'GET' },
      replyWithStatus(302, { Location: storageServer.url + DIGITS.path }),
    );

    const errorCode = await source.readRange(DIGITS, 0, 1).catch(getErrorCode);

    expect([errorCode, getServerStatus()]).toEqual(['access_denied', 'ok']);
  });

  it('stays ok when one connection is dropped', async () => {
    const { core, server, browseServer } = await connectToServer();
    const statuses = new Set<string>();
    core.servers.store.subscribe(({ servers }) => statuses.add(servers[0].status));
    server.addFault({}, limitFault(1, dropAfterBytes(100)));

    expect([await browseServer(), ...statuses]).toEqual(['listed', 'ok']);
  });

  it.each([
    ['ok', 14_000],
    ['unreachable', 15_000],
  ])('is %s after %i ms of 503', async (expectedStatus, durationMs) => {
    const { core, server, serverId } = await connectToServer();
    vi.useFakeTimers({ toFake: ['Date'] });
    server.addFault({}, replyWithStatus(503));
    await core.servers.checkStatus(serverId);

    vi.advanceTimersByTime(durationMs);

    expect(await core.servers.checkStatus(serverId)).toBe(expectedStatus);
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
  it('sends one request without credentials', async () => {
    const { core, server, serverId } = await connectToServer();

    await core.servers.checkStatus(serverId);

    expect([server.requests.length, server.countCredentialRequests()]).toEqual([1, 0]);
  });

  it('takes a 401 as reachable', async () => {
    const { core, serverId } = await connectToServer();

    expect(await core.servers.checkStatus(serverId)).toBe('ok');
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
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest').mockReturnValueOnce(stalledProbe);
    const statusCheck = core.servers.checkStatus(serverId);
    await expect.poll(() => sendRequest).toHaveBeenCalled();
    fakes.networkMonitor.store.setState({ isCellular: true });
    await waitForNextStatus();

    rejectProbe(new LinnetError('server_unreachable', 'the connection timed out'));

    expect(await statusCheck).toBe('ok');
  });
});
