import type { CoreContext } from '../../../context';
import type { ReadonlyStore } from '../../../platform';
import {
  createRemoteBrowser,
  createScanRootService,
  type RemoteBrowser,
  type ScannerService,
  type ScanRootService,
} from '../../../scanner';
import { SOURCE_ROOT, type ScannableSource } from '../../LibrarySource';
import { createWebDavSource } from '../webDavSource';
import { createServerConnection, type ServerConnection } from './serverConnection';
import { createServerSetup, type ServerSetup } from './serverSetup';
import { createServerStore } from './serverStore';
import { createStatusChecks, type StatusChecks } from './statusChecks';
import type { WebDavServer } from './WebDavServer';

export interface ServerService extends ServerSetup, StatusChecks, RemoteBrowser {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  scanRoots: ScanRootService;
  /**
   * Throws `file_not_found` when the server was removed. Once the source's `getPlaybackUri` resolves,
   * the media proxy has the server's credentials and pin under `serverId`.
   */
  getSource: (serverId: string) => ScannableSource;
  /** Keeps downloaded tracks, and keeps favorites and playlist tracks as missing. */
  removeServer: (serverId: string) => Promise<void>;
}

export async function createServerService(
  context: CoreContext & { scanner: ScannerService },
): Promise<ServerService> {
  const { database, scanner, services } = context;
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

  return {
    ...createServerSetup(context, serverStore, getConnection),
    ...createStatusChecks(context, serverStore, getConnection),
    ...createRemoteBrowser(context, getSource),
    store: serverStore.store,
    scanRoots,
    getSource,
    async removeServer(serverId) {
      const connection = getConnection(serverId);
      const { passwordRef } = connection.getServer();
      scanRoots.discardServerRoots(serverId);
      await connection.revokeCredentials();
      await scanner.removeSourceTracks(serverId, SOURCE_ROOT.path);
      await serverStore.removeServer(serverId);
      connections.delete(serverId);
      // Playback can have signed in again while the tracks were being deleted.
      await Promise.all([
        connection.revokeCredentials(),
        services.secretStore.deleteSecret(passwordRef),
      ]);
    },
  };
}
