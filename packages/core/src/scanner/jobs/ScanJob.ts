import type { LimitFunction } from 'p-limit';
import type { SqlDatabase } from '../../platform';
import type { LibrarySource, SourceEntry, TrackFiles } from '../../sources';
import type { ScannedTrack } from '../reading/ScannedTrack';
import type { ReadTrack } from '../reading/trackReader';
import type { TrackWriter } from '../saving/trackWriter';
import { recordEntryFailure, type ScanProgress, type ScanResult } from './ScanResult';

/** The number of requests that a scan has in flight, which is also its number of connections. */
export const SCAN_CONCURRENCY = 6;
/** While an album's tracks wait for their shared cover, the next album's keep the connections busy. */
export const TRACK_READ_CONCURRENCY = 2 * SCAN_CONCURRENCY;

/** The collaborators and mutable state of one scan or import. */
export interface ScanJob<Source extends LibrarySource = LibrarySource> {
  source: Source;
  database: SqlDatabase;
  trackWriter: TrackWriter;
  readTrack: ReadTrack;
  verifiesContent: boolean;
  limitRequests: LimitFunction;
  limitTrackReads: LimitFunction;
  /** Aborted when the user cancels, and by `stopWithError`. */
  signal: AbortSignal;
  /** Stops the job, and records `error` as its interruption unless it has one. */
  stopWithError: (error: unknown) => void;
  result: ScanResult;
  progress: ScanProgress;
  reportProcessedFile: (fileName: string) => void;
}

/** Reads `trackFiles` concurrently, and omits each one that fails. */
export async function readTracks(
  job: ScanJob,
  trackFiles: readonly TrackFiles<SourceEntry>[],
): Promise<ScannedTrack[]> {
  const tracks: (ScannedTrack | undefined)[] = [];
  async function readTrackAt(files: TrackFiles<SourceEntry>, index: number): Promise<void> {
    try {
      tracks[index] = await job.readTrack(files);
    } catch (error) {
      recordEntryFailure(job.result, files.audio.path, error);
    }
    job.reportProcessedFile(files.audio.name);
  }
  await job.limitTrackReads.map(trackFiles, (files, index) =>
    readTrackAt(files, index).catch(job.stopWithError),
  );
  return tracks.filter((track) => track !== undefined);
}
