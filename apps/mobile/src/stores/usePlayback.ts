import type { PlaybackProgress, PlaybackState, QueueState } from '@linnet/core/playback';
import { useStore } from 'zustand';
import { useCore } from './useCore';

export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useCore().playback.store, select);
}

export function useQueue<Value>(select: (state: QueueState) => Value): Value {
  return useStore(useCore().playback.queueStore, select);
}

/** Call this only in leaf components, because progress changes several times a second. */
export function usePlaybackProgress<Value>(select: (progress: PlaybackProgress) => Value): Value {
  return useStore(useCore().playback.progressStore, select);
}
