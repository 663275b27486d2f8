import { createStore } from 'zustand/vanilla';
import { createPlayHistory, type PlayHistory } from './history/playHistory';
import { createInitialState } from './machine/MachineState';
import { createPlaybackCommands, type PlaybackCommands } from './playbackCommands';
import type { PlaybackDependencies } from './PlaybackDependencies';
import { createPlaybackStores, type PlaybackStores } from './playbackStores';
import { readOfflineCoverage, type OfflineCoverage } from './queue/offlineCoverage';
import { createQueueStorage } from './queue/queueStorage';
import { startEffectRunner } from './runner/effectRunner';
import { forwardExternalEvents, readEnvironment } from './runner/externalEvents';
import { createEqualizerCommands, type EqualizerCommands } from './sound/equalizerCommands';
import type { AppliedGain } from './sound/leveling';
import { readAppliedGain } from './sound/readAppliedGain';

export interface PlaybackService
  extends EqualizerCommands, PlaybackCommands, PlaybackStores, PlayHistory {
  /** Restores the saved queue, paused, and resolves when all of it has been read. */
  restoreQueue: () => Promise<void>;
  /** Resolves with null when volume leveling does not apply to the track. */
  getAppliedGain: (trackId: string) => Promise<AppliedGain | null>;
  /** Resolves with null when no upcoming track is from a server. */
  getOfflineCoverage: () => Promise<OfflineCoverage | null>;
}

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const machineStore = createStore(() => createInitialState(readEnvironment(dependencies)));
  const dispatchEvent = startEffectRunner(
    { ...dependencies, queueStorage: createQueueStorage(dependencies) },
    machineStore.getState(),
    (state) => machineStore.setState(state, true),
  );
  forwardExternalEvents(dependencies, dispatchEvent);
  dispatchEvent({ type: 'launched', settings: dependencies.settings.store.getState() });

  async function restoreQueue(): Promise<void> {
    dispatchEvent({ type: 'restoreQueue' });
    if (!machineStore.getState().queueJob) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = machineStore.subscribe(({ queueJob }) => {
        if (queueJob) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    ...createPlaybackCommands(dependencies.settings, dispatchEvent),
    ...createEqualizerCommands(dependencies.settings),
    ...createPlaybackStores(machineStore),
    ...createPlayHistory(dependencies.database),
    restoreQueue,
    getAppliedGain: (trackId) =>
      readAppliedGain(dependencies.database, machineStore.getState(), trackId),
    getOfflineCoverage: () => readOfflineCoverage(dependencies, machineStore.getState().queue),
  };
}
