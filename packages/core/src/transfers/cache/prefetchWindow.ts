const WIFI_WINDOW_MS = 60 * 60_000;
const CELLULAR_WINDOW_MS = 15 * 60_000;
/** The current track and the next one. */
const URGENT_TRACK_COUNT = 2;

/** The file from which an upcoming track would play. */
export interface UpcomingFile {
  fileId: number;
  /** Null when the track needs no transfer, because it is on the phone or is missing. */
  serverId: string | null;
  fileSize: number;
  durationMs: number;
}

export interface WindowFile {
  fileId: number;
  serverId: string;
  isUrgent: boolean;
  isWithinCellularWindow: boolean;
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
  for (const [index, { fileId, serverId, fileSize, durationMs }] of files.entries()) {
    if (startMs >= WIFI_WINDOW_MS) break;
    if (serverId !== null && !windowFiles.has(fileId) && totalBytes + fileSize <= cacheSizeBytes) {
      totalBytes += fileSize;
      windowFiles.set(fileId, {
        fileId,
        serverId,
        isUrgent: index < URGENT_TRACK_COUNT,
        isWithinCellularWindow: startMs < CELLULAR_WINDOW_MS,
      });
    }
    if (index > 0) startMs += durationMs;
  }
  return [...windowFiles.values()];
}
