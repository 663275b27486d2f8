import type { Core } from '@linnet/core';
import { findContainingRoot, mergeScanResults } from '@linnet/core/scanner';
import type { SourceLocation } from '@linnet/core/sources';
import { showScanToast } from '../../components/showScanToast';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { showErrorToast, showToast } from '../../stores/toasts';

/** Adds or rescans a server directory. On mobile data, a first scan asks whether to wait for Wi-Fi. */
export function requestServerScan(
  { network, roots }: Core,
  serverId: string,
  directory: SourceLocation,
): void {
  async function confirmMobileData(): Promise<boolean> {
    if (!network.getState().isCellular) return false;
    if (findContainingRoot(roots.store.getState().roots, serverId, directory.path)?.lastScanAt)
      return true;
    return requestConfirmation({
      title: 'Scan on mobile data?',
      message:
        'Linnet reads the tags and cover of every song in this folder, which can use a lot of data. Otherwise the scan starts by itself on Wi-Fi.',
      confirmLabel: 'Scan now',
      cancelLabel: 'On Wi-Fi',
    });
  }

  confirmMobileData()
    .then((allowsMobileData) => roots.addServerDirectory(serverId, directory, { allowsMobileData }))
    .then(showScanToast, showErrorToast);
}

/** Checks the servers after a list was pulled down. That can take minutes, so no spinner waits for it. */
export function requestServerRescans({ network, roots }: Core): void {
  function rescanServers(): void {
    const scans = roots.listIdleServerRoots().map(({ id }) => roots.rescanRoot(id));
    showToast('Checking your server for new music…', { tone: 'info' });
    Promise.all(scans).then(mergeScanResults).then(showScanToast, showErrorToast);
  }

  if (roots.listIdleServerRoots().length === 0) return;
  if (!network.getState().isCellular) rescanServers();
  else
    showToast('Servers are checked for new music on Wi-Fi.', {
      tone: 'info',
      action: { label: 'Check now', onPress: rescanServers },
    });
}
