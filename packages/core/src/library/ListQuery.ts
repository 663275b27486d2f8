import type { SortOrder } from '../settings';

/** The filter and order of a library tab. */
export interface ListQuery {
  searchText: string;
  sortOrder: SortOrder;
  /** Excludes remote tracks that have no downloaded copy. */
  isOnDeviceOnly: boolean;
}

export const DEFAULT_LIST_QUERY: ListQuery = {
  searchText: '',
  sortOrder: 'title',
  isOnDeviceOnly: false,
};
