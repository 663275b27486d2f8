import type { TrackSummary } from './Track';

export interface MissingTrack extends Pick<
  TrackSummary,
  'id' | 'title' | 'artist' | 'albumTitle' | 'artworkPath'
> {
  /** True for a favorite or a playlist item. */
  isProtected: boolean;
}

export interface MissingTrackCounts {
  missingCount: number;
  protectedCount: number;
}
