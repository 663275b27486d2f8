const WIFI_WINDOW_MS = 60 * 60_000;
const CELLULAR_WINDOW_MS = 15 * 60_000;
/** A file is fetched whole, which for an audiobook is hours more than the window. */
const MAX_CELLULAR_TRACK_MS = 60 * 60_000;
/** The current track and the next one. */
const URGENT_TRACK_COUNT = 2;
/** On mobile data, an image is fetched only when more than this share of it is about to play. */
const MIN_QUEUED_SHARE = 0.5;

/** The file from which an upcoming track would play. */
export interface UpcomingFile {
  fileId: number;
  /** Null when the track needs no transfer, because it is on the phone or is missing. */
  serverId: string | null;
  fileSize: number;
  durationMs: number;
  /** Exceeds `durationMs` for an image, of which the track is a part. */
  fileDurationMs: number;
}

export interface WindowFile {
  fileId: number;
  serverId: string;
  isUrgent: boolean;
  isWithinCellularWindow: boolean;
}

/** One shuffled track of an image is streamed instead. */
function isMostlyQueued(
  files: readonly UpcomingFile[],
  { fileId, durationMs, fileDurationMs }: UpcomingFile,
): boolean {
  if (durationMs === fileDurationMs) return true;
  const queuedMs = files
    .filter((file) => file.fileId === fileId)
    .reduce((sum, file) => sum + file.durationMs, 0);
  return queuedMs > fileDurationMs * MIN_QUEUED_SHARE;
}

/**
 * Returns the server files of the current track, which is the first of `files`, and of the tracks
 * that start within an hour after it. A file that would overflow the cache is left out.
 */
export function selectPrefetchWindow(
  files: readonly UpcomingFile[],
  cacheSizeBytes: number,
): WindowFile[] {
  const windowFiles = new Map<number, WindowFile>();
  let startMs = 0;
  let totalBytes = 0;
  for (const [index, file] of files.entries()) {
    const { fileId, serverId, fileSize, durationMs } = file;
    if (startMs >= WIFI_WINDOW_MS) break;
    if (serverId !== null && !windowFiles.has(fileId) && totalBytes + fileSize <= cacheSizeBytes) {
      totalBytes += fileSize;
      windowFiles.set(fileId, {
        fileId,
        serverId,
        isUrgent: index < URGENT_TRACK_COUNT,
        isWithinCellularWindow:
          startMs < CELLULAR_WINDOW_MS &&
          durationMs <= MAX_CELLULAR_TRACK_MS &&
          isMostlyQueued(files, file),
      });
    }
    if (index > 0) startMs += durationMs;
  }
  return [...windowFiles.values()];
}
