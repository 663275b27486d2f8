import type { ErrorCode } from '../errors';
import type { TrackSummary } from '../library';

export type DownloadState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

export interface Download {
  id: string;
  trackId: string;
  state: DownloadState;
  bytesDone: number;
  bytesTotal: number | null;
  error: ErrorCode | null;
  /** The ETag or Last-Modified value of the partial file's content, for If-Range. */
  validator: string | null;
  isCellularAllowed: boolean;
}

export type ListedDownload = Download &
  Pick<TrackSummary, 'title' | 'artist' | 'albumTitle' | 'artworkPath' | 'sourceId'>;

export interface DownloadTotals {
  /** Queued and running downloads. */
  activeCount: number;
  failedCount: number;
  doneCount: number;
  doneBytes: number;
}

/** Selects the downloads of some tracks, of one server, or all downloads. */
export type DownloadScope = { trackIds: readonly string[] } | { serverId: string } | 'all';
