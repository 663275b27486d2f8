import { afterEach, describe, expect, it, vi } from 'vitest';
import { connectToServer } from '../../../../../../test/harness/testConnection';
import { getErrorCode, LinnetError } from '../../../errors';

afterEach(() => vi.useRealTimers());

/** Starts waiting, in the background and on a fake clock, for a server that has stopped answering. */
async function waitForAbsentServer() {
  const connection = await connectToServer();
  const { core, fakes, server, serverId } = connection;
  const abortController = new AbortController();
  fakes.appLifecycle.setForeground(false);
  server.setReachable(false);
  await core.servers.checkStatus(serverId);
  server.setReachable(true);
  const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');
  const timeoutError = new LinnetError('server_unreachable', 'the connection timed out');
  sendRequest.mockImplementation(
    () => new Promise((_resolve, reject) => setTimeout(reject, 15_000, timeoutError)),
  );
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const outcome = core.servers
    .waitUntilReachable(serverId, abortController.signal)
    .then(() => 'reachable', getErrorCode);
  await vi.advanceTimersByTimeAsync(600_000);
  return { ...connection, abortController, outcome, sendRequest };
}

describe('work that has waited for a server for 10 minutes in the background', () => {
  it('continues within 7 s of its silent return', async () => {
    const { outcome, sendRequest } = await waitForAbsentServer();

    sendRequest.mockRestore();
    vi.advanceTimersByTime(7000);

    expect(await outcome).toBe('reachable');
  });

  it('continues without a delay after a network event', async () => {
    const { fakes, outcome, sendRequest } = await waitForAbsentServer();

    sendRequest.mockRestore();
    fakes.networkMonitor.store.setState({ isCellular: true });

    expect(await outcome).toBe('reachable');
  });

  it('stops the probes when it is cancelled', async () => {
    const { abortController, outcome, sendRequest } = await waitForAbsentServer();
    abortController.abort();
    await outcome;
    sendRequest.mockClear();

    await vi.advanceTimersByTimeAsync(600_000);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('ends when the server is removed', async () => {
    const { core, serverId, outcome } = await waitForAbsentServer();

    await core.servers.deleteServer(serverId);

    expect(await outcome).toBe('source_removed');
  });
});
