import type { TrackSummary } from '../library';
import type { Station } from '../radio';

/** An `ItemReference` together with the row that it points to. */
export type LibraryItem =
  | { itemType: 'track'; itemId: string; track: TrackSummary }
  | { itemType: 'station'; itemId: string; station: Station };

export function createTrackItem(track: TrackSummary): LibraryItem {
  return { itemType: 'track', itemId: track.id, track };
}

export function createStationItem(station: Station): LibraryItem {
  return { itemType: 'station', itemId: station.id, station };
}

export function isFavoriteItem(item: LibraryItem): boolean {
  return item.itemType === 'track' ? item.track.isFavorite : item.station.isFavorite;
}

/** The size of a list that can hold both tracks and stations. */
export interface ItemCounts {
  itemCount: number;
  /** Included in `itemCount`. */
  stationCount: number;
}
