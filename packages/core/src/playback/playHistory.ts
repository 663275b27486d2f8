import { runInBackground } from '../CoreContext';
import { insertPlayEvent, selectPlayEvents } from '../database/historyRepository';
import { selectItems } from '../database/itemRepository';
import type { LibraryItem } from '../model/LibraryItem';
import type { PlaybackContext } from './PlaybackContext';
import type { PlayerSession } from './playerSession';
import { getCurrentEntry } from './queue/Queue';

const MIN_LISTENED_MS = 30_000;

export interface RecentPlay {
  id: number;
  playedAt: string;
  item: LibraryItem;
}

export interface PlayHistory {
  /** Starts a new play. A pause, a seek or a reconnection continues the present one. */
  beginPlay: () => void;
  /** Records the present play of the current entry, unless it has been recorded. */
  recordPlay: () => void;
  listRecentlyPlayed: () => Promise<RecentPlay[]>;
}

export function createPlayHistory(context: PlaybackContext, session: PlayerSession): PlayHistory {
  const { database, events, queueStore } = context;
  let listenedMs = 0;
  let isRecorded = false;

  function recordPlay(): void {
    const entry = getCurrentEntry(queueStore.getState());
    if (isRecorded || !entry) return;
    isRecorded = true;
    const insertion = insertPlayEvent(database, entry, new Date().toISOString());
    runInBackground(
      context,
      insertion.then(() => events.emit('dataChanged', 'history')),
    );
  }

  session.events.on('listened', (durationMs) => {
    listenedMs += durationMs;
    if (listenedMs >= MIN_LISTENED_MS) recordPlay();
  });

  return {
    recordPlay,
    beginPlay() {
      listenedMs = 0;
      isRecorded = false;
    },
    async listRecentlyPlayed() {
      const playEvents = await selectPlayEvents(database);
      const items = await selectItems(database, playEvents);
      return playEvents.flatMap(({ id, playedAt }, index) => {
        const item = items[index];
        return item ? [{ id, playedAt, item }] : [];
      });
    },
  };
}
