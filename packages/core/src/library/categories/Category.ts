import type { Album } from '../albums/Album';
import type { TrackTotals } from '../tracks/Track';

export type CategoryKind = 'genres' | 'composers';

/** A genre or a composer: a name that a tag gives to tracks of any album. */
export interface Category {
  key: string;
  name: string;
  trackCount: number;
  /** The cover of one of its tracks. */
  artworkPath: string | null;
}

export interface CategoryDetail extends Category, TrackTotals {
  albumCount: number;
  /** The albums that contain one of its listed tracks, in the order of those tracks. */
  albums: Album[];
}

/** Where one kind of category is stored. */
export interface CategorySchema {
  /** Has the columns `name`, `sortKey` and `searchKey`. */
  nameTable: string;
  keyColumn: string;
  /** Selects the `trackId` of each track in the category. `key` is a SQL expression. */
  buildTrackIdSelect: (key: string) => string;
}
