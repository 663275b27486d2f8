import type { LibraryRoot } from './rootRepository';
import type { RootDependencies, RootScans } from './rootScans';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Continues interrupted server scans, and on Wi-Fi checks each server root for changes once a day. */
export function startAutomaticScans({
  network,
  roots,
  servers,
  services,
  settings,
}: RootDependencies & { roots: RootScans }): void {
  /** A check that fails or is cancelled leaves `lastScanAt` unchanged, and must not restart at once. */
  const checkTimesByRootId = new Map<string, number>();

  function isCheckDue({ id, lastScanAt }: LibraryRoot): boolean {
    if (lastScanAt === null) return false;
    const lastCheckMs = Math.max(Date.parse(lastScanAt), checkTimesByRootId.get(id) ?? 0);
    return Date.now() - lastCheckMs >= CHECK_INTERVAL_MS;
  }

  /** A pending scan also starts during an outage, so that it shows what it is waiting for. */
  function shouldResume({ id: rootId, isScanPending, sourceId }: LibraryRoot): boolean {
    if (!isScanPending || roots.progressStore.getState()[rootId]) return false;
    const status = servers.store.getState().servers.find(({ id }) => id === sourceId)?.status;
    return settings.store.getState().premium && (status === 'ok' || status === 'unreachable');
  }

  function startDueScans(): void {
    const pendingRoots = roots.store.getState().roots.filter(shouldResume);
    const dueRoots = network.getState().isCellular
      ? []
      : roots.listIdleServerRoots().filter(isCheckDue);
    for (const { id } of new Set([...pendingRoots, ...dueRoots])) {
      checkTimesByRootId.set(id, Date.now());
      void roots.rescanRoot(id, { allowsMobileData: false });
    }
  }

  for (const input of [network, servers.store, settings.store]) input.subscribe(startDueScans);
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) startDueScans();
  });
  startDueScans();
}
