import { createStore } from 'zustand/vanilla';
import type { Database } from '../../../database';
import { LinnetError } from '../../../errors';
import type { ReadonlyStore } from '../../../platform';
import { deleteServer, selectServers, upsertServer } from './serverRepository';
import type { WebDavServer } from './WebDavServer';

/** The saved servers, in memory and in the database. */
export interface ServerStore {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  findServer: (serverId: string) => WebDavServer | undefined;
  /** Throws `source_removed` when the server was removed. */
  getServer: (serverId: string) => WebDavServer;
  /** Returns the servers of `username` that have one of `baseUrls`. */
  listServersAt: (baseUrls: readonly string[], username: string) => WebDavServer[];
  addServer: (server: WebDavServer) => Promise<void>;
  /** Changes `store` before it returns, so that a new status stops the very next request. */
  updateServer: (serverId: string, changes: Partial<Omit<WebDavServer, 'id'>>) => Promise<void>;
  removeServer: (serverId: string) => Promise<void>;
}

export async function createServerStore(database: Database): Promise<ServerStore> {
  const storedServers = await selectServers(database);
  const store = createStore(() => ({ servers: storedServers }));
  const findServer = (serverId: string): WebDavServer | undefined =>
    store.getState().servers.find(({ id }) => id === serverId);

  return {
    store,
    findServer,
    getServer(serverId) {
      const server = findServer(serverId);
      if (!server) throw new LinnetError('source_removed', `serverId ${serverId} does not exist`);
      return server;
    },
    listServersAt: (baseUrls, username) =>
      store
        .getState()
        .servers.filter(
          (server) =>
            server.username === username &&
            server.endpoints.some(({ baseUrl }) => baseUrls.includes(baseUrl)),
        ),

    async addServer(server) {
      await upsertServer(database, server);
      store.setState(({ servers }) => ({ servers: [...servers, server] }));
    },
    updateServer(serverId, changes) {
      store.setState(({ servers }) => ({
        servers: servers.map((server) =>
          server.id === serverId ? { ...server, ...changes } : server,
        ),
      }));
      return database.runExclusively(async (connection) => {
        const server = findServer(serverId);
        if (server) await upsertServer(connection, server);
      });
    },
    removeServer: (serverId) =>
      database.runExclusively(async (connection) => {
        await deleteServer(connection, serverId);
        store.setState(({ servers }) => ({ servers: servers.filter(({ id }) => id !== serverId) }));
      }),
  };
}
