/** What the tracks of an album, artist or playlist add up to. */
export interface TrackTotals {
  trackCount: number;
  durationMs: number;
  /** The number of remote tracks that have no downloaded copy. */
  remoteCount: number;
}
