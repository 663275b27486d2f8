/** A server directory that was added to the library. The roots of a server never overlap. */
export interface ScanRoot {
  id: string;
  serverId: string;
  /** Decoded and relative to the server's `baseUrl`, which is ''. */
  path: string;
  /** See `Track.documentId`. */
  documentId: string | null;
  lastScanAt: string | null;
}

/** The library tracks within one server directory. */
export interface RemoteTrackTotals {
  trackCount: number;
  downloadedTrackIds: string[];
  downloadedBytes: number;
}
