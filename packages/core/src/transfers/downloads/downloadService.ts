import type { CoreContext } from '../../context';
import { buildForEachChunk, splitIntoChunks } from '../../database';
import type { PageRange, ReadonlyStore } from '../../platform';
import { assertPremium } from '../../premium';
import { sumCachedBytes } from '../cache/cacheRepository';
import { isOnlyCopy, selectCopies, updateCopies, type LocalCopy } from '../copies/copyRepository';
import { cancelCopies, deleteCopies } from '../copies/removeCopies';
import { measureStorageUsage, type StorageUsage } from '../copies/storageUsage';
import { FREE_SPACE_MARGIN_BYTES, type ProgressByCopyId } from '../running/transferProgress';
import type { TransferScheduler } from '../running/transferScheduler';
import type {
  DownloadScope,
  DownloadSection,
  DownloadSummary,
  DownloadTotals,
  ListedDownload,
} from './Download';
import {
  buildScopeConditions,
  selectDownloadPage,
  selectDownloadTotals,
  selectSectionTrackIds,
} from './downloadListRepository';
import { buildDownloadInserts, selectPlannedFiles } from './downloadQueue';

interface DownloadPlan {
  trackCount: number;
  fileIds: number[];
  /** Excludes the bytes that are already on the phone, in partial files and cached copies. */
  remainingBytes: number;
  /** True for more than one track on mobile data. */
  needsConfirmation: boolean;
}

export interface DownloadService {
  /** Its keys are download ids. */
  progressStore: ReadonlyStore<ProgressByCopyId>;
  /** Selects those of `trackIds` that are remote and not yet downloaded, in the same order. */
  planDownloads: (trackIds: readonly string[]) => Promise<DownloadPlan>;
  /** The downloads may use mobile data only if the phone is on it now. */
  startDownloads: (plan: DownloadPlan) => Promise<void>;
  /** Queues failed downloads again, and lets unfinished ones use the current network. */
  restartDownloads: (scope: DownloadScope) => Promise<void>;
  /** Cancels active and failed downloads, and deletes their partial files. */
  cancelDownloads: (scope: DownloadScope) => Promise<void>;
  /** Deletes downloads in any state, and with `all` every keep rule. It does not require premium. */
  deleteDownloads: (scope: DownloadScope) => Promise<void>;
  summarizeDownloads: (scope: DownloadScope) => Promise<DownloadSummary>;
  getTotals: () => Promise<DownloadTotals>;
  listDownloads: (section: DownloadSection, range: PageRange) => Promise<ListedDownload[]>;
  listTrackIds: (section: DownloadSection) => Promise<string[]>;
  measureStorageUsage: () => Promise<StorageUsage>;
  /** Resolves with what can be downloaded after the queued downloads, if the cache is evicted. */
  getAvailableBytes: () => Promise<number>;
}

function isUnfinished({ state }: LocalCopy): boolean {
  return state === 'queued' || state === 'failed';
}

function sumTrackCounts(files: readonly { trackCount: number }[]): number {
  return files.reduce((sum, { trackCount }) => sum + trackCount, 0);
}

export function summarizeCopies(downloads: readonly LocalCopy[]): DownloadSummary {
  const copies = downloads.filter(({ path }) => path !== null);
  const unfinished = downloads.filter(isUnfinished);
  return {
    copyCount: sumTrackCounts(copies),
    copyBytes: copies.reduce((sum, { fileSize }) => sum + fileSize, 0),
    onlyCopyCount: sumTrackCounts(copies.filter(isOnlyCopy)),
    unfinishedCount: sumTrackCounts(unfinished),
    remainingBytes: unfinished.reduce((sum, copy) => sum + copy.fileSize - copy.bytesDone, 0),
  };
}

export function createDownloadService(
  context: CoreContext,
  scheduler: TransferScheduler,
  progressStore: ReadonlyStore<ProgressByCopyId>,
): DownloadService {
  const { database, network } = context;

  async function selectDownloads(scope: DownloadScope): Promise<LocalCopy[]> {
    const chunks = buildScopeConditions(scope).map((chunk) => selectCopies(database, chunk));
    return (await Promise.all(chunks)).flat();
  }

  async function stopDownloads(scope: DownloadScope): Promise<LocalCopy[]> {
    return (await Promise.all(buildScopeConditions(scope).map(scheduler.stopCopies))).flat();
  }

  async function planDownloads(trackIds: readonly string[]): Promise<DownloadPlan> {
    const plannedFiles = await selectPlannedFiles(database, trackIds);
    const files = [...new Map(plannedFiles.map((file) => [file.fileId, file])).values()];
    const remainingBytes = files.reduce((sum, file) => sum + file.remainingBytes, 0);
    const trackCount = sumTrackCounts(files);
    return {
      trackCount,
      fileIds: files.map(({ fileId }) => fileId),
      remainingBytes,
      needsConfirmation: trackCount > 1 && remainingBytes > 0 && network.getState().isCellular,
    };
  }

  async function startDownloads({ fileIds }: DownloadPlan): Promise<void> {
    assertPremium(context);
    const options = { isRequested: true, isCellularAllowed: network.getState().isCellular };
    for (const chunk of splitIntoChunks(fileIds)) {
      await database.executeBatch([
        ...buildDownloadInserts(chunk, options),
        ...buildForEachChunk(
          chunk,
          (ids) => `UPDATE files SET isInLibrary = 1 WHERE id IN (${ids}) AND NOT isInLibrary`,
        ),
      ]);
    }
  }

  async function restartDownloads(scope: DownloadScope): Promise<void> {
    assertPremium(context);
    await updateCopies(
      database,
      (await selectDownloads(scope)).filter(isUnfinished),
      `state = 'queued', error = NULL, isCellularAllowed = ${Number(network.getState().isCellular)}`,
    );
  }

  async function deleteDownloads(scope: DownloadScope): Promise<void> {
    if (scope === 'all') await database.executeBatch([{ sql: 'DELETE FROM keepRules' }]);
    await deleteCopies(context, await stopDownloads(scope));
  }

  async function getAvailableBytes(): Promise<number> {
    const freeBytes = await context.services.fileStorage.getFreeBytes();
    const cachedBytes = await sumCachedBytes(database, []);
    const { activeBytes } = await selectDownloadTotals(database);
    return Math.max(0, freeBytes + cachedBytes - activeBytes - FREE_SPACE_MARGIN_BYTES);
  }

  return {
    getAvailableBytes,
    progressStore,
    planDownloads,
    startDownloads: (plan) => scheduler.applyChange(() => startDownloads(plan)),
    restartDownloads: (scope) => scheduler.applyChange(() => restartDownloads(scope)),
    cancelDownloads: (scope) =>
      scheduler.applyChange(async () => cancelCopies(context, await stopDownloads(scope))),
    deleteDownloads: (scope) => scheduler.applyChange(() => deleteDownloads(scope)),
    summarizeDownloads: async (scope) => summarizeCopies(await selectDownloads(scope)),
    getTotals: () => selectDownloadTotals(database),
    listDownloads: async (section, range) =>
      (await selectDownloadPage(database, section, range)).map((download) =>
        section === 'active' && progressStore.getState().has(download.id)
          ? { ...download, state: 'running' }
          : download,
      ),
    listTrackIds: (section) => selectSectionTrackIds(database, section),
    measureStorageUsage: () => measureStorageUsage(context),
  };
}
