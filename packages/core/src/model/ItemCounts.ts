/** The size of a list that can hold both tracks and stations. */
export interface ItemCounts {
  itemCount: number;
  /** Included in `itemCount`. */
  stationCount: number;
}
