import pLimit, { type LimitFunction } from 'p-limit';
import type { CoreContext } from '../context';
import { createLinkedAbortController, getErrorCode } from '../errors';
import type { PickedFile } from '../platform';
import {
  createImportedSource,
  type LibrarySource,
  type ScannableSource,
  type SourceLocation,
} from '../sources';
import { createOrphanFileCollector } from './cleanup/orphanFileCollector';
import { selectRemovalCandidates } from './cleanup/trackRemovalRepository';
import { importFiles } from './import/importFiles';
import { rescanImports } from './import/rescanImports';
import { SCAN_CONCURRENCY, TRACK_READ_CONCURRENCY, type ScanJob } from './jobs/ScanJob';
import {
  createScanResult,
  INITIAL_SCAN_PROGRESS,
  type ScanOptions,
  type ScanResult,
} from './jobs/ScanResult';
import { scanSelectedFiles, type FileSelection } from './jobs/scanSelectedFiles';
import { scanTree } from './jobs/scanTree';
import { createArtworkStorage } from './reading/artworkStorage';
import { createTrackReader } from './reading/trackReader';
import { invalidateNonAsciiTags } from './saving/scanRepository';
import { createTrackWriter } from './saving/trackWriter';

/** The scan functions report a failure as `ScanResult.interruption`, and do not reject. */
export interface ScannerService {
  importFiles: (files: readonly PickedFile[], options?: ScanOptions) => Promise<ScanResult>;
  rescanImports: () => Promise<ScanResult>;
  /** Scans of one source run one after another. */
  scanTree: (
    source: ScannableSource,
    root: SourceLocation,
    options?: ScanOptions,
  ) => Promise<ScanResult>;
  /** Starts at once, even while the source is being scanned. */
  scanSelectedFiles: (
    source: ScannableSource,
    selection: FileSelection,
    options?: ScanOptions,
  ) => Promise<ScanResult>;
  /** Deletes the tracks with their links, and with their files in app storage. */
  deleteTracks: (trackIds: readonly string[]) => Promise<void>;
  /** Like `deleteTracks` for the missing tracks, and resolves with their number. */
  deleteMissingTracks: (protectOnCleanup: boolean) => Promise<number>;
  /**
   * Deletes the source's tracks within `directoryPath` once its running scan ends. Favorites and
   * playlist tracks are kept as missing, so that they can relink, and downloaded tracks are kept.
   */
  removeSourceTracks: (sourceId: string, directoryPath: string) => Promise<void>;
  /** Makes the next scan of each source reread the tags that depend on `legacyTagEncoding`. */
  invalidateNonAsciiTags: () => Promise<void>;
  /** Resolves when the source's running and queued scans have ended. */
  waitUntilIdle: (sourceId: string) => Promise<void>;
  /** Repairs what a terminated process left incomplete. */
  recoverFromTermination: () => Promise<void>;
}

export function createScannerService(context: CoreContext): ScannerService {
  const { database, services, settings } = context;
  const importedSource = createImportedSource(services.fileStorage);
  const artworkStorage = createArtworkStorage(services.fileStorage);
  const trackWriter = createTrackWriter(context);
  const orphanFiles = createOrphanFileCollector(context);
  const sourceLocks = new Map<string | null, LimitFunction>();

  // A merge deletes the missing track's row, which can be the last one with its cover.
  context.events.on('tracksMerged', () => void orphanFiles.requestCollection());

  function runWithSourceLock<Result>(
    sourceId: string | null,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const runSerially = sourceLocks.get(sourceId) ?? pLimit(1);
    sourceLocks.set(sourceId, runSerially);
    return runSerially(task);
  }

  function waitUntilIdle(sourceId: string | null): Promise<void> {
    return runWithSourceLock(sourceId, () => Promise.resolve());
  }

  function createJob<Source extends LibrarySource>(
    source: Source,
    options: ScanOptions,
  ): ScanJob<Source> {
    const abortController = createLinkedAbortController(options.signal);
    const { signal } = abortController;
    const { legacyTagEncoding } = settings.store.getState();
    const result = createScanResult();
    const progress = { ...INITIAL_SCAN_PROGRESS };
    const limitRequests = pLimit(SCAN_CONCURRENCY);
    return {
      source,
      database,
      trackWriter,
      signal,
      result,
      progress,
      verifiesContent: options.verifiesContent ?? false,
      readTrack: createTrackReader({
        source,
        artworkStorage,
        legacyTagEncoding,
        limitRequests,
        result,
        signal,
      }),
      limitRequests,
      limitTrackReads: pLimit(TRACK_READ_CONCURRENCY),
      stopWithError(error) {
        result.interruption ??= getErrorCode(error);
        abortController.abort();
      },
      reportProcessedFile(fileName) {
        progress.processedCount++;
        options.onProgress?.({ ...progress, fileName });
      },
    };
  }

  function runJob<Source extends LibrarySource>(
    source: Source,
    options: ScanOptions,
    execute: (job: ScanJob<Source>) => Promise<void>,
  ): Promise<ScanResult> {
    return orphanFiles.runJob(async () => {
      const job = createJob(source, options);
      await execute(job).catch(job.stopWithError);
      // Both can leave a cover or a copied file without a track.
      if (job.result.interruption !== null || job.result.updatedCount > 0)
        await orphanFiles.requestCollection();
      if (job.result.updatedCount > 0) context.events.emit('tracksReread');
      return job.result;
    });
  }

  async function deleteTracks(trackIds: readonly string[]): Promise<void> {
    await trackWriter.deleteTracks(trackIds);
    await orphanFiles.requestCollection();
  }

  async function removeSourceTracks(sourceId: string, directoryPath: string): Promise<void> {
    const tracks = await selectRemovalCandidates(database, sourceId, directoryPath);
    await trackWriter.setMissing(
      tracks.filter((track) => track.isProtected).map((track) => track.id),
      true,
    );
    await deleteTracks(tracks.filter((track) => !track.isProtected).map((track) => track.id));
    await trackWriter.mergeMissingTracks();
  }

  return {
    importFiles: (files, options = {}) =>
      runWithSourceLock(null, () =>
        runJob(importedSource, options, (job) => importFiles(job, services.fileStorage, files)),
      ),
    rescanImports: () => runWithSourceLock(null, () => runJob(importedSource, {}, rescanImports)),
    scanTree: (source, root, options = {}) =>
      runWithSourceLock(source.sourceId, () =>
        runJob(source, options, (job) => scanTree(job, root)),
      ),
    scanSelectedFiles: (source, selection, options = {}) =>
      runJob(source, options, (job) => scanSelectedFiles(job, selection)),
    deleteTracks,
    async deleteMissingTracks(protectOnCleanup) {
      const deletedCount = await trackWriter.deleteMissingTracks(protectOnCleanup);
      await orphanFiles.requestCollection();
      return deletedCount;
    },
    removeSourceTracks: (sourceId, directoryPath) =>
      runWithSourceLock(sourceId, () =>
        orphanFiles.runJob(() => removeSourceTracks(sourceId, directoryPath)),
      ),
    async invalidateNonAsciiTags() {
      await invalidateNonAsciiTags(database);
      // A running scan keeps the previous encoding, so its tracks are invalidated when it ends.
      await Promise.all([...sourceLocks.keys()].map(waitUntilIdle));
      await invalidateNonAsciiTags(database);
    },
    waitUntilIdle,
    async recoverFromTermination() {
      await trackWriter.repairAlbums();
      await orphanFiles.requestCollection();
    },
  };
}
