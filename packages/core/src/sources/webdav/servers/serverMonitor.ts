import type { CoreContext } from '../../../context';
import { waitUnlessAborted } from '../../../errors';
import type { ServerStore } from './serverStore';

interface ProbeSchedule {
  firstDelayMs: number;
  maxDelayMs: number;
}

const IDLE_SCHEDULE: ProbeSchedule = { firstDelayMs: 10_000, maxDelayMs: 120_000 };
/** Leaves time for audio to resume within 10 s of the server's return. */
const WAITING_SCHEDULE: ProbeSchedule = { firstDelayMs: 250, maxDelayMs: 6000 };
/** Saves the battery when downloads wait for hours, as they do away from a home server. */
const LONG_WAIT_SCHEDULE: ProbeSchedule = { firstDelayMs: 60_000, maxDelayMs: 60_000 };
/** Playback waits for 15 minutes. */
const LONG_WAIT_MS = 20 * 60_000;

/** Repeats the probe of one unreachable server: in the foreground, and whenever work waits for it. */
export interface ServerMonitor {
  waitUntilUsable: (signal: AbortSignal) => Promise<void>;
  setForeground: (isForeground: boolean) => void;
}

export function createServerMonitor(
  { network }: Pick<CoreContext, 'network'>,
  serverStore: ServerStore,
  serverId: string,
  { isBusy, startProbe }: { isBusy: () => boolean; startProbe: () => void },
): ServerMonitor {
  const waiters = new Set<() => void>();
  let isForeground = false;
  let lastWaitStartMs = 0;
  let probeCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function needsProbe(): boolean {
    const status = serverStore.findServer(serverId)?.status;
    if (!network.getState().isConnected) return false;
    // A captive portal presents its own certificate until the user has signed in to it.
    if (waiters.size > 0) return status === 'unreachable' || status === 'cert_changed';
    return isForeground && (status === 'unreachable' || (status === 'ok' && isBusy()));
  }

  function getSchedule(): ProbeSchedule {
    if (waiters.size === 0) return IDLE_SCHEDULE;
    return Date.now() - lastWaitStartMs < LONG_WAIT_MS ? WAITING_SCHEDULE : LONG_WAIT_SCHEDULE;
  }

  /** Does not await a probe, because one that was sent during the outage can hang for 15 s. */
  function scheduleProbe(): void {
    const { firstDelayMs, maxDelayMs } = getSchedule();
    probeTimer = setTimeout(
      () => {
        scheduleProbe();
        startProbe();
      },
      Math.min(firstDelayMs * 2 ** probeCount++, maxDelayMs),
    );
  }

  function stopProbing(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
    probeCount = 0;
  }

  function handleChange(): void {
    const server = serverStore.findServer(serverId);
    if (!server || (server.status === 'ok' && network.getState().isConnected))
      for (const resolve of waiters) resolve();
    if (!needsProbe()) stopProbing();
    else if (probeTimer === undefined) scheduleProbe();
  }

  serverStore.store.subscribe(handleChange);
  network.subscribe(() => {
    // A new network often carries no traffic for its first moments, so the backoff restarts.
    lastWaitStartMs = Date.now();
    stopProbing();
    handleChange();
  });

  return {
    async waitUntilUsable(signal) {
      let waiter = (): void => undefined;
      const change = new Promise<void>((resolve) => (waiter = resolve));
      if (getSchedule() !== WAITING_SCHEDULE) stopProbing();
      lastWaitStartMs = Date.now();
      waiters.add(waiter);
      handleChange();
      try {
        await waitUnlessAborted(change, signal);
      } finally {
        waiters.delete(waiter);
        handleChange();
      }
      // Throws `source_removed`.
      serverStore.getServer(serverId);
    },

    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      handleChange();
    },
  };
}
