import { selectCopies, updateCopies, updateCopy, type LocalCopy } from '../copies/copyRepository';
import { deleteCopies } from '../copies/removeCopies';
import { canRequestFrom, type Transfer, type TransferDependencies } from '../running/Transfer';
import {
  buildEvictableCondition,
  queueCachedCopy,
  selectCopiesOfFiles,
  selectUpcomingFiles,
  sumCachedBytes,
} from './cacheRepository';
import { selectPrefetchWindow, type WindowFile } from './prefetchWindow';

/** Decides which upcoming file is transferred next, and which cached copies make room for it. */
export interface Prefetcher {
  /** Records a use of the first track's copy, and gives each failed upcoming copy a new attempt. */
  setUpcomingTracks: (trackIds: readonly string[]) => Promise<void>;
  /** Resolves with the transfer of the first upcoming file without a copy, and queues that copy. */
  prepareTransfer: () => Promise<Transfer | null>;
  /** Evicts copies until the cache is within its size. */
  trimCache: () => Promise<void>;
  /** Evicts at least `byteCount` bytes, or resolves with false and evicts nothing. */
  reclaimSpace: (byteCount: number) => Promise<boolean>;
}

export function createPrefetcher({
  availability,
  database,
  network,
  services,
  settings,
}: TransferDependencies): Prefetcher {
  let upcomingTrackIds: readonly string[] = [];

  async function loadWindow(): Promise<{ currentFileId?: number; files: WindowFile[] }> {
    const files = await selectUpcomingFiles(database, upcomingTrackIds, availability.getState());
    return {
      currentFileId: files[0]?.fileId,
      files: selectPrefetchWindow(files, settings.store.getState().cacheSizeBytes),
    };
  }

  /** The playing file is protected even when it no longer fits in the cache. */
  async function getProtectedFileIds(): Promise<number[]> {
    const { currentFileId, files } = await loadWindow();
    return files.map(({ fileId }) => fileId).concat(currentFileId ?? []);
  }

  /** Evicts the least recently used copies, until `byteCount` bytes are freed or none is left. */
  async function evictBytes(byteCount: number): Promise<boolean> {
    const condition = buildEvictableCondition(await getProtectedFileIds());
    // A copy must not become a download between its selection and its deletion.
    return database.runExclusively(async (connection) => {
      const evictedCopies: LocalCopy[] = [];
      let remainingBytes = byteCount;
      for (const copy of await selectCopies(connection, condition)) {
        if (remainingBytes <= 0) break;
        evictedCopies.push(copy);
        remainingBytes -= copy.bytesDone;
      }
      await deleteCopies({ database: connection, services }, evictedCopies);
      return remainingBytes <= 0;
    });
  }

  async function reclaimSpace(byteCount: number): Promise<boolean> {
    const copies = await selectCopies(
      database,
      buildEvictableCondition(await getProtectedFileIds()),
    );
    const evictableBytes = copies.reduce((sum, { bytesDone }) => sum + bytesDone, 0);
    return evictableBytes >= byteCount && evictBytes(byteCount);
  }

  async function trimCache(): Promise<void> {
    const cachedBytes = await sumCachedBytes(database, await getProtectedFileIds());
    const excessBytes = cachedBytes - settings.store.getState().cacheSizeBytes;
    if (excessBytes > 0) await evictBytes(excessBytes);
  }

  function canFetch({ serverId, isWithinCellularWindow }: WindowFile): boolean {
    const isCellularAllowed =
      isWithinCellularWindow && settings.store.getState().prefetchOnCellular;
    return (
      canRequestFrom(serverId, availability.getState()) &&
      (isCellularAllowed || !network.getState().isCellular)
    );
  }

  async function prepareTransfer(): Promise<Transfer | null> {
    const files = (await loadWindow()).files.filter(canFetch);
    if (files.length === 0) return null;
    const copies = await selectCopiesOfFiles(
      database,
      files.map(({ fileId }) => fileId),
    );
    const pendingFiles = files
      .map((file) => ({ ...file, copy: copies.find(({ fileId }) => fileId === file.fileId) }))
      .filter(({ copy }) => copy?.state !== 'done' && copy?.state !== 'failed');
    const { serverStatuses } = availability.getState();
    const file =
      pendingFiles.find(({ serverId }) => serverStatuses.get(serverId) === 'ok') ?? pendingFiles[0];
    if (!file) return null;

    const copyId =
      file.copy?.state === 'queued' ? file.copy.id : await queueCachedCopy(database, file.fileId);
    await trimCache();
    return { copyId, serverId: file.serverId, priority: file.isUrgent ? 'next' : 'prefetch' };
  }

  async function setUpcomingTracks(trackIds: readonly string[]): Promise<void> {
    upcomingTrackIds = trackIds;
    const { currentFileId, files } = await loadWindow();
    const copies = await selectCopiesOfFiles(
      database,
      files.map(({ fileId }) => fileId),
    );
    const currentCopy = copies.find(({ fileId }) => fileId === currentFileId);
    if (currentCopy)
      await updateCopy(database, currentCopy.id, { lastUsedAt: new Date().toISOString() });
    await updateCopies(
      database,
      copies.filter(({ state }) => state === 'failed'),
      "state = 'queued', error = NULL",
    );
  }

  return { setUpcomingTracks, prepareTransfer, trimCache, reclaimSpace };
}
