import type { ReadonlyStore } from '../platform';
import type { RepeatMode } from '../settings';
import { watchCurrentItem } from './currentItem';
import { createItemLoader } from './itemLoader';
import { createPlaybackContext, saveSettings, type PlaybackDependencies } from './PlaybackContext';
import type { PlaybackProgress, PlaybackState, QueueState } from './PlaybackState';
import { createPlayerSession } from './playerSession';
import { createPlayHistory, type RecentPlay } from './playHistory';
import { startQueueAutosave } from './queue/queueAutosave';
import { createQueueEditCommands, type QueueEditCommands } from './queue/queueEditor';
import { createQueueLoadCommands, type QueueLoadCommands } from './queue/queueLoader';
import { createQueueStorage } from './queue/queueStorage';
import { createSleepTimerCommands, type SleepTimerCommands } from './sleepTimer';
import {
  checkProxyHealth,
  deferSuspensionWhileLoading,
  stopForbiddenStreams,
} from './streamGuards';
import { connectSystemControls } from './systemControls';
import { createTransportCommands, type TransportCommands } from './transport';

/** Commands return at once. Their failures appear in `store` or as `backgroundFailure` events. */
export interface PlaybackService
  extends TransportCommands, QueueLoadCommands, QueueEditCommands, SleepTimerCommands {
  store: ReadonlyStore<PlaybackState>;
  queueStore: ReadonlyStore<QueueState>;
  progressStore: ReadonlyStore<PlaybackProgress>;
  setRepeat: (mode: RepeatMode) => void;
  /** Resolves with the last 100 plays, newest first. */
  listRecentlyPlayed: () => Promise<RecentPlay[]>;
}

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const context = createPlaybackContext(dependencies);
  const queueStorage = createQueueStorage(context.database);
  const session = createPlayerSession(context);
  const history = createPlayHistory(context, session);
  const itemLoader = createItemLoader(context, session, history);
  const transport = connectSystemControls(
    context,
    createTransportCommands(context, session, itemLoader, history),
  );

  startQueueAutosave(context, queueStorage);
  watchCurrentItem(context, session);
  stopForbiddenStreams(context, session, itemLoader);
  deferSuspensionWhileLoading(context, itemLoader);
  context.services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) checkProxyHealth(context, session, itemLoader);
  });

  return {
    ...transport,
    ...createQueueLoadCommands(context, itemLoader, queueStorage),
    ...createQueueEditCommands(context, itemLoader),
    ...createSleepTimerCommands(context, transport.pause),
    store: context.store,
    queueStore: context.queueStore,
    progressStore: context.progressStore,
    setRepeat: (repeat) => saveSettings(context, { repeat }),
    listRecentlyPlayed: history.listRecentlyPlayed,
  };
}
