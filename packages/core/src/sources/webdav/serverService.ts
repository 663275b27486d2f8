import type { CoreContext } from '../../context';
import type { ProxyFailure, ReadonlyStore } from '../../platform';
import type { LibrarySource } from '../LibrarySource';
import { createProxyError } from './protocol/httpStatus';
import type { RequestAttempt, RequestOptions, StreamLease } from './requests/RequestOptions';
import { createServerSession, type ServerSession } from './servers/serverSession';
import { createServerStore } from './servers/serverStore';
import { createStatusChecks, type StatusChecks } from './servers/statusChecks';
import type { WebDavServer } from './servers/WebDavServer';
import { restoreServer, type RestoredServer } from './setup/restoreServer';
import { createServerSetup, type ServerSetup } from './setup/serverSetup';

/** Unless stated otherwise, a function fails with `source_removed` when the server was removed. */
export interface ServerService extends ServerSetup, StatusChecks {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  /**
   * The source's requests pass through `runRequest`, by default as `browsing`. Once its
   * `getPlaybackUri` resolves, the media proxy has the server's credentials and pin under `serverId`.
   */
  getSource: (serverId: string, options?: RequestOptions) => LibrarySource;
  /**
   * Runs a request or a transfer in the order of `options.priority`, and repeats it after a
   * preemption or a transient failure. Its failures update the server's status.
   */
  runRequest: <Result>(
    serverId: string,
    options: RequestOptions,
    attempt: RequestAttempt<Result>,
  ) => Promise<Result>;
  /** Records that an attempt's first request succeeded, and delays its second for a rate limit. */
  waitBetweenRequests: (serverId: string, signal: AbortSignal) => Promise<void>;
  /** Call it when the value of a priority function has changed. Ignores a removed server. */
  reorderRequests: (serverId: string) => void;
  openStream: (serverId: string) => StreamLease;
  /** Updates the server's status and backoff after a stream failed. Ignores a removed server. */
  reportFailure: (serverId: string, failure: ProxyFailure) => Promise<void>;
  /**
   * Resolves when any backoff has passed, there is a network and the status is `ok`. The server is
   * probed meanwhile, also in the background.
   */
  waitUntilReachable: (serverId: string, signal: AbortSignal) => Promise<void>;
  restoreServer: (server: RestoredServer) => Promise<string>;
  /** Deletes the server's addresses and password. `RootService.removeServer` calls it last. */
  deleteServer: (serverId: string) => Promise<void>;
}

export async function createServerService(context: CoreContext): Promise<ServerService> {
  const { database, services } = context;
  const serverStore = await createServerStore(database);
  const sessions = new Map<string, ServerSession>();

  function getSession(serverId: string): ServerSession {
    const { id } = serverStore.getServer(serverId);
    const session = sessions.get(id) ?? createServerSession(context, serverStore, id);
    sessions.set(id, session);
    return session;
  }

  return {
    ...createServerSetup(context, serverStore, (serverId) => getSession(serverId).connection),
    ...createStatusChecks(context, serverStore, getSession),
    store: serverStore.store,
    restoreServer: (server) => restoreServer(serverStore, server),
    getSource: (serverId, options = { priority: 'browsing' }) =>
      getSession(serverId).createSource(options),
    runRequest: async (serverId, options, attempt) =>
      getSession(serverId).runRequest(options, attempt),
    waitBetweenRequests: async (serverId, signal) =>
      getSession(serverId).waitBetweenRequests(signal),
    reorderRequests: (serverId) => sessions.get(serverId)?.scheduler.reorderRequests(),
    openStream: (serverId) => getSession(serverId).openStream(),
    async reportFailure(serverId, failure) {
      await sessions.get(serverId)?.reportFailure(createProxyError(failure));
    },
    waitUntilReachable: async (serverId, signal) => getSession(serverId).waitUntilReachable(signal),

    async deleteServer(serverId) {
      const { connection } = getSession(serverId);
      const { passwordRef } = connection.getServer();
      await serverStore.removeServer(serverId);
      sessions.delete(serverId);
      await Promise.all([
        connection.disconnectServer(),
        services.secretStore.deleteSecret(passwordRef),
      ]);
    },
  };
}
