import { runInBackground } from '../context';
import { selectTrackSummaries, type TrackSummary } from '../library';
import type { PageRange, ReadonlyStore } from '../platform';
import { assertPremium } from '../premium';
import type { DownloadScope, DownloadState, DownloadTotals, ListedDownload } from './Download';
import {
  selectDownloadFiles,
  selectDownloadPage,
  selectDownloadTotals,
} from './downloadListRepository';
import { getPartialPath } from './downloadPaths';
import { createDownloadProgress, type ProgressByDownloadId } from './downloadProgress';
import { createDownloadScheduler, type DownloadDependencies } from './downloadScheduler';
import {
  deleteDownloadRows,
  markDownloadsCancelled,
  queueDownloads,
  queueOutdatedDownloads,
  recoverDownloadRows,
} from './downloadStateRepository';
import { verifyDownloadFiles } from './verifyDownloadFiles';

interface DownloadPlan {
  tracks: TrackSummary[];
  totalBytes: number;
  /** True for more than one track on mobile data. */
  needsConfirmation: boolean;
}

interface LocalCopyCounts {
  copyCount: number;
  /** Copies whose file has left the server, so deleting them loses the recording. */
  onlyCopyCount: number;
}

export interface DownloadService {
  progressStore: ReadonlyStore<ProgressByDownloadId>;
  /** Selects those of `trackIds` that are remote and not yet downloaded, in the same order. */
  planDownloads: (trackIds: readonly string[]) => Promise<DownloadPlan>;
  /** Also retries failed downloads. They may use mobile data only if the phone is on it now. */
  startDownloads: (plan: DownloadPlan) => Promise<void>;
  /** Cancels active and failed downloads, and deletes their partial files. */
  cancelDownloads: (trackIds: readonly string[]) => Promise<void>;
  /** Deletes downloads in any state. It does not require premium. */
  deleteDownloads: (scope: DownloadScope) => Promise<void>;
  countLocalCopies: (scope: DownloadScope) => Promise<LocalCopyCounts>;
  getTotals: () => Promise<DownloadTotals>;
  listDownloads: (range: PageRange) => Promise<ListedDownload[]>;
  listTrackIds: (states: DownloadState[]) => Promise<string[]>;
  /** Verifies the local copies, and resumes the downloads of the previous launch. */
  resumeDownloads: () => Promise<void>;
}

export function createDownloadService(dependencies: DownloadDependencies): DownloadService {
  const {
    database,
    events,
    network,
    services: { fileStorage },
  } = dependencies;
  const progress = createDownloadProgress(fileStorage);
  const scheduler = createDownloadScheduler(dependencies, progress);

  async function planDownloads(trackIds: readonly string[]): Promise<DownloadPlan> {
    const uniqueIds = [...new Set(trackIds)];
    const downloads = await selectDownloadFiles(database, { trackIds: uniqueIds });
    const doneIds = new Set(
      downloads.filter(({ state }) => state === 'done').map(({ trackId }) => trackId),
    );
    const tracksById = new Map(
      (await selectTrackSummaries(database, uniqueIds)).map((track) => [track.id, track]),
    );
    const tracks = uniqueIds
      .flatMap((trackId) => tracksById.get(trackId) ?? [])
      .filter((track) => track.sourceType === 'webdav' && !track.missing && !doneIds.has(track.id));
    return {
      tracks,
      totalBytes: tracks.reduce((sum, track) => sum + track.fileSize, 0),
      needsConfirmation: tracks.length > 1 && network.getState().isCellular,
    };
  }

  async function startDownloads({ tracks }: DownloadPlan): Promise<void> {
    assertPremium(dependencies);
    await queueDownloads(database, tracks, network.getState().isCellular);
  }

  async function cancelDownloads(trackIds: readonly string[]): Promise<void> {
    const downloadIds = (await selectDownloadFiles(database, { trackIds })).map(({ id }) => id);
    await scheduler.stopTransfers(downloadIds);
    await markDownloadsCancelled(database, downloadIds);
    for (const downloadId of downloadIds) await fileStorage.deleteFile(getPartialPath(downloadId));
  }

  async function deleteDownloads(scope: DownloadScope): Promise<void> {
    await scheduler.stopTransfers((await selectDownloadFiles(database, scope)).map(({ id }) => id));
    // A transfer can complete while it is being stopped, so the paths are read afterwards.
    const downloads = await selectDownloadFiles(database, scope);
    await deleteDownloadRows(
      database,
      downloads.map(({ id }) => id),
    );
    for (const { id, state, localCopyPath } of downloads) {
      if (localCopyPath !== null) await fileStorage.deleteFile(localCopyPath);
      if (state !== 'done') await fileStorage.deleteFile(getPartialPath(id));
    }
  }

  async function repairDownloads(): Promise<void> {
    await scheduler.stopTransfers(scheduler.getRunningIds());
    const lostDownloadIds = await verifyDownloadFiles(dependencies);
    await recoverDownloadRows(database, lostDownloadIds);
  }

  // Deleting a track deletes its download row, which can leave a transfer and a partial file.
  events.on('itemsDeleted', (items) => {
    if (items.some((item) => item.itemType === 'track'))
      runInBackground(dependencies, scheduler.applyChange(repairDownloads));
  });
  events.on('tracksReread', () =>
    runInBackground(
      dependencies,
      scheduler.applyChange(() => queueOutdatedDownloads(database)),
    ),
  );

  return {
    progressStore: progress.store,
    planDownloads,
    startDownloads: (plan) => scheduler.applyChange(() => startDownloads(plan)),
    cancelDownloads: (trackIds) => scheduler.applyChange(() => cancelDownloads(trackIds)),
    deleteDownloads: (scope) => scheduler.applyChange(() => deleteDownloads(scope)),
    resumeDownloads: () => scheduler.applyChange(repairDownloads),
    getTotals: () => selectDownloadTotals(database),
    listDownloads: (range) => selectDownloadPage(database, range),
    async listTrackIds(states) {
      const downloads = await selectDownloadFiles(database, 'all');
      return downloads.filter(({ state }) => states.includes(state)).map(({ trackId }) => trackId);
    },
    async countLocalCopies(scope) {
      const copies = (await selectDownloadFiles(database, scope)).filter(
        ({ localCopyPath }) => localCopyPath !== null,
      );
      return {
        copyCount: copies.length,
        onlyCopyCount: copies.filter((copy) => copy.isAbsentFromSource).length,
      };
    },
  };
}
