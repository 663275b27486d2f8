import type { RootService } from '../scanner';
import { createCacheService, type CacheService } from './cache/cacheService';
import { createPrefetcher } from './cache/prefetcher';
import { startCopyMaintenance } from './copyMaintenance';
import { selectDownloadTransfers } from './downloads/downloadQueue';
import { createDownloadService, type DownloadService } from './downloads/downloadService';
import { createKeepService, type KeepService } from './keep/keepService';
import { startRuleSync } from './keep/ruleSync';
import { runTransfer } from './running/runTransfer';
import type { Transfer, TransferDependencies } from './running/Transfer';
import { createTransferProgress } from './running/transferProgress';
import { createTransferScheduler } from './running/transferScheduler';
import { createTripService, type TripService } from './trip/tripService';

const MAX_RUNNING_DOWNLOADS = 3;
/** Transfers share the link equally, so this leaves a prefetch half of it. */
const MAX_DOWNLOADS_DURING_PREFETCH = 1;

export interface TransferServices {
  cache: CacheService;
  downloads: DownloadService;
  keepRules: KeepService;
  trips: TripService;
}

/** `resumeTransfers` verifies the local copies, and continues the downloads of the previous launch. */
export function createTransferServices(
  dependencies: TransferDependencies & { roots: RootService },
): TransferServices & { resumeTransfers: () => Promise<void> } {
  const { availability, services } = dependencies;
  const prefetcher = createPrefetcher(dependencies);
  const progress = createTransferProgress(services.fileStorage, prefetcher.reclaimSpace);

  async function selectTransfers(): Promise<Transfer[]> {
    const prefetch = await prefetcher.prepareTransfer();
    if (!prefetch) return selectDownloadTransfers(dependencies, MAX_RUNNING_DOWNLOADS);
    const downloads = await selectDownloadTransfers(dependencies, MAX_DOWNLOADS_DURING_PREFETCH);
    return [prefetch, ...downloads.filter(({ copyId }) => copyId !== prefetch.copyId)];
  }

  const scheduler = createTransferScheduler(dependencies, {
    selectTransfers,
    runTransfer: (transfer, signal) => runTransfer(dependencies, progress, transfer, signal),
  });
  // `availability` also notifies on every change of the network and of the settings.
  availability.subscribe(scheduler.requestUpdate);

  const keepDependencies = { ...dependencies, scheduler, prefetcher };
  const downloads = createDownloadService(dependencies, scheduler, progress.store);
  const keepRules = createKeepService(keepDependencies);
  const repairCopies = startCopyMaintenance(dependencies, scheduler);
  const syncRules = startRuleSync(keepDependencies);

  return {
    cache: createCacheService(dependencies, scheduler, prefetcher),
    downloads,
    keepRules,
    trips: createTripService(dependencies, downloads, keepRules),
    resumeTransfers: () => repairCopies().then(syncRules),
  };
}
