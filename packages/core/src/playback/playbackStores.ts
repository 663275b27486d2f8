import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '../platform';
import { isEqualizerBypassed } from './machine/equalizer';
import type { MachineState } from './machine/MachineState';
import { getItemSpeed, getRecording } from './machine/recordings';
import { getWaitLabel } from './machine/waiting';
import type { PlaybackProgress, PlaybackState, QueueState } from './PlaybackState';

/** The parts of the machine's state that screens read. */
export interface PlaybackStores {
  store: ReadonlyStore<PlaybackState>;
  queueStore: ReadonlyStore<QueueState>;
  progressStore: ReadonlyStore<PlaybackProgress>;
}

function selectPlaybackState(state: MachineState): PlaybackState {
  const { currentItem, status, errorCode, streamTitle } = state;
  return {
    currentItem,
    status,
    errorCode,
    streamTitle,
    waitLabel: getWaitLabel(state),
    isEqualizerBypassed: isEqualizerBypassed(state),
    recording: getRecording(currentItem),
    speed: getItemSpeed(state, currentItem),
    sleepsAtChapterEnd: state.sleepChapterEndMs !== null,
  };
}

export function createPlaybackStores(machineStore: StoreApi<MachineState>): PlaybackStores {
  function deriveStore<View>(selectView: (state: MachineState) => View): ReadonlyStore<View> {
    const store = createStore(() => selectView(machineStore.getState()));
    machineStore.subscribe((state) => {
      const view = selectView(state);
      if (!shallow(view, store.getState())) store.setState(view);
    });
    return store;
  }

  return {
    queueStore: deriveStore((state) => state.queue),
    progressStore: deriveStore((state) => state.progress),
    store: deriveStore(selectPlaybackState),
  };
}
