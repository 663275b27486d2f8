import { createStore, type StoreApi } from 'zustand/vanilla';
import { runInBackground, type CoreContext } from '../context';
import type { Availability } from '../items';
import type { ReadonlyStore } from '../platform';
import type { RadioService } from '../radio';
import type { Settings } from '../settings';
import type { GetSource, ServerService } from '../sources';
import type { PlaybackProgress, PlaybackState } from './PlaybackState';
import { createEntryFactory, type EntryFactory } from './queue/entryFactory';
import { EMPTY_QUEUE, type Queue } from './queue/Queue';
import { createQueueLock, type QueueLock } from './queue/queueLock';

export interface PlaybackDependencies extends CoreContext {
  availability: ReadonlyStore<Availability>;
  getSource: GetSource;
  servers: Pick<ServerService, 'checkStatus' | 'reportFailure'>;
  radio: Pick<RadioService, 'resolveStream'>;
}

/** The state that the modules of the playback service share. */
export interface PlaybackContext extends PlaybackDependencies {
  store: StoreApi<PlaybackState>;
  queueStore: StoreApi<Queue>;
  progressStore: StoreApi<PlaybackProgress>;
  queueLock: QueueLock;
  entryFactory: EntryFactory;
}

export function createPlaybackContext(dependencies: PlaybackDependencies): PlaybackContext {
  return {
    ...dependencies,
    store: createStore<PlaybackState>(() => ({
      currentItem: null,
      status: 'paused',
      errorCode: null,
      streamTitle: null,
    })),
    queueStore: createStore(() => EMPTY_QUEUE),
    progressStore: createStore(() => ({ positionMs: 0, bufferedMs: 0, durationMs: 0 })),
    queueLock: createQueueLock(),
    entryFactory: createEntryFactory(),
  };
}

/** Updates the settings store at once, and saves it in the background. */
export function saveSettings(context: CoreContext, changes: Partial<Settings>): void {
  runInBackground(context, context.settings.updateSettings(changes));
}
