import { selectItems } from '../../database/itemRepository';
import { selectTrack } from '../../database/trackRepository';
import type { ItemReference } from '../../model/ItemReference';
import type { Station } from '../../model/Station';
import type { Track } from '../../model/Track';
import type { SqlDatabase } from '../../platform/SqlDatabase';

/** A `LibraryItem` whose track also has the fields that locate and route its file. */
export type PlaybackItem =
  | { itemType: 'track'; itemId: string; track: Track }
  | { itemType: 'station'; itemId: string; station: Station };

/** Resolves with null when the item no longer exists. */
export async function readPlaybackItem(
  database: SqlDatabase,
  reference: ItemReference,
): Promise<PlaybackItem | null> {
  if (reference.itemType === 'track') {
    const track = await selectTrack(database, reference.itemId);
    return track && { itemType: 'track', itemId: track.id, track };
  }
  const [item] = await selectItems(database, [reference]);
  return item?.itemType === 'station' ? item : null;
}
