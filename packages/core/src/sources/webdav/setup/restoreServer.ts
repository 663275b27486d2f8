import { v4 as createUuid } from 'uuid';
import { LinnetError } from '../../../errors';
import { parseServerAddress } from '../servers/serverAddress';
import type { ServerStore } from '../servers/serverStore';
import type { ServerEndpoint, WebDavServer } from '../servers/WebDavServer';
import { MAX_SERVER_ADDRESSES, MAX_SERVER_NAME_LENGTH } from './serverDraft';

/** What a backup holds of a server: no password, and nothing that establishes trust. */
export interface RestoredServer extends Pick<WebDavServer, 'name' | 'username'> {
  endpoints: readonly Pick<ServerEndpoint, 'baseUrl' | 'authScheme'>[];
}

/** Saves the server as signed out, without a request. Resolves with its id, or with that of its equal. */
export async function restoreServer(
  serverStore: ServerStore,
  restored: RestoredServer,
): Promise<string> {
  const endpoints = restored.endpoints
    .slice(0, MAX_SERVER_ADDRESSES)
    .flatMap(({ baseUrl, authScheme }) => {
      const address = parseServerAddress(baseUrl);
      if (!address) return [];
      return {
        baseUrl: address.baseUrl,
        authScheme,
        pinnedFingerprint: null,
        realm: null,
        isVerified: false,
      };
    });
  const [firstEndpoint] = endpoints;
  if (!firstEndpoint)
    throw new LinnetError('server_url_invalid', 'no endpoint has a valid baseUrl');
  const { name, username } = restored;
  const [savedServer] = serverStore.listServersAt(
    endpoints.map(({ baseUrl }) => baseUrl),
    username,
  );
  if (savedServer) return savedServer.id;

  const id = createUuid();
  await serverStore.addServer({
    ...firstEndpoint,
    id,
    name: name.slice(0, MAX_SERVER_NAME_LENGTH),
    username,
    endpoints,
    passwordRef: createUuid(),
    status: 'auth_failed',
    lastCheckedAt: null,
  });
  return id;
}
