import { getErrorCode, getFailureKind, type ErrorCode } from '../../errors';
import type { ImportedPlaylist, PlaylistReport } from '../../playlists';

export type ScanWaitReason = 'network' | 'wifi' | 'server';

export interface ScanProgress {
  processedCount: number;
  /** Null until every directory has been listed. */
  totalCount: number | null;
  fileName: string;
  /** Set while a server's scan cannot continue. */
  waitReason?: ScanWaitReason | null;
}

export const INITIAL_SCAN_PROGRESS: ScanProgress = {
  processedCount: 0,
  totalCount: null,
  fileName: '',
};

export interface ScanOptions {
  signal?: AbortSignal;
  /** Also reads files whose size and time are unchanged, because some taggers preserve both. */
  verifiesContent?: boolean;
  onProgress?: (progress: ScanProgress) => void;
}

export interface ScanFailure {
  path: string;
  isDirectory?: true;
  code: ErrorCode;
}

export interface ScanResult {
  addedCount: number;
  /** Tracks that were reread, renamed or moved, or that gained a file. */
  updatedCount: number;
  /** Tracks that this scan found to be missing. */
  missingCount: number;
  duplicatePaths: string[];
  unsupportedPaths: string[];
  /** Picked lyrics and cover files that were given to a track. */
  attachedPaths: string[];
  /** Picked lyrics and cover files that fit no track. */
  unusedPaths: string[];
  /** The playlists that were read from new, changed or picked files. */
  playlists: (PlaylistReport | ImportedPlaylist)[];
  failures: ScanFailure[];
  /** Why the scan stopped early; null when it ran to the end. Saved tracks are kept either way. */
  interruption: ErrorCode | null;
}

export function createScanResult(): ScanResult {
  return {
    addedCount: 0,
    updatedCount: 0,
    missingCount: 0,
    duplicatePaths: [],
    unsupportedPaths: [],
    attachedPaths: [],
    unusedPaths: [],
    playlists: [],
    failures: [],
    interruption: null,
  };
}

/** The result of a scan that `error` prevented from starting. */
export function createInterruptedResult(error: unknown): ScanResult {
  return { ...createScanResult(), interruption: getErrorCode(error) };
}

/** Adds `error` to `result.failures` if it concerns only `path`, and otherwise rethrows it. */
export function recordEntryFailure(
  result: ScanResult,
  path: string,
  error: unknown,
  { isDirectory }: Pick<ScanFailure, 'isDirectory'> = {},
): void {
  const code = getErrorCode(error);
  if (getFailureKind(code) !== 'permanent') throw error;
  result.failures.push({ path, code, isDirectory });
}

/** Adds up scans of several roots, which attach no files. */
export function mergeScanResults(results: readonly ScanResult[]): ScanResult {
  const total = createScanResult();
  for (const result of results) {
    total.addedCount += result.addedCount;
    total.updatedCount += result.updatedCount;
    total.missingCount += result.missingCount;
    total.interruption ??= result.interruption;
  }
  return {
    ...total,
    failures: results.flatMap(({ failures }) => failures),
    playlists: results.flatMap(({ playlists }) => playlists),
    unsupportedPaths: results.flatMap(({ unsupportedPaths }) => unsupportedPaths),
  };
}
