import type { CoreContext } from '../../../context';
import { waitForDelay, waitUnlessAborted } from '../../../errors';
import type { WebDavClient } from '../../../platform';
import type { LibrarySource } from '../../LibrarySource';
import { createServerClient } from '../protocol/webDavClient';
import type { RequestAttempt, RequestOptions, StreamLease } from '../requests/RequestOptions';
import { createRequestScheduler, type RequestScheduler } from '../requests/requestScheduler';
import { retryRequest } from '../requests/retryRequest';
import { createWebDavSource } from '../webDavSource';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { createServerMonitor, type ServerMonitor } from './serverMonitor';
import type { ServerStore } from './serverStore';
import { createStatusTracker } from './statusTracker';
import type { WebDavServer } from './WebDavServer';

/** What the app holds in memory for one saved server. `ServerService` documents its functions. */
export interface ServerSession {
  connection: ServerConnection;
  monitor: ServerMonitor;
  scheduler: RequestScheduler;
  openStream: () => StreamLease;
  createSource: (options: RequestOptions) => LibrarySource;
  runRequest: <Result>(options: RequestOptions, attempt: RequestAttempt<Result>) => Promise<Result>;
  /** For a request that did not pass through `runRequest`. Resolves with the error to report. */
  reportFailure: (error: unknown) => Promise<unknown>;
  waitBetweenRequests: (signal: AbortSignal) => Promise<void>;
  waitUntilReachable: (signal: AbortSignal) => Promise<void>;
}

export function createServerSession(
  context: CoreContext,
  serverStore: ServerStore,
  serverId: string,
): ServerSession {
  const getServer = (): WebDavServer => serverStore.getServer(serverId);
  const scheduler = createRequestScheduler();
  const statusTracker = createStatusTracker(context, serverStore, serverId);
  const connection = createServerConnection(
    context,
    getServer,
    statusTracker,
    scheduler.restartRequests,
  );
  const { diagnoseFailure, ensureAuthorized } = connection;
  const monitor = createServerMonitor(context, serverStore, serverId, {
    isBusy: statusTracker.isBusy,
    startProbe: () => void connection.checkStatus(),
  });

  async function waitUntilReachable(signal: AbortSignal): Promise<void> {
    const delayMs = scheduler.getStartDelayMs();
    if (delayMs > 0) await waitForDelay(delayMs, signal);
    await monitor.waitUntilUsable(signal);
  }

  function reportFailure(error: unknown): Promise<unknown> {
    scheduler.recordFailure(error);
    return diagnoseFailure(error);
  }

  async function waitBetweenRequests(signal: AbortSignal): Promise<void> {
    await statusTracker.recordSuccess();
    await scheduler.waitBetweenRequests(signal);
  }

  function createAttempt<Result>(
    sendRequest: (client: WebDavClient) => Promise<Result>,
  ): RequestAttempt<Result> {
    return async (signal) => {
      await waitUnlessAborted(ensureAuthorized(), signal);
      const result = await sendRequest(
        createServerClient(context.services.mediaProxy, serverId, signal),
      );
      await statusTracker.recordSuccess();
      return result;
    };
  }

  /** A probe cannot tell, because a reverse proxy asks for the password while its server is down. */
  function isServerWorking(options: RequestOptions): Promise<boolean> {
    const attempt = createAttempt((client) => client.propfind(getServer().baseUrl, 0));
    return scheduler.scheduleRequest(options, attempt).then(
      () => true,
      (error: unknown) => diagnoseFailure(error).then(() => false),
    );
  }

  const runRequest: ServerSession['runRequest'] = (options, attempt) =>
    retryRequest(
      { scheduler, diagnoseFailure, waitUntilReachable, isServerWorking },
      options,
      attempt,
    );

  /** An address can fall silent without a network event, which a stream would show only after 15 s. */
  function openStream(): StreamLease {
    return scheduler.openStream(() => {
      const endpoints = serverStore.findServer(serverId)?.endpoints ?? [];
      if (endpoints.length > 1) void connection.checkStatus();
    });
  }

  function createSource(options: RequestOptions): LibrarySource {
    return createWebDavSource(serverId, {
      getServer,
      ensureAuthorized: () =>
        ensureAuthorized().catch(async (error: unknown) => {
          throw await reportFailure(error);
        }),
      runRequest: (sendRequest) => runRequest(options, createAttempt(sendRequest)),
    });
  }

  return {
    connection,
    monitor,
    scheduler,
    openStream,
    createSource,
    runRequest,
    reportFailure,
    waitBetweenRequests,
    waitUntilReachable,
  };
}
