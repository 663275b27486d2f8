import type { ErrorCode } from '../../errors';
import type { TrackSummary } from '../../library';
import type { CopyState } from '../copies/copyRepository';

export type DownloadState = CopyState | 'running';

export interface Download {
  id: string;
  /** The first track of the downloaded file. */
  trackId: string;
  state: DownloadState;
  bytesDone: number;
  bytesTotal: number | null;
  error: ErrorCode | null;
  isCellularAllowed: boolean;
}

export interface ListedDownload
  extends Download, Pick<TrackSummary, 'title' | 'artist' | 'albumTitle' | 'artworkPath'> {
  serverId: string;
  /** More than 1 for the image of a CUE sheet. */
  trackCount: number;
}

/** `single` holds the completed downloads that no collection keeps. */
export type DownloadSection = 'active' | 'failed' | 'single';

export interface DownloadTotals {
  /** Queued and running downloads, their tracks, and the bytes that they still need. */
  activeCount: number;
  activeTrackCount: number;
  activeBytes: number;
  failedCount: number;
  doneCount: number;
  doneBytes: number;
}

export type DownloadScope = { trackIds: readonly string[] } | DownloadSection | 'all';

/** Each count is of tracks, of which an image has several. */
export interface DownloadSummary {
  /** Downloads that have a complete file. */
  copyCount: number;
  copyBytes: number;
  onlyCopyCount: number;
  /** Active and failed downloads, and the bytes that they still need. */
  unfinishedCount: number;
  remainingBytes: number;
}
