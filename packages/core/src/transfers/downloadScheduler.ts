import pLimit from 'p-limit';
import { runInBackground } from '../context';
import type { Availability } from '../items';
import type { ReadonlyStore } from '../platform';
import type { ListedDownload } from './Download';
import { selectStartableDownloads } from './downloadListRepository';
import type { DownloadProgress } from './downloadProgress';
import { createDownloadRunner } from './downloadRunner';
import { updateDownload } from './downloadStateRepository';
import type { TransferDependencies } from './transferFile';
import { getWaitReason } from './waitReason';

const MAX_RUNNING_DOWNLOADS = 3;

export interface DownloadDependencies extends TransferDependencies {
  availability: ReadonlyStore<Availability>;
}

interface DownloadScheduler {
  /** Runs `change` while no download can start, and then starts the queued downloads that may run. */
  applyChange: (change: () => Promise<void>) => Promise<void>;
  /** Returns these downloads to the queue if they are running. Call it within `applyChange`. */
  stopTransfers: (downloadIds: readonly string[]) => Promise<void>;
  getRunningIds: () => string[];
}

interface Transfer {
  download: ListedDownload;
  abortController: AbortController;
  completion: Promise<void>;
}

export function createDownloadScheduler(
  dependencies: DownloadDependencies,
  progress: DownloadProgress,
): DownloadScheduler {
  const { availability, database, network, services } = dependencies;
  const transfers = new Map<string, Transfer>();
  const runSerially = pLimit(1);
  const runDownload = createDownloadRunner(dependencies, progress, mustWait);
  let isSuspended = false;

  function mustWait(download: ListedDownload): boolean {
    return (
      isSuspended ||
      getWaitReason(download, { ...availability.getState(), ...network.getState() }) !== null
    );
  }

  async function startTransfer(download: ListedDownload): Promise<void> {
    await updateDownload(database, download.id, { state: 'running' });
    const abortController = new AbortController();
    const endBackgroundTask = services.backgroundTasks.beginTask('download', () =>
      setSuspended(true),
    );
    const completion = runDownload(download, abortController.signal).finally(() => {
      transfers.delete(download.id);
      // The next transfer begins its own task first, so that iOS does not suspend the app between.
      runInBackground(dependencies, runSerially(reconcileTransfers).finally(endBackgroundTask));
    });
    transfers.set(download.id, { download, abortController, completion });
    runInBackground(dependencies, completion);
  }

  /** Stops the transfers that must wait, and fills the free slots. */
  async function reconcileTransfers(): Promise<void> {
    for (const { download, abortController } of transfers.values()) {
      if (mustWait(download)) abortController.abort();
    }
    const blockedServers = dependencies.servers.store
      .getState()
      .servers.filter((server) => server.status !== 'ok');
    const downloads = await selectStartableDownloads(database, {
      blockedServerIds: blockedServers.map((server) => server.id),
      isCellular: network.getState().isCellular,
      limit: MAX_RUNNING_DOWNLOADS - transfers.size,
    });
    for (const download of downloads) {
      if (!mustWait(download) && !transfers.has(download.id)) await startTransfer(download);
    }
  }

  function requestReconciliation(): void {
    runInBackground(dependencies, runSerially(reconcileTransfers));
  }

  function setSuspended(nextIsSuspended: boolean): void {
    isSuspended = nextIsSuspended;
    requestReconciliation();
  }

  // `availability` also notifies on every network change.
  availability.subscribe(requestReconciliation);
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) setSuspended(false);
  });

  return {
    applyChange: (change) =>
      runSerially(async () => {
        await change();
        await reconcileTransfers();
      }),
    async stopTransfers(downloadIds) {
      const stoppedTransfers = downloadIds.flatMap((downloadId) => transfers.get(downloadId) ?? []);
      for (const { abortController } of stoppedTransfers) abortController.abort();
      await Promise.allSettled(stoppedTransfers.map((transfer) => transfer.completion));
    },
    getRunningIds: () => [...transfers.keys()],
  };
}
