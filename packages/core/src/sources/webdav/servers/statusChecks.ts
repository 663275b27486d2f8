import type { CoreContext } from '../../../context';
import type { ServerSession } from './serverSession';
import type { ServerStore } from './serverStore';
import type { ServerStatus } from './WebDavServer';

export interface StatusChecks {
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
  getSession: (serverId: string) => ServerSession,
): StatusChecks {
  const getSessions = (): ServerSession[] =>
    serverStore.store.getState().servers.map(({ id }) => getSession(id));
  let isForeground = true;

  async function probeServers(): Promise<void> {
    await Promise.all(getSessions().map(({ connection }) => connection.checkStatus()));
  }

  function updateMonitors(): void {
    for (const { monitor } of getSessions()) monitor.setForeground(isForeground);
  }

  return {
    async checkStatus(serverId) {
      if (serverStore.findServer(serverId)) await getSession(serverId).connection.checkStatus();
      return serverStore.findServer(serverId)?.status ?? null;
    },

    startStatusChecks() {
      updateMonitors();
      serverStore.store.subscribe(updateMonitors);
      network.subscribe(() => {
        void Promise.allSettled(
          getSessions().map(({ connection }) => connection.handleNetworkChange()),
        );
      });
      services.appLifecycle.subscribe((isNowForeground) => {
        isForeground = isNowForeground;
        updateMonitors();
        if (isForeground) void probeServers();
      });
      settings.store.subscribe(({ premium }, previous) => {
        if (premium && !previous.premium) void probeServers();
      });
      return probeServers();
    },
  };
}
