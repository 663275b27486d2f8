import type { ItemReference } from '../../context';
import { selectItems } from '../../items';
import { selectTrack, type Track } from '../../library';
import type { SqlDatabase } from '../../platform';
import type { Station } from '../../radio';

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
