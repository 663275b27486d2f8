import { selectItems, type LibraryItem } from '../../items';
import type { SqlDatabase } from '../../platform';
import { deleteAllPlayEvents, deletePlayEvents, selectPlayEvents } from './historyRepository';

export interface RecentPlay {
  id: number;
  playedAt: string;
  item: LibraryItem;
}

/** Removing a play from the history leaves its track's play count as it is. */
export interface PlayHistory {
  /** Resolves with the last 100 plays, newest first. */
  listRecentlyPlayed: () => Promise<RecentPlay[]>;
  removeRecentPlays: (playIds: number[]) => Promise<void>;
  clearRecentlyPlayed: () => Promise<void>;
}

export function createPlayHistory(database: SqlDatabase): PlayHistory {
  return {
    async listRecentlyPlayed() {
      const playEvents = await selectPlayEvents(database);
      const items = await selectItems(database, playEvents);
      return playEvents.flatMap(({ id, playedAt }, index) => {
        const item = items[index];
        return item ? [{ id, playedAt, item }] : [];
      });
    },
    removeRecentPlays: (playIds) => deletePlayEvents(database, playIds),
    clearRecentlyPlayed: () => deleteAllPlayEvents(database),
  };
}
