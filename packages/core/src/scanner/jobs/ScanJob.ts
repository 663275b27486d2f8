import pLimit from 'p-limit';
import type { CoreContext } from '../../context';
import type { Database } from '../../database';
import { createLinkedAbortController, getErrorCode } from '../../errors';
import type { LibrarySource, TrackFiles } from '../../sources';
import type { LegacyTagEncoding } from '../../text';
import type { ArtworkStorage } from '../reading/artworkStorage';
import { createFileReader, type ReadFile } from '../reading/fileReader';
import type { ScannedFile } from '../reading/ScannedFile';
import { saveFiles } from '../saving/saveFiles';
import type { ComparisonOptions } from './compareListing';
import {
  createScanResult,
  INITIAL_SCAN_PROGRESS,
  recordEntryFailure,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
} from './ScanResult';

/** A scan's range requests in flight. Fewer leave 100 Mbit/s with a 30 ms round trip partly idle. */
export const SCAN_CONCURRENCY = 20;
/** While an album's tracks wait for their shared cover, the next album's keep the connections busy. */
const FILE_READ_CONCURRENCY = 3 * SCAN_CONCURRENCY;
/** Small enough that tracks appear while a scan runs, and that no step blocks the UI. */
export const SAVE_BATCH_SIZE = 48;

/** The collaborators and mutable state of one scan or import. */
export interface ScanJob extends ComparisonOptions {
  source: LibrarySource;
  database: Database;
  legacyTagEncoding: LegacyTagEncoding;
  /** Returns the directory of `source` that the user is looking at, or null. */
  getPriorityPath: () => string | null;
  /** Aborted when the user cancels, and by `stopWithError`. */
  signal: AbortSignal;
  /** Stops the job, and records `error` as its interruption unless it has one. */
  stopWithError: (error: unknown) => void;
  result: ScanResult;
  readFile: ReadFile;
  /** Reads concurrently, reports progress, and omits each file that fails. */
  readFiles: (trackFiles: readonly TrackFiles[]) => Promise<ScannedFile[]>;
  /** Also counts the files in `result`. */
  saveFiles: (files: readonly ScannedFile[], omittedPaths?: ReadonlySet<string>) => Promise<void>;
  reportTotalCount: (totalCount: number) => void;
  reportProcessedFile: (fileName: string) => void;
}

export function createScanJob(
  context: CoreContext,
  artworkStorage: ArtworkStorage,
  source: LibrarySource,
  options: ScanOptions & Pick<ScanJob, 'getPriorityPath'>,
): ScanJob {
  const abortController = createLinkedAbortController(options.signal);
  const { signal } = abortController;
  const { legacyTagEncoding } = context.settings.store.getState();
  const result = createScanResult();
  /** An import saves a track again to attach its cover, which must not count twice. */
  const savedTrackIds = new Set<string>();
  const addedAt = new Date().toISOString();
  const limitFileReads = pLimit(FILE_READ_CONCURRENCY);
  const readFile = createFileReader({
    source,
    artworkStorage,
    legacyTagEncoding,
    limitRequests: pLimit(SCAN_CONCURRENCY),
    result,
    signal,
  });
  let progress = INITIAL_SCAN_PROGRESS;

  function reportProgress(changes: Partial<ScanProgress>): void {
    progress = { ...progress, ...changes };
    options.onProgress?.(progress);
  }

  function reportProcessedFile(fileName: string): void {
    reportProgress({ fileName, processedCount: progress.processedCount + 1 });
  }

  function stopWithError(error: unknown): void {
    result.interruption ??= getErrorCode(error);
    abortController.abort();
  }

  async function readOrRecordFailure(files: TrackFiles): Promise<ScannedFile[]> {
    const tracks = await readFile(files).catch((error: unknown) =>
      recordEntryFailure(result, files.audio.path, error),
    );
    reportProcessedFile(files.audio.name);
    return tracks ?? [];
  }

  return {
    source,
    database: context.database,
    legacyTagEncoding,
    verifiesContent: options.verifiesContent ?? false,
    rereadsOutdatedFiles: source.sourceType !== 'webdav' || !context.network.getState().isCellular,
    getPriorityPath: options.getPriorityPath,
    signal,
    stopWithError,
    result,
    readFile,
    async readFiles(trackFiles) {
      const files = await limitFileReads.map(trackFiles, (entry) =>
        readOrRecordFailure(entry).catch(stopWithError),
      );
      return files.flatMap((tracks) => tracks ?? []);
    },
    async saveFiles(files, omittedPaths) {
      const writes = await saveFiles(context, files, { addedAt, omittedPaths });
      for (const { trackId, isAdded } of writes) {
        if (!savedTrackIds.has(trackId)) result[isAdded ? 'addedCount' : 'updatedCount']++;
        savedTrackIds.add(trackId);
      }
    },
    reportTotalCount: (totalCount) => reportProgress({ totalCount }),
    reportProcessedFile,
  };
}
