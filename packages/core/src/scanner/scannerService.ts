import pLimit, { type LimitFunction } from 'p-limit';
import type { CoreContext } from '../context';
import { selectTrackFiles, type DirectoryEntry, type DirectoryLocation } from '../library';
import type { PickedFile } from '../platform';
import {
  IMPORTED_SOURCE_ID,
  type GetSource,
  type LibrarySource,
  type RequestOptions,
  type SourceLocation,
} from '../sources';
import { resolveEntries } from './browser/resolveEntries';
import { createArtworkCollector } from './cleanup/artworkCollector';
import { refreshDerivedRows } from './grouping/refreshDerivedRows';
import { deleteImportedFiles } from './import/deleteImportedFiles';
import { importFiles, type FileImportOptions } from './import/importFiles';
import { rescanImports } from './import/rescanImports';
import { invalidateNonAsciiTags } from './jobs/fileRepository';
import { createScanJob, type ScanJob } from './jobs/ScanJob';
import type { ScanOptions, ScanResult } from './jobs/ScanResult';
import { recheckFiles, scanSelectedFiles, type FileSelection } from './jobs/scanSelectedFiles';
import { scanTree } from './jobs/scanTree';
import { removePlaylistFiles } from './playlistFiles/playlistFileRepository';
import { refreshPlaylistEntries } from './playlistFiles/refreshPlaylistEntries';
import { createArtworkStorage } from './reading/artworkStorage';
import { deleteTrackFiles, removeSubtree } from './saving/removeFiles';

/** The scan functions report a failure as `ScanResult.interruption`, and do not reject. */
export interface ScannerService {
  importFiles: (files: readonly PickedFile[], options?: FileImportOptions) => Promise<ScanResult>;

  rescanImports: () => Promise<ScanResult>;
  /** Scans of one source run one after another. */
  scanTree: (
    source: LibrarySource,
    root: SourceLocation,
    options?: ScanOptions,
  ) => Promise<ScanResult>;
  /** Starts at once, even while the source is being scanned. */
  scanSelectedFiles: (
    source: LibrarySource,
    selection: FileSelection,
    options?: ScanOptions,
  ) => Promise<ScanResult>;
  /** Looks for stored files of one source at their paths again. It starts at once too. */
  recheckFiles: (
    source: LibrarySource,
    files: readonly SourceLocation[],
    options?: ScanOptions,
  ) => Promise<ScanResult>;
  /**
   * Reads the unread files among `entries` at once, and resolves with the track ids of all entries.
   * It omits an unreadable file, and rejects when that leaves none.
   */
  resolveEntries: (
    sourceId: string,
    entries: readonly DirectoryEntry[],
    options?: RequestOptions,
  ) => Promise<string[]>;
  /** Scans read the files within `directory` first, until the returned function is called. */
  prioritizeDirectory: (directory: DirectoryLocation) => () => void;
  /** Looks for the files of a missing track again, and resolves with whether one is back. */
  recheckTrack: (trackId: string) => Promise<boolean>;
  /** Deletes the tracks' files of `sourceType`, and each track that has no other with its links. */
  deleteTrackFiles: (
    trackIds: readonly string[],
    sourceType: 'imported' | 'webdav',
  ) => Promise<void>;
  /** Runs `removeSubtree` once the source's running scan has ended. */
  removeDirectory: (sourceId: string, directoryPath: string) => Promise<void>;
  /** Regroups albums and deletes unused artwork after tracks were written. Each job ends with it. */
  refreshLibrary: () => Promise<void>;
  /** Has the tags that depend on `legacyTagEncoding` read again. */
  invalidateNonAsciiTags: () => Promise<void>;
  /** Resolves when the source's running and queued scans have ended. */
  waitUntilIdle: (sourceId: string) => Promise<void>;
}

