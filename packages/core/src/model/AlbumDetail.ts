import type { Album } from './Album';
import type { TrackTotals } from './TrackTotals';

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
