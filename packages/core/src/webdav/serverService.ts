import type { CoreContext } from '../CoreContext';
import type { ReadonlyStore } from '../model/ReadonlyStore';
import type { ServerStatus, WebDavServer } from '../model/WebDavServer';
import type { ProxyFailure } from '../platform/MediaProxy';
import { SOURCE_ROOT, type ScannableSource } from '../scanner/LibrarySource';
import type { ScannerService } from '../scanner/scannerService';
import { createRemoteBrowser, type RemoteBrowser } from './remoteBrowser';
import { createScanRootService, type ScanRootService } from './scanRootService';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { createServerSetup, type ServerSetup } from './serverSetup';
import { createServerStore } from './serverStore';
import { createWebDavSource } from './webDavSource';

export interface ServerService extends ServerSetup, RemoteBrowser {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  scanRoots: ScanRootService;
  /**
   * Throws `file_not_found` when the server was removed. Once the source's `getPlaybackUri` resolves,
   * the media proxy has the server's credentials and pin under `serverId`.
   */
  getSource: (serverId: string) => ScannableSource;
  /** Updates the server's status after a stream or download failed. */
  reportFailure: (serverId: string, failure: ProxyFailure) => Promise<void>;
  /** Probes the server without credentials. Never rejects, and resolves with null once it is removed. */
  checkStatus: (serverId: string) => Promise<ServerStatus | null>;
  /** Probes every server, now and whenever the network or the foreground state changes. */
  startStatusChecks: () => Promise<void>;
  /** Keeps downloaded tracks, and keeps favorites and playlist tracks as missing. */
  removeServer: (serverId: string) => Promise<void>;
}

export async function createServerService(
  context: CoreContext & { scanner: ScannerService },
): Promise<ServerService> {
  const { database, network, scanner, services, settings } = context;
  const serverStore = await createServerStore(database);
  const connections = new Map<string, ServerConnection>();

  function getConnection(serverId: string): ServerConnection {
    const { id } = serverStore.getServer(serverId);
    const connection = connections.get(id) ?? createServerConnection(context, serverStore, id);
    connections.set(id, connection);
    return connection;
  }

  function getSource(serverId: string): ScannableSource {
    return createWebDavSource(serverId, getConnection(serverId));
  }

  const scanRoots = await createScanRootService(context, getSource);

  /** The outcome of each `check` is the server's status, so a rejection is not reported again. */
  async function checkServers(
    check: (connection: ServerConnection) => Promise<void>,
    servers = serverStore.store.getState().servers,
  ): Promise<void> {
    await Promise.allSettled(servers.map(({ id }) => check(getConnection(id))));
  }

  function probeServers(servers?: WebDavServer[]): Promise<void> {
    return checkServers((connection) => connection.probe(), servers);
  }

  return {
    ...createServerSetup(context, serverStore, getConnection),
    ...createRemoteBrowser(context, getSource),
    store: serverStore.store,
    scanRoots,
    getSource,

    async reportFailure(serverId, { code }) {
      const status = serverStore.findServer(serverId)?.status;
      // A changed certificate aborts the server's other transfers, which then look unreachable.
      if (status === undefined || status === 'cert_changed') return;
      await getConnection(serverId).recordFailure(code);
    },

    async checkStatus(serverId) {
      const server = serverStore.findServer(serverId);
      if (server) await probeServers([server]);
      return serverStore.findServer(serverId)?.status ?? null;
    },

    startStatusChecks() {
      network.subscribe(() => void checkServers((connection) => connection.handleNetworkChange()));
      services.appLifecycle.subscribe((isForeground) => {
        if (isForeground) void probeServers();
      });
      settings.store.subscribe(({ premium }, previous) => {
        if (premium && !previous.premium) void probeServers();
      });
      return probeServers();
    },

    async removeServer(serverId) {
      const connection = getConnection(serverId);
      const { passwordRef } = connection.getServer();
      scanRoots.discardServerRoots(serverId);
      await connection.revoke();
      await scanner.removeSourceTracks(serverId, SOURCE_ROOT.path);
      await serverStore.removeServer(serverId);
      connections.delete(serverId);
      // Playback can have signed in again while the tracks were being deleted.
      await Promise.all([connection.revoke(), services.secretStore.deleteSecret(passwordRef)]);
    },
  };
}
