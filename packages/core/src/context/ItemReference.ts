export type ItemType = 'track' | 'station';

/** What a playlist item, queue entry or play event points to. */
export interface ItemReference {
  itemType: ItemType;
  itemId: string;
}

export function createTrackReference(trackId: string): ItemReference {
  return { itemType: 'track', itemId: trackId };
}

export function createStationReference(stationId: string): ItemReference {
  return { itemType: 'station', itemId: stationId };
}

/** Selects an `ItemReference` from a table that has the columns `trackId` and `stationId`. */
export const ITEM_REFERENCE_COLUMNS = `COALESCE(trackId, stationId) AS itemId,
  CASE WHEN stationId IS NULL THEN 'track' ELSE 'station' END AS itemType`;

/** Follows a table with an `itemId`, and drops its rows whose item has been deleted. */
export const JOIN_EXISTING_ITEM = `LEFT JOIN tracks ON tracks.id = itemId
  LEFT JOIN stations ON stations.id = itemId
  WHERE COALESCE(tracks.id, stations.id) IS NOT NULL`;
