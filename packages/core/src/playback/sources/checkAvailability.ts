import type { ErrorCode } from '../../errors';
import { getUnavailability, type LibraryItem } from '../../items';
import type { PlaybackDependencies } from '../PlaybackContext';

/**
 * Resolves with why `item` cannot play now, or with null when it can. With `shouldProbe`, a server
 * that was unreachable is contacted first, because it may have returned.
 */
export async function checkAvailability(
  { availability, servers }: PlaybackDependencies,
  item: LibraryItem,
  { shouldProbe }: { shouldProbe: boolean },
): Promise<ErrorCode | null> {
  const serverId = item.itemType === 'track' ? item.track.sourceId : null;
  const isUnreachable = getUnavailability(item, availability.getState()) === 'server_unreachable';
  if (shouldProbe && isUnreachable && serverId !== null) await servers.checkStatus(serverId);
  return getUnavailability(item, availability.getState());
}
