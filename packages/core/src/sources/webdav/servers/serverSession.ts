import type { CoreContext } from '../../../context';
import { getErrorCode, waitForDelay } from '../../../errors';
import type { RequestAttempt, RequestOptions } from '../requests/RequestOptions';
import { createRequestScheduler, type RequestScheduler } from '../requests/requestScheduler';
import { retryRequest } from '../requests/retryRequest';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { createServerMonitor, type ServerMonitor } from './serverMonitor';
import type { ServerStore } from './serverStore';

/** What the app holds in memory for one saved server. `ServerService` documents its functions. */
export interface ServerSession {
  connection: ServerConnection;
  monitor: ServerMonitor;
  scheduler: RequestScheduler;
  /** The outcome of the probe is the server's status, so this never rejects. */
  checkStatus: () => Promise<void>;
  runRequest: <Result>(options: RequestOptions, attempt: RequestAttempt<Result>) => Promise<Result>;
  reportStreamFailure: (error: unknown) => Promise<void>;
  waitUntilReachable: (signal: AbortSignal) => Promise<void>;
}

export function createServerSession(
  context: CoreContext,
  serverStore: ServerStore,
  serverId: string,
): ServerSession {
  const connection = createServerConnection(context, serverStore, serverId);
  const monitor = createServerMonitor(context, serverStore, serverId, () => void checkStatus());
  const scheduler = createRequestScheduler();

  async function checkStatus(): Promise<void> {
    await Promise.allSettled([connection.probeStatus()]);
  }

  async function recordFailure(error: unknown): Promise<void> {
    // A changed certificate aborts the server's other transfers, which then look unreachable.
    if (serverStore.findServer(serverId)?.status === 'ok')
      await connection.recordFailure(getErrorCode(error));
  }

  async function waitUntilReachable(signal: AbortSignal): Promise<void> {
    const delayMs = scheduler.getStartDelayMs();
    if (delayMs > 0) await waitForDelay(delayMs, signal);
    await monitor.waitUntilUsable(signal);
  }

  return {
    connection,
    monitor,
    scheduler,
    checkStatus,
    waitUntilReachable,

    runRequest: (options, attempt) =>
      retryRequest({ scheduler, recordFailure, waitUntilReachable }, options, attempt),

    async reportStreamFailure(error) {
      scheduler.recordFailure(error);
      await recordFailure(error);
      // One dropped connection does not mean that the server is down.
      if (getErrorCode(error) === 'server_unreachable') await checkStatus();
    },
  };
}
