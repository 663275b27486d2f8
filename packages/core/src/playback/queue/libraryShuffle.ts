// Audiobooks and podcasts stay out of a shuffle of the whole library.

import type { ItemReference } from '../../context';
import { loadAllItems } from '../../items';
import { selectAudiobookIds, selectIsAudiobook } from '../../library';
import type { SqlDatabase } from '../../platform';
import type { ListRequest } from '../machine/PlaybackEvent';
import type { QueueEntry } from '../PlaybackState';

function isLibraryShuffle({ list, shuffleSeed }: ListRequest): boolean {
  return list.isWholeLibrary === true && shuffleSeed !== null;
}

/** Resolves with the item at `startIndex`, or with a song when chance chose an audiobook. */
export async function readStartItem(
  database: SqlDatabase,
  request: ListRequest,
): Promise<ItemReference | null> {
  const { list, startIndex, trigger, shuffleSeed } = request;
  const [item] = await list.loadItems({ offset: startIndex, limit: 1 });
  if (!item) return null;
  const isRandom = isLibraryShuffle(request) && trigger === 'listStart';
  if (!isRandom || !(await selectIsAudiobook(database, item.itemId))) return item;

  const audiobookIds = await selectAudiobookIds(database);
  const songs = (await loadAllItems(list)).filter(({ itemId }) => !audiobookIds.has(itemId));
  return songs[Math.floor((shuffleSeed ?? 0) * songs.length)] ?? item;
}

/** Always keeps `startEntry`, which is already playing. */
export async function omitShuffledAudiobooks(
  database: SqlDatabase,
  { request, startEntry }: { request: ListRequest; startEntry: QueueEntry },
  entries: QueueEntry[],
): Promise<QueueEntry[]> {
  if (!isLibraryShuffle(request)) return entries;
  const audiobookIds = await selectAudiobookIds(database);
  if (audiobookIds.size === 0) return entries;
  return entries.filter((entry) => entry === startEntry || !audiobookIds.has(entry.itemId));
}
