import type { SortOrder } from '../settings';

/** The filter and order of a library tab. */
export interface ListQuery {
  searchText: string;
  sortOrder: SortOrder;
  /** By default, names run from A to Z, and dates and play counts from the highest. */
  isReversed?: boolean;
  /** Excludes the artists who are credited only on other artists' albums. */
  isAlbumArtistOnly?: boolean;
  /** Excludes remote tracks that have no downloaded copy. */
  isOnDeviceOnly: boolean;
}

export const DEFAULT_LIST_QUERY: ListQuery = {
  searchText: '',
  sortOrder: 'title',
  isOnDeviceOnly: false,
};
