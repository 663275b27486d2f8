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
