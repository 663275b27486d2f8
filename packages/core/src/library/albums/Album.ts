import type { TrackTotals } from '../tracks/Track';
import type { Work } from './works';

export const UNKNOWN_ALBUM = 'Unknown Album';
export const VARIOUS_ARTISTS = 'Various Artists';

export interface Album {
  id: string;
  title: string;
  albumArtist: string;
  year: number | null;
  artworkPath: string | null;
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
  isFavorite: boolean;
  discs: AlbumDisc[];
  works: Work[];
}
