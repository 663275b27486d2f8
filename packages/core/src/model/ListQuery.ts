export type LibraryTab = 'songs' | 'albums' | 'artists' | 'playlists';

export type SortOrder = 'title' | 'artist' | 'year' | 'dateAdded';

/** The filter and order of a library tab. */
export interface ListQuery {
  searchText: string;
  sortOrder: SortOrder;
  /** Excludes remote tracks that have no downloaded copy. */
  isOnDeviceOnly: boolean;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export const DEFAULT_LIST_QUERY: ListQuery = {
  searchText: '',
  sortOrder: 'title',
  isOnDeviceOnly: false,
};
