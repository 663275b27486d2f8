import { createStore } from 'zustand/vanilla';
import { LinnetError } from '../../../errors';
import type { ReadonlyStore, SqlDatabase } from '../../../platform';
import { deleteServer, insertServer, selectServers, updateServer } from './serverRepository';
import type { WebDavServer } from './WebDavServer';

/** The saved servers, in memory and in the database. */
export interface ServerStore {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  findServer: (serverId: string) => WebDavServer | undefined;
  /** Throws `file_not_found` when the server was removed. */
  getServer: (serverId: string) => WebDavServer;
  addServer: (server: WebDavServer) => Promise<void>;
  /** Changes `store` before it returns, so that a new status stops the very next request. */
  updateServer: (serverId: string, changes: Partial<Omit<WebDavServer, 'id'>>) => Promise<void>;
  removeServer: (serverId: string) => Promise<void>;
}

export async function createServerStore(database: SqlDatabase): Promise<ServerStore> {
  const storedServers = await selectServers(database);
  const store = createStore(() => ({ servers: storedServers }));
  const findServer = (serverId: string): WebDavServer | undefined =>
    store.getState().servers.find(({ id }) => id === serverId);

  return {
    store,
    findServer,
    getServer(serverId) {
      const server = findServer(serverId);
      if (!server) throw new LinnetError('file_not_found', `serverId ${serverId} does not exist`);
      return server;
    },
    async addServer(server) {
      await insertServer(database, server);
      store.setState(({ servers }) => ({ servers: [...servers, server] }));
    },
    updateServer(serverId, changes) {
      store.setState(({ servers }) => ({
        servers: servers.map((server) =>
          server.id === serverId ? { ...server, ...changes } : server,
        ),
      }));
      return updateServer(database, serverId, changes);
    },
    async removeServer(serverId) {
      await deleteServer(database, serverId);
      store.setState(({ servers }) => ({ servers: servers.filter(({ id }) => id !== serverId) }));
    },
  };
}
