import type { SqlDatabase } from '../../platform';
import { buildPlayEventInsert, MAX_PLAY_EVENTS, selectPlayEvents } from '../../playback';
import type { Backup } from '../format/Backup';
import type { GetItemId } from './restorePlaylist';

interface Play {
  itemId: string;
  playedAt: string;
}

function isSamePlay(first: Play, second: Play): boolean {
  return first.itemId === second.itemId && first.playedAt === second.playedAt;
}

/** Rewrites the events when any is new, because their ids give their order. */
export async function restoreHistory(
  connection: SqlDatabase,
  history: Backup['history'],
  getItemId: GetItemId,
): Promise<void> {
  const storedPlays: Play[] = (await selectPlayEvents(connection)).reverse();
  const newPlays = history
    .map(({ item, playedAt }) => ({ itemId: getItemId(item), playedAt }))
    .filter((play) => !storedPlays.some((stored) => isSamePlay(play, stored)));
  const plays = [...newPlays, ...storedPlays]
    .sort((first, second) => Date.parse(first.playedAt) - Date.parse(second.playedAt))
    .slice(-MAX_PLAY_EVENTS);
  if (plays.every((play) => storedPlays.includes(play))) return;

  await connection.executeBatch([
    { sql: 'DELETE FROM playEvents' },
    ...plays.map(({ itemId, playedAt }) => buildPlayEventInsert(itemId, playedAt)),
  ]);
}
