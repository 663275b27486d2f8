import type { CoreContext } from '../../../context';
import { getErrorCode, LinnetError, type ErrorCode } from '../../../errors';
import type { WebDavClient } from '../../../platform';
import { assertPremium } from '../../../premium';
import { createWebDavClient } from '../protocol/webDavClient';
import { assertOnline } from './assertOnline';
import { probeServer, selectCredentials } from './probeServer';
import { isCleartextUrl } from './serverAddress';
import type { ServerStore } from './serverStore';
import { SERVER_STATUS_ERRORS, type ServerStatus, type WebDavServer } from './WebDavServer';

/** Any other failure, such as one file's 404 or a loopback error, says nothing about the server. */
const FAILURE_STATUSES: Partial<Record<ErrorCode, ServerStatus>> = {
  auth_failed: 'auth_failed',
  server_unreachable: 'unreachable',
  certificate_changed: 'cert_changed',
  certificate_untrusted: 'cert_changed',
};

function isConnectionFailure(error: unknown): error is LinnetError {
  const code = getErrorCode(error);
  return code in FAILURE_STATUSES || code === 'proxy_unavailable';
}

/** Decides when the media proxy may hold one server's credentials, and keeps its status current. */
export interface ServerConnection {
  getServer: () => WebDavServer;
  /** Resolves once the media proxy holds credentials that the server has accepted. */
  ensureAuthorized: () => Promise<void>;
  runRequest: <Result>(send: (client: WebDavClient) => Promise<Result>) => Promise<Result>;
  /** Probes without credentials, and rejects with the reason when the server is not usable. */
  probeStatus: () => Promise<void>;
  recordFailure: (code: ErrorCode) => Promise<void>;
  handleNetworkChange: () => Promise<void>;
  /** Withdraws the credentials from the media proxy, which stops the server's transfers. */
  revokeCredentials: () => Promise<void>;
}

export function createServerConnection(
  context: CoreContext,
  serverStore: ServerStore,
  serverId: string,
): ServerConnection {
  const { mediaProxy, secretStore } = context.services;
  const client = createWebDavClient((request) => mediaProxy.sendRequest({ ...request, serverId }));
  const getServer = (): WebDavServer => serverStore.getServer(serverId);
  let authorization: Promise<void> | null = null;
  let isRegistered = false;
  /** Changes with the network and the credentials. An older request's outcome sets no status. */
  let generation = 0;

  /** Only a new sign-in clears `auth_failed`, or the rejected password would be sent again. */
  async function saveStatus(status: ServerStatus): Promise<void> {
    await serverStore.updateServer(serverId, {
      status: getServer().status === 'auth_failed' ? 'auth_failed' : status,
      lastCheckedAt: new Date().toISOString(),
    });
  }

  async function revokeCredentials(): Promise<void> {
    generation++;
    authorization = null;
    if (!isRegistered) return;
    isRegistered = false;
    await mediaProxy.unregisterServer(serverId);
  }

  async function recordFailure(code: ErrorCode): Promise<void> {
    const status = FAILURE_STATUSES[code];
    if (status === undefined) return;
    authorization = null;
    // One dropped connection must not abort the server's other transfers.
    await Promise.all([saveStatus(status), status === 'unreachable' ? null : revokeCredentials()]);
  }

  /** A request aborted by a revocation fails as `proxy_unavailable`. The status has the cause. */
  function explainFailure(cause: unknown): unknown {
    if (!isConnectionFailure(cause)) return cause;
    const code = SERVER_STATUS_ERRORS[getServer().status];
    return code ? new LinnetError(code, cause.message, { ...cause.details, cause }) : cause;
  }

  async function trackStatus<Result>(contactServer: () => Promise<Result>): Promise<Result> {
    const startGeneration = generation;
    try {
      const result = await contactServer();
      if (generation === startGeneration && getServer().status !== 'ok') await saveStatus('ok');
      return result;
    } catch (error) {
      if (generation === startGeneration) await recordFailure(getErrorCode(error));
      throw explainFailure(error);
    }
  }

  function assertUsable(): void {
    assertPremium(context);
    assertOnline(context);
    if (getServer().status === 'auth_failed')
      throw new LinnetError('auth_failed', `server ${serverId} has rejected its password`);
  }

  /** On another network, the same private address belongs to another device. */
  async function verifyIdentity(): Promise<void> {
    const server = getServer();
    const { realm } = await probeServer(mediaProxy, server);
    if (!isCleartextUrl(server.baseUrl) || server.realm === null || realm === server.realm) return;
    await Promise.all([saveStatus('unreachable'), revokeCredentials()]);
    throw new LinnetError('server_unreachable', `the realm of ${server.baseUrl} has changed`);
  }

  async function signIn(): Promise<void> {
    const startGeneration = generation;
    const server = getServer();
    const { baseUrl, pinnedFingerprint } = server;
    const password = (await secretStore.getSecret(server.passwordRef)) ?? '';
    const credentials = selectCredentials(server, password);
    if (credentials && isCleartextUrl(baseUrl)) await verifyIdentity();
    if (generation !== startGeneration)
      throw new LinnetError('server_unreachable', 'the network or server changed during sign-in');

    isRegistered = true;
    await mediaProxy.registerServer({ serverId, baseUrl, pinnedFingerprint, credentials });
    // Every other request waits for this one, so a wrong password is sent only once.
    await client.propfind(baseUrl, 0).catch((error: unknown) => {
      if (isConnectionFailure(error)) throw error;
    });
  }

  async function ensureAuthorized(): Promise<void> {
    assertUsable();
    const attempt = (authorization ??= trackStatus(signIn));
    try {
      await attempt;
    } catch (error) {
      if (authorization === attempt) authorization = null;
      throw error;
    }
  }

  async function probeStatus(): Promise<void> {
    assertUsable();
    await trackStatus(verifyIdentity);
    await saveStatus(getServer().status);
  }

  async function handleNetworkChange(): Promise<void> {
    generation++;
    authorization = null;
    if (!isRegistered || !isCleartextUrl(getServer().baseUrl)) return probeStatus();
    // Queued streams keep their proxy sources, so the credentials return once the realm matches.
    await revokeCredentials();
    return ensureAuthorized();
  }

  return {
    getServer,
    ensureAuthorized,
    probeStatus,
    recordFailure,
    handleNetworkChange,
    revokeCredentials,
    async runRequest(send) {
      await ensureAuthorized();
      return trackStatus(() => send(client));
    },
  };
}
