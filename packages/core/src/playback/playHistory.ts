import { runInBackground } from '../context';
import { selectItems, type LibraryItem } from '../items';
import { insertPlayEvent, selectPlayEvents } from './historyRepository';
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
  const { database, queueStore } = context;
  let listenedMs = 0;
  let isRecorded = false;

  function recordPlay(): void {
    const entry = getCurrentEntry(queueStore.getState());
    if (isRecorded || !entry) return;
    isRecorded = true;
    runInBackground(context, insertPlayEvent(database, entry, new Date().toISOString()));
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