export function createScannerService(context: CoreContext, getSource: GetSource): ScannerService {
  const {
    database,
    events,
    services: { fileStorage },
  } = context;
  const artworkStorage = createArtworkStorage(context);
  const runWithoutCollection = createArtworkCollector(context);
  const jobQueues = new Map<string, LimitFunction>();
  let priorityDirectory: DirectoryLocation | null = null;

  function enqueueJob<Result>(sourceId: string, job: () => Promise<Result>): Promise<Result> {
    const runSerially = jobQueues.get(sourceId) ?? pLimit(1);
    jobQueues.set(sourceId, runSerially);
    return runSerially(job);
  }

  function waitUntilIdle(sourceId: string): Promise<void> {
    return enqueueJob(sourceId, () => Promise.resolve());
  }

  function runJob(
    source: LibrarySource,
    options: ScanOptions,
    execute: (job: ScanJob) => Promise<void>,
    { addsToLibrary } = { addsToLibrary: true },
  ): Promise<ScanResult> {
    return runWithoutCollection(async () => {
      const job = createScanJob(context, artworkStorage, source, {
        ...options,
        getPriorityPath: () =>
          priorityDirectory?.sourceId === source.sourceId ? priorityDirectory.path : null,
      });
      await execute(job).catch(job.stopWithError);
      await refreshDerivedRows(database).catch(job.stopWithError);
      // Playback waits for the other jobs, so they must not take over this work of a running scan.
      if (addsToLibrary) await refreshPlaylistEntries(database).catch(job.stopWithError);
      if (job.result.updatedCount > 0) events.emit('tracksReread');
      return job.result;
    });
  }

  function refreshLibrary(): Promise<void> {
    return runWithoutCollection(() => refreshDerivedRows(database));
  }

  function enqueueImportJob(
    options: ScanOptions,
    execute: (job: ScanJob) => Promise<void>,
  ): Promise<ScanResult> {
    return enqueueJob(IMPORTED_SOURCE_ID, () => runJob(getSource(null), options, execute));
  }

  const recheckSourceFiles: ScannerService['recheckFiles'] = (source, files, options = {}) =>
    source.sourceType === 'imported'
      ? enqueueImportJob(options, rescanImports)
      : runJob(source, options, (job) => recheckFiles(job, files), { addsToLibrary: false });

  return {
    importFiles: (files, options = {}) =>
      enqueueImportJob(options, (job) =>
        importFiles(job, { fileStorage, getSource }, files, options),
      ),
    rescanImports: () => enqueueImportJob({}, rescanImports),
    scanTree: (source, root, options = {}) =>
      enqueueJob(source.sourceId, () => runJob(source, options, (job) => scanTree(job, root))),
    scanSelectedFiles: (source, selection, options = {}) =>
      runJob(source, options, (job) => scanSelectedFiles(job, selection), {
        addsToLibrary: selection.isInLibrary,
      }),
    recheckFiles: recheckSourceFiles,
    resolveEntries: (sourceId, entries, options) =>
      resolveEntries(database, sourceId, entries, (files) =>
        recheckSourceFiles(getSource(sourceId, options), files),
      ),
    prioritizeDirectory(directory) {
      priorityDirectory = directory;
      return () => {
        if (priorityDirectory === directory) priorityDirectory = null;
      };
    },
    async recheckTrack(trackId) {
      for (const file of await selectTrackFiles(database, trackId)) {
        if (file.missing && !file.isSourceRemoved)
          await recheckSourceFiles(getSource(file.sourceId), [file]);
      }
      return (await selectTrackFiles(database, trackId)).some(({ missing }) => !missing);
    },
    async deleteTrackFiles(trackIds, sourceType) {
      if (sourceType === 'imported') await deleteImportedFiles(database, fileStorage, trackIds);
      await deleteTrackFiles(context, trackIds, sourceType);
      await refreshLibrary();
    },
    async removeDirectory(sourceId, directoryPath) {
      await enqueueJob(sourceId, async () => {
        await removePlaylistFiles(database, sourceId, directoryPath);
        await removeSubtree(context, sourceId, directoryPath);
      });
      await refreshLibrary();
    },
    refreshLibrary,
    async invalidateNonAsciiTags() {
      await invalidateNonAsciiTags(database);
      // A running scan keeps the previous encoding, so its tracks are invalidated when it ends.
      await Promise.all([...jobQueues.keys()].map(waitUntilIdle));
      await invalidateNonAsciiTags(database);
    },
    waitUntilIdle,
  };
}
