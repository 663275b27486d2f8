import type { Album } from '../albums/Album';
import type { TrackSummary, TrackTotals } from '../tracks/Track';

export interface ArtistSummary {
  artistKey: string;
  name: string;
  /** Counts the albums that have this artist as their album artist. */
  albumCount: number;
  /** Counts the tracks that credit the artist, and the other tracks of those albums. */
  trackCount: number;
  /** The artist's own image, else a cover. */
  artworkPath: string | null;
}

export type ArtistProfile = Pick<ArtistSummary, 'artistKey' | 'name' | 'artworkPath'>;

export interface ArtistDetail extends ArtistSummary, TrackTotals {
  isFavorite: boolean;
  mostPlayedTracks: TrackSummary[];
  albums: Album[];
  /** Albums of other artists that contain a track by this one. */
  guestAlbums: Album[];
}
