import type { CoreContext } from '../../context';
import type { ReadonlyStore } from '../../platform';
import type { LibrarySource } from '../LibrarySource';
import { createServerConnection, type ServerConnection } from './servers/serverConnection';
import { createServerSetup, type ServerSetup } from './servers/serverSetup';
import { createServerStore } from './servers/serverStore';
import { createStatusChecks, type StatusChecks } from './servers/statusChecks';
import type { WebDavServer } from './servers/WebDavServer';
import { createWebDavSource } from './webDavSource';

export interface ServerService extends ServerSetup, StatusChecks {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;

  /**
   * Throws `source_removed` when the server was removed. Once the source's `getPlaybackUri` resolves,
   * the media proxy has the server's credentials and pin under `serverId`.
   */
  getSource: (serverId: string) => LibrarySource;
  /** Deletes the server's addresses and password. `RootService.removeServer` calls it last. */
  deleteServer: (serverId: string) => Promise<void>;
}

export async function createServerService(context: CoreContext): Promise<ServerService> {
  const { database, services } = context;
  const serverStore = await createServerStore(database);
  const connections = new Map<string, ServerConnection>();

  function getConnection(serverId: string): ServerConnection {
    const { id } = serverStore.getServer(serverId);
    const connection = connections.get(id) ?? createServerConnection(context, serverStore, id);
    connections.set(id, connection);
    return connection;
  }

  function getSource(serverId: string): LibrarySource {
    return createWebDavSource(serverId, getConnection(serverId));
  }

  return {
    ...createServerSetup(context, serverStore, getConnection),
    ...createStatusChecks(context, serverStore, getConnection),
    store: serverStore.store,
    getSource,
    async deleteServer(serverId) {
      const connection = getConnection(serverId);
      const { passwordRef } = connection.getServer();
      await serverStore.removeServer(serverId);
      connections.delete(serverId);
      await Promise.all([
        connection.revokeCredentials(),
        services.secretStore.deleteSecret(passwordRef),
      ]);
    },
  };
}
