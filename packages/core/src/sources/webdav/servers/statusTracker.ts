import type { CoreContext } from '../../../context';
import type { ServerStore } from './serverStore';
import type { ServerEndpoint, ServerStatus } from './WebDavServer';

/** A server that has only refused requests for this long is shown as unreachable. */
const BUSY_TIMEOUT_MS = 15_000;

/** Stores and logs one server's status. */
export interface StatusTracker {
  /** Changes the store before it returns. Also puts `endpoint` in use. */
  saveStatus: (status: ServerStatus, endpoint?: ServerEndpoint) => Promise<void>;
  recordSuccess: () => Promise<void>;
  /** Records a `server_busy` failure. */
  recordRefusal: () => Promise<void>;
  /** Returns whether the server's last answer was a refusal. */
  isBusy: () => boolean;
}

export function createStatusTracker(
  { log }: CoreContext,
  serverStore: ServerStore,
  serverId: string,
): StatusTracker {
  let firstRefusalMs: number | null = null;

  function updateServer(newStatus: ServerStatus, endpoint?: ServerEndpoint): Promise<void> {
    const server = serverStore.getServer(serverId);
    // Only a new sign-in clears `auth_failed`, or the rejected password would be sent again.
    const status = server.status === 'auth_failed' ? 'auth_failed' : newStatus;
    const { baseUrl } = endpoint ?? server;
    if (status !== server.status || baseUrl !== server.baseUrl)
      log.recordEvent(`${server.name} has status ${status} at ${baseUrl}`);
    const lastCheckedAt = new Date().toISOString();
    return serverStore.updateServer(serverId, { ...endpoint, status, lastCheckedAt });
  }

  return {
    isBusy: () => firstRefusalMs !== null,

    saveStatus(status, endpoint) {
      firstRefusalMs = null;
      return updateServer(status, endpoint);
    },

    async recordSuccess() {
      firstRefusalMs = null;
      if (serverStore.getServer(serverId).status !== 'ok') await updateServer('ok');
    },

    async recordRefusal() {
      if (firstRefusalMs === null) {
        firstRefusalMs = Date.now();
        await updateServer(serverStore.getServer(serverId).status);
      } else if (Date.now() - firstRefusalMs >= BUSY_TIMEOUT_MS) {
        await updateServer('unreachable');
      }
    },
  };
}
