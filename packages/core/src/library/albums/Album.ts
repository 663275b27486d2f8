import type { TrackTotals } from '../tracks/Track';

export const UNKNOWN_ALBUM = 'Unknown Album';
export const VARIOUS_ARTISTS = 'Various Artists';

export interface Album {
  id: string;
  title: string;
  albumArtist: string;
  year: number | null;
  artworkPath: string | null;
}

/** The tracks that share one `albumKey` and one `albumDirectory`. */
export interface AlbumPart {
  albumKey: string;
  albumDirectory: string;
  title: string;
  albumArtistTag: string | null;
  artist: string;
  hasVariousArtists: boolean;
  /** One "disc.track" string per track that is not missing. The title replaces an absent number. */
  trackPositions: string[];
  year: number | null;
  addedAt: string;
}

export interface AlbumEdition extends Pick<Album, 'title' | 'albumArtist' | 'year'> {
  albumKey: string;
  editionIndex: number;
  albumDirectories: string[];
  addedAt: string;
}

export interface AlbumDisc {
  discNo: number;
  /** The index of the disc's first track within the album. */
  startIndex: number;
}

export interface AlbumDetail extends Album, TrackTotals {
  artistKey: string;
  /** Null when the tracks have different formats. */
  format: string | null;
  discs: AlbumDisc[];
}
