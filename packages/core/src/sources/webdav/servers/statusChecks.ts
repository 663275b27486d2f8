import type { CoreContext } from '../../../context';
import type { ProxyFailure } from '../../../platform';
import type { ServerConnection } from './serverConnection';
import type { ServerStore } from './serverStore';
import type { ServerStatus, WebDavServer } from './WebDavServer';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface StatusChecks {
  /** Updates the server's status after a stream or download failed. */
  reportFailure: (serverId: string, failure: ProxyFailure) => Promise<void>;
  /** Probes without credentials. Never rejects, and resolves with null for a removed server. */
  checkStatus: (serverId: string) => Promise<ServerStatus | null>;
  /**
   * Probes every server, now and whenever the network or the foreground state changes. In the
   * foreground, an unreachable server is also probed at growing intervals.
   */
  startStatusChecks: () => Promise<void>;
}

export function createStatusChecks(
  { network, services, settings }: CoreContext,
  serverStore: ServerStore,
  getConnection: (serverId: string) => ServerConnection,
): StatusChecks {
  const getServers = (): WebDavServer[] => serverStore.store.getState().servers;
  let isForeground = true;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** The outcome of a probe is the server's status, so its rejection is not reported again. */
  async function probeServers(servers: readonly WebDavServer[]): Promise<void> {
    await Promise.allSettled(servers.map(({ id }) => getConnection(id).probeStatus()));
  }

  /** Each probe updates its server's `lastCheckedAt`, which schedules the next retry. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    const unreachableServers = getServers().filter(({ status }) => status === 'unreachable');
    if (!isForeground || unreachableServers.length === 0) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(() => {
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      void probeServers(unreachableServers);
    }, retryDelayMs);
  }

  return {
    async reportFailure(serverId, { code }) {
      const server = serverStore.findServer(serverId);
      // A changed certificate aborts the server's other transfers, which then look unreachable.
      if (!server || server.status === 'cert_changed') return;
      await getConnection(serverId).recordFailure(code);
      // One dropped connection does not mean that the server is down.
      if (code === 'server_unreachable') await probeServers([server]);
    },

    async checkStatus(serverId) {
      await probeServers(getServers().filter(({ id }) => id === serverId));
      return serverStore.findServer(serverId)?.status ?? null;
    },

    startStatusChecks() {
      serverStore.store.subscribe(scheduleRetry);
      network.subscribe(() => {
        void Promise.allSettled(
          getServers().map(({ id }) => getConnection(id).handleNetworkChange()),
        );
      });
      services.appLifecycle.subscribe((isNowForeground) => {
        isForeground = isNowForeground;
        scheduleRetry();
        if (isForeground) void probeServers(getServers());
      });
      settings.store.subscribe(({ premium }, previous) => {
        if (premium && !previous.premium) void probeServers(getServers());
      });
      return probeServers(getServers());
    },
  };
}
